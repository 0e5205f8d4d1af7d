package inspections

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
)

// Service holds the register's rules and SQL.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
