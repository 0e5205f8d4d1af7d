package appointments

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
)

// FreeSlots is what an office offers, with the bounds of its booking period.
type FreeSlots struct {
	// Starts are in the office's time zone, earliest first.
	Starts              []time.Time
	FirstDate, LastDate time.Time
}

type interval struct{ Start, End time.Time }

// ListFreeSlots returns the free slots of onlyDate, or of the whole booking period if it is nil.
func (s *Service) ListFreeSlots(ctx context.Context, officeID uuid.UUID, onlyDate *time.Time) (FreeSlots, error) {
	now := s.clock.Now()
	table, err := loadTimetable(ctx, s.pool, officeID, now)
	if err != nil {
		return FreeSlots{}, err
	}
	taken, err := listTakenIntervals(ctx, s.pool, officeID, now)
	if err != nil {
		return FreeSlots{}, err
	}
	slots := FreeSlots{FirstDate: table.firstDate, LastDate: table.lastDate}
	for date := table.firstDate; !date.After(table.lastDate); date = date.AddDate(0, 0, 1) {
		if onlyDate == nil || onlyDate.Equal(date) {
			slots.Starts = append(slots.Starts, table.listSlotStarts(date, now)...)
		}
	}
	slots.Starts = slices.DeleteFunc(slots.Starts, func(start time.Time) bool {
		return hasOverlap(taken, start, start.Add(table.getSlotLength()))
	})
	return slots, nil
}

// listTakenIntervals returns at least the office's bookings that end after from.
func listTakenIntervals(ctx context.Context, db database.Querier, officeID uuid.UUID, from time.Time) ([]interval, error) {
	rows, _ := db.Query(ctx, `
		SELECT slot_start, slot_end FROM appointments
		WHERE office_id = $1 AND slot_start > $2 AND status <> 'cancelled'`,
		officeID, from.Add(-offices.MaxSlotMinutes*time.Minute))
	taken, err := pgx.CollectRows(rows, pgx.RowToStructByPos[interval])
	if err != nil {
		return nil, fmt.Errorf("list taken slots of office %s: %w", officeID, err)
	}
	return taken, nil
}

func hasOverlap(intervals []interval, start, end time.Time) bool {
	return slices.ContainsFunc(intervals, func(other interval) bool {
		return other.Start.Before(end) && start.Before(other.End)
	})
}
