package web

import (
	"bytes"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"

	"otklik/server/internal/staff"
)

type templateKey struct{ language, name string }

// templateSet holds each page of a section once per language.
type templateSet map[templateKey]*template.Template

type layoutData struct {
	Language         string
	Member           staff.Member
	Navigation       []NavigationEntry
	CurrentEntryPath string
	// ReloadURL is empty on the response to a form, where reloading would lose its text.
	ReloadURL    string
	Flashes      []any
	ErrorFlashes []any
	Data         any
}

func mustParseTemplates(files fs.FS, translators map[string]*Translator) templateSet {
	sharedPaths, pagePaths := listPaths(files, "templates/_*.html"), listPaths(files, "templates/[^_]*.html")
	templates := templateSet{}
	for language, translator := range translators {
		kit := template.New("").Funcs(createTemplateFunctions(translator))
		template.Must(kit.ParseFS(kitFiles, "templates/_*.html"))
		for _, pagePath := range pagePaths {
			page := template.Must(kit.Clone())
			template.Must(page.ParseFS(files, append([]string{pagePath}, sharedPaths...)...))
			templates[templateKey{language, path.Base(pagePath)}] = page
		}
	}
	return templates
}

func createTemplateFunctions(translator *Translator) template.FuncMap {
	return template.FuncMap{
		"t":              translator.localizeMessage,
		"formatDate":     translator.FormatDate,
		"formatDateTime": translator.FormatDateTime,
		"formatBytes":    translator.FormatBytes,
		"formatNumber":   translator.formatNumber,
		"buildMap":       buildMap,
		"newField":       newField,
		"getStaticURL":   getStaticURL,
	}
}

// Render answers with the section's page templateName, such as "list.html". The status is
// 422 if Form has errors, and otherwise 200.
func (r *Request) Render(templateName string, data any) error {
	if r.Form.HasErrors() {
		return r.RenderWithStatus(http.StatusUnprocessableEntity, templateName, data)
	}
	return r.RenderWithStatus(http.StatusOK, templateName, data)
}

// RenderWithStatus is Render with an explicit status.
func (r *Request) RenderWithStatus(status int, templateName string, data any) error {
	return r.renderPage(r.section, status, templateName, data)
}

// renderPage renders to a buffer, so that a failing template sends no partial page.
func (r *Request) renderPage(section *Section, status int, templateName string, data any) error {
	page, exists := section.templates[templateKey{r.Language, templateName}]
	if !exists {
		return fmt.Errorf("render template %q: not in the section", templateName)
	}
	navigation := section.site.listNavigation(r.Member.Role)
	layout := layoutData{
		Language:         r.Language,
		Member:           r.Member,
		Navigation:       navigation,
		CurrentEntryPath: findCurrentEntryPath(navigation, r.Gin.Request.URL.Path),
		Flashes:          r.getCookie().Flashes(flashKey),
		ErrorFlashes:     r.getCookie().Flashes(errorFlashKey),
		Data:             data,
	}
	if r.Gin.Request.Method == http.MethodGet {
		layout.ReloadURL = r.Gin.Request.URL.RequestURI()
	}
	var buffer bytes.Buffer
	if err := page.ExecuteTemplate(&buffer, "layout", layout); err != nil {
		return fmt.Errorf("render template %q: %w", templateName, err)
	}
	if err := r.saveCookie(); err != nil {
		return err
	}
	r.Gin.Data(status, "text/html; charset=utf-8", buffer.Bytes())
	return nil
}
