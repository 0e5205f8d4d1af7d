package content

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
)

// maxListedStories is the length of the app's story strip.
const maxListedStories = 30

// Story is a sequence of slides: each Media element is one, with its Caption.
type Story struct {
	Entry
}

var selectStoriesSQL = `SELECT ` + KindStory.getEntryColumns() + ` FROM stories entry `

// GetStory returns a story in any status.
func (s *Service) GetStory(ctx context.Context, id uuid.UUID) (Story, error) {
	return database.FindRow[Story](ctx, s.pool, selectStoriesSQL+`WHERE id = $1`, id)
}

func (s *Service) listPublishedStories(ctx context.Context) ([]Story, error) {
	return queryRows[Story](ctx, s.pool,
		selectStoriesSQL+`WHERE `+isPublicSQL+` ORDER BY published_at DESC, id DESC LIMIT @limit`,
		pgx.NamedArgs{"now": s.clock.Now(), "limit": maxListedStories})
}

// SaveStory creates or replaces the story with story.ID.
func (s *Service) SaveStory(ctx context.Context, staffID uuid.UUID, story Story) error {
	validator := validateEntry(KindStory, story.Entry)
	if err := validator.Err(); err != nil {
		return err
	}
	return s.saveEntry(ctx, staffID, entryChange{
		kind:  KindStory,
		entry: story.Entry,
		upsertSQL: `
			INSERT INTO stories (id, title, search_text, is_published, published_at, updated_at)
			VALUES (@id, @title, @search_text, @is_published, @published_at, @now)
			ON CONFLICT (id) DO UPDATE
			SET version = stories.version + 1, title = @title, search_text = @search_text,
				is_published = @is_published, published_at = @published_at, updated_at = @now
			WHERE stories.version = @version`,
	})
}
