package appointments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

func TestCancelAppointment_Exactly24HoursBefore_Succeeds(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appointment := f.bookSlot(t, mondaySlot)
	f.Clock.SetTime(mondaySlot.Add(-24 * time.Hour))

	apitest.RequireStatus(t, f.cancelAppointment(t, appointment), http.StatusNoContent)

	require.Equal(t, openapi.AppointmentStatusCancelled, appointmentstest.GetAppointment(t, f.client, appointment.ID).Status)
}

func TestCancelAppointment_Within24Hours_Returns422WithPhone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appointment := f.bookSlot(t, mondaySlot)
	f.Clock.SetTime(mondaySlot.Add(-24*time.Hour + time.Microsecond))

	refusal := apitest.RequireProblem(t, f.cancelAppointment(t, appointment), http.StatusUnprocessableEntity, "cancellation_too_late")

	require.Contains(t, *refusal.Detail, officePhone)
}

func TestGetAppointment_AroundCancellationLimit_ReportsCanCancel(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appointment := f.bookSlot(t, mondaySlot)

	f.Clock.SetTime(mondaySlot.Add(-12 * time.Hour))

	require.True(t, appointment.CanCancel)
	require.False(t, appointmentstest.GetAppointment(t, f.client, appointment.ID).CanCancel)
}

func TestCancelAppointment_InTime_FreesSlot(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.cancelAppointment(t, f.bookSlot(t, mondaySlot))

	require.Contains(t, f.listSlotTimes(t, mondayDate), "10:00")
	require.Equal(t, openapi.AppointmentStatusBooked, f.bookSlot(t, mondaySlot).Status)
}

func TestCancelAppointment_RepeatAfterLimit_Succeeds(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appointment := f.bookSlot(t, mondaySlot)
	f.cancelAppointment(t, appointment)
	f.Clock.SetTime(mondaySlot)

	apitest.RequireStatus(t, f.cancelAppointment(t, appointment), http.StatusNoContent)
}

func (f *fixture) anonymizeAppointments(t *testing.T) {
	require.NoError(t, database.RunInTransaction(t.Context(), f.Pool, func(tx pgx.Tx) error {
		return f.Services.Appointments.AnonymizeUserAppointments(t.Context(), tx, f.client.User.ID)
	}))
}

func TestAnonymizeUserAppointments_VisitInOneHour_FreesSlot(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)
	f.Clock.SetTime(mondaySlot.Add(-time.Hour))

	f.anonymizeAppointments(t)

	require.Contains(t, f.listSlotTimes(t, mondayDate), "10:00")
}

func TestAnonymizeUserAppointments_PastVisit_KeepsOnlyTimeAndStatus(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)
	f.Clock.SetTime(mondaySlot.Add(time.Hour))

	f.anonymizeAppointments(t)

	require.Equal(t, 1, f.CountRows(t, "appointments WHERE user_id IS NULL AND reason || visitor_name = '' AND status = 'booked'"))
}
