package appointments

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
)

const selectAppointmentsSQL = `
	SELECT a.id, a.user_id, a.office_id, a.slot_start, a.slot_end, a.reason, a.visitor_name, a.status,
	       a.cancellation_reason, a.accepted_conflict, a.created_at,
	       coalesce((SELECT email FROM users WHERE id = a.user_id), '') AS account_email,
	       EXISTS (SELECT FROM office_schedules WHERE office_id = a.office_id) AS office_accepts_bookings
	FROM appointments a `

// GetAppointment returns one of the user's appointments.
func (s *Service) GetAppointment(ctx context.Context, userID, id uuid.UUID) (*Appointment, error) {
	return findAppointment(ctx, s.pool, `WHERE a.id = $1 AND a.user_id = $2`, id, userID)
}

// ListAppointments returns a page of the user's appointments, latest slot first.
func (s *Service) ListAppointments(ctx context.Context, userID uuid.UUID, page paging.Page) ([]*Appointment, bool, error) {
	rows, err := queryAppointments(ctx, s.pool,
		`WHERE a.user_id = $1 ORDER BY a.slot_start DESC, a.created_at DESC, a.id LIMIT $2 OFFSET $3`,
		userID, page.Limit(), page.Offset())
	appointments, hasMore := paging.TrimRows(rows, page)
	return appointments, hasMore, err
}

func findAppointment(ctx context.Context, db database.Querier, clausesSQL string, args ...any) (*Appointment, error) {
	appointments, err := queryAppointments(ctx, db, clausesSQL, args...)
	if err != nil {
		return nil, err
	}
	if len(appointments) == 0 {
		return nil, problem.ErrNotFound
	}
	return appointments[0], nil
}

// queryAppointments returns appointments with their offices, and their slots in local time.
func queryAppointments(ctx context.Context, db database.Querier, clausesSQL string, args ...any) ([]*Appointment, error) {
	rows, _ := db.Query(ctx, selectAppointmentsSQL+clausesSQL, args...)
	appointments, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByName[Appointment])
	if err != nil {
		return nil, fmt.Errorf("query appointments: %w", err)
	}
	officesByID := map[uuid.UUID]offices.Office{}
	for _, appointment := range appointments {
		if _, isLoaded := officesByID[appointment.OfficeID]; !isLoaded {
			if officesByID[appointment.OfficeID], err = offices.GetOffice(ctx, db, appointment.OfficeID); err != nil {
				return nil, err
			}
		}
		appointment.Office = officesByID[appointment.OfficeID]
		location, err := offices.LoadTimeZone(appointment.Office.TimeZone)
		if err != nil {
			return nil, err
		}
		appointment.SlotStart, appointment.SlotEnd = appointment.SlotStart.In(location), appointment.SlotEnd.In(location)
	}
	return appointments, nil
}
