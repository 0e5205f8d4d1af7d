// Package auditpages lets an admin search the audit log.
package auditpages

import (
	"embed"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/staff"
)

const logPath = "/admin/audit"

//go:embed all:templates messages
var files embed.FS

type pages struct {
	pool  *pgxpool.Pool
	staff *staff.Service
}

// Register adds the pages to site.
func Register(site *web.Site, pool *pgxpool.Pool, staffService *staff.Service) {
	p := &pages{pool: pool, staff: staffService}
	section := site.AddSection(files, staff.RoleAdmin)
	section.AddNavigation(web.NavigationEntry{Path: logPath, Label: "audit.title", Icon: "history"})
	section.GET(logPath, p.showLog)
	section.GET(logPath+"/staff-suggestions", p.sendStaffSuggestions)
}
