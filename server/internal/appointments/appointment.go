package appointments

import (
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/notifications"
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/clock"
)

// cancellationNotice is how long before the slot a visitor can last cancel.
const cancellationNotice = 24 * time.Hour

// Appointment is a booked visit.
type Appointment struct {
	ID uuid.UUID
	// UserID is not valid once the account is deleted.
	UserID   uuid.NullUUID
	OfficeID uuid.UUID
	// SlotStart and SlotEnd are in the office's time zone.
	SlotStart          time.Time
	SlotEnd            time.Time
	Reason             string
	VisitorName        string
	Status             openapi.AppointmentStatus
	CancellationReason string
	AcceptedConflict   Conflict
	CreatedAt          time.Time
	// AccountEmail is empty once the account is deleted.
	AccountEmail          string
	OfficeAcceptsBookings bool

	Office offices.Office `db:"-"`
}

// CanOfficeCancel reports whether the office can still cancel the visit.
func (a *Appointment) CanOfficeCancel(now time.Time) bool {
	return a.Status == openapi.AppointmentStatusBooked && now.Before(a.SlotEnd)
}

// CanRecordAttendance reports whether the status can become status. A visitor may come early
// on the day, but cannot have missed a slot that has not begun. Either mark corrects the other.
func (a *Appointment) CanRecordAttendance(status openapi.AppointmentStatus, now time.Time) bool {
	if a.Status == openapi.AppointmentStatusCancelled || a.Status == status {
		return false
	}
	if status == openapi.AppointmentStatusAttended {
		return !clock.GetDate(now.In(a.SlotStart.Location())).Before(clock.GetDate(a.SlotStart))
	}
	return status == openapi.AppointmentStatusMissed && !now.Before(a.SlotStart)
}

func (a *Appointment) canVisitorCancel(now time.Time) bool {
	return a.Status == openapi.AppointmentStatusBooked && !now.After(a.getCancellableUntil())
}

func (a *Appointment) getCancellableUntil() time.Time {
	return a.SlotStart.Add(-cancellationNotice)
}

func (a *Appointment) buildNotification(kind notifications.Kind, calendarFile []byte) notifications.Notification {
	return notifications.Notification{
		UserID: a.UserID.UUID, Kind: kind, CalendarFile: calendarFile,
		Subject: notifications.Subject{
			AppointmentID: a.ID, SlotStart: a.SlotStart, OfficeName: a.Office.Name, OfficeAddress: a.Office.Address,
		},
	}
}

// getInstant returns the instant at which location's clocks show timeOfDay on date.
func getInstant(date time.Time, timeOfDay time.Duration, location *time.Location) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, int(timeOfDay.Minutes()), 0, 0, location)
}

func getTimeOfDay(instant time.Time) time.Duration {
	return time.Duration(instant.Hour())*time.Hour + time.Duration(instant.Minute())*time.Minute
}
