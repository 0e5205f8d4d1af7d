package web

import (
	"context"
	"net/http"
	"net/url"
	"path"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// Request is one request for a staff page.
type Request struct {
	*Translator
	Gin *gin.Context
	// Member is the zero value on a public route that was opened without a session.
	Member staff.Member
	// Location is the time zone of the member's office, or Moscow time without an office.
	Location *time.Location
	// Form holds the body of a POST request, or the query of a GET request.
	Form    *Form
	section *Section
}

func newRequest(c *gin.Context, section *Section) *Request {
	translator := section.site.translators[selectLanguage(c)]
	return &Request{
		Translator: translator,
		Gin:        c,
		Location:   clock.Moscow,
		Form:       translator.NewForm(),
		section:    section,
	}
}

// Context returns the context of the HTTP request.
func (r *Request) Context() context.Context {
	return r.Gin.Request.Context()
}

// GetPathID returns the path parameter name, or problem.ErrNotFound if it is not a UUID.
func (r *Request) GetPathID(name string) (uuid.UUID, error) {
	id, err := uuid.Parse(r.Gin.Param(name))
	if err != nil {
		return uuid.Nil, problem.ErrNotFound
	}
	return id, nil
}

// Redirect answers with 303 See Other. A target outside the back office becomes
// HomePath, so target can come from a form.
func (r *Request) Redirect(target string) error {
	if err := r.saveCookie(); err != nil {
		return err
	}
	r.Gin.Redirect(http.StatusSeeOther, ResolveLocalURL(target))
	return nil
}

// RedirectWithFlash redirects to target, which then shows the message as a confirmation.
func (r *Request) RedirectWithFlash(target, messageID string, pairs ...any) error {
	r.getCookie().AddFlash(r.Translate(messageID, pairs...), flashKey)
	return r.Redirect(target)
}

// RedirectWithError redirects to target, which then shows the message as an error. It is
// for a refused button; a refused form is rendered again, so that its text is kept.
func (r *Request) RedirectWithError(target, messageID string, pairs ...any) error {
	r.getCookie().AddFlash(r.Translate(messageID, pairs...), errorFlashKey)
	return r.Redirect(target)
}

// SendChoices answers the query of a "combobox" field.
func (r *Request) SendChoices(choices []Choice) error {
	r.Gin.JSON(http.StatusOK, gin.H{"items": append([]Choice{}, choices...)})
	return nil
}

// ResolveLocalURL returns target without its origin, or HomePath if its path is outside the back office.
func ResolveLocalURL(target string) string {
	parsed, err := url.Parse(target)
	if err != nil {
		return HomePath
	}
	local := url.URL{Path: path.Clean(parsed.Path), RawQuery: parsed.RawQuery, Fragment: parsed.Fragment}
	if !strings.HasPrefix(local.Path+"/", HomePath+"/") {
		return HomePath
	}
	return local.String()
}
