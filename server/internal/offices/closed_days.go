package offices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/text"
)

// ClosedDay is a date on which one office takes no bookings.
type ClosedDay struct {
	// Date is a calendar date in the office's time zone, read back as midnight UTC.
	Date time.Time
	// Reason is a note for the office's staff. It can be empty.
	Reason string
}

// ListClosedDays returns an office's closed days from firstDate on, earliest first.
func ListClosedDays(ctx context.Context, db database.Querier, officeID uuid.UUID, firstDate time.Time) ([]ClosedDay, error) {
	rows, _ := db.Query(ctx, `
		SELECT date, reason FROM office_closed_days WHERE office_id = $1 AND date >= $2 ORDER BY date`, officeID, firstDate)
	days, err := pgx.CollectRows(rows, pgx.RowToStructByName[ClosedDay])
	if err != nil {
		return nil, fmt.Errorf("list closed days of office %s: %w", officeID, err)
	}
	return days, nil
}

// SaveClosedDay adds a closed day, or replaces its reason. Existing bookings are not affected.
func SaveClosedDay(ctx context.Context, db database.Querier, officeID uuid.UUID, day ClosedDay) error {
	var validator text.Validator
	validator.CheckText("reason", day.Reason, 0, maxTextLength)
	if err := validator.Err(); err != nil {
		return err
	}
	_, err := db.Exec(ctx, `
		INSERT INTO office_closed_days (office_id, date, reason) VALUES ($1, $2, $3)
		ON CONFLICT (office_id, date) DO UPDATE SET reason = excluded.reason`, officeID, day.Date, day.Reason)
	if err != nil {
		return fmt.Errorf("save closed day %s of office %s: %w", day.Date.Format(time.DateOnly), officeID, err)
	}
	return nil
}

// DeleteClosedDay reopens date. It succeeds when date is not closed.
func DeleteClosedDay(ctx context.Context, db database.Querier, officeID uuid.UUID, date time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM office_closed_days WHERE office_id = $1 AND date = $2`, officeID, date); err != nil {
		return fmt.Errorf("delete closed day %s of office %s: %w", date.Format(time.DateOnly), officeID, err)
	}
	return nil
}
