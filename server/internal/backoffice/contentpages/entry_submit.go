package contentpages

import (
	"errors"
	"strconv"
	"time"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/platform/problem"
)

// The submit buttons that save. Any other, such as Preview, only shows the form again.
const (
	intentDraft   = "draft"
	intentPublish = "publish"
)

func (p entryPages) submitForm(request *web.Request) error {
	id, err := getSubmittedID(request)
	if err != nil {
		return err
	}
	// An entry that was deleted while its form was open is created again, so the text is not lost.
	stored, _, err := p.editor.loadEntry(request.Context(), id)
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return err
	}
	entry, err := p.readEntry(request, stored)
	if err != nil {
		return err
	}
	entry.ID = id

	form := request.Form
	if intent := form.Get("intent"); form.HasErrors() || (intent != intentDraft && intent != intentPublish) {
		return p.renderForm(request, stored, entry)
	}
	err = p.editor.saveEntry(request, entry)
	if errors.Is(err, problem.ErrEditConflict) {
		// The editor has now been warned, so the next save overwrites.
		form.Set("version", strconv.Itoa(stored.Version))
	}
	if form.AddProblem(err) {
		return p.renderForm(request, stored, entry)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(p.Path+"/"+id.String(), "content.saved."+string(entry.GetStatus(p.clock.Now())))
}

// readEntry returns the entry as typed, and adds its errors to the form.
func (p entryPages) readEntry(request *web.Request, stored content.Entry) (content.Entry, error) {
	form := request.Form
	// A missing version is 0, which matches no stored entry.
	version, _ := strconv.Atoi(form.Get("version"))
	entry := content.Entry{
		Version:     version,
		Title:       form.GetText("title", p.Kind.MaxTitleLength),
		IsPublished: form.Get("intent") == intentPublish,
		PublishedAt: readPublicationTime(request, stored.PublishedAt),
	}
	p.editor.checkFields(form)

	keptMedia, err := readKeptMedia(request, p.service)
	if err != nil {
		return content.Entry{}, err
	}
	entry.Media, err = p.editor.storeUploads(request, keptMedia)
	// Accepted files are stored even when the form is refused, so they need not be chosen again.
	form.HasFiles = false
	return entry, err
}

func readPublicationTime(request *web.Request, stored *time.Time) *time.Time {
	typed := request.Form.Get("publishedAt")
	// The field has no seconds. Dropping the stored ones would move the item in the feed.
	if typed == formatPublicationTime(stored, request.Location) {
		return stored
	}
	if typed == "" {
		return nil
	}
	instant, err := time.ParseInLocation(publicationTimeLayout, typed, request.Location)
	if err != nil {
		request.Form.AddError("publishedAt", "fieldError.invalid")
		return nil
	}
	return &instant
}
