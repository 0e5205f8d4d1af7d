package appointments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/notifications"
	"otklik/server/internal/platform/database"
)

const reminderBatchSize = 200

// reminderLeadTimes are measured back from the slot. The second is for a booking made after the first.
var reminderLeadTimes = []time.Duration{cancellationNotice + 24*time.Hour, cancellationNotice + 2*time.Hour}

// getReminderTime returns nil for a slot so near that the confirmation is its only notice.
func getReminderTime(slotStart, now time.Time) *time.Time {
	for _, leadTime := range reminderLeadTimes {
		if remindAt := slotStart.Add(-leadTime); remindAt.After(now) {
			return &remindAt
		}
	}
	return nil
}

// SendReminders creates each due reminder once, however many replicas run it.
func (s *Service) SendReminders(ctx context.Context) error {
	for claimedCount := reminderBatchSize; claimedCount == reminderBatchSize; {
		err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) (err error) {
			claimedCount, err = sendReminderBatch(ctx, tx, s.clock.Now())
			return err
		})
		if err != nil {
			return fmt.Errorf("send appointment reminders: %w", err)
		}
	}
	return nil
}

func sendReminderBatch(ctx context.Context, tx pgx.Tx, now time.Time) (claimedCount int, err error) {
	due, err := queryAppointments(ctx, tx,
		`WHERE a.remind_at <= $1 ORDER BY a.remind_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`, now, reminderBatchSize)
	if err != nil || len(due) == 0 {
		return 0, err
	}
	var ids []uuid.UUID
	var reminders []notifications.Notification
	for _, appointment := range due {
		ids = append(ids, appointment.ID)
		// A reminder offers to cancel, so one that an outage has delayed past that limit is dropped.
		if appointment.canVisitorCancel(now) {
			reminders = append(reminders, appointment.buildNotification(notifications.KindAppointmentReminder, nil))
		}
	}
	if _, err := tx.Exec(ctx, `UPDATE appointments SET remind_at = NULL WHERE id = ANY ($1)`, ids); err != nil {
		return 0, err
	}
	return len(due), notifications.Create(ctx, tx, now, reminders...)
}
