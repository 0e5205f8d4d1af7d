package appointmentpages

import (
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/appointments"
	"otklik/server/internal/audit"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/problem"
)

const (
	actionSaveClosedDay   audit.Action = "closedDay.save"
	actionDeleteClosedDay audit.Action = "closedDay.delete"
)

type closedDaysPage struct {
	Form    *web.Form
	Days    []offices.ClosedDay
	Summary appointments.Summary
}

func (p *pages) showClosedDays(request *web.Request) (err error) {
	page := closedDaysPage{Form: request.Form}
	if page.Days, err = offices.ListClosedDays(request.Context(), p.pool, request.Member.OfficeID, p.getToday(request.Location)); err != nil {
		return err
	}
	if page.Summary, err = p.appointments.GetSummary(request.Context(), request.Member.OfficeID); err != nil {
		return err
	}
	return request.Render("closed_days.html", page)
}

func (p *pages) addClosedDays(request *web.Request) error {
	form := request.Form
	dates := form.RequireDateRange("date", "lastDate")
	if !form.HasErrors() && dates[0].Before(p.getToday(request.Location)) {
		form.AddError("date", "closedDays.pastDate")
	}
	if form.HasErrors() {
		return p.showClosedDays(request)
	}
	err := p.saveChange(request, actionSaveClosedDay, closedDaysPath, func(tx pgx.Tx) error {
		for _, date := range dates {
			day := offices.ClosedDay{Date: date, Reason: form.Get("reason")}
			if err := offices.SaveClosedDay(request.Context(), tx, request.Member.OfficeID, day); err != nil {
				return err
			}
		}
		return nil
	})
	if form.AddProblem(err) {
		return p.showClosedDays(request)
	}
	return err
}

func (p *pages) deleteClosedDay(request *web.Request) error {
	date, err := time.Parse(time.DateOnly, request.Gin.Param("date"))
	if err != nil {
		return problem.ErrNotFound
	}
	return p.saveChange(request, actionDeleteClosedDay, closedDaysPath, func(tx pgx.Tx) error {
		return offices.DeleteClosedDay(request.Context(), tx, request.Member.OfficeID, date)
	})
}
