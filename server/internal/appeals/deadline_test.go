package appeals

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func newMarchDate(day int) time.Time {
	return time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC)
}

func TestCalculateDueDates_RegistrationDate_StartsPeriodUnlessLate(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		registeredOn *time.Time
		expected     string
	}{
		"on the first day": {new(newMarchDate(1)), "2027-03-31"},
		"on the next day":  {new(newMarchDate(2)), "2027-04-01"},
		"on the last day":  {new(newMarchDate(4)), "2027-04-05"},
		"late":             {new(newMarchDate(22)), "2027-04-05"},
		"never":            {nil, "2027-04-05"},
	}
	for name, testCase := range cases {
		deadline := Deadline{SubmittedOn: newMarchDate(1), RegisteredOn: testCase.registeredOn, RegistrationDays: 3, AnswerDays: 30}

		deadline.calculateDueDates(nil)

		require.Equal(t, testCase.expected, deadline.DueDate.Format(time.DateOnly), name)
	}
}

var dateGenerator = rapid.Map(rapid.IntRange(1, 60), newMarchDate)

func TestMoveToWorkingDay_AnyHolidays_ReturnsFirstWorkingDay(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		holidays, date := rapid.SliceOf(dateGenerator).Draw(t, "holidays"), dateGenerator.Draw(t, "date")
		isDayOff := func(date time.Time) bool {
			return slices.ContainsFunc(holidays, date.Equal) || date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
		}

		moved := newCalendar(holidays).moveToWorkingDay(date)

		require.False(t, moved.Before(date) || isDayOff(moved))
		for skipped := date; skipped.Before(moved); skipped = skipped.AddDate(0, 0, 1) {
			require.True(t, isDayOff(skipped))
		}
	})
}

func TestCalculateDueDates_AnyRegistration_NeverPostponesDueDate(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		holidays := newCalendar(rapid.SliceOf(dateGenerator).Draw(t, "holidays"))
		unregistered := Deadline{SubmittedOn: dateGenerator.Draw(t, "submittedOn"), RegistrationDays: 3, AnswerDays: 30}
		registered := unregistered
		registered.RegisteredOn = new(registered.SubmittedOn.AddDate(0, 0, rapid.IntRange(0, 60).Draw(t, "delayDays")))

		unregistered.calculateDueDates(holidays)
		registered.calculateDueDates(holidays)

		require.False(t, registered.DueDate.After(unregistered.DueDate))
	})
}
