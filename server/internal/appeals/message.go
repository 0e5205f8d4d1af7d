package appeals

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const maxMessageCount = 50

// Message is a text that the applicant adds to an open appeal. ID is its idempotency key.
type Message struct {
	ID       uuid.UUID
	AppealID uuid.UUID
	Text     string
}

// AddMessage appends message to the timeline. For a repeat it returns the stored event,
// and isCreated is false.
func (s *Service) AddMessage(ctx context.Context, userID uuid.UUID, message Message) (event Event, isCreated bool, err error) {
	var validator text.Validator
	validator.CheckText("text", message.Text, 1, maxTextLength)
	if err := validator.Err(); err != nil {
		return Event{}, false, err
	}
	err = s.runAsApplicant(ctx, userID, message.AppealID, func(tx pgx.Tx) error {
		now := s.clock.Now()
		appeal, err := getOwnAppeal(ctx, tx, userID, message.AppealID, now)
		if err != nil {
			return err
		}
		stored, err := queryEvents(ctx, tx, `e.appeal_id = $1 AND e.id = $2`, appeal.ID, message.ID)
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			if event = stored[0]; event.Kind != EventMessageAdded || event.Note != message.Text {
				return problem.ErrIdempotencyConflict
			}
			return nil
		}
		if err := checkMessageAllowed(ctx, tx, appeal); err != nil {
			return err
		}
		event, isCreated = Event{ID: message.ID, Kind: EventMessageAdded, Note: message.Text, At: now}, true
		appeal.HasUnreadAdditions = true
		return saveChange(ctx, tx, appeal, &event)
	})
	if err != nil {
		return Event{}, false, fmt.Errorf("add message to appeal %s: %w", message.AppealID, err)
	}
	return event, isCreated, nil
}

func checkMessageAllowed(ctx context.Context, tx pgx.Tx, appeal *Appeal) error {
	if !appeal.Status.IsOpen() {
		return ErrAppealClosed
	}
	var messageCount int
	err := tx.QueryRow(ctx, `SELECT count(*) FROM appeal_events WHERE appeal_id = $1 AND kind = 'messageAdded'`,
		appeal.ID).Scan(&messageCount)
	if err != nil {
		return fmt.Errorf("count messages: %w", err)
	}
	if messageCount >= maxMessageCount {
		return ErrMessageLimitReached.WithDetail("an appeal can have %d messages", maxMessageCount)
	}
	return nil
}
