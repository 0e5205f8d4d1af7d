// Package privacy exports and deletes an account's data across all features.
package privacy

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appointments"
	"otklik/server/internal/inspections"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/quiz"
)

// Service joins the features that hold an account's data.
type Service struct {
	pool         *pgxpool.Pool
	clock        clock.Clock
	appeals      *appeals.Service
	appointments *appointments.Service
	inspections  *inspections.Service
	quiz         *quiz.Service
}

// NewService returns a Service.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock,
	appeals *appeals.Service, appointments *appointments.Service, inspections *inspections.Service, quiz *quiz.Service,
) *Service {
	return &Service{pool: pool, clock: clock, appeals: appeals, appointments: appointments, inspections: inspections, quiz: quiz}
}
