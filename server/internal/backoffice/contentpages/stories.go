package contentpages

import (
	"context"
	"net/url"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
)

// storyEditor has no fields of its own: a story is a title and its slides.
type storyEditor struct {
	service *content.Service
}

func (e storyEditor) loadEntry(ctx context.Context, id uuid.UUID) (content.Entry, url.Values, error) {
	story, err := e.service.GetStory(ctx, id)
	return story.Entry, nil, err
}

func (storyEditor) checkFields(*web.Form) {}

func (e storyEditor) storeUploads(request *web.Request, media []content.Media) ([]content.Media, error) {
	return storePhotos(request, e.service, media)
}

func (e storyEditor) saveEntry(request *web.Request, entry content.Entry) error {
	return e.service.SaveStory(request.Context(), request.Member.ID, content.Story{Entry: entry})
}

func (storyEditor) listChoices(*web.Request) ([]web.Choice, error) {
	return nil, nil
}
