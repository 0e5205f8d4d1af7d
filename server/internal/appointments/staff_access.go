package appointments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// managedOfficesSQL selects office $1, and each office below it that has no active officer there
// or in between. Every booking is therefore managed by exactly one office.
var managedOfficesSQL = offices.FormatSubtreeSQL(offices.IsUnstaffedSQL)

// UnstaffedOffice has bookings and no officer of its own.
type UnstaffedOffice struct {
	ID           uuid.UUID
	Name         string
	BookingCount int
	// FirstDate is the date of the earliest booking.
	FirstDate time.Time
}

// GetManagedOffice returns an office whose visitors the member manages.
func (s *Service) GetManagedOffice(ctx context.Context, member staff.Member, officeID uuid.UUID) (offices.Office, error) {
	if err := checkOfficeAccess(ctx, s.pool, member, officeID); err != nil {
		return offices.Office{}, err
	}
	return offices.GetOffice(ctx, s.pool, officeID)
}

// ListUnstaffedOffices returns the other offices that the member manages and that have
// bookings to come, or of the last 24 hours to mark. The one with the earliest booking is first.
func (s *Service) ListUnstaffedOffices(ctx context.Context, member staff.Member) ([]UnstaffedOffice, error) {
	rows, _ := s.pool.Query(ctx, managedOfficesSQL+`
		SELECT o.id, o.name, count(*), (min(a.slot_start) AT TIME ZONE o.time_zone)::date
		FROM subtree JOIN offices o USING (id) JOIN appointments a ON a.office_id = o.id
		WHERE o.id <> $1 AND a.slot_start > $2 AND a.status = 'booked'
		GROUP BY o.id ORDER BY min(a.slot_start), o.code`, member.OfficeID, s.clock.Now().Add(-24*time.Hour))
	unstaffed, err := pgx.CollectRows(rows, pgx.RowToStructByPos[UnstaffedOffice])
	if err != nil {
		return nil, fmt.Errorf("list unstaffed offices below %s: %w", member.OfficeID, err)
	}
	return unstaffed, nil
}

func checkOfficeAccess(ctx context.Context, db database.Querier, member staff.Member, officeID uuid.UUID) error {
	var isManaged bool
	err := db.QueryRow(ctx, managedOfficesSQL+`SELECT EXISTS (SELECT FROM subtree WHERE id = $2)`, member.OfficeID, officeID).Scan(&isManaged)
	if err != nil {
		return fmt.Errorf("check access to office %s: %w", officeID, err)
	}
	if !isManaged {
		return problem.ErrNotFound
	}
	return nil
}
