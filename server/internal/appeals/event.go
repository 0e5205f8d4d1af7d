package appeals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// EventKind says what a timeline entry records.
type EventKind string

// The values of the API's AppealEventKind.
const (
	EventStatusChanged   EventKind = "statusChanged"
	EventMessageAdded    EventKind = "messageAdded"
	EventAttachmentAdded EventKind = "attachmentAdded"
	EventExtended        EventKind = "extended"
	EventReplyRetracted  EventKind = "replyRetracted"
)

// Event is an entry of an appeal's timeline.
type Event struct {
	ID       uuid.UUID
	AppealID uuid.UUID
	Kind     EventKind
	// Status is the appeal's status after the event.
	Status     Status
	Note       string
	Attachment *Attachment
	// DueDate is the new due date of an extension.
	DueDate     *time.Time
	IsRetracted bool
	// AuthorName and OfficeName are empty for the applicant's own events.
	AuthorName string
	OfficeName string
	At         time.Time
}

// ListEvents returns the timeline of one of the user's appeals, oldest first.
// A retracted reply has no text and no file, since it may have been meant for someone else.
func (s *Service) ListEvents(ctx context.Context, userID, appealID uuid.UUID) ([]Event, error) {
	events, err := queryApplicantEvents(ctx, s.pool,
		`e.appeal_id = (SELECT id FROM appeals WHERE id = $1 AND user_id = $2)`, appealID, userID)
	if err == nil && len(events) == 0 {
		return nil, problem.ErrNotFound
	}
	return events, err
}

func queryApplicantEvents(ctx context.Context, db database.Querier, conditionSQL string, args ...any) ([]Event, error) {
	events, err := queryEvents(ctx, db, conditionSQL, args...)
	for index := range events {
		if event := &events[index]; event.IsRetracted {
			event.Note, event.Attachment = "", nil
		}
	}
	return events, err
}

func queryEvents(ctx context.Context, db database.Querier, conditionSQL string, args ...any) ([]Event, error) {
	rows, _ := db.Query(ctx, `
		SELECT e.id, e.appeal_id, e.kind, e.status, e.note, e.due_date, e.is_retracted,
		       e.author_name, e.office_name, e.at,
		       (SELECT to_json(f) FROM attachments f WHERE f.appeal_id = e.appeal_id AND f.id = e.attachment_id)
		           AS attachment
		FROM appeal_events e WHERE `+conditionSQL+` ORDER BY e.position`, args...)
	events, err := pgx.CollectRows(rows, pgx.RowToStructByName[Event])
	if err != nil {
		return nil, fmt.Errorf("query appeal events: %w", err)
	}
	return events, nil
}

func insertEvent(ctx context.Context, tx pgx.Tx, event *Event) error {
	var attachmentID *uuid.UUID
	if event.Attachment != nil {
		attachmentID = &event.Attachment.ID
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO appeal_events (appeal_id, id, kind, status, note, attachment_id, due_date, author_name, office_name, at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		event.AppealID, event.ID, event.Kind, event.Status, event.Note, attachmentID, event.DueDate,
		event.AuthorName, event.OfficeName, event.At)
	if err != nil {
		return fmt.Errorf("insert %s event of appeal %s: %w", event.Kind, event.AppealID, err)
	}
	return nil
}
