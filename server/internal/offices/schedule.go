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

// ScheduleDay is the booking hours of one weekday, in the office's time zone.
type ScheduleDay struct {
	// Weekday follows ISO 8601: Monday is 1 and Sunday is 7.
	Weekday int
	// Start and End are wall-clock times, as offsets from midnight.
	Start time.Duration
	End   time.Duration
}

// GetWeekday returns Weekday in the numbering of package time.
func (d ScheduleDay) GetWeekday() time.Weekday {
	return time.Weekday(d.Weekday % 7)
}

// ListSlotTimes returns the times of day at which slots begin. They resume at the end of dailyBreak.
func (d ScheduleDay) ListSlotTimes(slotLength time.Duration, dailyBreak DailyBreak) []time.Duration {
	var times []time.Duration
	for start := d.Start; start+slotLength <= d.End; {
		if dailyBreak.HasOverlap(start, start+slotLength) {
			start = dailyBreak.End
			continue
		}
		times = append(times, start)
		start += slotLength
	}
	return times
}

// GetSchedule returns an office's weekly schedule from Monday on. It is empty when the office takes no bookings.
func GetSchedule(ctx context.Context, db database.Querier, officeID uuid.UUID) ([]ScheduleDay, error) {
	rows, _ := db.Query(ctx, `
		SELECT weekday, start_time::interval, end_time::interval
		FROM office_schedules WHERE office_id = $1 ORDER BY weekday`, officeID)
	schedule, err := pgx.CollectRows(rows, pgx.RowToStructByPos[ScheduleDay])
	if err != nil {
		return nil, fmt.Errorf("get the schedule of office %s: %w", officeID, err)
	}
	return schedule, nil
}

// ReplaceSchedule sets an office's weekly schedule, or refuses it with problem.ErrValidationFailed.
// Existing bookings are not affected.
func ReplaceSchedule(ctx context.Context, db database.Querier, officeID uuid.UUID, schedule []ScheduleDay) error {
	var validator text.Validator
	validateSchedule(&validator, schedule)
	if err := validator.Err(); err != nil {
		return err
	}
	batch := &pgx.Batch{}
	queueScheduleReplacement(batch, officeID, schedule)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("replace the schedule of office %s: %w", officeID, err)
	}
	return nil
}

// ParseTimeOfDay reads "9:30", "09:30" or "09:30:00" as an offset from midnight.
func ParseTimeOfDay(value string) (time.Duration, error) {
	for _, layout := range []string{"15:04", "15:04:00"} {
		if parsed, err := time.Parse(layout, value); err == nil {
			return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute, nil
		}
	}
	return 0, fmt.Errorf("parse time of day %q: expected HH:MM", value)
}

func queueScheduleReplacement(batch *pgx.Batch, officeID uuid.UUID, schedule []ScheduleDay) {
	batch.Queue(`DELETE FROM office_schedules WHERE office_id = $1`, officeID)
	for _, day := range schedule {
		batch.Queue(`
			INSERT INTO office_schedules (office_id, weekday, start_time, end_time)
			VALUES ($1, $2, $3::interval, $4::interval)`,
			officeID, day.Weekday, day.Start, day.End)
	}
}

// listSchedules returns the schedule of each office that has one.
func listSchedules(ctx context.Context, db database.Querier) (map[uuid.UUID][]ScheduleDay, error) {
	rows, _ := db.Query(ctx, `
		SELECT office_id, weekday, start_time::interval, end_time::interval
		FROM office_schedules ORDER BY weekday`)
	schedules := map[uuid.UUID][]ScheduleDay{}
	var officeID uuid.UUID
	var day ScheduleDay
	_, err := pgx.ForEachRow(rows, []any{&officeID, &day.Weekday, &day.Start, &day.End}, func() error {
		schedules[officeID] = append(schedules[officeID], day)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("list office schedules: %w", err)
	}
	return schedules, nil
}

// SetSlotMinutes sets the length of an office's future slots. Existing bookings keep theirs.
func SetSlotMinutes(ctx context.Context, db database.Querier, officeID uuid.UUID, slotMinutes int) error {
	if _, err := db.Exec(ctx, `UPDATE offices SET slot_minutes = $2 WHERE id = $1`, officeID, slotMinutes); err != nil {
		return fmt.Errorf("set slot length %d of office %s: %w", slotMinutes, officeID, err)
	}
	return nil
}
