// Package signinpages signs staff in by e-mail code, and out.
package signinpages

import (
	"embed"

	"otklik/server/internal/accounts"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/staff"
)

const signInPath = "/admin/sign-in"

//go:embed all:templates messages
var files embed.FS

type pages struct {
	accounts *accounts.Service
	staff    *staff.Service
}

// Register adds the pages to site.
func Register(site *web.Site, accountsService *accounts.Service, staffService *staff.Service) {
	p := &pages{accounts: accountsService, staff: staffService}
	section := site.AddPublicSection(files)
	section.SetSignInPrompt(promptSignIn)
	section.GET(signInPath, showEmailForm)
	section.POST(signInPath, p.sendCode)
	section.POST(signInPath+"/code", p.verifyCode)
	section.POST("/admin/sign-out", signOut)
}
