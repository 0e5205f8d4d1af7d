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

const propertySeedCount = 300

type deadlineExample struct {
	holidays              []time.Time
	submittedOn           time.Time
	registrationDelayDays int
}

var deadlineExamples = rapid.Custom(func(t *rapid.T) deadlineExample {
	dates := rapid.Map(rapid.IntRange(1, 60), newMarchDate)
	return deadlineExample{
		holidays:              rapid.SliceOfN(dates, 0, 40).Draw(t, "holidays"),
		submittedOn:           dates.Draw(t, "submittedOn"),
		registrationDelayDays: rapid.IntRange(0, 60).Draw(t, "registrationDelayDays"),
	}
})

func TestMoveToWorkingDay_AnyHolidays_ReturnsFirstWorkingDay(t *testing.T) {
	t.Parallel()
	for seed := range propertySeedCount {
		example := deadlineExamples.Example(seed)
		isDayOff := func(date time.Time) bool {
			isWeekend := date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
			return isWeekend || slices.ContainsFunc(example.holidays, date.Equal)
		}

		moved := newCalendar(example.holidays).moveToWorkingDay(example.submittedOn)

		require.False(t, moved.Before(example.submittedOn) || isDayOff(moved), "seed %d", seed)
		for skipped := example.submittedOn; skipped.Before(moved); skipped = skipped.AddDate(0, 0, 1) {
			require.True(t, isDayOff(skipped), "seed %d", seed)
		}
	}
}

func TestCalculateDueDates_AnyRegistration_NeverPostponesDueDate(t *testing.T) {
	t.Parallel()
	for seed := range propertySeedCount {
		example := deadlineExamples.Example(seed)
		unregistered := Deadline{SubmittedOn: example.submittedOn, RegistrationDays: 3, AnswerDays: 30}
		registered := unregistered
		registered.RegisteredOn = new(example.submittedOn.AddDate(0, 0, example.registrationDelayDays))

		unregistered.calculateDueDates(newCalendar(example.holidays))
		registered.calculateDueDates(newCalendar(example.holidays))

		require.False(t, registered.DueDate.After(unregistered.DueDate), "seed %d", seed)
	}
}
