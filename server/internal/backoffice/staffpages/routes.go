// Package staffpages lets an admin add, change and disable staff accounts.
package staffpages

import (
	"embed"

	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/staff"
)

const listPath = "/admin/staff"

//go:embed all:templates messages
var files embed.FS

type pages struct {
	staff  *staff.Service
	picker *officepicker.Picker
}

// Register adds the pages to site.
func Register(site *web.Site, staffService *staff.Service, picker *officepicker.Picker) {
	p := &pages{staff: staffService, picker: picker}
	section := site.AddSection(files, staff.RoleAdmin)
	section.AddNavigation(web.NavigationEntry{Path: listPath, Label: "staff.title", Icon: "people"})
	section.GET(listPath, p.showList)
	section.GET(listPath+"/new", showNewForm)
	section.POST(listPath+"/new", p.createMember)
	section.GET(listPath+"/:id", p.showEditForm)
	section.POST(listPath+"/:id", p.updateMember)
	section.POST(listPath+"/:id/disable", p.disableMember)
	section.POST(listPath+"/:id/enable", p.enableMember)
}
