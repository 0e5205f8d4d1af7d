package appointments

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

const actionList audit.Action = "appointment.list"

// ConflictingAppointment is an upcoming booking that the office has yet to keep or cancel.
type ConflictingAppointment struct {
	*Appointment
	Conflict Conflict
}

// BookedDay is a date with upcoming bookings.
type BookedDay struct {
	Date         time.Time
	BookingCount int
}

// Summary counts an office's upcoming bookings. It identifies no visitor.
type Summary struct {
	OfficeID uuid.UUID
	// Days are sorted, earliest first.
	Days          []BookedDay
	ConflictCount int
}

// ListVisitors returns the appointments of date at an office, earliest first, and records the view.
func (s *Service) ListVisitors(ctx context.Context, member staff.Member, officeID uuid.UUID, date time.Time) ([]*Appointment, error) {
	office, err := s.GetManagedOffice(ctx, member, officeID)
	if err != nil {
		return nil, err
	}
	appointments, err := queryAppointments(ctx, s.pool, `
		WHERE a.office_id = $1
		  AND a.slot_start >= $2::date::timestamp AT TIME ZONE $3 AND a.slot_start < ($2::date + 1)::timestamp AT TIME ZONE $3
		ORDER BY a.slot_start, a.created_at`, officeID, date, office.TimeZone)
	if err != nil || len(appointments) == 0 {
		return nil, err
	}
	return appointments, s.recordListView(ctx, member, office)
}

// ListConflicts returns the conflicting bookings at an office, earliest first, and records the view.
func (s *Service) ListConflicts(ctx context.Context, member staff.Member, officeID uuid.UUID) ([]ConflictingAppointment, error) {
	office, err := s.GetManagedOffice(ctx, member, officeID)
	if err != nil {
		return nil, err
	}
	_, conflicts, err := s.listUpcoming(ctx, officeID)
	if err != nil || len(conflicts) == 0 {
		return nil, err
	}
	return conflicts, s.recordListView(ctx, member, office)
}

// GetSummary returns the Summary of an office.
func (s *Service) GetSummary(ctx context.Context, officeID uuid.UUID) (Summary, error) {
	upcoming, conflicts, err := s.listUpcoming(ctx, officeID)
	summary := Summary{OfficeID: officeID, ConflictCount: len(conflicts)}
	for _, appointment := range upcoming {
		if date := clock.GetDate(appointment.SlotStart); len(summary.Days) == 0 || !summary.Days[len(summary.Days)-1].Date.Equal(date) {
			summary.Days = append(summary.Days, BookedDay{Date: date})
		}
		summary.Days[len(summary.Days)-1].BookingCount++
	}
	return summary, err
}

// listUpcoming derives conflicts on each read, so no writer of a schedule, closed day or
// holiday has to know about bookings.
func (s *Service) listUpcoming(ctx context.Context, officeID uuid.UUID) ([]*Appointment, []ConflictingAppointment, error) {
	now := s.clock.Now()
	table, err := loadTimetable(ctx, s.pool, officeID, now)
	if err != nil {
		return nil, nil, err
	}
	upcoming, err := queryAppointments(ctx, s.pool,
		`WHERE a.office_id = $1 AND a.slot_start > $2 AND a.status = 'booked' ORDER BY a.slot_start`, officeID, now)
	var conflicts []ConflictingAppointment
	for _, appointment := range upcoming {
		if conflict := table.findConflict(appointment); conflict != ConflictNone && conflict != appointment.AcceptedConflict {
			conflicts = append(conflicts, ConflictingAppointment{appointment, conflict})
		}
	}
	return upcoming, conflicts, err
}

func (s *Service) recordListView(ctx context.Context, member staff.Member, office offices.Office) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		return audit.Record(ctx, tx, audit.Entry{
			At: s.clock.Now(), StaffID: member.ID, Action: actionList, TargetID: office.ID.String(), TargetLabel: office.Code,
		})
	})
}
