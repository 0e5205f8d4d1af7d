package quiz

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const (
	actionSave      audit.Action = "quizSet.save"
	actionPublish   audit.Action = "quizSet.publish"
	actionUnpublish audit.Action = "quizSet.unpublish"
	actionDelete    audit.Action = "quizSet.delete"
)

// SaveSet creates or replaces set. It returns problem.ErrEditConflict if set.Version is stale.
// Stored results keep their scores.
func (s *Service) SaveSet(ctx context.Context, staffID uuid.UUID, set *Set) error {
	if err := set.validateFields(); err != nil {
		return err
	}
	entry := audit.Entry{At: s.clock.Now(), StaffID: staffID, TargetID: set.ID.String(), TargetLabel: set.Title}
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		var wasPublished bool
		// The subquery reads the row as it was before the statement.
		err := tx.QueryRow(ctx, `
			INSERT INTO quiz_sets AS stored (id, title, description, questions, is_published, created_at)
			VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (id) DO UPDATE
			SET version = stored.version + 1, title = $2, description = $3, questions = $4, is_published = $5
			WHERE stored.version = $7
			RETURNING EXISTS (SELECT FROM quiz_sets WHERE id = $1 AND is_published)`,
			set.ID, set.Title, set.Description, set.Questions, set.IsPublished, entry.At, set.Version).Scan(&wasPublished)
		if errors.Is(err, pgx.ErrNoRows) {
			err = problem.ErrEditConflict
		}
		if err != nil {
			return fmt.Errorf("save quiz set %s at version %d: %w", set.ID, set.Version, err)
		}
		entry.Action = selectSaveAction(wasPublished, set.IsPublished)
		return audit.Record(ctx, tx, entry)
	})
}

func selectSaveAction(wasPublished, isPublished bool) audit.Action {
	switch {
	case wasPublished == isPublished:
		return actionSave
	case isPublished:
		return actionPublish
	default:
		return actionUnpublish
	}
}

// DeleteSet deletes a set that has no results, and returns ErrSetHasResults for any other.
func (s *Service) DeleteSet(ctx context.Context, staffID, id uuid.UUID) error {
	entry := audit.Entry{At: s.clock.Now(), StaffID: staffID, Action: actionDelete, TargetID: id.String()}
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `DELETE FROM quiz_sets WHERE id = $1 RETURNING title`, id).Scan(&entry.TargetLabel)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return problem.ErrNotFound
		case database.IsForeignKeyViolation(err):
			return ErrSetHasResults
		case err != nil:
			return fmt.Errorf("delete quiz set %s: %w", id, err)
		}
		return audit.Record(ctx, tx, entry)
	})
}
