// Package text normalises what people type. It is done in Go, because PostgreSQL's
// lower() and ILIKE ignore Cyrillic in the C locale.
package text

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// FoldForSearch lower-cases value, replaces "ё" with "е" and collapses white space.
// Apply it to both the stored text and the query.
func FoldForSearch(value string) string {
	folded := strings.ReplaceAll(norm.NFC.String(strings.ToLower(value)), "ё", "е")
	return CollapseSpaces(folded)
}

// CollapseSpaces trims value and replaces each run of white space with one space.
func CollapseSpaces(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// IsStorable reports whether PostgreSQL accepts value as text: valid UTF-8 with no NUL.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.Contains(value, "\x00")
}

// NormalizeMultiline trims value and replaces the CRLF line breaks that browsers send with LF.
func NormalizeMultiline(value string) string {
	return strings.TrimSpace(strings.ReplaceAll(value, "\r\n", "\n"))
}
