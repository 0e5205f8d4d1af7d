package privacy

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/platform/database"
)

// deleteAccount detaches the records that the operator must keep, and deletes the user.
// Foreign keys cascade to notifications, queued mail, subscriptions and quiz results.
func (s *Service) deleteAccount(ctx context.Context, userID uuid.UUID) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		if err := s.appeals.ArchiveUserAppeals(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.appointments.AnonymizeUserAppointments(ctx, tx, userID); err != nil {
			return err
		}
		return accounts.DeleteUser(ctx, tx, userID)
	})
}
