package contentpages

import (
	"context"
	"net/url"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
)

type documentEditor struct {
	service *content.Service
}

func (e documentEditor) loadEntry(ctx context.Context, id uuid.UUID) (content.Entry, url.Values, error) {
	document, err := e.service.GetDocument(ctx, id)
	return document.Entry, url.Values{"categoryId": {document.CategoryID.String()}, "appealText": {document.AppealText}}, err
}

func (documentEditor) checkFields(form *web.Form) {
	form.GetText("appealText", content.MaxAppealTextLength)
}

// storeUploads replaces the document's file with the uploaded one.
func (e documentEditor) storeUploads(request *web.Request, media []content.Media) ([]content.Media, error) {
	file := request.Form.GetFile("file")
	if file == nil {
		return media, nil
	}
	stored, err := e.service.StoreDocumentFile(request.Context(), file.Name, file.Content)
	if addFileRefusal(request, "file", file, err) {
		return media, nil
	}
	return []content.Media{stored}, err
}

func (e documentEditor) saveEntry(request *web.Request, entry content.Entry) error {
	document := content.Document{
		Entry: entry, CategoryID: request.Form.GetID("categoryId"), AppealText: request.Form.Get("appealText"),
	}
	return e.service.SaveDocument(request.Context(), request.Member.ID, document)
}

func (e documentEditor) listChoices(request *web.Request) ([]web.Choice, error) {
	nodes, err := e.service.ListCategories(request.Context())
	return buildCategoryChoices(request, nodes), err
}
