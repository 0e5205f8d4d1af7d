package inspections

import (
	"fmt"
	"strings"
	"unicode/utf8"
)

// A row of inspection_names is indexed by tokens: its words, and markers that let the same
// GIN index narrow a search by name length and by the filters. No word contains a marker's "=" or "*".

// maxIndexedPrefixLength is the longest prefix that has its own token. GIN expands a longer one
// at query time; a short one would expand to a large part of the index.
const maxIndexedPrefixLength = 3

// The facets that markers are made for.
const (
	facetRegion      = "r"
	facetYear        = "y"
	facetPlanYear    = "p"
	facetKind        = "k"
	facetSubjectType = "t"
)

// quoteToken needs no escaping: words are letters and digits, and a marker holds a number.
func quoteToken(token string) string {
	return "'" + token + "'"
}

// formatFacetMarkers returns a token for each value that is not the zero value. Values may share
// a token, since the search checks the filters again on the inspections themselves.
func formatFacetMarkers[T comparable](facet string, values ...T) []string {
	var tokens []string
	for _, value := range values {
		if value != *new(T) {
			tokens = append(tokens, quoteToken(fmt.Sprintf("%s=%x", facet, hashText(fmt.Sprint(value))&0xffff)))
		}
	}
	return tokens
}

func formatWordCountMarker(wordCount int) string {
	return quoteToken(fmt.Sprintf("w=%d", wordCount))
}

// formatNameTokens returns the tokens of a stored name.
func formatNameTokens(words []string) []string {
	tokens := []string{formatWordCountMarker(len(words))}
	for _, word := range words {
		tokens = append(tokens, quoteToken(word))
		characters := []rune(word)
		for length := 1; length <= min(len(characters), maxIndexedPrefixLength); length++ {
			tokens = append(tokens, formatPrefixTerm(string(characters[:length])))
		}
	}
	return tokens
}

// formatPrefixTerm returns the tsquery term that matches each word that starts with prefix.
func formatPrefixTerm(prefix string) string {
	if utf8.RuneCountInString(prefix) <= maxIndexedPrefixLength {
		return quoteToken(prefix + "*")
	}
	return quoteToken(prefix) + ":*"
}

// formatTokenQuery returns the tsquery for the names in tier that have all of words and may pass filters.
func formatTokenQuery(words []string, filters Filters, tier matchTier) string {
	terms := make([]string, len(words))
	for index, word := range words {
		terms[index] = quoteToken(word)
	}
	if tier.allowsPrefix {
		terms[len(words)-1] = formatPrefixTerm(words[len(words)-1])
	}
	if tier.maxExtraWords != anyWordCount {
		var alternatives []string
		for extraWords := range tier.maxExtraWords + 1 {
			alternatives = append(alternatives, formatWordCountMarker(len(words)+extraWords))
		}
		if tier.allowsPrefix {
			// A name of any length with the whole word outranks every name with only its prefix.
			alternatives = append(alternatives, quoteToken(words[len(words)-1]))
		}
		terms = append(terms, "("+strings.Join(alternatives, " | ")+")")
	}
	terms = append(terms, formatFacetMarkers(facetRegion, filters.Region)...)
	terms = append(terms, formatFacetMarkers(facetYear, filters.Year)...)
	terms = append(terms, formatFacetMarkers(facetPlanYear, filters.PlanYear)...)
	terms = append(terms, formatFacetMarkers(facetKind, filters.Kind)...)
	terms = append(terms, formatFacetMarkers(facetSubjectType, filters.SubjectType)...)
	return strings.Join(terms, " & ")
}
