package inspections

import (
	"net/http"
	"slices"
	"strings"

	"otklik/server/internal/platform/problem"
)

// ErrQueryNeedsName refuses a query that is only a legal form, which millions of subjects share.
var ErrQueryNeedsName = problem.New(http.StatusUnprocessableEntity, "query_needs_name")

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
	// An identifier may be typed in groups of digits, alone or after its label.
	joinedGroups := strings.Join(words[slices.Index(words, "инн")+1:], "")
	for _, candidate := range slices.Concat([]string{joinedGroups}, words) {
		if strings.Trim(candidate, "0123456789") != "" {
			continue
		}
		switch len(candidate) {
		case organisationTaxIDLength, personTaxIDLength:
			return parsedQuery{taxID: candidate}
		case shortRegistryNoLength, longRegistryNoLength:
			return parsedQuery{registryNo: candidate}
		}
	}
	return parsedQuery{nameWords: extractNameWords(typed), hasLegalForm: len(removeLegalForm(words)) < len(words)}
}
