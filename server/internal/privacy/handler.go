package privacy

import (
	"context"
	"io"
	"net/http"
	"time"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/httpx"
)

// PrivacyHandler implements the API operations of this package.
type PrivacyHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *PrivacyHandler {
	return &PrivacyHandler{service: service}
}

// DeleteAccount implements DELETE /me.
func (h *PrivacyHandler) DeleteAccount(
	ctx context.Context, _ openapi.DeleteAccountRequestObject,
) (openapi.DeleteAccountResponseObject, error) {
	if err := h.service.deleteAccount(ctx, accounts.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return openapi.DeleteAccount204Response{}, nil
}

// ExportAccountData implements GET /me/export.
func (h *PrivacyHandler) ExportAccountData(
	ctx context.Context, _ openapi.ExportAccountDataRequestObject,
) (openapi.ExportAccountDataResponseObject, error) {
	data, err := h.service.readAccountData(ctx, accounts.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return archiveResponse{
		fileName:     "otklik-" + data.ExportedAt.Format(time.DateOnly) + ".zip",
		writeArchive: func(output io.Writer) error { return h.service.writeArchive(ctx, output, data) },
	}, nil
}

// archiveResponse replaces the generated response, which needs the archive as a reader.
type archiveResponse struct {
	fileName     string
	writeArchive func(output io.Writer) error
}

func (r archiveResponse) VisitExportAccountDataResponse(writer http.ResponseWriter) error {
	httpx.SetDownloadHeaders(writer.Header(), r.fileName, "application/zip")
	return r.writeArchive(writer)
}
