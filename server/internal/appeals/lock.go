package appeals

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/platform/database"
)

// runAsApplicant runs operation in a transaction that has locked the user and, if it exists
// and is theirs, the appeal.
func (s *Service) runAsApplicant(ctx context.Context, userID, appealID uuid.UUID, operation func(tx pgx.Tx) error) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		batch := &pgx.Batch{}
		accounts.QueueUserLock(batch, userID)
		batch.Queue(`SELECT FROM appeals WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE`, appealID, userID)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("lock appeal %s: %w", appealID, err)
		}
		return operation(tx)
	})
}
