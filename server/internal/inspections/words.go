package inspections

import (
	"html"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxWordLength keeps a word within PostgreSQL's limit for a lexeme.
const maxWordLength = 64

var (
	// html.UnescapeString alone also decodes names with no semicolon, turning A&REGION into A®ION.
	entityPattern = regexp.MustCompile(`(?i)&(?:amp;)*(#?\w+;)`)

	// cyrillicByLookAlike maps the lower case of each letter that passes for a Cyrillic one in either case.
	cyrillicByLookAlike = map[rune]rune{
		'a': 'а', 'b': 'в', 'c': 'с', 'e': 'е', 'h': 'н', 'k': 'к', 'm': 'м',
		'o': 'о', 'p': 'р', 't': 'т', 'x': 'х', 'y': 'у', 'ё': 'е', 'ë': 'е',
	}
)

// decodeEntities decodes HTML entities, also ones that were encoded twice.
func decodeEntities(value string) string {
	if !strings.Contains(value, "&") {
		return value
	}
	return entityPattern.ReplaceAllStringFunc(value, func(match string) string {
		entity := "&" + entityPattern.FindStringSubmatch(match)[1]
		// A name that was upper-cased after it was encoded has &LAQUO; for &laquo;.
		for _, spelling := range []string{entity, strings.ToLower(entity)} {
			if decoded := html.UnescapeString(spelling); decoded != spelling {
				return decoded
			}
		}
		return entity
	})
}

// splitWords returns the runs of letters and the runs of digits in value, in their one searchable spelling.
func splitWords(value string) []string {
	var words []string
	var word []rune
	endWord := func() {
		if len(word) > 0 {
			words = append(words, string(word[:min(len(word), maxWordLength)]))
			word = word[:0]
		}
	}
	for _, character := range norm.NFC.String(strings.ToLower(decodeEntities(value))) {
		if cyrillic, isLookAlike := cyrillicByLookAlike[character]; isLookAlike {
			character = cyrillic
		}
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			if len(word) > 0 && unicode.IsDigit(word[0]) != unicode.IsDigit(character) {
				endWord()
			}
			word = append(word, character)
		case !unicode.In(character, unicode.Mn, unicode.Cf): // A stress mark or a soft hyphen ends no word.
			endWord()
		}
	}
	endWord()
	return words
}

// extractNameWords returns the distinct words that tell one subject from another.
// Stored names and queries both pass through it.
func extractNameWords(name string) []string {
	words := removeLegalForm(splitWords(name))
	distinctWords := make([]string, 0, len(words))
	for index, word := range words {
		// The last occurrence stays, since a query's last word may be unfinished.
		if !slices.Contains(words[index+1:], word) {
			distinctWords = append(distinctWords, word)
		}
	}
	return distinctWords
}
