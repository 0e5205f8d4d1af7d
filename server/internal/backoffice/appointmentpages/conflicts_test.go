package appointmentpages_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/csvfile"
)

func (f *fixture) listConflicts(t *testing.T) []string {
	return f.browser.OpenPage(t, conflictsPath).ListTexts("article .chip")
}

func (f *fixture) requireListedAndBooked(t *testing.T, expectedConflict string) {
	require.Equal(t, []string{expectedConflict}, f.listConflicts(t))
	require.Equal(t, openapi.AppointmentStatusBooked, f.getStatus(t))
}

func TestShowConflicts_ClosedDay_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.closeDays(t, mondayDate, "")

	require.Contains(t, page.GetText(), "1 booking is outside the schedule.")
	f.requireListedAndBooked(t, "Closed day")
}

func TestShowConflicts_Holiday_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	require.NoError(t, offices.SaveHoliday(t.Context(), f.Pool, offices.Holiday{Date: appointmentstest.MondaySlot, Name: "Праздник"}))

	f.requireListedAndBooked(t, "Holiday")
}

func TestShowConflicts_HoursEndDuringSlot_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveSchedule(t, webtest.Fields{"startMonday": "09:00", "endMonday": "10:15"})

	f.requireListedAndBooked(t, "Outside the hours")
}

func TestShowConflicts_BreakDuringSlot_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveSchedule(t, webtest.Fields{"hasBreak": "on", "breakStart": "10:15"})

	f.requireListedAndBooked(t, "Outside the hours")
}

func TestShowConflicts_ImportRemovesSchedule_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	file := "code,name,level,region,address,lat,lng,timeZone,bookingWeekdays\n" +
		f.office.Code + ",Прокуратура,district,Москва,Проезд 1,55,37,Europe/Moscow,\n"
	reader, err := csvfile.NewReader(strings.NewReader(file), csvfile.DefaultEncoding, offices.ImportColumns)
	require.NoError(t, err)

	_, err = offices.ImportOffices(t.Context(), f.Pool, reader)

	require.NoError(t, err)
	f.requireListedAndBooked(t, "Outside the hours")
}

func TestShowConflicts_InactiveOffice_ListsBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	officestest.CloseOffice(t, f.Pool, f.office)

	f.requireListedAndBooked(t, "Office is inactive")
}

func TestShowConflicts_OnlySlotLengthChanged_IsEmpty(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveSchedule(t, webtest.Fields{"startMonday": "09:00", "slotMinutes": "45"})

	require.Empty(t, f.listConflicts(t))
}

func TestKeepAppointment_RemovesItFromListUntilAnotherConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveSchedule(t, webtest.Fields{"startMonday": "14:00"})

	f.browser.OpenPage(t, conflictsPath).SubmitForm(t, "Keep the booking", nil)
	require.Empty(t, f.listConflicts(t))

	f.closeDays(t, mondayDate, "")
	f.requireListedAndBooked(t, "Closed day")
}

func TestCancelAppointment_FromConflicts_ReturnsToThatList(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.closeDays(t, mondayDate, "")

	require.Contains(t, f.cancelFrom(t, conflictsPath, "Ремонт").GetText(), "Nothing to decide")
}
