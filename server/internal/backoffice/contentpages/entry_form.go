package contentpages

import (
	"maps"
	"strconv"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
)

// publicationTimeLayout is the value format of <input type="datetime-local">.
const publicationTimeLayout = "2006-01-02T15:04"

type entryFormView struct {
	entryPages
	Form     *web.Form
	FormPath string
	// Stored is the zero value while the entry is new.
	Stored content.Entry
	Status content.Status
	// Media holds the form's files, saved or not.
	Media       []content.Media
	Choices     []web.Choice
	PreviewTime time.Time
	Location    *time.Location
	MaxBytes    map[string]int64
}

var maxBytesByMediaKind = map[string]int64{
	"photo": content.MaxPhotoBytes, "video": content.MaxVideoBytes, "document": content.MaxDocumentBytes,
}

// GetPosition returns the value of the position field of Media[index].
func (entryFormView) GetPosition(index int) int {
	return index + 1
}

// GetSharePath returns the path of a news item's public page.
func (v entryFormView) GetSharePath() string {
	return content.GetSharePath(v.Stored.ID)
}

func (p entryPages) showNewForm(request *web.Request) error {
	request.Form.Set("newId", uuid.NewString())
	return p.renderForm(request, content.Entry{}, content.Entry{})
}

func (p entryPages) showEditForm(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	stored, ownValues, err := p.editor.loadEntry(request.Context(), id)
	if err != nil {
		return err
	}
	maps.Copy(request.Form.Values, ownValues)
	request.Form.Set("title", stored.Title)
	request.Form.Set("version", strconv.Itoa(stored.Version))
	request.Form.Set("publishedAt", formatPublicationTime(stored.PublishedAt, request.Location))
	return p.renderForm(request, stored, stored)
}

// renderForm shows the form with the values of edited, which need not be saved.
func (p entryPages) renderForm(request *web.Request, stored, edited content.Entry) error {
	choices, err := p.editor.listChoices(request)
	if err != nil {
		return err
	}
	for _, media := range edited.Media {
		request.Form.Set(media.GetCaptionField(), media.Caption)
	}
	view := entryFormView{
		entryPages:  p,
		Form:        request.Form,
		FormPath:    request.Gin.Request.URL.Path,
		Stored:      stored,
		Status:      stored.GetStatus(p.clock.Now()),
		Media:       edited.Media,
		Choices:     choices,
		PreviewTime: p.clock.Now(),
		Location:    request.Location,
		MaxBytes:    maxBytesByMediaKind,
	}
	if edited.PublishedAt != nil {
		view.PreviewTime = *edited.PublishedAt
	}
	return request.Render(p.Kind.Name+".html", view)
}

func formatPublicationTime(instant *time.Time, location *time.Location) string {
	if instant == nil {
		return ""
	}
	return instant.In(location).Format(publicationTimeLayout)
}
