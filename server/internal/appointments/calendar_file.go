package appointments

import (
	"time"

	ics "github.com/arran4/golang-ical"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/text"
)

// buildCalendarFile returns the appointment as an iCalendar event in UTC. Calendars are often
// shared, so it holds neither the reason nor the visitor's name. The file of a cancelled
// appointment supersedes the first one, through its UID and a higher SEQUENCE.
func buildCalendarFile(appointment *Appointment, now time.Time) []byte {
	calendar := ics.NewCalendarFor("Otklik")
	calendar.SetMethod(ics.MethodPublish)
	event := calendar.AddEvent(appointment.ID.String())
	event.SetDtStampTime(now)
	event.SetStartAt(appointment.SlotStart)
	event.SetEndAt(appointment.SlotEnd)
	event.SetSummary(text.CollapseSpaces(appointment.Office.Name))
	event.SetLocation(text.CollapseSpaces(appointment.Office.Address))
	if appointment.Status == openapi.AppointmentStatusCancelled {
		event.SetSequence(1)
		event.SetStatus(ics.ObjectStatusCancelled)
	}
	return []byte(calendar.Serialize(ics.WithNewLineWindows))
}
