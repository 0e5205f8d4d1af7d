// Package setuppages is the admin's start page: the list of the set-up that is still missing.
package setuppages

import (
	"context"
	"embed"
	"errors"
	"net/url"
	"slices"
	"strconv"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/operator"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

const (
	checklistPath = "/admin/setup"
	// holidayHorizonDays covers an appeal's registration, answer and extension periods.
	holidayHorizonDays = 63
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	staff    *staff.Service
	operator *operator.Service
}

type task struct {
	// Name selects the messages "setup.<Name>.*".
	Name   string
	URL    string
	IsDone bool
}

type checklistPage struct {
	Tasks        []task
	MissingCount int
	HolidayYear  int
}

// Register adds the page to site.
func Register(site *web.Site, pool *pgxpool.Pool, clock clock.Clock, staffService *staff.Service, operatorService *operator.Service) {
	p := &pages{pool: pool, clock: clock, staff: staffService, operator: operatorService}
	section := site.AddSection(files, staff.RoleAdmin)
	section.AddNavigation(web.NavigationEntry{Path: checklistPath, Label: "setup.title", Icon: "checklist"})
	section.GET(checklistPath, p.showChecklist)
}

func (p *pages) showChecklist(request *web.Request) (err error) {
	page := checklistPage{HolidayYear: p.clock.Now().AddDate(0, 0, holidayHorizonDays).Year()}
	if page.Tasks, err = p.listTasks(request.Context(), page.HolidayYear); err != nil {
		return err
	}
	for _, task := range page.Tasks {
		if !task.IsDone {
			page.MissingCount++
		}
	}
	return request.Render("checklist.html", page)
}

func (p *pages) listTasks(ctx context.Context, holidayYear int) ([]task, error) {
	federalOffice, err := offices.GetFederalOffice(ctx, p.pool)
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return nil, err
	}
	hasFederalOffice := err == nil
	hasOfficer, officerErr := p.staff.HasActiveMember(ctx, staff.Filter{OfficeID: federalOffice.ID})
	hasEditor, editorErr := p.staff.HasActiveMember(ctx, staff.Filter{Role: staff.RoleEditor})
	settings, settingsErr := p.operator.GetSettings(ctx)
	holidays, holidaysErr := offices.ListHolidays(ctx, p.pool)
	hasHolidays := slices.ContainsFunc(holidays, func(holiday offices.Holiday) bool { return holiday.Date.Year() == holidayYear })

	return []task{
		{"federalOffice", "/admin/offices/new", hasFederalOffice},
		{"federalOfficer", "/admin/staff/new?office=" + url.QueryEscape(federalOffice.Code), hasFederalOffice && hasOfficer},
		{"operator", "/admin/operator", settings.IsConfigured},
		{"holidays", "/admin/holidays?year=" + strconv.Itoa(holidayYear), hasHolidays},
		{"editor", "/admin/staff/new?role=editor", hasEditor},
	}, errors.Join(officerErr, editorErr, settingsErr, holidaysErr)
}
