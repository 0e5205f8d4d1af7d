package holidaypages

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const (
	actionSave   audit.Action = "holiday.save"
	actionDelete audit.Action = "holiday.delete"
)

type listPage struct {
	Form     *web.Form
	Year     int
	Years    []int
	Holidays []offices.Holiday
}

func (p *pages) showList(request *web.Request) error {
	holidays, err := offices.ListHolidays(request.Context(), p.pool)
	if err != nil {
		return err
	}
	currentYear := p.clock.Now().In(request.Location).Year()
	page := listPage{Form: request.Form, Year: currentYear, Years: []int{currentYear, currentYear + 1}}
	if year, err := strconv.Atoi(request.Gin.Query("year")); err == nil {
		page.Year = year
	}
	for _, holiday := range holidays {
		page.Years = append(page.Years, holiday.Date.Year())
		if holiday.Date.Year() == page.Year {
			page.Holidays = append(page.Holidays, holiday)
		}
	}
	slices.Sort(page.Years)
	page.Years = slices.Compact(page.Years)
	return request.Render("list.html", page)
}

func (p *pages) addHolidays(request *web.Request) error {
	form := request.Form
	dates := form.RequireDateRange("date", "lastDate")
	if form.HasErrors() {
		return p.showList(request)
	}
	err := p.changeDates(request, actionSave, dates, func(ctx context.Context, db database.Querier, date time.Time) error {
		return offices.SaveHoliday(ctx, db, offices.Holiday{Date: date, Name: form.Get("name")})
	})
	if form.AddProblem(err) {
		return p.showList(request)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(getYearPath(dates[0]), "holidays.added", "Count", len(dates))
}

func (p *pages) deleteHoliday(request *web.Request) error {
	date, err := time.Parse(time.DateOnly, request.Gin.Param("date"))
	if err != nil {
		return problem.ErrNotFound
	}
	if err := p.changeDates(request, actionDelete, []time.Time{date}, offices.DeleteHoliday); err != nil {
		return err
	}
	return request.RedirectWithFlash(getYearPath(date), "holidays.deleted")
}

// changeDates applies write to each date in one transaction, and then moves the due dates.
// If that last step is interrupted, a scheduled job completes it.
func (p *pages) changeDates(
	request *web.Request, action audit.Action, dates []time.Time, write func(context.Context, database.Querier, time.Time) error,
) error {
	ctx := request.Context()
	err := database.RunInTransaction(ctx, p.pool, func(tx pgx.Tx) error {
		for _, date := range dates {
			if err := write(ctx, tx, date); err != nil {
				return err
			}
			err := audit.Record(ctx, tx, audit.Entry{
				At: p.clock.Now(), StaffID: request.Member.ID, Action: action,
				TargetID: date.Format(time.DateOnly), TargetLabel: date.Format("02.01.2006"),
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	return p.appeals.RecalculateDueDates(ctx)
}

func getYearPath(date time.Time) string {
	return fmt.Sprintf("%s?year=%d", listPath, date.Year())
}
