// Package holidaypages lets an admin list the non-working days that move deadlines.
package holidaypages

import (
	"embed"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/staff"
)

const listPath = "/admin/holidays"

//go:embed all:templates messages
var files embed.FS

type pages struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	appeals *appeals.Service
}

// Register adds the pages to site.
func Register(site *web.Site, pool *pgxpool.Pool, clock clock.Clock, appealsService *appeals.Service) {
	p := &pages{pool: pool, clock: clock, appeals: appealsService}
	section := site.AddSection(files, staff.RoleAdmin)
	section.AddNavigation(web.NavigationEntry{Path: listPath, Label: "holidays.title", Icon: "calendar"})
	section.GET(listPath, p.showList)
	section.POST(listPath, p.addHolidays)
	section.POST(listPath+"/:date/delete", p.deleteHoliday)
}
