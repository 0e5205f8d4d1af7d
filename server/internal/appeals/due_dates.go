package appeals

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
)

// RecalculateDueDates applies the current holidays to every open appeal. Its work grows with
// the number of distinct dates, and it writes only the appeals whose due dates move.
func (s *Service) RecalculateDueDates(ctx context.Context) error {
	rows, _ := s.pool.Query(ctx, `
		SELECT DISTINCT submitted_on, registered_on, extended_until, registration_days, answer_days,
		                registration_due_date, due_date
		FROM appeals WHERE closed_at IS NULL`)
	deadlines, err := pgx.CollectRows(rows, pgx.RowToStructByName[Deadline])
	if err != nil {
		return fmt.Errorf("list the deadlines of open appeals: %w", err)
	}
	holidays, err := loadCalendar(ctx, s.pool)
	if err != nil {
		return err
	}
	for _, stored := range deadlines {
		current := stored
		current.calculateDueDates(holidays)
		if current.DueDate.Equal(stored.DueDate) && current.RegistrationDueDate.Equal(stored.RegistrationDueDate) {
			continue
		}
		_, err := s.pool.Exec(ctx, `
			UPDATE appeals SET registration_due_date = $1, due_date = $2
			WHERE closed_at IS NULL AND due_date = $3 AND submitted_on = $4 AND registration_days = $5 AND answer_days = $6
			  AND registered_on IS NOT DISTINCT FROM $7 AND extended_until IS NOT DISTINCT FROM $8`,
			current.RegistrationDueDate, current.DueDate, stored.DueDate, stored.SubmittedOn,
			stored.RegistrationDays, stored.AnswerDays, stored.RegisteredOn, stored.ExtendedUntil)
		if err != nil {
			return fmt.Errorf("move due date %s: %w", stored.DueDate.Format(time.DateOnly), err)
		}
	}
	return nil
}

func loadCalendar(ctx context.Context, db database.Querier) (calendar, error) {
	holidays, err := offices.ListHolidays(ctx, db)
	dates := make([]time.Time, len(holidays))
	for index, holiday := range holidays {
		dates[index] = holiday.Date
	}
	return newCalendar(dates), err
}
