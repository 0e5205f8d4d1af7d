package appointmentpages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
)

func TestUpdateSchedule_NewHoursAndLength_ChangesSlots(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveSchedule(t, webtest.Fields{"startMonday": "14:00", "endMonday": "16:00", "slotMinutes": "45"})

	require.Equal(t, []string{"14:00", "14:45"}, f.listMondayTimes(t))
}

func TestUpdateSchedule_DailyBreak_ResumesSlotsAtItsEnd(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveSchedule(t, webtest.Fields{"hasBreak": "on", "breakStart": "12:45", "breakEnd": "13:40"})

	f.saveSchedule(t, webtest.Fields{"startMonday": "12:00", "endMonday": "15:00"})

	require.Equal(t, []string{"12:00", "13:40", "14:10"}, f.listMondayTimes(t))
}

func TestUpdateSchedule_BreakEndsBeforeStart_IsRefused(t *testing.T) {
	t.Parallel()

	page := createFixture(t).saveSchedule(t, webtest.Fields{"hasBreak": "on", "breakEnd": "12:00"})

	require.NotEmpty(t, page.GetFieldError("breakEnd"))
}

func TestUpdateSchedule_BreakCoversHours_IsRefused(t *testing.T) {
	t.Parallel()

	page := createFixture(t).saveSchedule(t, webtest.Fields{"hasBreak": "on", "startMonday": "13:00", "endMonday": "14:00"})

	require.NotEmpty(t, page.GetFieldError("endMonday"))
}

func TestUpdateSchedule_InvalidValue_KeepsTypedTextAndStoredSchedule(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expectedTimes := f.listMondayTimes(t)

	for name, value := range map[string]string{"startMonday": "25:00", "endMonday": "10:20", "endFriday": "", "slotMinutes": "0"} {
		page := f.saveSchedule(t, webtest.Fields{name: value})
		require.NotEmpty(t, page.GetFieldError(name), name)
		require.Equal(t, value, page.GetFieldValue(name))
	}

	require.Equal(t, expectedTimes, f.listMondayTimes(t))
}

func TestUpdateSchedule_NoOpenDay_MarksOfficeAsTakingNoBookings(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveSchedule(t, webtest.Fields{"isOpenMonday": "", "isOpenTuesday": "", "isOpenWednesday": "", "isOpenThursday": "", "isOpenFriday": ""})

	directory := apitest.DecodeJSON[openapi.OfficeList](t, f.visitor.Get(t, "/offices"), http.StatusOK)
	require.False(t, directory.Items[0].AcceptsBookings)
}

func TestAddClosedDays_Range_ClosesEachDay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.closeDays(t, "2027-03-14", mondayDate)

	require.Equal(t, []string{"14 Mar 2027 Sunday", "15 Mar 2027 Monday"}, page.ListTexts("tbody th"))
	require.Empty(t, f.listMondayTimes(t))
}

func TestAddClosedDays_PastDate_IsRefused(t *testing.T) {
	t.Parallel()
	require.NotEmpty(t, createFixture(t).closeDays(t, "2026-03-15", "").GetFieldError("date"))
}

func TestDeleteClosedDay_ReopensItsSlots(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.closeDays(t, mondayDate, "").SubmitForm(t, "Reopen 15 Mar 2027", nil)

	require.NotEmpty(t, f.listMondayTimes(t))
}
