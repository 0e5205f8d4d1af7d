package notifications

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/mail"
)

// Service delivers the notifications that Create has stored. Each replica runs its three
// workers: SendQueuedMail, ListenForInvalidations and WatchSessions.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	mailer   mail.Mailer
	logger   *slog.Logger
	registry *streamRegistry
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer mail.Mailer, logger *slog.Logger) *Service {
	return &Service{pool: pool, clock: clock, mailer: mailer, logger: logger, registry: newStreamRegistry()}
}
