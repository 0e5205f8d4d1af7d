// Package operator keeps what the body that runs an installation sets for itself: its name,
// consent text and privacy notice, the appeal topics, and the routing of extremism reports.
package operator

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/database"
)

// Service reads and changes the operator's settings and topics.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// commitChange runs write and records entry in one transaction.
func (s *Service) commitChange(ctx context.Context, entry audit.Entry, write func(tx pgx.Tx) error) error {
	entry.At = s.clock.Now()
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		if err := write(tx); err != nil {
			return err
		}
		return audit.Record(ctx, tx, entry)
	})
}
