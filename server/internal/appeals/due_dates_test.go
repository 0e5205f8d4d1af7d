package appeals_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
)

// Each appeal here is filed on Wednesday 10 March 2027 unless the test sets the clock.

func TestCreateAppeal_NotRegistered_CountsFromRegistrationDueDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	// Registration is due on Saturday 13 March, which moves to Monday 15 March.
	require.Equal(t, "2027-04-14", f.fileAppeal(t).DueDate.String())
}

func TestRegisterAppeal_EveningInMoscow_UsesNextDateInKamchatka(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	office := officestest.CreateOffice(t, f.Pool, offices.Office{TimeZone: "Asia/Kamchatka"})
	f.Clock.SetTime(time.Date(2027, time.March, 15, 15, 0, 0, 0, time.UTC))
	appeal := f.fileAppealTo(t, office.ID)

	appealstest.CreateOfficer(t, f.Server, office.ID).RegisterAppeal(t, appeal.ID)

	require.Equal(t, "2027-04-15", f.getAppeal(t, appeal.ID).DueDate.String())
}

func TestGetAppeal_AtLocalMidnightAfterDueDate_BecomesOverdue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	f.Clock.SetTime(time.Date(2027, time.April, 9, 20, 59, 59, 0, time.UTC))
	require.False(t, f.getAppeal(t, ref.ID).IsOverdue)

	f.Clock.AdvanceTime(time.Second)

	require.True(t, f.getAppeal(t, ref.ID).IsOverdue)
}

func TestGetAppeal_AnsweredLate_IsNotOverdue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.Clock.AdvanceTime(60 * day)

	f.officer.AnswerAppeal(t, appeal.ID)

	require.False(t, f.getAppeal(t, appeal.ID).IsOverdue)
}

func TestCreateAppeal_PeriodSettings_ChangeDueDate(t *testing.T) {
	t.Parallel()
	f := startFixtureWithSettings(t, map[string]string{"APPEAL_REGISTRATION_DAYS": "1", "APPEAL_ANSWER_DAYS": "15"})

	require.Equal(t, "2027-03-26", f.fileAppeal(t).DueDate.String())
}

func TestCreateAppeal_HolidayOnLastDay_MovesDueDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	holiday := offices.Holiday{Date: time.Date(2027, time.April, 14, 0, 0, 0, 0, time.UTC), Name: "Праздник"}
	require.NoError(t, offices.SaveHoliday(t.Context(), f.Pool, holiday))

	require.Equal(t, "2027-04-15", f.fileAppeal(t).DueDate.String())
}

func TestRecalculateDueDates_HolidayAddedLaterAndRemoved_MovesDueDateBothWays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	friday := time.Date(2027, time.April, 9, 0, 0, 0, 0, time.UTC)

	require.NoError(t, offices.SaveHoliday(t.Context(), f.Pool, offices.Holiday{Date: friday, Name: "Праздник"}))
	f.RunJob(t, "recalculate-due-dates")
	require.Equal(t, "2027-04-12", f.getAppeal(t, ref.ID).DueDate.String())

	require.NoError(t, offices.DeleteHoliday(t.Context(), f.Pool, friday))
	f.RunJob(t, "recalculate-due-dates")
	require.Equal(t, "2027-04-09", f.getAppeal(t, ref.ID).DueDate.String())
}

func TestExtendDeadline_PastOriginalDueDate_IsNotOverdue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	require.NoError(t, f.service.ExtendDeadline(t.Context(), f.officer.Member, ref, 20, "Запрошены документы."))
	f.Clock.AdvanceTime(40 * day)

	appeal := f.getAppeal(t, ref.ID)
	require.Equal(t, "2027-04-29", appeal.DueDate.String())
	require.True(t, appeal.IsExtended)
	require.False(t, appeal.IsOverdue)
	require.Zero(t, f.listQueue(t, f.officer, appeals.QueueFilter{}).Counts.Overdue)
}

func TestExtendDeadline_ValidInput_AddsEventWithReasonAndDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	require.NoError(t, f.service.ExtendDeadline(t.Context(), f.officer.Member, ref, 1, "Запрошены документы."))

	event := f.listEvents(t, ref.ID)[3]
	require.Equal(t, openapi.AppealEventKindExtended, event.Kind)
	require.Equal(t, "Запрошены документы.", *event.Note)
	require.Equal(t, "2027-04-12", event.DueDate.String())
}

func TestExtendDeadline_SecondTime_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	require.NoError(t, f.applyAction(t, f.client, ref.ID, appeals.ActionExtend))

	require.ErrorIs(t, f.applyAction(t, f.client, ref.ID, appeals.ActionExtend), appeals.ErrExtensionNotAllowed)
}

func TestExtendDeadline_Overdue_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	f.Clock.AdvanceTime(31 * day)

	require.ErrorIs(t, f.applyAction(t, f.client, ref.ID, appeals.ActionExtend), appeals.ErrExtensionNotAllowed)
}

func TestExtendDeadline_InvalidInput_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	for days, reason := range map[int]string{0: "Причина.", 31: "Причина.", 30: " "} {
		require.ErrorIs(t, f.service.ExtendDeadline(t.Context(), f.officer.Member, ref, days, reason), problem.ErrValidationFailed)
	}
}
