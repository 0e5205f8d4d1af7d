package contentpages

import (
	"context"
	"net/url"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/platform/clock"
)

// entryEditor is the part of a form that differs between news, stories and documents.
type entryEditor interface {
	// loadEntry returns the stored entry, and the form values of this kind's own fields.
	loadEntry(ctx context.Context, id uuid.UUID) (content.Entry, url.Values, error)
	// checkFields adds the errors of this kind's own fields to form.
	checkFields(form *web.Form)
	// storeUploads stores the request's files, and returns the entry's media with them.
	storeUploads(request *web.Request, media []content.Media) ([]content.Media, error)
	saveEntry(request *web.Request, entry content.Entry) error
	// listChoices returns the options of the form's select field.
	listChoices(request *web.Request) ([]web.Choice, error)
}

// entryPages serves one kind of entry. Its messages are "content.<Kind.Name>.*",
// and its form is the template "<Kind.Name>.html".
type entryPages struct {
	Kind content.Kind
	Path string
	Icon string

	maxFileBytes int64
	editor       entryEditor
	service      *content.Service
	clock        clock.Clock
}

type entryListView struct {
	entryPages
	Form          *web.Form
	Entries       []content.EntrySummary
	StatusChoices []web.Choice
	IsFiltered    bool
	Pager         web.Pager
	Now           time.Time
	Location      *time.Location
}

func (p entryPages) registerRoutes(section *web.Section) {
	limits := web.FileLimits{MaxFileCount: p.Kind.MaxMediaCount, MaxFileBytes: p.maxFileBytes}
	section.AddNavigation(web.NavigationEntry{Path: p.Path, Label: p.GetMessageID("list"), Icon: p.Icon})
	section.GET(p.Path, p.showList)
	section.GET(p.Path+"/new", p.showNewForm)
	section.POSTMultipart(p.Path+"/new", limits, p.submitForm)
	section.GET(p.Path+"/:id", p.showEditForm)
	section.POSTMultipart(p.Path+"/:id", limits, p.submitForm)
	section.POST(p.Path+"/:id/delete", p.deleteEntry)
}

// GetMessageID returns the id of this kind's message with the given name.
func (p entryPages) GetMessageID(name string) string {
	return "content." + p.Kind.Name + "." + name
}

func (p entryPages) showList(request *web.Request) error {
	filter := content.EntryFilter{Query: request.Form.Get("query"), Status: content.Status(request.Form.Get("status"))}
	entries, hasMore, err := p.service.SearchEntries(request.Context(), p.Kind, filter, request.GetPage())
	if err != nil {
		return err
	}
	statuses := []content.Status{content.StatusDraft, content.StatusScheduled, content.StatusPublished}
	return request.Render("entries.html", entryListView{
		entryPages:    p,
		Form:          request.Form,
		Entries:       entries,
		StatusChoices: web.TranslateChoices(request, "content.status.", statuses),
		IsFiltered:    filter != content.EntryFilter{} || request.GetPage().Number > 1,
		Pager:         request.NewPager(hasMore),
		Now:           p.clock.Now(),
		Location:      request.Location,
	})
}

func (p entryPages) deleteEntry(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	if err := p.service.DeleteEntry(request.Context(), request.Member.ID, p.Kind, id); err != nil {
		return err
	}
	return request.RedirectWithFlash(p.Path, p.GetMessageID("deleted"))
}

// getSubmittedID returns the id in the path or, for a new record, the one that its form was
// given. A form that is sent twice therefore creates one record.
func getSubmittedID(request *web.Request) (uuid.UUID, error) {
	if request.Gin.Param("id") != "" {
		return request.GetPathID("id")
	}
	if request.Form.GetID("newId") == uuid.Nil {
		request.Form.Set("newId", uuid.NewString())
	}
	return request.Form.GetID("newId"), nil
}
