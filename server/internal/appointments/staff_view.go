package appointments

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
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
	// Days are sorted, earliest first.
	Days          []BookedDay
	ConflictCount int
}

// ListVisitors returns the appointments of date at the member's office, earliest first, and records the view.
func (s *Service) ListVisitors(ctx context.Context, member staff.Member, date time.Time) ([]*Appointment, error) {
	appointments, err := queryAppointments(ctx, s.pool, `
		WHERE a.office_id = $1
		  AND a.slot_start >= $2::date::timestamp AT TIME ZONE $3 AND a.slot_start < ($2::date + 1)::timestamp AT TIME ZONE $3
		ORDER BY a.slot_start, a.created_at`, member.OfficeID, date, member.TimeZone)
	if err != nil || len(appointments) == 0 {
		return nil, err
	}
	return appointments, s.recordListView(ctx, member, appointments[0].Office.Code)
}

// ListConflicts returns the conflicting bookings at the member's office, earliest first, and records the view.
func (s *Service) ListConflicts(ctx context.Context, member staff.Member) ([]ConflictingAppointment, error) {
	_, conflicts, err := s.listUpcoming(ctx, member)
	if err != nil || len(conflicts) == 0 {
		return nil, err
	}
	return conflicts, s.recordListView(ctx, member, conflicts[0].Office.Code)
}

// GetSummary returns the Summary of the member's office.
func (s *Service) GetSummary(ctx context.Context, member staff.Member) (Summary, error) {
	upcoming, conflicts, err := s.listUpcoming(ctx, member)
	summary := Summary{ConflictCount: len(conflicts)}
	for _, appointment := range upcoming {
		if date := GetDate(appointment.SlotStart); len(summary.Days) == 0 || !summary.Days[len(summary.Days)-1].Date.Equal(date) {
			summary.Days = append(summary.Days, BookedDay{Date: date})
		}
		summary.Days[len(summary.Days)-1].BookingCount++
	}
	return summary, err
}

// listUpcoming derives conflicts on each read, so no writer of a schedule, closed day or
// holiday has to know about bookings.
func (s *Service) listUpcoming(ctx context.Context, member staff.Member) ([]*Appointment, []ConflictingAppointment, error) {
	now := s.clock.Now()
	table, err := loadTimetable(ctx, s.pool, member.OfficeID, now)
	if err != nil {
		return nil, nil, err
	}
	upcoming, err := queryAppointments(ctx, s.pool,
		`WHERE a.office_id = $1 AND a.slot_start > $2 AND a.status = 'booked' ORDER BY a.slot_start`, member.OfficeID, now)
	var conflicts []ConflictingAppointment
	for _, appointment := range upcoming {
		if conflict := table.findConflict(appointment); conflict != ConflictNone && conflict != appointment.AcceptedConflict {
			conflicts = append(conflicts, ConflictingAppointment{appointment, conflict})
		}
	}
	return upcoming, conflicts, err
}

func (s *Service) recordListView(ctx context.Context, member staff.Member, officeCode string) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		return audit.Record(ctx, tx, audit.Entry{
			At: s.clock.Now(), StaffID: member.ID, Action: actionList, TargetID: member.OfficeID.String(), TargetLabel: officeCode,
		})
	})
}
