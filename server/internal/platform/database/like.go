package database

import (
	"strings"

	"otklik/server/internal/platform/slicesx"
	"otklik/server/internal/platform/text"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLikePattern returns a LIKE pattern that matches exactly text.
func EscapeLikePattern(text string) string {
	return likeEscaper.Replace(text)
}

// BuildWordPatterns returns the argument of LIKE ALL that finds each word of query in a folded text.
func BuildWordPatterns(query string) []string {
	return slicesx.MapItems(strings.Fields(text.FoldForSearch(query)), func(word string) string {
		return "%" + EscapeLikePattern(word) + "%"
	})
}
