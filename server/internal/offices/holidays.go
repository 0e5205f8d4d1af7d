package offices

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// Holiday is a non-working day of the whole country.
type Holiday struct {
	// Date is a calendar date, read back as midnight UTC.
	Date time.Time
	Name string
}

// ListHolidays returns every holiday, earliest first.
func ListHolidays(ctx context.Context, db database.Querier) ([]Holiday, error) {
	rows, _ := db.Query(ctx, `SELECT date, name FROM holidays ORDER BY date`)
	holidays, err := pgx.CollectRows(rows, pgx.RowToStructByName[Holiday])
	if err != nil {
		return nil, fmt.Errorf("list holidays: %w", err)
	}
	return holidays, nil
}

// SaveHoliday adds a holiday, or renames the one on the same date.
func SaveHoliday(ctx context.Context, db database.Querier, holiday Holiday) error {
	var validator text.Validator
	validator.CheckField("date", !holiday.Date.IsZero(), problem.FieldRequired)
	validator.CheckText("name", holiday.Name, 1, maxTextLength)
	if err := validator.Err(); err != nil {
		return err
	}
	_, err := db.Exec(ctx, `
		INSERT INTO holidays (date, name) VALUES ($1, $2)
		ON CONFLICT (date) DO UPDATE SET name = excluded.name`, holiday.Date, holiday.Name)
	if err != nil {
		return fmt.Errorf("save holiday %s: %w", holiday.Date.Format(time.DateOnly), err)
	}
	return nil
}

// DeleteHoliday makes date an ordinary day. It succeeds when date is not a holiday.
func DeleteHoliday(ctx context.Context, db database.Querier, date time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM holidays WHERE date = $1`, date); err != nil {
		return fmt.Errorf("delete holiday %s: %w", date.Format(time.DateOnly), err)
	}
	return nil
}
