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
	Pool         *pgxpool.Pool
	Clock        clock.Clock
	Appeals      *appeals.Service
	Appointments *appointments.Service
	Inspections  *inspections.Service
	Quiz         *quiz.Service
}
