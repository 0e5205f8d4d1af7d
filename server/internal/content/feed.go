package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/paging"
)

// FeedQuery selects a page of published news.
type FeedQuery struct {
	Page paging.Page
	// Region is empty for news of every region.
	Region string
	// Cursor is the previous page's NextCursor. When it is set, Page.Number is ignored.
	Cursor string
}

// FeedPage is a page of published news, newest first.
type FeedPage struct {
	Items []NewsItem
	// NextCursor is empty on the last page.
	NextCursor string
}

// ListFeed returns a page with its media in one round trip.
func (s *Service) ListFeed(ctx context.Context, query FeedQuery) (FeedPage, error) {
	// The cursor and the current time make one upper bound. Given two, PostgreSQL
	// may start the index scan at the looser one and read every newer row.
	bound, offset := feedPosition{publishedAt: s.clock.Now(), id: uuid.Max}, query.Page.Offset()
	if query.Cursor != "" {
		position, err := parseCursor(query.Cursor)
		if err != nil {
			return FeedPage{}, err
		}
		if !position.publishedAt.After(bound.publishedAt) {
			bound = position
		}
		offset = 0
	}
	condition := `is_published AND (published_at, id) < (@published_at, @id)`
	if query.Region != "" {
		condition += ` AND region = @region`
	}
	// The subquery skips the offset in the index alone; only the page's rows are read from the table.
	rows, err := queryRows[NewsItem](ctx, s.pool, selectNewsSQL+`
		WHERE id = ANY (array(
			SELECT id FROM news WHERE `+condition+`
			ORDER BY published_at DESC, id DESC LIMIT @limit OFFSET @offset))
		ORDER BY published_at DESC, id DESC`,
		pgx.NamedArgs{
			"published_at": bound.publishedAt, "id": bound.id, "region": query.Region,
			"limit": query.Page.Limit(), "offset": offset,
		})
	if err != nil {
		return FeedPage{}, err
	}
	items, hasMore := paging.TrimRows(rows, query.Page)
	if !hasMore {
		return FeedPage{Items: items}, nil
	}
	last := items[len(items)-1]
	return FeedPage{Items: items, NextCursor: formatCursor(feedPosition{publishedAt: *last.PublishedAt, id: last.ID})}, nil
}

// listNewsRegions reads one index entry per region, where DISTINCT would read every item.
func (s *Service) listNewsRegions(ctx context.Context) ([]string, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH RECURSIVE regions (name) AS (
			VALUES (''::text)
			UNION ALL
			SELECT (SELECT region FROM news entry WHERE `+isPublicSQL+` AND region > name ORDER BY region LIMIT 1)
			FROM regions WHERE name IS NOT NULL
		)
		SELECT name FROM regions WHERE name <> '' ORDER BY name`,
		pgx.NamedArgs{"now": s.clock.Now()})
	regions, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("list news regions: %w", err)
	}
	return regions, nil
}
