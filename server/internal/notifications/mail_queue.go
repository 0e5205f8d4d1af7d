package notifications

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/mail"
)

const (
	mailPollInterval = 500 * time.Millisecond
	// mailBatchSize is also the number of parallel SMTP connections of one replica.
	mailBatchSize    = 8
	mailBatchTimeout = time.Minute

	retryDelayStep = 5 * time.Second
	maxRetryDelay  = time.Minute
	// A rejected recipient is retried too, because a misconfigured relay rejects every address.
	rejectedRetryDelay = 6 * time.Hour
	// maxMailAge is the age after which a failed mail is dropped.
	maxMailAge = 7 * 24 * time.Hour
)

type queuedMail struct {
	NotificationID uuid.UUID
	Kind           Kind
	Subject        Subject
	CalendarFile   []byte
	FailureCount   int
	CreatedAt      time.Time
	Email          string
	Language       string
}

// SendQueuedMail sends due mail until ctx is done or the database fails. Delivery is at least
// once: a replica that dies between the SMTP server's acceptance and its own commit leaves its
// batch to be sent again.
func (s *Service) SendQueuedMail(ctx context.Context) error {
	for ctx.Err() == nil {
		sentCount, err := s.sendBatch(ctx)
		if err != nil {
			return err
		}
		if sentCount == 0 {
			waitForDelay(ctx, mailPollInterval)
		}
	}
	return nil
}

// sendBatch keeps its rows locked while it sends, so a dead replica's rows are free at once.
func (s *Service) sendBatch(ctx context.Context) (sentCount int, err error) {
	// A shutdown lets the batch commit; otherwise its mail would be sent twice.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), mailBatchTimeout)
	defer cancel()
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		claimed, err := claimDueMail(ctx, tx, s.clock.Now())
		if err != nil || len(claimed) == 0 {
			return err
		}
		updates := &pgx.Batch{}
		for index, sendErr := range s.sendInParallel(ctx, claimed) {
			if sendErr == nil {
				sentCount++
			}
			s.queueOutcome(ctx, updates, claimed[index], sendErr)
		}
		return tx.SendBatch(ctx, updates).Close()
	})
	return sentCount, err
}

func claimDueMail(ctx context.Context, tx pgx.Tx, now time.Time) ([]*queuedMail, error) {
	rows, _ := tx.Query(ctx, `
		SELECT n.id, n.kind, n.subject, q.calendar_file, q.failure_count, n.created_at, u.email, u.language
		FROM (
			SELECT * FROM mail_queue WHERE next_attempt_at <= $1
			ORDER BY is_bulk, next_attempt_at LIMIT $2 FOR UPDATE SKIP LOCKED
		) q
		JOIN notifications n ON n.id = q.notification_id
		JOIN users u ON u.id = n.user_id`, now, mailBatchSize)
	claimed, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByPos[queuedMail])
	if err != nil {
		return nil, fmt.Errorf("claim due mail: %w", err)
	}
	return claimed, nil
}

func (s *Service) sendInParallel(ctx context.Context, claimed []*queuedMail) []error {
	sendErrors := make([]error, len(claimed))
	var group sync.WaitGroup
	for index, queued := range claimed {
		group.Go(func() { sendErrors[index] = s.mailer.Send(ctx, composeMessage(queued)) })
	}
	group.Wait()
	return sendErrors
}

func (s *Service) queueOutcome(ctx context.Context, updates *pgx.Batch, queued *queuedMail, sendErr error) {
	now := s.clock.Now()
	isExpired := now.Sub(queued.CreatedAt) > maxMailAge
	if sendErr != nil {
		s.logger.WarnContext(ctx, "mail not sent",
			"notification_id", queued.NotificationID, "is_dropped", isExpired, "error", sendErr)
	}
	if sendErr == nil || isExpired {
		updates.Queue(`DELETE FROM mail_queue WHERE notification_id = $1`, queued.NotificationID)
		return
	}
	failureCount := queued.FailureCount + 1
	updates.Queue(`UPDATE mail_queue SET failure_count = $2, next_attempt_at = $3 WHERE notification_id = $1`,
		queued.NotificationID, failureCount, now.Add(getRetryDelay(failureCount, sendErr)))
}

func getRetryDelay(failureCount int, sendErr error) time.Duration {
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return rejectedRetryDelay
	}
	return min(time.Duration(failureCount)*retryDelayStep, maxRetryDelay)
}

// waitForDelay returns after delay, or as soon as ctx is done.
func waitForDelay(ctx context.Context, delay time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(delay):
	}
}
