package offices

import (
	"regexp"
	"strings"
)

var (
	// A separator within parentheses does not end a part.
	phonePartPattern = regexp.MustCompile(`(?:\([^()\n]*\)|[^,;\n])+`)
	// An extension, a room, or a text with no digit.
	phoneNotePattern = regexp.MustCompile(`(?i)^(?:(?:доб|доп|вн|ext|каб)\pL*[.:\s]*\d[\d-]{0,6})?\D*$`)
)

// SplitPhones splits a list at commas, semicolons and line breaks. An extension or a note after
// a comma, as in "000-12-34, доб. 5", stays with its number.
func SplitPhones(list string) []string {
	phones := []string{}
	for _, part := range phonePartPattern.FindAllString(list, -1) {
		switch part = strings.TrimSpace(part); {
		case part == "":
		case len(phones) > 0 && phoneNotePattern.MatchString(part):
			phones[len(phones)-1] += ", " + part
		default:
			phones = append(phones, part)
		}
	}
	return phones
}
