package web

import (
	"io/fs"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// Handler serves one staff route. A returned error becomes an error page.
type Handler func(*Request) error

// Section is one page package's templates, and the roles that may open its routes.
type Section struct {
	site      *Site
	templates templateSet
	roles     []staff.Role
	isPublic  bool
}

// AddSection loads messages/{ru,en}.json and templates/*.html from files, and returns a
// Section whose routes only roles can open. It panics on a malformed file.
//
// A page template defines "title" and "content". A template whose name begins with an
// underscore is shared by the section's pages; embed it with "all:templates".
func (s *Site) AddSection(files fs.FS, roles ...staff.Role) *Section {
	mustLoadMessages(s.bundle, files)
	return &Section{site: s, templates: mustParseTemplates(files, s.translators), roles: roles}
}

// AddPublicSection is AddSection for routes that need no sign-in.
func (s *Site) AddPublicSection(files fs.FS) *Section {
	section := s.AddSection(files)
	section.isPublic = true
	return section
}

// WithRoles returns a Section with the same templates, whose routes only roles can open.
func (s *Section) WithRoles(roles ...staff.Role) *Section {
	return &Section{site: s.site, templates: s.templates, roles: roles}
}

// SetSignInPrompt makes handler answer, with this section's templates, each request for a
// guarded route that has no valid session. Request.Form holds its text, without its files.
func (s *Section) SetSignInPrompt(handler Handler) {
	s.site.promptSignIn = func(request *Request) error {
		request.section = s
		return handler(request)
	}
}

// GET registers a page. path is absolute, such as "/admin/news/:id".
func (s *Section) GET(path string, handler Handler) {
	s.site.router.GET(path, httpx.LimitRequest(0, httpx.DefaultTimeout), s.createGinHandler(FileLimits{}, handler))
}

// GETFile is GET with the longer timeout of a download.
func (s *Section) GETFile(path string, handler Handler) {
	s.site.router.GET(path, httpx.LimitRequest(0, httpx.DownloadTimeout), s.createGinHandler(FileLimits{}, handler))
}

// POST registers the target of a form that has no file field.
func (s *Section) POST(path string, handler Handler) {
	s.site.router.POST(path, httpx.LimitRequest(maxTextBytes, httpx.DefaultTimeout), s.createGinHandler(FileLimits{}, handler))
}

// POSTMultipart registers the target of a form with files. A file beyond limits becomes
// an error of its field, and handler still receives the rest of the form.
func (s *Section) POSTMultipart(path string, limits FileLimits, handler Handler) {
	maxBodyBytes := int64(limits.MaxFileCount)*limits.MaxFileBytes + maxDiscardedBytes
	s.site.router.POST(path, httpx.LimitRequest(maxBodyBytes, httpx.UploadTimeout), s.createGinHandler(limits, handler))
}

func (s *Section) createGinHandler(limits FileLimits, handler Handler) gin.HandlerFunc {
	return func(c *gin.Context) {
		request := newRequest(c, s)
		defer request.Form.closeFiles()
		if err := s.serveRequest(request, limits, handler); err != nil {
			request.renderError(err)
		}
	}
}

func (s *Section) serveRequest(request *Request, limits FileLimits, handler Handler) error {
	if err := s.site.crossOrigin.Check(request.Gin.Request); err != nil {
		return problem.ErrForbidden
	}
	if err := request.loadMember(); err != nil {
		return err
	}
	if !s.isPublic && !request.Member.IsActive {
		handler, limits = s.site.promptSignIn, FileLimits{}
	} else if !s.isPublic && !slices.Contains(s.roles, request.Member.Role) {
		return problem.ErrForbidden
	}
	if request.Gin.Request.Method != http.MethodPost {
		request.Form.addValues(request.Gin.Request.URL.Query())
	} else if err := request.Form.readBody(request.Gin, limits); err != nil {
		return err
	}
	// A form that was carried through sign-in must not be saved without its files.
	if request.Form.IsChecked("filesLost") {
		request.Form.AddError("", "form.filesLost")
	}
	return handler(request)
}
