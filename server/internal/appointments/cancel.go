package appointments

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/notifications"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

// CancelAppointment cancels one of the user's appointments and frees its slot. A repeat succeeds at any time.
func (s *Service) CancelAppointment(ctx context.Context, userID, id uuid.UUID) error {
	err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		appointment, err := findAppointment(ctx, tx, `WHERE a.id = $1 AND a.user_id = $2 FOR NO KEY UPDATE`, id, userID)
		if err != nil || appointment.Status == openapi.AppointmentStatusCancelled {
			return err
		}
		now := s.clock.Now()
		if !appointment.canVisitorCancel(now) {
			return ErrCancellationTooLate.WithDetail(
				"an appointment can be cancelled up to 24 hours before its slot; the office's phone: %s",
				cmp.Or(strings.Join(appointment.Office.Phones, "; "), "not listed"))
		}
		return storeCancellation(ctx, tx, appointment, now)
	})
	if err != nil {
		return fmt.Errorf("cancel appointment %s: %w", id, err)
	}
	return nil
}

// storeCancellation also mails the calendar file that removes the event from the visitor's calendar.
func storeCancellation(ctx context.Context, tx pgx.Tx, appointment *Appointment, now time.Time) error {
	appointment.Status = openapi.AppointmentStatusCancelled
	if err := updateAppointment(ctx, tx, appointment); err != nil || !appointment.UserID.Valid {
		return err
	}
	notification := appointment.buildNotification(notifications.KindAppointmentCancelled, buildCalendarFile(appointment, now))
	return notifications.Create(ctx, tx, now, notification)
}

// updateAppointment stores the fields that change after booking, and makes the visitor's apps refetch.
func updateAppointment(ctx context.Context, tx pgx.Tx, appointment *Appointment) error {
	_, err := tx.Exec(ctx, `
		UPDATE appointments
		SET status = $2, cancellation_reason = $3, accepted_conflict = $4,
		    remind_at = CASE WHEN $2 = 'booked' THEN remind_at END
		WHERE id = $1`,
		appointment.ID, appointment.Status, appointment.CancellationReason, appointment.AcceptedConflict)
	if err != nil || !appointment.UserID.Valid {
		return err
	}
	return notifications.InvalidateStreams(ctx, tx, appointment.UserID.UUID)
}
