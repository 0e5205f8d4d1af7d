package appeals

import (
	"context"
	"errors"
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
		queueUserLock(batch, userID)
		batch.Queue(`SELECT FROM appeals WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE`, appealID, userID)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("lock appeal %s: %w", appealID, err)
		}
		return operation(tx)
	})
}

// queueUserLock serialises a user's writes, which keeps repeats and quotas exact under
// parallel requests. It also orders them with the account's deletion.
func queueUserLock(batch *pgx.Batch, userID uuid.UUID) {
	batch.Queue(`SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID).QueryRow(func(row pgx.Row) error {
		err := row.Scan()
		if errors.Is(err, pgx.ErrNoRows) {
			return accounts.ErrAccountDeleted
		}
		return err
	})
}
