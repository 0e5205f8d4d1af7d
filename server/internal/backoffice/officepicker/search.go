package officepicker

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/text"
)

// Levels lists the office levels from the top down.
var Levels = []openapi.OfficeLevel{openapi.OfficeLevelFederal, openapi.OfficeLevelRegional, openapi.OfficeLevelDistrict}

// caseEndingPattern captures the stem of a Russian word, which has at least three letters.
var caseEndingPattern = regexp.MustCompile(`^( [а-я]{3,}?)(?:ого|его|[аеиоуыюяйь]{1,2})$`)

// searchIndex is one version of the directory. In its keys, a space precedes each word.
type searchIndex struct {
	version uuid.UUID
	entries []indexEntry
}

type indexEntry struct {
	office  *offices.Office
	nameKey string
	fullKey string
}

// SearchOffices returns the offices, active or not, in whose name, code, region or address
// each word of query begins a word. Matches in the name come first, then higher levels.
// If there is none, it repeats the search without the words' case endings.
// Callers must not modify the offices.
func (p *Picker) SearchOffices(ctx context.Context, query string) ([]*offices.Office, error) {
	index, err := p.loadIndex(ctx)
	if err != nil {
		return nil, err
	}
	prefixes := splitWords(query)
	if matches := index.findOffices(prefixes); len(matches) > 0 {
		return matches, nil
	}
	for position, prefix := range prefixes {
		prefixes[position] = caseEndingPattern.ReplaceAllString(prefix, "$1")
	}
	return index.findOffices(prefixes), nil
}

func (index *searchIndex) findOffices(prefixes []string) []*offices.Office {
	var nameMatches, otherMatches []*offices.Office
	for _, entry := range index.entries {
		if containsAll(entry.nameKey, prefixes) {
			nameMatches = append(nameMatches, entry.office)
		} else if containsAll(entry.fullKey, prefixes) {
			otherMatches = append(otherMatches, entry.office)
		}
	}
	return append(nameMatches, otherMatches...)
}

func (p *Picker) loadIndex(ctx context.Context) (*searchIndex, error) {
	version, err := offices.GetDirectoryVersion(ctx, p.pool)
	if err != nil {
		return nil, err
	}
	if index := p.index.Load(); index != nil && index.version == version {
		return index, nil
	}
	directory, err := offices.ListOffices(ctx, p.pool)
	if err != nil {
		return nil, err
	}
	index := &searchIndex{version: version}
	for _, office := range directory {
		nameKey := strings.Join(splitWords(office.Name+" "+office.Code), "")
		fullKey := nameKey + strings.Join(splitWords(office.Region+" "+office.Address), "")
		index.entries = append(index.entries, indexEntry{&office, nameKey, fullKey})
	}
	slices.SortStableFunc(index.entries, func(a, b indexEntry) int {
		return cmp.Compare(slices.Index(Levels, a.office.Level), slices.Index(Levels, b.office.Level))
	})
	p.index.Store(index)
	return index, nil
}

// splitWords returns the folded words of value, each with a leading space.
func splitWords(value string) []string {
	words := strings.FieldsFunc(text.FoldForSearch(value), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, word := range words {
		words[index] = " " + word
	}
	return words
}

func containsAll(key string, prefixes []string) bool {
	return !slices.ContainsFunc(prefixes, func(prefix string) bool { return !strings.Contains(key, prefix) })
}
