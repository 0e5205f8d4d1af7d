// Package clock supplies the current time, so that tests can set it.
package clock

import "time"

// Moscow is the time zone of dates that belong to no office.
var Moscow = time.FixedZone("MSK", 3*60*60)

// Clock is a source of the current time.
type Clock interface {
	// Now returns the time in UTC, truncated to PostgreSQL's microsecond precision.
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetDate returns the calendar date that instant has in its own location, as midnight UTC.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
