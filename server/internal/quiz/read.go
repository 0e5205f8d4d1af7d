package quiz

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
)

const selectSetsSQL = `SELECT id, version, title, description, questions, is_published FROM quiz_sets `

// ListSets returns a page of all sets for an editor, newest first.
func (s *Service) ListSets(ctx context.Context, page paging.Page) (sets []*Set, hasMore bool, err error) {
	rows, _ := s.pool.Query(ctx, selectSetsSQL+`ORDER BY created_at DESC, id LIMIT $1 OFFSET $2`, page.Limit(), page.Offset())
	sets, err = pgx.CollectRows(rows, pgx.RowToAddrOfStructByName[Set])
	if err != nil {
		return nil, false, fmt.Errorf("list quiz sets: %w", err)
	}
	sets, hasMore = paging.TrimRows(sets, page)
	return sets, hasMore, nil
}

// GetSet returns a set with its answers, published or not.
func (s *Service) GetSet(ctx context.Context, id uuid.UUID) (*Set, error) {
	set, err := database.FindRow[Set](ctx, s.pool, selectSetsSQL+`WHERE id = $1`, id)
	if err != nil {
		return nil, err
	}
	return &set, nil
}

func (s *Service) getPublishedSet(ctx context.Context, id uuid.UUID) (*Set, error) {
	set, err := s.GetSet(ctx, id)
	if err == nil && !set.IsPublished {
		return nil, problem.ErrNotFound
	}
	return set, err
}

// listPublishedSets returns the sets, newest first. userID is uuid.Nil for a guest.
func (s *Service) listPublishedSets(ctx context.Context, userID uuid.UUID) ([]openapi.QuizSetSummary, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT s.id, s.title, s.description, r.score AS best_score
		FROM quiz_sets s LEFT JOIN quiz_results r ON r.set_id = s.id AND r.user_id = $1
		WHERE s.is_published ORDER BY s.created_at DESC, s.id`, userID)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByName[openapi.QuizSetSummary])
	if err != nil {
		return nil, fmt.Errorf("list published quiz sets: %w", err)
	}
	return summaries, nil
}
