package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/paging"
)

// ListNotifications returns a page of the user's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, page paging.Page) (openapi.NotificationPage, error) {
	result := openapi.NotificationPage{Page: page.Number}
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT id, kind, subject, is_read, created_at FROM notifications WHERE user_id = $1
		ORDER BY created_at DESC, position DESC LIMIT $2 OFFSET $3`, userID, page.Limit(), page.Offset(),
	).Query(func(rows pgx.Rows) error {
		items, err := pgx.CollectRows(rows, scanNotification)
		result.Items, result.HasMore = paging.TrimRows(items, page)
		return err
	})
	batch.Queue(`SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT is_read`, userID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&result.UnreadCount) })
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return result, fmt.Errorf("list notifications, page %d: %w", page.Number, err)
	}
	return result, nil
}

func scanNotification(row pgx.CollectableRow) (openapi.Notification, error) {
	var item openapi.Notification
	var subject Subject
	err := row.Scan(&item.ID, &item.Kind, &subject, &item.IsRead, &item.CreatedAt)
	item.AppealID = optional.OmitZero(subject.AppealID)
	item.RegistrationNo = optional.OmitZero(subject.RegistrationNo)
	item.Status = optional.OmitZero(openapi.AppealStatus(subject.Status))
	item.AppointmentID = optional.OmitZero(subject.AppointmentID)
	item.SlotStart = optional.OmitZero(subject.SlotStart)
	item.TaxID = optional.OmitZero(subject.TaxID)
	return item, err
}

// markRead invalidates the user's streams only if it changed a row, so that a client which
// marks on each refetch causes no loop.
func (s *Service) markRead(ctx context.Context, userID uuid.UUID, selection openapi.NotificationSelection) error {
	tag, err := s.pool.Exec(ctx, `
		UPDATE notifications SET is_read = true
		WHERE user_id = $1 AND NOT is_read
		  AND (id = ANY ($2) OR (subject ->> 'appealId')::uuid = $3 OR $2 IS NULL AND $3 IS NULL)`,
		userID, optional.GetOrZero(selection.Ids), selection.AppealID)
	if err != nil {
		return fmt.Errorf("mark notifications as read: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return nil
	}
	return InvalidateStreams(ctx, s.pool, userID)
}
