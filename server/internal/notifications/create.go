package notifications

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
)

const (
	// invalidationChannel is the LISTEN/NOTIFY channel. Each payload is a user's id.
	invalidationChannel = "user_invalidations"
	createBatchSize     = 1000
)

const createSQL = `
	WITH notification AS (
		INSERT INTO notifications (id, user_id, kind, subject, created_at)
		VALUES (gen_random_uuid(), $1, $2, $3, $4)
		RETURNING id, user_id
	), queued AS (
		INSERT INTO mail_queue (notification_id, calendar_file, is_bulk, next_attempt_at)
		SELECT id, $5, $6, $4 FROM notification
	)
	SELECT pg_notify('` + invalidationChannel + `', user_id::text) FROM notification`

// Create stores notifications and queues their e-mail, with one round trip per thousand.
// Nothing is delivered unless tx commits.
func Create(ctx context.Context, tx pgx.Tx, now time.Time, notifications ...Notification) error {
	for chunk := range slices.Chunk(notifications, createBatchSize) {
		batch := &pgx.Batch{}
		for _, item := range chunk {
			isBulk := item.Kind == KindInspectionsChanged
			batch.Queue(createSQL, item.UserID, item.Kind, item.Subject, now, item.CalendarFile, isBulk)
		}
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("create %d notifications: %w", len(chunk), err)
		}
	}
	return nil
}

// InvalidateStreams makes the user's open apps refetch, for a change that needs no notification.
func InvalidateStreams(ctx context.Context, db database.Querier, userID uuid.UUID) error {
	if _, err := db.Exec(ctx, `SELECT pg_notify($1, $2)`, invalidationChannel, userID.String()); err != nil {
		return fmt.Errorf("invalidate streams: %w", err)
	}
	return nil
}
