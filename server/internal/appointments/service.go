// Package appointments offers an office's free slots, and books, cancels and records visits.
//
// A date is a calendar date in the office's time zone, held as midnight UTC.
// Row locks are taken in the order user, office, appointment.
package appointments

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/problem"
)

// The refusals of a visitor's request.
var (
	ErrSlotTaken            = problem.New(http.StatusConflict, "slot_taken")
	ErrAlreadyBooked        = problem.New(http.StatusConflict, "already_booked")
	ErrSlotOutsideSchedule  = problem.New(http.StatusUnprocessableEntity, "slot_outside_schedule")
	ErrBookingUnavailable   = problem.New(http.StatusUnprocessableEntity, "booking_unavailable")
	ErrBookingQuotaExceeded = problem.New(http.StatusTooManyRequests, "booking_quota_exceeded")
	ErrCancellationTooLate  = problem.New(http.StatusUnprocessableEntity, "cancellation_too_late")
)

// ErrChangeNotAllowed refuses an officer's action that the appointment's status or time rules out.
var ErrChangeNotAllowed = problem.New(http.StatusConflict, "appointment_change_not_allowed")

// Service holds the rules and the SQL of appointments. A method that takes a user's id or a
// staff.Member returns problem.ErrNotFound for an appointment that they may not read.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
