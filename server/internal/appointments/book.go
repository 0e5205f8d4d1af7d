package appointments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/notifications"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	maxReasonLength      = 1000
	maxVisitorNameLength = 300
	// Each booking holds a slot and sends mail, and cancelling it allows another.
	maxBookingsPerDay = 50
)

// Booking is the input of BookAppointment.
type Booking struct {
	// ID is the idempotency key.
	ID          uuid.UUID
	UserID      uuid.UUID
	OfficeID    uuid.UUID
	SlotStart   time.Time
	Reason      string
	VisitorName string
}

// BookAppointment stores an appointment with its confirmation in one transaction.
// For a repeat it returns the stored appointment, and isCreated is false.
func (s *Service) BookAppointment(ctx context.Context, booking Booking) (appointment *Appointment, isCreated bool, err error) {
	if err := booking.normalize(); err != nil {
		return nil, false, err
	}
	now := s.clock.Now()
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		// The office's lock keeps slots of different lengths from overlapping, which the unique index cannot.
		locks := &pgx.Batch{}
		accounts.QueueUserLock(locks, booking.UserID)
		locks.Queue(`SELECT FROM offices WHERE id = $1 FOR NO KEY UPDATE`, booking.OfficeID)
		if err := tx.SendBatch(ctx, locks).Close(); err != nil {
			return err
		}
		appointment, err = findAppointment(ctx, tx, `WHERE a.id = $1`, booking.ID)
		if err == nil && !booking.isRepeatOf(appointment) {
			return problem.ErrIdempotencyConflict
		}
		if errors.Is(err, problem.ErrNotFound) {
			isCreated = true
			appointment, err = createAppointment(ctx, tx, &booking, now)
		}
		return err
	})
	if err != nil {
		return nil, false, fmt.Errorf("book appointment %s: %w", booking.ID, err)
	}
	return appointment, isCreated, nil
}

func (b *Booking) normalize() error {
	b.Reason, b.VisitorName = text.NormalizeMultiline(b.Reason), text.CollapseSpaces(b.VisitorName)
	var validator text.Validator
	validator.CheckText("reason", b.Reason, 1, maxReasonLength)
	validator.CheckText("visitorName", b.VisitorName, 0, maxVisitorNameLength)
	return validator.Err()
}

func (b *Booking) isRepeatOf(stored *Appointment) bool {
	return b.UserID == stored.UserID.UUID && b.OfficeID == stored.OfficeID && b.SlotStart.Equal(stored.SlotStart) &&
		b.Reason == stored.Reason && b.VisitorName == stored.VisitorName
}

func createAppointment(ctx context.Context, tx pgx.Tx, booking *Booking, now time.Time) (*Appointment, error) {
	slotEnd, err := checkBooking(ctx, tx, booking, now)
	if err != nil {
		return nil, err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO appointments (id, user_id, office_id, slot_start, slot_end, reason, visitor_name, remind_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
		booking.ID, booking.UserID, booking.OfficeID, booking.SlotStart, slotEnd, booking.Reason, booking.VisitorName,
		getReminderTime(booking.SlotStart, now), now)
	if database.IsConstraintViolation(err, "appointments_pkey") {
		return nil, problem.ErrIdempotencyConflict
	}
	if err != nil {
		return nil, err
	}
	appointment, err := findAppointment(ctx, tx, `WHERE a.id = $1`, booking.ID)
	if err != nil {
		return nil, err
	}
	confirmation := appointment.buildNotification(notifications.KindAppointmentBooked, buildCalendarFile(appointment, now))
	return appointment, notifications.Create(ctx, tx, now, confirmation)
}

// checkBooking applies the rules that depend on stored data, and returns the end of the slot.
func checkBooking(ctx context.Context, tx pgx.Tx, booking *Booking, now time.Time) (slotEnd time.Time, err error) {
	table, err := loadTimetable(ctx, tx, booking.OfficeID, now)
	switch {
	case errors.Is(err, problem.ErrNotFound):
		return slotEnd, ErrBookingUnavailable.WithDetail("officeId names no office")
	case err != nil:
		return slotEnd, err
	case !table.office.IsActive || len(table.schedule) == 0:
		return slotEnd, ErrBookingUnavailable.WithDetail("the office is closed or has no schedule")
	case !table.hasSlot(booking.SlotStart, now):
		return slotEnd, ErrSlotOutsideSchedule.WithDetail("slotStart is not a slot of the next %d days", bookingPeriodDays)
	}
	if err := checkAccountLimits(ctx, tx, booking, now); err != nil {
		return slotEnd, err
	}
	slotEnd = booking.SlotStart.Add(table.getSlotLength())
	taken, err := listTakenIntervals(ctx, tx, booking.OfficeID, booking.SlotStart)
	if hasOverlap(taken, booking.SlotStart, slotEnd) {
		return slotEnd, ErrSlotTaken.WithDetail("Slot no longer available")
	}
	return slotEnd, err
}

func checkAccountLimits(ctx context.Context, tx pgx.Tx, booking *Booking, now time.Time) error {
	var upcomingCount, recentCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE office_id = $2 AND status = 'booked' AND slot_start > $3),
		       count(*) FILTER (WHERE created_at > $3 - interval '24 hours')
		FROM appointments WHERE user_id = $1`,
		booking.UserID, booking.OfficeID, now).Scan(&upcomingCount, &recentCount)
	switch {
	case err != nil:
		return err
	case upcomingCount > 0:
		return ErrAlreadyBooked.WithDetail("the account has an upcoming appointment at this office")
	case recentCount >= maxBookingsPerDay:
		return ErrBookingQuotaExceeded.WithDetail("an account can make %d bookings in 24 hours", maxBookingsPerDay)
	}
	return nil
}
