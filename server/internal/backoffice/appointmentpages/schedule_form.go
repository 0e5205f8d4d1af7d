package appointmentpages

import (
	"cmp"
	"slices"
	"strconv"
	"time"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
)

type scheduleValues struct {
	days        []offices.ScheduleDay
	dailyBreak  offices.DailyBreak
	slotMinutes int
}

// getFieldName returns a name such as "startMonday".
func getFieldName(prefix string, day offices.ScheduleDay) string {
	return prefix + day.GetWeekday().String()
}

func fillScheduleForm(form *web.Form, values scheduleValues) {
	form.Set("slotMinutes", strconv.Itoa(values.slotMinutes))
	for _, day := range slices.Concat(listDefaultDays(), values.days) {
		setTimeOfDay(form, getFieldName("start", day), day.Start)
		setTimeOfDay(form, getFieldName("end", day), day.End)
	}
	for _, day := range values.days {
		form.SetChecked(getFieldName("isOpen", day), true)
	}
	form.SetChecked("hasBreak", values.dailyBreak != offices.DailyBreak{})
	shownBreak := cmp.Or(values.dailyBreak, offices.DailyBreak{Start: 13 * time.Hour, End: 14 * time.Hour})
	setTimeOfDay(form, "breakStart", shownBreak.Start)
	setTimeOfDay(form, "breakEnd", shownBreak.End)
}

func readScheduleForm(form *web.Form) scheduleValues {
	values := scheduleValues{
		dailyBreak:  readDailyBreak(form),
		slotMinutes: form.RequireInt("slotMinutes", offices.MinSlotMinutes, offices.MaxSlotMinutes),
	}
	canListSlots := !form.HasErrors()
	for _, day := range listDefaultDays() {
		if !form.IsChecked(getFieldName("isOpen", day)) {
			continue
		}
		day.Start, day.End = readTimeOfDay(form, getFieldName("start", day)), readTimeOfDay(form, getFieldName("end", day))
		if canListSlots && len(day.ListSlotTimes(time.Duration(values.slotMinutes)*time.Minute, values.dailyBreak)) == 0 {
			form.AddError(getFieldName("end", day), "schedule.tooShort")
		}
		values.days = append(values.days, day)
	}
	return values
}

func readDailyBreak(form *web.Form) offices.DailyBreak {
	if !form.IsChecked("hasBreak") {
		return offices.DailyBreak{}
	}
	dailyBreak := offices.DailyBreak{Start: readTimeOfDay(form, "breakStart"), End: readTimeOfDay(form, "breakEnd")}
	if dailyBreak.End <= dailyBreak.Start {
		form.AddError("breakEnd", "schedule.breakTooShort")
	}
	return dailyBreak
}

func setTimeOfDay(form *web.Form, name string, timeOfDay time.Duration) {
	form.Set(name, time.Time{}.Add(timeOfDay).Format("15:04"))
}

func readTimeOfDay(form *web.Form, name string) time.Duration {
	timeOfDay, err := offices.ParseTimeOfDay(form.Get(name))
	if err != nil {
		form.AddError(name, "schedule.invalidTime")
	}
	return timeOfDay
}
