package appointments

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/slicesx"
)

// ExportUserAppointments returns all of the user's appointments, earliest slot first.
func (s *Service) ExportUserAppointments(ctx context.Context, userID uuid.UUID) ([]openapi.Appointment, error) {
	appointments, err := queryAppointments(ctx, s.pool, `WHERE a.user_id = $1 ORDER BY a.slot_start, a.created_at`, userID)
	return slicesx.MapItems(appointments, s.toAPIAppointment), err
}

// AnonymizeUserAppointments cancels the user's upcoming appointments, however near, and erases
// the account, the name and the texts from all of them. Call it before tx deletes the user's
// row or locks it FOR UPDATE: a reminder locks an appointment first and then refers to that row.
func (s *Service) AnonymizeUserAppointments(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	batch := &pgx.Batch{}
	accounts.QueueUserLock(batch, userID)
	batch.Queue(`
		UPDATE appointments
		SET user_id = NULL, reason = '', visitor_name = '', cancellation_reason = '', remind_at = NULL,
		    status = CASE WHEN status = 'booked' AND slot_start > $2 THEN 'cancelled' ELSE status END
		WHERE user_id = $1`, userID, s.clock.Now())
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("anonymize appointments: %w", err)
	}
	return nil
}
