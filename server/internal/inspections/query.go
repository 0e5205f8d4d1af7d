package inspections

import (
	"net/http"
	"regexp"
	"slices"
	"strings"

	"otklik/server/internal/platform/problem"
)

// ErrQueryNeedsName refuses a query that is only a legal form, which millions of subjects share.
var ErrQueryNeedsName = problem.New(http.StatusUnprocessableEntity, "query_needs_name")

var digitGroupsPattern = regexp.MustCompile(`\d+( \d+)*`)

// parsedQuery is what a person typed. At most one of taxID, registryNo and nameWords is set.
type parsedQuery struct {
	taxID        string
	registryNo   string
	nameWords    []string
	hasLegalForm bool
}

// parseQuery prefers an identifier to a name: a name pasted beside it may be spelled in another way.
func parseQuery(typed string) parsedQuery {
	words := splitWords(typed)
	for _, candidate := range listNumbers(words) {
		switch len(candidate) {
		case organizationTaxIDLength, personTaxIDLength:
			return parsedQuery{taxID: candidate}
		case shortRegistryNoLength, longRegistryNoLength:
			return parsedQuery{registryNo: candidate}
		}
	}
	return parsedQuery{nameWords: extractNameWords(typed), hasLegalForm: slices.ContainsFunc(words, isLegalFormWord)}
}

// listNumbers returns each run of digit groups joined, as in "0000 000 018", and then its groups.
func listNumbers(words []string) []string {
	var numbers []string
	for _, run := range digitGroupsPattern.FindAllString(strings.Join(words, " "), -1) {
		groups := strings.Fields(run)
		numbers = slices.Concat(numbers, []string{strings.Join(groups, "")}, groups)
	}
	return numbers
}
