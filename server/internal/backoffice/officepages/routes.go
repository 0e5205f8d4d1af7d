// Package officepages lets an admin list, add, edit and close offices, and an officer edit
// the contacts of their own.
package officepages

import (
	"embed"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/staff"
)

const (
	listPath      = "/admin/offices"
	ownOfficePath = "/admin/own-office"
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	picker *officepicker.Picker
}

// Register adds the pages, and the source of the "officeInput" field, to site.
func Register(site *web.Site, pool *pgxpool.Pool, clock clock.Clock, picker *officepicker.Picker) {
	p := &pages{pool: pool, clock: clock, picker: picker}
	section := site.AddSection(files, staff.RoleAdmin)
	section.AddNavigation(web.NavigationEntry{Path: listPath, Label: "offices.title", Icon: "office"})
	section.GET(listPath, p.showList)
	section.GET(listPath+"/new", p.showNewForm)
	section.POST(listPath+"/new", p.createOffice)
	section.GET(listPath+"/:id", p.showEditForm)
	section.POST(listPath+"/:id", p.updateOffice)
	section.POST(listPath+"/:id/deactivate", p.deactivateOffice)
	section.POST(listPath+"/:id/activate", p.activateOffice)
	section.WithRoles(staff.RoleAdmin, staff.RoleOfficer).GET("/admin/office-suggestions", picker.SendSuggestions)

	officerSection := section.WithRoles(staff.RoleOfficer)
	officerSection.AddNavigation(web.NavigationEntry{Path: ownOfficePath, Label: "offices.own.title", Icon: "office"})
	officerSection.GET(ownOfficePath, p.showOwnOffice)
	officerSection.POST(ownOfficePath, p.updateOwnOffice)
}
