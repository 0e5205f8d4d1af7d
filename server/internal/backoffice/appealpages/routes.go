// Package appealpages is the officer's queue, the appeal page and its actions.
package appealpages

import (
	"embed"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/operator"
	"otklik/server/internal/staff"
)

const (
	queuePath   = "/admin/appeals"
	appealRoute = queuePath + "/:id"
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	appeals  *appeals.Service
	operator *operator.Service
	staff    *staff.Service
	picker   *officepicker.Picker
}

// Register adds the pages to site.
func Register(
	site *web.Site, appealsService *appeals.Service, operatorService *operator.Service,
	staffService *staff.Service, picker *officepicker.Picker,
) {
	p := &pages{appeals: appealsService, operator: operatorService, staff: staffService, picker: picker}
	section := site.AddSection(files, staff.RoleOfficer)
	section.AddNavigation(web.NavigationEntry{Path: queuePath, Label: "queue.title", Icon: "inbox"})
	section.GET(queuePath, p.showQueue)
	section.GET(appealRoute, bindAction("", p.showAppeal))
	section.GET(appealRoute+"/print", bindAction("", p.showPrintView))
	section.GET(appealRoute+"/letter", bindAction("", p.showLetter))
	section.GETFile(appealRoute+"/files/:fileId", bindAction("", p.downloadFile))

	for _, action := range []appeals.Action{appeals.ActionRegister, appeals.ActionReview} {
		section.POST(appealRoute+"/"+string(action), bindAction(action, p.submitAction))
	}
	for _, action := range []appeals.Action{appeals.ActionReassign, appeals.ActionExtend, appeals.ActionRetract} {
		section.GET(appealRoute+"/"+string(action), bindAction(action, p.showAppeal))
		section.POST(appealRoute+"/"+string(action), bindAction(action, p.submitAction))
	}
	replyLimits := web.FileLimits{MaxFileCount: 1, MaxFileBytes: appeals.MaxAttachmentBytes}
	for _, action := range closingActions {
		section.GET(appealRoute+"/"+string(action), bindAction(action, p.showAppeal))
		section.POSTMultipart(appealRoute+"/"+string(action), replyLimits, bindAction(action, p.submitReply))
	}
}
