package content

import (
	"context"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
)

// EntryFilter narrows an editor's list. A zero field matches every entry.
type EntryFilter struct {
	// Query holds words that the title must contain, in any order.
	Query  string
	Status Status
}

// EntrySummary is a row of an editor's list.
type EntrySummary struct {
	Entry
	// Group is a news item's region or a document's category.
	Group string
}

var statusConditions = map[Status]string{
	StatusDraft:     `NOT entry.is_published`,
	StatusScheduled: `entry.is_published AND entry.published_at > @now`,
	StatusPublished: isPublicSQL,
}

// SearchEntries lists entries in any status for an editor: undated drafts, then the newest publications.
func (s *Service) SearchEntries(
	ctx context.Context, kind Kind, filter EntryFilter, page paging.Page,
) (entries []EntrySummary, hasMore bool, err error) {
	condition := `search_text LIKE ALL (@patterns)`
	if statusCondition, isKnown := statusConditions[filter.Status]; isKnown {
		condition += ` AND ` + statusCondition
	}
	patterns := database.BuildWordPatterns(filter.Query)
	entries, err = queryRows[EntrySummary](ctx, s.pool, `
		SELECT `+kind.getEntryColumns()+`, `+kind.groupSQL+` AS group FROM `+kind.table+` entry
		WHERE id = ANY (array(
			SELECT id FROM `+kind.table+` entry WHERE `+condition+`
			ORDER BY published_at DESC, updated_at DESC, id DESC LIMIT @limit OFFSET @offset))
		ORDER BY published_at DESC, updated_at DESC, id DESC`,
		pgx.NamedArgs{"patterns": patterns, "now": s.clock.Now(), "limit": page.Limit(), "offset": page.Offset()})
	entries, hasMore = paging.TrimRows(entries, page)
	return entries, hasMore, err
}
