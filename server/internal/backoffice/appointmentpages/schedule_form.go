package appointmentpages

import (
	"slices"
	"strconv"
	"time"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
)

// getFieldName returns a name such as "startMonday".
func getFieldName(prefix string, day offices.ScheduleDay) string {
	return prefix + day.GetWeekday().String()
}

func fillScheduleForm(form *web.Form, schedule []offices.ScheduleDay, slotMinutes int) {
	form.Set("slotMinutes", strconv.Itoa(slotMinutes))
	for _, day := range slices.Concat(listDefaultDays(), schedule) {
		form.Set(getFieldName("start", day), time.Time{}.Add(day.Start).Format("15:04"))
		form.Set(getFieldName("end", day), time.Time{}.Add(day.End).Format("15:04"))
	}
	for _, day := range schedule {
		form.SetChecked(getFieldName("isOpen", day), true)
	}
}

func readScheduleForm(form *web.Form) (schedule []offices.ScheduleDay, slotMinutes int) {
	slotMinutes = form.RequireInt("slotMinutes", offices.MinSlotMinutes, offices.MaxSlotMinutes)
	for _, day := range listDefaultDays() {
		if !form.IsChecked(getFieldName("isOpen", day)) {
			continue
		}
		day.Start, day.End = readTimeOfDay(form, getFieldName("start", day)), readTimeOfDay(form, getFieldName("end", day))
		if day.End-day.Start < time.Duration(slotMinutes)*time.Minute {
			form.AddError(getFieldName("end", day), "schedule.tooShort")
		}
		schedule = append(schedule, day)
	}
	return schedule, slotMinutes
}

func readTimeOfDay(form *web.Form, name string) time.Duration {
	timeOfDay, err := offices.ParseTimeOfDay(form.Get(name))
	if err != nil {
		form.AddError(name, "schedule.invalidTime")
	}
	return timeOfDay
}
