package operator

import (
	"context"

	"otklik/server/internal/openapi"
)

// OperatorHandler implements the API operations of this package.
type OperatorHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *OperatorHandler {
	return &OperatorHandler{service: service}
}

// GetOperator implements GET /operator.
func (h *OperatorHandler) GetOperator(
	ctx context.Context, _ openapi.GetOperatorRequestObject,
) (openapi.GetOperatorResponseObject, error) {
	settings, err := h.service.GetSettings(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.GetOperator200JSONResponse{
		Name:           settings.Name.toAPI(),
		ConsentVersion: settings.ConsentVersion,
		ConsentText:    settings.ConsentText.toAPI(),
		PrivacyNotice:  settings.PrivacyNotice.toAPI(),
	}, nil
}

// ListTopics implements GET /topics.
func (h *OperatorHandler) ListTopics(
	ctx context.Context, _ openapi.ListTopicsRequestObject,
) (openapi.ListTopicsResponseObject, error) {
	topics, err := h.service.ListTopics(ctx)
	if err != nil {
		return nil, err
	}
	items := []openapi.Topic{}
	for _, topic := range topics {
		if topic.IsActive {
			items = append(items, openapi.Topic{ID: topic.ID, Title: topic.Title.toAPI()})
		}
	}
	return openapi.ListTopics200JSONResponse{Items: items}, nil
}
