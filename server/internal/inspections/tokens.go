package inspections

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
)

const (
	// Names with this many words or more rank alike.
	maxRankedWordCount = 12
	// maxIndexedPrefixLength is the longest prefix that has its own token. GIN expands a longer
	// one at query time; a short one would expand to a large part of the index.
	maxIndexedPrefixLength = 3
)

// The kinds of token.
const (
	tokenWord = "w"
	// tokenStem is a word without its last letter: its prefixes are the word's unfinished forms.
	tokenStem        = "s"
	tokenShortPrefix = "x"
	tokenRegion      = "r"
	tokenYear        = "y"
	tokenPlanYear    = "p"
	tokenKind        = "k"
	tokenSubjectType = "t"
)

// inspectionCountFloors splits the names of one length by how often their subject was inspected.
var inspectionCountFloors = []int{20, 8, 0}

// rankClass groups the names that are neighbours in the result order; a lower class comes first.
// Every token starts with its name's class, which partitions the GIN index: a search reads the
// classes in order and stops at a full page, instead of ranking every match of a frequent word.
type rankClass int

func getRankClass(wordCount, inspectionCount int) rankClass {
	countIndex := slices.IndexFunc(inspectionCountFloors, func(floor int) bool { return inspectionCount >= floor })
	return rankClass(min(wordCount, maxRankedWordCount)*len(inspectionCountFloors) + countIndex)
}

// formatToken needs no escaping: value is always letters or digits.
func (c rankClass) formatToken(kind, value string) string {
	return "'" + strconv.Itoa(int(c)) + kind + value + "'"
}

// formatFilterTokens skips zero values. Two values may share a hash, since the tokens only
// narrow the names: the search checks the filters again on each inspection.
func formatFilterTokens[T comparable](class rankClass, kind string, values ...T) []string {
	var tokens []string
	for _, value := range values {
		if value != *new(T) {
			tokens = append(tokens, class.formatToken(kind, strconv.FormatUint(hashText(fmt.Sprint(value))&0xffff, 16)))
		}
	}
	return tokens
}

// formatNameVector returns the tsvector of one of subject's names.
func formatNameVector(words []string, subject subjectSummary) string {
	class := getRankClass(len(words), subject.InspectionCount)
	tokens := slices.Concat(
		formatFilterTokens(class, tokenRegion, subject.Regions...),
		formatFilterTokens(class, tokenYear, subject.Years...),
		formatFilterTokens(class, tokenPlanYear, subject.PlanYears...),
		formatFilterTokens(class, tokenKind, subject.Kinds...),
		formatFilterTokens(class, tokenSubjectType, subject.SubjectTypes...))
	for _, word := range words {
		characters := []rune(word)
		stem := characters[:len(characters)-1]
		tokens = append(tokens, class.formatToken(tokenWord, word))
		for length := 1; length <= min(len(stem), maxIndexedPrefixLength); length++ {
			tokens = append(tokens, class.formatToken(tokenShortPrefix, string(stem[:length])))
		}
		if len(stem) > maxIndexedPrefixLength {
			tokens = append(tokens, class.formatToken(tokenStem, string(stem)))
		}
	}
	return strings.Join(tokens, " ")
}
