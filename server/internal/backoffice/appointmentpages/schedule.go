package appointmentpages

import (
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/appointments"
	"otklik/server/internal/audit"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
)

const actionUpdateSchedule audit.Action = "schedule.update"

type schedulePage struct {
	Form        *web.Form
	Week        []offices.ScheduleDay
	HasSchedule bool
	Summary     appointments.Summary
}

// listDefaultDays returns the whole week, with the hours that the form offers for a new day.
func listDefaultDays() []offices.ScheduleDay {
	week := make([]offices.ScheduleDay, 7)
	for index := range week {
		week[index] = offices.ScheduleDay{Weekday: index + 1, Start: 10 * time.Hour, End: 17 * time.Hour}
	}
	return week
}

func (p *pages) showSchedule(request *web.Request) error {
	office, err := offices.GetOffice(request.Context(), p.pool, request.Member.OfficeID)
	if err != nil {
		return err
	}
	schedule, err := offices.GetSchedule(request.Context(), p.pool, office.ID)
	if err != nil {
		return err
	}
	dailyBreak, err := offices.GetDailyBreak(request.Context(), p.pool, office.ID)
	if err != nil {
		return err
	}
	if !request.Form.HasErrors() {
		fillScheduleForm(request.Form, scheduleValues{days: schedule, dailyBreak: dailyBreak, slotMinutes: office.SlotMinutes})
	}
	page := schedulePage{Form: request.Form, Week: listDefaultDays(), HasSchedule: len(schedule) > 0}
	if page.Summary, err = p.appointments.GetSummary(request.Context(), request.Member.OfficeID); err != nil {
		return err
	}
	return request.Render("schedule.html", page)
}

func (p *pages) updateSchedule(request *web.Request) error {
	values := readScheduleForm(request.Form)
	if request.Form.HasErrors() {
		return p.showSchedule(request)
	}
	ctx, officeID := request.Context(), request.Member.OfficeID
	return p.saveChange(request, actionUpdateSchedule, schedulePath, func(tx pgx.Tx) error {
		if err := offices.SetSlotMinutes(ctx, tx, officeID, values.slotMinutes); err != nil {
			return err
		}
		if err := offices.SetDailyBreak(ctx, tx, officeID, values.dailyBreak); err != nil {
			return err
		}
		return offices.ReplaceSchedule(ctx, tx, officeID, values.days)
	})
}

// saveChange commits write with an audit record on the member's office, and redirects to nextPath.
func (p *pages) saveChange(request *web.Request, action audit.Action, nextPath string, write func(pgx.Tx) error) error {
	ctx := request.Context()
	office, err := offices.GetOffice(ctx, p.pool, request.Member.OfficeID)
	if err != nil {
		return err
	}
	err = database.RunInTransaction(ctx, p.pool, func(tx pgx.Tx) error {
		if err := write(tx); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			At: p.clock.Now(), StaffID: request.Member.ID, Action: action, TargetID: office.ID.String(), TargetLabel: office.Code,
		})
	})
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(nextPath, "common.saved")
}
