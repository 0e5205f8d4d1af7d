package appeals

import "time"

// In this package a calendar date is a time.Time at midnight UTC, as pgx scans the date type.

// calendar is the set of holidays, keyed by the Unix time of each date.
type calendar map[int64]bool

func newCalendar(holidays []time.Time) calendar {
	result := make(calendar, len(holidays))
	for _, holiday := range holidays {
		result[holiday.Unix()] = true
	}
	return result
}

func (c calendar) isWorkingDay(date time.Time) bool {
	weekday := date.Weekday()
	return weekday != time.Saturday && weekday != time.Sunday && !c[date.Unix()]
}

// moveToWorkingDay returns date if it is a working day, and otherwise the next working day.
func (c calendar) moveToWorkingDay(date time.Time) time.Time {
	for !c.isWorkingDay(date) {
		date = date.AddDate(0, 0, 1)
	}
	return date
}

// Deadline holds an appeal's due dates and their inputs. Dates are in the office's time zone.
type Deadline struct {
	SubmittedOn      time.Time
	RegisteredOn     *time.Time
	ExtendedUntil    *time.Time
	RegistrationDays int
	AnswerDays       int

	// RegistrationDueDate is the last day for registration.
	RegistrationDueDate time.Time
	// DueDate is the last day for the answer.
	DueDate time.Time
}

// IsExtended reports whether the one allowed extension has been used.
func (d *Deadline) IsExtended() bool {
	return d.ExtendedUntil != nil
}

// calculateDueDates sets RegistrationDueDate and DueDate from the other fields.
func (d *Deadline) calculateDueDates(holidays calendar) {
	d.RegistrationDueDate = holidays.moveToWorkingDay(d.SubmittedOn.AddDate(0, 0, d.RegistrationDays))
	if d.IsExtended() {
		d.DueDate = holidays.moveToWorkingDay(*d.ExtendedUntil)
		return
	}
	// A late or missing registration does not postpone the answer.
	periodStart := d.RegistrationDueDate
	if d.RegisteredOn != nil && d.RegisteredOn.Before(periodStart) {
		periodStart = *d.RegisteredOn
	}
	d.DueDate = holidays.moveToWorkingDay(periodStart.AddDate(0, 0, d.AnswerDays))
}
