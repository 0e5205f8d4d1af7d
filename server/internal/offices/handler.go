package offices

import (
	"context"
	"net/http"

	"otklik/server/internal/openapi"
)

// OfficesHandler implements the API operations of this package.
type OfficesHandler struct {
	directory *Directory
}

// NewHandler returns the API handler of directory.
func NewHandler(directory *Directory) *OfficesHandler {
	return &OfficesHandler{directory: directory}
}

// ListOffices implements GET /offices.
func (h *OfficesHandler) ListOffices(ctx context.Context, _ openapi.ListOfficesRequestObject) (openapi.ListOfficesResponseObject, error) {
	encoded, err := h.directory.GetJSON(ctx)
	if err != nil {
		return nil, err
	}
	return encodedOfficeList(encoded), nil
}

type encodedOfficeList []byte

func (list encodedOfficeList) VisitListOfficesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(list)
	return err
}
