package appeals

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/notifications"
	"otklik/server/internal/platform/problem"
)

const insertAppealSQL = `
	WITH appeal AS (
		INSERT INTO appeals (
			id, user_id, content_hash, type, office_id, topic,
			surname, surname_key, given_name, patronymic, email, phone, postal_address,
			company_name, tax_id, inspection_registry_no, link_or_location, text,
			consent_version, escalates_id, redirected_from_id,
			submitted_on, registration_days, answer_days, registration_due_date, due_date, created_at, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
		        $19, $20, $21, $22, $23, $24, $25, $26, $27, $27)
		ON CONFLICT (id) DO NOTHING
		RETURNING id, registration_no, status, version, created_at
	), event AS (
		INSERT INTO appeal_events (appeal_id, kind, status, at)
		SELECT id, 'statusChanged', status, created_at FROM appeal
	)
	SELECT registration_no, status, version, created_at FROM appeal`

// insertAppeal stores a new appeal with its first event and its notification. It sets the
// appeal's deadline, number and status.
func (s *Service) insertAppeal(ctx context.Context, tx pgx.Tx, a *Appeal, contentHash []byte, holidays calendar) error {
	if err := a.setCurrentTime(a.CreatedAt); err != nil {
		return err
	}
	a.Deadline = Deadline{
		SubmittedOn:      a.today,
		RegistrationDays: int(s.settings.RegistrationDays),
		AnswerDays:       int(s.settings.AnswerDays),
	}
	a.calculateDueDates(holidays)
	err := tx.QueryRow(ctx, insertAppealSQL,
		a.ID, a.UserID, contentHash, a.Type, a.OfficeID, a.Topic,
		a.Surname, foldSurname(a.Surname), a.GivenName, a.Patronymic, a.Email, a.Phone, a.PostalAddress,
		a.CompanyName, a.TaxID, a.InspectionRegistryNo, a.LinkOrLocation, a.Text,
		a.ConsentVersion, a.EscalatesID, a.RedirectedFromID,
		a.SubmittedOn, a.RegistrationDays, a.AnswerDays, a.RegistrationDueDate, a.DueDate, a.CreatedAt,
	).Scan(&a.RegistrationNo, &a.Status, &a.Version, &a.UpdatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		// Another user's parallel request took the id.
		return problem.ErrIdempotencyConflict
	}
	if err != nil {
		return fmt.Errorf("insert appeal %s: %w", a.ID, err)
	}
	return notifyApplicant(ctx, tx, a, EventStatusChanged)
}

// updateAppeal stores the mutable fields of a locked appeal, and increments its version.
func updateAppeal(ctx context.Context, tx pgx.Tx, a *Appeal, now time.Time) error {
	a.UpdatedAt = now
	a.Version++
	var closedAt *time.Time
	if !a.Status.IsOpen() {
		closedAt, a.HasUnreadAdditions = &now, false
	}
	_, err := tx.Exec(ctx, `
		UPDATE appeals
		SET status = $2, assignee_id = $3, has_unread_additions = $4, version = $5, registered_on = $6,
		    extended_until = $7, registration_due_date = $8, due_date = $9, updated_at = $10, closed_at = $11,
		    reply_office_id = $12
		WHERE id = $1`,
		a.ID, a.Status, a.AssigneeID, a.HasUnreadAdditions, a.Version, a.RegisteredOn,
		a.ExtendedUntil, a.RegistrationDueDate, a.DueDate, now, closedAt, a.ReplyOfficeID)
	if err != nil {
		return fmt.Errorf("update appeal %s: %w", a.ID, err)
	}
	return nil
}

// saveChange updates a locked appeal, appends event to its timeline and informs the applicant.
func saveChange(ctx context.Context, tx pgx.Tx, appeal *Appeal, event *Event) error {
	if err := updateAppeal(ctx, tx, appeal, event.At); err != nil {
		return err
	}
	event.AppealID, event.Status = appeal.ID, appeal.Status
	if err := insertEvent(ctx, tx, event); err != nil {
		return err
	}
	return notifyApplicant(ctx, tx, appeal, event.Kind)
}

var notificationKindsByEvent = map[EventKind]notifications.Kind{
	EventStatusChanged:  notifications.KindAppealStatusChanged,
	EventExtended:       notifications.KindAppealExtended,
	EventReplyRetracted: notifications.KindAppealReplyRetracted,
}

func notifyApplicant(ctx context.Context, tx pgx.Tx, appeal *Appeal, eventKind EventKind) error {
	if appeal.IsArchived() {
		return nil
	}
	kind, needsNotification := notificationKindsByEvent[eventKind]
	if !needsNotification {
		return notifications.InvalidateStreams(ctx, tx, *appeal.UserID)
	}
	return notifications.Create(ctx, tx, appeal.UpdatedAt, notifications.Notification{
		UserID:  *appeal.UserID,
		Kind:    kind,
		Subject: notifications.Subject{AppealID: appeal.ID, RegistrationNo: appeal.RegistrationNo, Status: string(appeal.Status)},
	})
}
