package staff

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/clock"
)

const (
	actionCreate  audit.Action = "staff.create"
	actionUpdate  audit.Action = "staff.update"
	actionDisable audit.Action = "staff.disable"
	actionEnable  audit.Action = "staff.enable"
	actionSignIn  audit.Action = "staff.signIn"
)

// Service manages staff accounts and their sessions.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

func (s *Service) recordAction(ctx context.Context, tx pgx.Tx, actorID uuid.UUID, action audit.Action, member Member) error {
	return audit.Record(ctx, tx, audit.Entry{
		At: s.clock.Now(), StaffID: actorID, Action: action, TargetID: member.ID.String(), TargetLabel: member.Email,
	})
}
