package inspections

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// formatTierQueries returns tsqueries that together match each name with all of words, best first:
// with every word whole, with the last word unfinished, and with initials, as in "Иванов И. П.".
func formatTierQueries(words []string, filters Filters) []string {
	queries := slices.Concat(formatClassQueries(words, nil, filters), formatClassQueries(words, words[len(words)-1:], filters))
	initials := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return utf8.RuneCountInString(word) > 1 })
	if len(initials) > 0 && len(initials) == len(words)-1 {
		queries = append(queries, formatClassQueries(words, initials, filters)...)
	}
	return queries
}

// formatClassQueries returns one tsquery for each rank class that can have all of words.
// A word in unfinishedWords matches the beginning of a longer word.
func formatClassQueries(words, unfinishedWords []string, filters Filters) []string {
	var queries []string
	for class := getRankClass(len(words), inspectionCountFloors[0]); class <= getRankClass(maxRankedWordCount, 0); class++ {
		terms := slices.Concat(
			formatFilterTokens(class, tokenRegion, filters.Region),
			formatFilterTokens(class, tokenYear, filters.Year),
			formatFilterTokens(class, tokenPlanYear, filters.PlanYear),
			formatFilterTokens(class, tokenKind, filters.Kind),
			formatFilterTokens(class, tokenSubjectType, filters.SubjectType))
		for _, word := range words {
			switch {
			case !slices.Contains(unfinishedWords, word):
				terms = append(terms, class.formatToken(tokenWord, word))
			case utf8.RuneCountInString(word) <= maxIndexedPrefixLength:
				terms = append(terms, class.formatToken(tokenShortPrefix, word))
			default:
				terms = append(terms, class.formatToken(tokenStem, word)+":*")
			}
		}
		queries = append(queries, strings.Join(terms, " & "))
	}
	return queries
}
