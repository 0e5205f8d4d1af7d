package offices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/platform/database"
)

// DailyBreak is the part of each day in which an office offers no slots. The zero value is no break.
type DailyBreak struct {
	// Start and End are wall-clock times, as offsets from midnight.
	Start, End time.Duration
}

// HasOverlap reports whether any of the break lies between the times of day start and end.
func (b DailyBreak) HasOverlap(start, end time.Duration) bool {
	return start < b.End && b.Start < end
}

// GetDailyBreak returns an office's break.
func GetDailyBreak(ctx context.Context, db database.Querier, officeID uuid.UUID) (DailyBreak, error) {
	var dailyBreak DailyBreak
	err := db.QueryRow(ctx, `SELECT break_start::interval, break_end::interval FROM offices WHERE id = $1`, officeID).
		Scan(&dailyBreak.Start, &dailyBreak.End)
	if err != nil {
		return DailyBreak{}, fmt.Errorf("get the break of office %s: %w", officeID, err)
	}
	return dailyBreak, nil
}

// SetDailyBreak replaces an office's break. Existing bookings are not affected.
func SetDailyBreak(ctx context.Context, db database.Querier, officeID uuid.UUID, dailyBreak DailyBreak) error {
	_, err := db.Exec(ctx, `UPDATE offices SET break_start = $2::interval, break_end = $3::interval WHERE id = $1`,
		officeID, dailyBreak.Start, dailyBreak.End)
	if err != nil {
		return fmt.Errorf("set the break of office %s: %w", officeID, err)
	}
	return nil
}
