package inspections

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// maxSubscriptions bounds the mail that one import can send to one account.
const maxSubscriptions = 100

// ErrSubscriptionLimit refuses a subscription beyond maxSubscriptions.
var ErrSubscriptionLimit = problem.New(http.StatusUnprocessableEntity, "subscription_limit")

// ListSubscriptions returns the user's subscriptions, newest first, each with the latest published name.
func (s *Service) ListSubscriptions(ctx context.Context, userID uuid.UUID) ([]openapi.Subscription, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT tax_id,
		       (SELECT subject_name FROM inspections
		        WHERE subject_key = subscriptions.subject_key AND subject_name <> ''
		        ORDER BY start_date DESC, id DESC LIMIT 1),
		       created_at
		FROM subscriptions WHERE user_id = $1 ORDER BY created_at DESC, tax_id`, userID)
	subscriptions, err := pgx.CollectRows(rows, pgx.RowToStructByName[openapi.Subscription])
	if err != nil {
		return nil, fmt.Errorf("list subscriptions: %w", err)
	}
	return subscriptions, nil
}

// CreateSubscription subscribes the user to taxID, which need not be in the register. A repeat changes nothing.
func (s *Service) CreateSubscription(ctx context.Context, userID uuid.UUID, taxID string) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		var count int
		batch := &pgx.Batch{}
		// The lock makes parallel requests count each other's rows.
		accounts.QueueUserLock(batch, userID)
		batch.Queue(`
			INSERT INTO subscriptions (user_id, tax_id, subject_key, created_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT DO NOTHING`, userID, taxID, deriveSubjectKey(taxID, ""), s.clock.Now())
		batch.Queue(`SELECT count(*) FROM subscriptions WHERE user_id = $1`, userID).
			QueryRow(func(row pgx.Row) error { return row.Scan(&count) })
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("create subscription: %w", err)
		}
		if count > maxSubscriptions {
			return ErrSubscriptionLimit.WithDetail("an account can have %d subscriptions", maxSubscriptions)
		}
		return nil
	})
}

// DeleteSubscription unsubscribes the user. It succeeds when there is no such subscription.
func (s *Service) DeleteSubscription(ctx context.Context, userID uuid.UUID, taxID string) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM subscriptions WHERE user_id = $1 AND tax_id = $2`, userID, taxID); err != nil {
		return fmt.Errorf("delete subscription: %w", err)
	}
	return nil
}
