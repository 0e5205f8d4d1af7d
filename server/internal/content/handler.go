package content

import (
	"context"
	"net/http"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/slicesx"
)

// mediaCacheControl bounds how long a shared cache keeps a file after its entry is unpublished.
const mediaCacheControl = "public, max-age=300"

// ContentHandler implements the API operations of this package.
type ContentHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *ContentHandler {
	return &ContentHandler{service: service}
}

// ListNews implements GET /news.
func (h *ContentHandler) ListNews(ctx context.Context, request openapi.ListNewsRequestObject) (openapi.ListNewsResponseObject, error) {
	query := FeedQuery{
		Page:   paging.NewPage(request.Params.Page, request.Params.Size),
		Region: optional.GetOrZero(request.Params.Region),
		Cursor: optional.GetOrZero(request.Params.Cursor),
	}
	page, err := h.service.ListFeed(ctx, query)
	if err != nil {
		return nil, err
	}
	return openapi.ListNews200JSONResponse{
		Items:      slicesx.MapItems(page.Items, h.toAPINewsItem),
		Page:       query.Page.Number,
		HasMore:    page.NextCursor != "",
		NextCursor: optional.OmitZero(page.NextCursor),
	}, nil
}

// ListNewsRegions implements GET /news/regions.
func (h *ContentHandler) ListNewsRegions(
	ctx context.Context, _ openapi.ListNewsRegionsRequestObject,
) (openapi.ListNewsRegionsResponseObject, error) {
	regions, err := h.service.listNewsRegions(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListNewsRegions200JSONResponse{Items: regions}, nil
}

// GetNewsItem implements GET /news/{id}.
func (h *ContentHandler) GetNewsItem(
	ctx context.Context, request openapi.GetNewsItemRequestObject,
) (openapi.GetNewsItemResponseObject, error) {
	item, err := h.service.GetPublishedNewsItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetNewsItem200JSONResponse(h.toAPINewsItem(item)), nil
}

// ListStories implements GET /stories.
func (h *ContentHandler) ListStories(ctx context.Context, _ openapi.ListStoriesRequestObject) (openapi.ListStoriesResponseObject, error) {
	stories, err := h.service.listPublishedStories(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListStories200JSONResponse{Items: slicesx.MapItems(stories, toAPIStory)}, nil
}

// ListDocuments implements GET /documents.
func (h *ContentHandler) ListDocuments(
	ctx context.Context, request openapi.ListDocumentsRequestObject,
) (openapi.ListDocumentsResponseObject, error) {
	collection := Collection(optional.GetOrZero(request.Params.Collection))
	documents, err := h.service.listPublishedDocuments(ctx, collection)
	if err != nil {
		return nil, err
	}
	categories, err := h.service.ListCategories(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListDocuments200JSONResponse{
		Items:      slicesx.MapItems(documents, toAPIDocument),
		Categories: slicesx.MapItems(removeEmptyCategories(categories, documents), toAPICategory),
	}, nil
}

// GetDocument implements GET /documents/{id}.
func (h *ContentHandler) GetDocument(
	ctx context.Context, request openapi.GetDocumentRequestObject,
) (openapi.GetDocumentResponseObject, error) {
	document, err := h.service.getPublishedDocument(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDocument200JSONResponse(toAPIDocument(document)), nil
}

// DownloadMedia implements GET /media/{id}.
func (h *ContentHandler) DownloadMedia(
	ctx context.Context, request openapi.DownloadMediaRequestObject,
) (openapi.DownloadMediaResponseObject, error) {
	file, err := h.service.openPublicMedia(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return mediaResponse{file: file, request: httpx.GetRequest(ctx)}, nil
}

// mediaResponse replaces the generated responses, which cannot answer a Range request.
type mediaResponse struct {
	file    *MediaFile
	request *http.Request
}

func (r mediaResponse) VisitDownloadMediaResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Cache-Control", mediaCacheControl)
	return r.file.SendResponse(writer, r.request)
}
