package appointments_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func TestBookAppointment_FreeSlot_RemovesItFromList(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.bookSlot(t, mondaySlot)

	require.Equal(t, "10:30", f.listSlotTimes(t, mondayDate)[0])
}

func TestBookAppointment_SlotInUTC_ReturnsTimesWithOfficesOffset(t *testing.T) {
	t.Parallel()

	appointment := createFixture(t).bookSlot(t, mondaySlot)

	require.Equal(t, "2027-03-15T10:00:00+03:00", appointment.SlotStart.Format(time.RFC3339))
	require.Equal(t, "2027-03-14T10:00:00+03:00", appointment.CancellableUntil.Format(time.RFC3339))
}

func TestBookAppointment_NoVisitorName_IsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)
	request.VisitorName = nil

	require.Nil(t, appointmentstest.BookAppointment(t, f.client, request).VisitorName)
}

func TestBookAppointment_BlankReason_Returns422(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)
	request.Reason = " \n "

	apitest.RequireFieldError(t, f.client.Post(t, "/appointments", request), "reason", "required")
}

func TestBookAppointment_TimeOutsideSchedule_Returns422(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for name, slotStart := range map[string]time.Time{
		"before opening":  mondaySlot.Add(-30 * time.Minute),
		"at closing":      mondaySlot.Add(7 * time.Hour),
		"between slots":   mondaySlot.Add(10 * time.Minute),
		"one second late": mondaySlot.Add(time.Second),
		"Sunday":          mondaySlot.AddDate(0, 0, -1),
		"past":            mondaySlot.AddDate(0, 0, -7),
		"now":             apitest.StartTime,
		"day 31":          apitest.StartTime.AddDate(0, 0, 30),
	} {
		t.Run(name, func(t *testing.T) {
			response := f.client.Post(t, "/appointments", f.newRequest(slotStart))
			apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "slot_outside_schedule")
		})
	}
}

func TestBookAppointment_UnknownClosedOrUnscheduledOffice_Returns422(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	officestest.CloseOffice(t, f.Pool, f.office)
	unscheduled := officestest.CreateOffice(t, f.Pool, offices.Office{})

	for _, officeID := range []uuid.UUID{uuid.New(), f.office.ID, unscheduled.ID} {
		response := f.client.Post(t, "/appointments", appointmentstest.NewRequest(officeID, mondaySlot))
		apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "booking_unavailable")
	}
}

func TestBookAppointment_SlotOverlapsLongerBooking_Returns409(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)
	require.NoError(t, offices.SetSlotMinutes(t.Context(), f.Pool, f.office.ID, 15))

	response := f.SignInUser(t).Post(t, "/appointments", f.newRequest(mondaySlot.Add(15*time.Minute)))

	apitest.RequireProblem(t, response, http.StatusConflict, "slot_taken")
}

func TestBookAppointment_SecondUpcomingAtOffice_Returns409(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)

	response := f.client.Post(t, "/appointments", f.newRequest(mondaySlot.AddDate(0, 0, 1)))

	apitest.RequireProblem(t, response, http.StatusConflict, "already_booked")
}

func TestBookAppointment_EarlierVisitHasPassed_IsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)
	f.Clock.SetTime(mondaySlot.Add(time.Hour))

	require.Equal(t, openapi.AppointmentStatusBooked, f.bookSlot(t, mondaySlot.AddDate(0, 0, 1)).Status)
}

func TestListAppointments_SeveralOffices_PagesOwnLatestFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appointmentstest.BookAppointment(t, f.SignInUser(t), f.newRequest(mondaySlot))
	var expected []openapi.Appointment
	for dayOffset := range 3 {
		office := appointmentstest.CreateOffice(t, f.Server, offices.Office{})
		request := appointmentstest.NewRequest(office.ID, mondaySlot.AddDate(0, 0, dayOffset))
		expected = slices.Insert(expected, 0, appointmentstest.BookAppointment(t, f.client, request))
	}

	first := apitest.DecodeJSON[openapi.AppointmentPage](t, f.client.Get(t, "/appointments?size=2"), http.StatusOK)
	second := apitest.DecodeJSON[openapi.AppointmentPage](t, f.client.Get(t, "/appointments?size=2&page=2"), http.StatusOK)

	require.Equal(t, expected, slices.Concat(first.Items, second.Items))
	require.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
}

func TestBookAppointment_51stIn24Hours_Returns429UntilNextDay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 50 {
		f.cancelAppointment(t, f.bookSlot(t, mondaySlot))
	}
	request := f.newRequest(mondaySlot)

	apitest.RequireProblem(t, f.client.Post(t, "/appointments", request), http.StatusTooManyRequests, "booking_quota_exceeded")

	f.Clock.SetTime(apitest.StartTime.Add(24 * time.Hour))
	appointmentstest.BookAppointment(t, f.client, request)
}
