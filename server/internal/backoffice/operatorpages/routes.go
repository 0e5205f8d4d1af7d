// Package operatorpages lets an admin edit the appeal topics, the routing, and the
// operator's name, consent text and privacy notice.
package operatorpages

import (
	"embed"

	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/operator"
	"otklik/server/internal/staff"
)

const (
	topicsPath  = "/admin/topics"
	routingPath = "/admin/routing"
	textsPath   = "/admin/operator"
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	operator *operator.Service
	picker   *officepicker.Picker
}

// Register adds the pages to site.
func Register(site *web.Site, operatorService *operator.Service, picker *officepicker.Picker) {
	p := &pages{operator: operatorService, picker: picker}
	section := site.AddSection(files, staff.RoleAdmin)

	section.AddNavigation(web.NavigationEntry{Path: topicsPath, Label: "topics.title", Icon: "tag"})
	section.GET(topicsPath, p.showTopics)
	section.GET(topicsPath+"/new", showNewTopicForm)
	section.POST(topicsPath+"/new", p.createTopic)
	section.GET(topicsPath+"/:id", p.showTopicForm)
	section.POST(topicsPath+"/:id", p.updateTopic)

	section.AddNavigation(web.NavigationEntry{Path: routingPath, Label: "routing.title", Icon: "redirect"})
	section.GET(routingPath, p.showRouting)
	section.POST(routingPath, p.updateRouting)

	section.AddNavigation(web.NavigationEntry{Path: textsPath, Label: "operator.title", Icon: "shield"})
	section.GET(textsPath, p.showTexts)
	section.POST(textsPath, p.updateTexts)
}
