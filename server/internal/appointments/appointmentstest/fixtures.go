// Package appointmentstest books appointments for tests, through the API.
package appointmentstest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/apitest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

// MondaySlot is 10:00 in Moscow, five days after apitest.StartTime.
var MondaySlot = time.Date(2027, time.March, 15, 7, 0, 0, 0, time.UTC)

// CreateOffice stores an office that takes bookings from 10:00 to 17:00, Monday to Friday.
func CreateOffice(t testing.TB, server *apitest.Server, office offices.Office) offices.Office {
	t.Helper()
	office = officestest.CreateOffice(t, server.Pool, office)
	officestest.SetSchedule(t, server.Pool, office.ID, 1, 2, 3, 4, 5)
	return office
}

// NewRequest returns a valid request with a new id.
func NewRequest(officeID uuid.UUID, slotStart time.Time) openapi.AppointmentRequest {
	return openapi.AppointmentRequest{
		ID: uuid.New(), OfficeID: officeID, SlotStart: slotStart, Reason: "Задержка зарплаты", VisitorName: new("Рябинина Анна"),
	}
}

// BookAppointment requires that request creates an appointment, and returns it.
func BookAppointment(t testing.TB, client *apitest.Client, request openapi.AppointmentRequest) openapi.Appointment {
	t.Helper()
	return apitest.DecodeJSON[openapi.Appointment](t, client.Post(t, "/appointments", request), http.StatusCreated)
}

// GetAppointment returns one of the client's appointments.
func GetAppointment(t testing.TB, client *apitest.Client, id uuid.UUID) openapi.Appointment {
	t.Helper()
	return apitest.DecodeJSON[openapi.Appointment](t, client.Get(t, "/appointments/"+id.String()), http.StatusOK)
}

// ListSlots returns an office's free slots on date ("2027-03-15"), or on every day if it is empty.
func ListSlots(t testing.TB, server *apitest.Server, officeID uuid.UUID, date string) openapi.SlotList {
	t.Helper()
	path := "/offices/" + officeID.String() + "/slots"
	if date != "" {
		path += "?date=" + date
	}
	return apitest.DecodeJSON[openapi.SlotList](t, server.NewGuestClient().Get(t, path), http.StatusOK)
}

// ListSlotTimes is ListSlots with each slot as the office's time of day, such as "10:30".
func ListSlotTimes(t testing.TB, server *apitest.Server, officeID uuid.UUID, date string) []string {
	t.Helper()
	var times []string
	for _, slot := range ListSlots(t, server, officeID, date).Items {
		times = append(times, slot.SlotStart.Format("15:04"))
	}
	return times
}
