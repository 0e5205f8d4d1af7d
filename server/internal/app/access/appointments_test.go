package access_test

import (
	"testing"

	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
)

var appointmentRows = []row{
	{"GET /api/v1/offices/:id/slots", allowEveryone(200), omitBody(prepareOffice)},
	{"GET /api/v1/appointments", allowUsers(200), nil},
	// The second citizen sends the owner's id.
	{"POST /api/v1/appointments", allowUsers(200).except(409, otherUser), prepareRepeatedBooking},
	{"GET /api/v1/appointments/:id", allowOwner(200), prepareAppointment},
	{"DELETE /api/v1/appointments/:id", allowOwner(204), prepareAppointment},
}

func bookAtNewOffice(t *testing.T, f *fixture) openapi.AppointmentRequest {
	office := appointmentstest.CreateOffice(t, f.server, offices.Office{})
	booking := appointmentstest.NewRequest(office.ID, appointmentstest.MondaySlot)
	appointmentstest.BookAppointment(t, f.owner, booking)
	return booking
}

func prepareRepeatedBooking(t *testing.T, f *fixture) request {
	return request{body: bookAtNewOffice(t, f)}
}

func prepareAppointment(t *testing.T, f *fixture) request {
	return request{parameters: []any{bookAtNewOffice(t, f).ID}}
}
