package content

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// The limits of a news item's fields, in code points.
const (
	MaxBodyLength   = 20_000
	maxRegionLength = 200
)

// NewsItem is an article. The thumbnail of its first Media element is its cover.
type NewsItem struct {
	Entry
	// Body is plain text, with a blank line between paragraphs.
	Body string
	// Region is empty for national news.
	Region string
}

var selectNewsSQL = `SELECT ` + KindNews.getEntryColumns() + `, body, region FROM news entry `

// GetNewsItem returns an item in any status.
func (s *Service) GetNewsItem(ctx context.Context, id uuid.UUID) (NewsItem, error) {
	return database.FindRow[NewsItem](ctx, s.pool, selectNewsSQL+`WHERE id = $1`, id)
}

// GetPublishedNewsItem returns problem.ErrNotFound for a draft or a scheduled item.
func (s *Service) GetPublishedNewsItem(ctx context.Context, id uuid.UUID) (NewsItem, error) {
	item, err := s.GetNewsItem(ctx, id)
	if err == nil && item.GetStatus(s.clock.Now()) != StatusPublished {
		return NewsItem{}, fmt.Errorf("news item %s is not published: %w", id, problem.ErrNotFound)
	}
	return item, err
}

// SaveNewsItem creates or replaces the item with item.ID.
func (s *Service) SaveNewsItem(ctx context.Context, staffID uuid.UUID, item NewsItem) error {
	body, region := strings.TrimSpace(item.Body), text.CollapseSpaces(item.Region)
	validator := validateEntry(KindNews, item.Entry)
	validator.CheckField("body", body != "" || !item.IsPublished, problem.FieldRequired)
	validator.CheckText("body", body, 0, MaxBodyLength)
	validator.CheckText("region", region, 0, maxRegionLength)
	if err := validator.Err(); err != nil {
		return err
	}
	return s.saveEntry(ctx, staffID, entryChange{
		kind:  KindNews,
		entry: item.Entry,
		upsertSQL: `
			INSERT INTO news (id, title, search_text, body, region, is_published, published_at, updated_at)
			VALUES (@id, @title, @search_text, @body, @region, @is_published, @published_at, @now)
			ON CONFLICT (id) DO UPDATE
			SET version = news.version + 1, title = @title, search_text = @search_text, body = @body,
				region = @region, is_published = @is_published, published_at = @published_at, updated_at = @now
			WHERE news.version = @version`,
		extraArgs: pgx.NamedArgs{"body": body, "region": region},
	})
}
