package inspections

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/paging"
)

// rankedInspectionsSQL lists each matching subject once, in the first tier that one of its names
// matches. The lateral joins can only run as nested loops, which keep the order of their inputs and
// stop at a full page. With an outer ORDER BY, PostgreSQL reads and sorts the matches of every tier.
const rankedInspectionsSQL = `
	SELECT newest.*
	FROM unnest(@tiers::tsquery[]) WITH ORDINALITY tier (query, rank),
	LATERAL (
		SELECT DISTINCT inspection_count, subject_key FROM inspection_names WHERE tokens @@ tier.query
		ORDER BY inspection_count DESC, subject_key
	) subject,
	LATERAL (
		SELECT ` + inspectionColumns + ` FROM inspections
		WHERE subject_key = subject.subject_key AND ` + filterConditionSQL + `
		  AND NOT (SELECT bool_or(tokens @@ ANY ((@tiers::tsquery[])[:tier.rank - 1]))
		           FROM inspection_names WHERE subject_key = subject.subject_key)
		ORDER BY start_date DESC, id DESC LIMIT @rowsThroughPage
	) newest
	LIMIT @limit OFFSET @offset`

func searchByName(ctx context.Context, tx pgx.Tx, query parsedQuery, filters Filters, page paging.Page) ([]Inspection, error) {
	words, err := dropUnfinishedLegalForm(ctx, tx, query.nameWords)
	switch {
	case err != nil:
		return nil, err
	case len(words) == 0 && query.hasLegalForm:
		return nil, ErrQueryNeedsName
	case len(words) == 0:
		return nil, nil
	}
	args := newSearchArgs(filters, page)
	args["tiers"] = formatQueryArray(formatTierQueries(words, filters))
	return queryInspections(ctx, tx, rankedInspectionsSQL, args)
}

// dropUnfinishedLegalForm drops the last word of "Заря общество с огр", which no stored name has.
// It keeps that of "Заря общ" if a name such as «Заря общепит» exists.
func dropUnfinishedLegalForm(ctx context.Context, tx pgx.Tx, words []string) ([]string, error) {
	if len(words) == 0 || !isLegalFormPrefix(words[len(words)-1]) {
		return words, nil
	}
	var hasMatch bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM unnest($1::tsquery[]) query JOIN inspection_names ON tokens @@ query)`,
		formatQueryArray(formatTierQueries(words, Filters{}))).Scan(&hasMatch)
	if err != nil || hasMatch {
		return words, err
	}
	return words[:len(words)-1], nil
}

// formatQueryArray returns an array literal, since pgx has no codec for tsquery[].
func formatQueryArray(queries []string) string {
	return `{"` + strings.Join(queries, `","`) + `"}`
}
