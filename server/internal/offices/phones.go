package offices

import (
	"regexp"
	"strings"
)

var (
	phoneSeparatorPattern = regexp.MustCompile(`[,;\n]`)
	extensionPattern      = regexp.MustCompile(`(?i)^(доб|вн|ext)\pL*\.?\s*\d+$`)
)

// SplitPhones splits a list at commas, semicolons and line breaks. An extension after
// a comma, as in "000-12-34, доб. 5", stays with its number.
func SplitPhones(list string) []string {
	phones := []string{}
	for _, part := range phoneSeparatorPattern.Split(list, -1) {
		part = strings.TrimSpace(part)
		if len(phones) > 0 && extensionPattern.MatchString(part) {
			phones[len(phones)-1] += ", " + part
		} else if part != "" {
			phones = append(phones, part)
		}
	}
	return phones
}
