package appointments

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/database"
)

// bookingPeriodDays counts today.
const bookingPeriodDays = 30

// Conflict is the reason why a booking lies outside its office's schedule.
type Conflict string

// The values of Conflict.
const (
	ConflictNone           Conflict = ""
	ConflictOfficeInactive Conflict = "officeInactive"
	ConflictClosedDay      Conflict = "closedDay"
	ConflictHoliday        Conflict = "holiday"
	ConflictOutsideHours   Conflict = "outsideHours"
)

// timetable is when an office receives visitors during the booking period.
type timetable struct {
	office              offices.Office
	location            *time.Location
	schedule            []offices.ScheduleDay
	dailyBreak          offices.DailyBreak
	conflictsByDate     map[time.Time]Conflict
	firstDate, lastDate time.Time
}

func loadTimetable(ctx context.Context, db database.Querier, officeID uuid.UUID, now time.Time) (*timetable, error) {
	office, err := offices.GetOffice(ctx, db, officeID)
	if err != nil {
		return nil, err
	}
	table := &timetable{office: office, conflictsByDate: map[time.Time]Conflict{}}
	if table.location, err = offices.LoadTimeZone(office.TimeZone); err != nil {
		return nil, err
	}
	table.firstDate = clock.GetDate(now.In(table.location))
	table.lastDate = table.firstDate.AddDate(0, 0, bookingPeriodDays-1)
	if table.schedule, err = offices.GetSchedule(ctx, db, officeID); err != nil {
		return nil, err
	}
	if table.dailyBreak, err = offices.GetDailyBreak(ctx, db, officeID); err != nil {
		return nil, err
	}
	holidays, err := offices.ListHolidays(ctx, db)
	if err != nil {
		return nil, err
	}
	closedDays, err := offices.ListClosedDays(ctx, db, officeID, table.firstDate)
	if err != nil {
		return nil, err
	}
	for _, holiday := range holidays {
		table.conflictsByDate[clock.GetDate(holiday.Date)] = ConflictHoliday
	}
	for _, day := range closedDays {
		table.conflictsByDate[clock.GetDate(day.Date)] = ConflictClosedDay
	}
	return table, nil
}

func (t *timetable) getSlotLength() time.Duration {
	return time.Duration(t.office.SlotMinutes) * time.Minute
}

// getHours returns the zero value for a weekday that is not in the schedule.
func (t *timetable) getHours(date time.Time) offices.ScheduleDay {
	for _, day := range t.schedule {
		if day.GetWeekday() == date.Weekday() {
			return day
		}
	}
	return offices.ScheduleDay{}
}

// listSlotStarts returns the slots of date that begin after now, whether or not they are taken.
func (t *timetable) listSlotStarts(date, now time.Time) []time.Time {
	if !t.office.IsActive || t.conflictsByDate[date] != ConflictNone || date.After(t.lastDate) {
		return nil
	}
	var starts []time.Time
	for _, timeOfDay := range t.getHours(date).ListSlotTimes(t.getSlotLength(), t.dailyBreak) {
		// The times of day differ when a daylight saving change skips this one.
		if start := getInstant(date, timeOfDay, t.location); start.After(now) && getTimeOfDay(start) == timeOfDay {
			starts = append(starts, start)
		}
	}
	return starts
}

func (t *timetable) hasSlot(start, now time.Time) bool {
	return slices.ContainsFunc(t.listSlotStarts(clock.GetDate(start.In(t.location)), now), start.Equal)
}

// findConflict accepts a booking that is within the day's hours, even if a change of the
// slot length has left it off the grid.
func (t *timetable) findConflict(appointment *Appointment) Conflict {
	date, start := clock.GetDate(appointment.SlotStart), getTimeOfDay(appointment.SlotStart)
	end := start + appointment.SlotEnd.Sub(appointment.SlotStart)
	switch hours := t.getHours(date); {
	case !t.office.IsActive:
		return ConflictOfficeInactive
	case t.conflictsByDate[date] != ConflictNone:
		return t.conflictsByDate[date]
	case start < hours.Start || end > hours.End || t.dailyBreak.HasOverlap(start, end):
		return ConflictOutsideHours
	}
	return ConflictNone
}
