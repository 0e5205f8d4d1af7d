// Package web is the kit that every staff page is built on: role-guarded routes,
// templates, translations, forms, flash messages, paging and error pages.
package web

import (
	"embed"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// HomePath is the prefix of every staff page.
const HomePath = "/admin"

//go:embed all:templates messages static
var kitFiles embed.FS

// Site is the back office. Each page package adds a Section to it at start.
type Site struct {
	staff       *staff.Service
	usesHTTPS   bool
	router      gin.IRoutes
	middleware  gin.HandlersChain
	crossOrigin *http.CrossOriginProtection
	bundle      *i18n.Bundle
	translators map[string]*Translator
	navigation  []NavigationEntry
	kitSection  *Section
	// promptSignIn answers a request for a guarded page that has no valid session.
	promptSignIn Handler
}

// NewSite registers the start page, the language switch and the static files on router.
func NewSite(router gin.IRouter, staffService *staff.Service, settings config.Application) (*Site, error) {
	crossOrigin := http.NewCrossOriginProtection()
	// A proxy may rewrite Host, which Origin is compared with when Sec-Fetch-Site is absent.
	if err := crossOrigin.AddTrustedOrigin(string(settings.PublicURL)); err != nil {
		return nil, fmt.Errorf("trust origin %q: %w", settings.PublicURL, err)
	}
	usesHTTPS := strings.HasPrefix(string(settings.PublicURL), "https://")
	site := &Site{
		staff:       staffService,
		usesHTTPS:   usesHTTPS,
		middleware:  gin.HandlersChain{setSecurityHeaders, createSessionMiddleware(settings.SecretKey, usesHTTPS)},
		crossOrigin: crossOrigin,
		bundle:      i18n.NewBundle(language.Russian),
	}
	site.router = router.Group("", site.middleware...)
	site.translators = createTranslators(site.bundle)
	site.kitSection = site.AddPublicSection(kitFiles)
	site.kitSection.POST(HomePath+"/language", switchLanguage)
	site.kitSection.WithRoles(staff.Roles...).GET(HomePath, site.redirectToFirstEntry)
	router.GET(staticPath+":name", serveStaticFile)
	return site, nil
}

// SetSignInPrompt sets the handler of requests for a guarded page that have no valid
// session. Request.Form holds the text of such a request, without its files.
func (s *Site) SetSignInPrompt(handler Handler) {
	s.promptSignIn = handler
}

// GetNotFoundHandlers returns the handlers for gin's NoRoute. They answer an unknown path
// under HomePath with the error page, and leave any other path to the next handler.
func (s *Site) GetNotFoundHandlers() gin.HandlersChain {
	showNotFound := s.kitSection.createGinHandler(FileLimits{}, func(*Request) error { return problem.ErrNotFound })
	return append(slices.Clone(s.middleware), func(c *gin.Context) {
		if strings.HasPrefix(c.Request.URL.Path, HomePath+"/") {
			showNotFound(c)
			c.Abort()
		}
	})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy",
		"default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'")
	c.Header("Cache-Control", "no-store")
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
	c.Header("Referrer-Policy", "same-origin")
	c.Header("X-Content-Type-Options", "nosniff")
}
