// Package appointmentpages lets an officer manage the visitors, the weekly schedule and the
// closed days of their own office, and the visitors of the offices below it that have no officer.
package appointmentpages

import (
	"embed"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/staff"
)

const (
	visitorsPath   = "/admin/appointments"
	conflictsPath  = visitorsPath + "/conflicts"
	schedulePath   = "/admin/schedule"
	closedDaysPath = schedulePath + "/closed-days"
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	appointments *appointments.Service
	pool         *pgxpool.Pool
	clock        clock.Clock
}

// Register adds the pages to site.
func Register(site *web.Site, service *appointments.Service, pool *pgxpool.Pool, clock clock.Clock) {
	p := &pages{appointments: service, pool: pool, clock: clock}
	section := site.AddSection(files, staff.RoleOfficer)
	section.AddNavigation(web.NavigationEntry{Path: visitorsPath, Label: "appointments.title", Icon: "people"})
	section.AddNavigation(web.NavigationEntry{Path: schedulePath, Label: "schedule.title", Icon: "calendar"})
	section.GET(visitorsPath, p.showVisitors)
	section.GET(conflictsPath, p.showConflicts)
	section.GET(visitorsPath+"/:id/cancel", p.showCancellation)
	section.POST(visitorsPath+"/:id/cancel", p.cancelAppointment)
	section.POST(visitorsPath+"/:id/attendance", p.recordAttendance)
	section.POST(visitorsPath+"/:id/keep", p.keepAppointment)
	section.GET(schedulePath, p.showSchedule)
	section.POST(schedulePath, p.updateSchedule)
	section.GET(closedDaysPath, p.showClosedDays)
	section.POST(closedDaysPath, p.addClosedDays)
	section.POST(closedDaysPath+"/:date/delete", p.deleteClosedDay)
}

func (p *pages) getToday(location *time.Location) time.Time {
	return clock.GetDate(p.clock.Now().In(location))
}
