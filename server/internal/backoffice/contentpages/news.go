package contentpages

import (
	"context"
	"net/url"
	"slices"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/content/photo"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
)

type newsEditor struct {
	service *content.Service
	db      database.Querier
}

func (e newsEditor) loadEntry(ctx context.Context, id uuid.UUID) (content.Entry, url.Values, error) {
	item, err := e.service.GetNewsItem(ctx, id)
	return item.Entry, url.Values{"body": {item.Body}, "region": {item.Region}}, err
}

func (newsEditor) checkFields(form *web.Form) {
	form.GetText("body", content.MaxBodyLength)
}

func (e newsEditor) saveEntry(request *web.Request, entry content.Entry) error {
	item := content.NewsItem{Entry: entry, Body: request.Form.Get("body"), Region: request.Form.Get("region")}
	return e.service.SaveNewsItem(request.Context(), request.Member.ID, item)
}

func (e newsEditor) storeUploads(request *web.Request, media []content.Media) ([]content.Media, error) {
	media, err := storePhotos(request, e.service, media)
	videoFile := request.Form.GetFile("video")
	if err != nil || videoFile == nil {
		return media, err
	}
	posterFile := request.Form.GetFile("poster")
	poster, err := e.processPoster(request.Context(), posterFile)
	if addFileRefusal(request, "poster", posterFile, err) {
		request.Form.AddError("video", "content.news.chooseVideoAgain")
		return media, nil
	}
	if err != nil {
		return nil, err
	}
	video, err := e.service.StoreVideo(request.Context(), videoFile.Name, videoFile.Content, poster)
	if addFileRefusal(request, "video", videoFile, err) {
		return media, nil
	}
	return append(media, video), err
}

func (e newsEditor) processPoster(ctx context.Context, file *web.File) (photo.Encoded, error) {
	if file == nil {
		return photo.Encode(photo.DrawDefaultPoster())
	}
	return e.service.ProcessPhoto(ctx, file.Content)
}

// listChoices returns the regions of the office directory, and the item's own if no office has it.
func (e newsEditor) listChoices(request *web.Request) ([]web.Choice, error) {
	directory, err := offices.ListOffices(request.Context(), e.db)
	if err != nil {
		return nil, err
	}
	regions := []string{request.Form.Get("region")}
	for _, office := range directory {
		regions = append(regions, office.Region)
	}
	slices.Sort(regions)
	var choices []web.Choice
	for _, region := range slices.Compact(regions) {
		if region != "" {
			choices = append(choices, web.Choice{Value: region, Label: region})
		}
	}
	return choices, nil
}
