// Package web is the kit that every staff page is built on: role-guarded routes,
// templates, translations, forms, flash messages, paging and error pages.
package web

import (
	"cmp"
	"embed"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// HomePath is the prefix of every staff page.
const HomePath = "/admin"

//go:embed all:templates messages static styles
var kitFiles embed.FS

// Site is the back office. Each page package adds a Section to it at start.
type Site struct {
	staff       *staff.Service
	usesHTTPS   bool
	router      gin.IRoutes
	crossOrigin *http.CrossOriginProtection
	bundle      *i18n.Bundle
	translators map[string]*Translator
	navigation  []NavigationEntry
	kitSection  *Section
	// promptSignIn answers a request for a guarded page that has no valid session.
	promptSignIn Handler
}

// NewSite registers the start page, the language switch, the static files and the 404 page on router.
func NewSite(router *gin.Engine, staffService *staff.Service, settings config.Application) (*Site, error) {
	crossOrigin := http.NewCrossOriginProtection()
	// A proxy may rewrite Host, which Origin is compared with when Sec-Fetch-Site is absent.
	if err := crossOrigin.AddTrustedOrigin(string(settings.PublicURL)); err != nil {
		return nil, fmt.Errorf("trust origin %q: %w", settings.PublicURL, err)
	}
	usesHTTPS := strings.HasPrefix(string(settings.PublicURL), "https://")
	loadCookie := createSessionMiddleware(settings.SecretKey, usesHTTPS)
	site := &Site{
		staff:       staffService,
		usesHTTPS:   usesHTTPS,
		router:      router.Group("", setSecurityHeaders, loadCookie),
		crossOrigin: crossOrigin,
		bundle:      i18n.NewBundle(language.Russian),
	}
	site.translators = createTranslators(site.bundle)
	site.kitSection = site.AddPublicSection(kitFiles)
	site.kitSection.POST(HomePath+"/language", switchLanguage)
	site.kitSection.WithRoles(staff.Roles...).GET(HomePath, site.redirectToFirstEntry)
	router.GET(staticPath+":name", serveStaticFile)
	router.NoRoute(setSecurityHeaders, loadCookie, site.respondNotFound)
	return site, nil
}

// respondNotFound answers an unknown path: with the error page under HomePath, and elsewhere as the API does.
func (s *Site) respondNotFound(c *gin.Context) {
	if !strings.HasPrefix(c.Request.URL.Path, HomePath+"/") {
		httpx.WriteProblem(c, problem.ErrNotFound)
		return
	}
	request := newRequest(c, s.kitSection)
	request.renderError(cmp.Or[error](request.loadMember(), problem.ErrNotFound))
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy",
		"default-src 'self'; media-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'")
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
	c.Header("Referrer-Policy", "same-origin")
}
