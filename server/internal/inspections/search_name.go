package inspections

import (
	"context"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/paging"
)

const (
	anyWordCount = -1
	// maxDirectMatches is the number of names that are ranked faster at once than tier by tier.
	maxDirectMatches = 1000
)

// matchTier selects the best matches of a query.
type matchTier struct {
	// allowsPrefix lets the last word be unfinished.
	allowsPrefix bool
	// maxExtraWords bounds the words that a name has beyond the query's.
	maxExtraWords int
}

var (
	completeTier = matchTier{allowsPrefix: true, maxExtraWords: anyWordCount}
	// The results of each tier are a leading part of the next tier's, so the first tier that
	// fills the page gives the same page as completeTier, without ranking every match.
	wideningTiers = []matchTier{
		{false, 0}, {false, 1}, {false, 2}, {false, anyWordCount},
		{true, 0}, {true, 1}, {true, 2}, completeTier,
	}
)

// rankedInspectionsSQL orders subjects by their best name: a whole last word before an unfinished
// one, then the fewest words. The subject with more inspections wins a tie. PostgreSQL sorts
// incrementally, so it reads the inspections of only the subjects that reach the page.
const rankedInspectionsSQL = `
	SELECT newest.*
	FROM (
		SELECT subject_key, inspection_count,
		       min(word_count + CASE WHEN tokens @@ @lastWord::tsquery THEN 0 ELSE 1000000 END) AS rank
		FROM inspection_names
		WHERE tokens @@ @tokenQuery::tsquery AND word_count >= @wordCount
		GROUP BY subject_key, inspection_count
		ORDER BY rank, inspection_count DESC, subject_key
	) subject,
	LATERAL (
		SELECT ` + inspectionColumns + ` FROM inspections
		WHERE subject_key = subject.subject_key AND ` + passesFiltersSQL + `
		ORDER BY start_date DESC, id DESC LIMIT @rowsThroughPage
	) newest
	ORDER BY rank, inspection_count DESC, subject_key, start_date DESC, id DESC
	LIMIT @limit OFFSET @offset`

func searchByName(ctx context.Context, tx pgx.Tx, query parsedQuery, filters Filters, page paging.Page) ([]Inspection, error) {
	words, err := dropUnfinishedLegalForm(ctx, tx, query.nameWords)
	if err != nil {
		return nil, err
	}
	if len(words) == 0 && query.hasLegalForm {
		return nil, ErrQueryNeedsName
	}
	if len(words) == 0 {
		return nil, nil
	}

	matchCount, err := countMatches(ctx, tx, formatTokenQuery(words, filters, completeTier), maxDirectMatches)
	if err != nil || matchCount == 0 {
		return nil, err
	}
	tiers := wideningTiers
	if matchCount < maxDirectMatches {
		tiers = []matchTier{completeTier}
	}

	args := newSearchArgs(filters, page)
	args["lastWord"] = quoteToken(words[len(words)-1])
	args["wordCount"] = len(words)
	var found []Inspection
	for _, tier := range tiers {
		args["tokenQuery"] = formatTokenQuery(words, filters, tier)
		if found, err = queryInspections(ctx, tx, rankedInspectionsSQL, args); err != nil || len(found) == page.Limit() {
			break
		}
	}
	return found, err
}

// dropUnfinishedLegalForm drops the last word of "Заря общество с огр", which no stored name has.
// It keeps that of "Заря общ" if a name such as «Заря общепит» exists.
func dropUnfinishedLegalForm(ctx context.Context, tx pgx.Tx, words []string) ([]string, error) {
	if len(words) == 0 || !isLegalFormPrefix(words[len(words)-1]) {
		return words, nil
	}
	matchCount, err := countMatches(ctx, tx, formatTokenQuery(words, Filters{}, completeTier), 1)
	if err != nil || matchCount > 0 {
		return words, err
	}
	return words[:len(words)-1], nil
}

// countMatches counts the matching names, up to limit.
func countMatches(ctx context.Context, tx pgx.Tx, tokenQuery string, limit int) (int, error) {
	var count int
	err := tx.QueryRow(ctx, `
		SELECT count(*) FROM (SELECT FROM inspection_names WHERE tokens @@ $1::tsquery LIMIT $2) matches`,
		tokenQuery, limit).Scan(&count)
	return count, err
}
