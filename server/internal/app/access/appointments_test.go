package access_test

import (
	"net/url"
	"testing"

	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

var appointmentRows = []row{
	{"GET /api/v1/offices/:id/slots", allowEveryone(200), omitBody(prepareOffice)},
	{"GET /api/v1/appointments", allowUsers(200), nil},
	// The second citizen sends the owner's id.
	{"POST /api/v1/appointments", allowUsers(200).withStatus(409, otherUser), prepareRepeatedBooking},
	{"GET /api/v1/appointments/:id", allowOwner(200), prepareAppointment},
	{"DELETE /api/v1/appointments/:id", allowOwner(204), prepareAppointment},

	{"GET /admin/appointments", allowOfficers(200), nil},
	{"GET /admin/appointments/conflicts", allowOfficers(200), nil},
	{"GET /admin/appointments/:id/cancel", allowOwnOfficer(200), omitBody(prepareVisitToday)},
	{"POST /admin/appointments/:id/cancel", allowOwnOfficer(303), prepareVisitToday},
	{"POST /admin/appointments/:id/attendance", allowOwnOfficer(303), prepareVisitToday},
	{"POST /admin/appointments/:id/keep", allowOwnOfficer(303), prepareVisitToday},
	{"GET /admin/schedule", allowOfficers(200), nil},
	{"POST /admin/schedule", allowOfficers(303), prepareFixedRequest(request{body: url.Values{"slotMinutes": {"30"}}})},
	{"GET /admin/schedule/closed-days", allowOfficers(200), nil},
	{"POST /admin/schedule/closed-days", allowOfficers(303), prepareFixedRequest(request{body: url.Values{"date": {"2027-05-10"}}})},
	{"POST /admin/schedule/closed-days/:date/delete", allowOfficers(303), prepareFixedRequest(request{parameters: []any{"2027-05-10"}})},
	{"GET /admin/own-office", allowOfficers(200), nil},
	{"POST /admin/own-office", allowOfficers(303), prepareFixedRequest(request{body: buildOfficeForm("")})},
}

// allowOfficers is for a page that acts on the caller's own office.
func allowOfficers(status int) policy {
	return allowMembers(status, officer, otherOfficer)
}

func prepareVisitToday(t *testing.T, f *fixture) request {
	officeID := f.offices.District.ID
	officestest.SetSchedule(t, f.server.Pool, officeID, 3)
	booking := appointmentstest.NewRequest(officeID, appointmentstest.ListSlots(t, f.server, officeID, "").Items[0].SlotStart)
	appointmentstest.BookAppointment(t, f.server.SignInUser(t), booking)
	return request{parameters: []any{booking.ID}, body: url.Values{"status": {"attended"}, "reason": {"Ремонт"}}}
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
