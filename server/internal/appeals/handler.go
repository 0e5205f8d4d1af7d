package appeals

import (
	"context"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/slicesx"
)

// AppealsHandler implements the API operations of this package.
type AppealsHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *AppealsHandler {
	return &AppealsHandler{service: service}
}

// CreateAppeal implements POST /appeals.
func (h *AppealsHandler) CreateAppeal(
	ctx context.Context, request openapi.CreateAppealRequestObject,
) (openapi.CreateAppealResponseObject, error) {
	appeal, isCreated, err := h.service.FileAppeal(ctx, toSubmission(accounts.GetUserID(ctx), request.Body))
	if err != nil {
		return nil, err
	}
	if isCreated {
		return openapi.CreateAppeal201JSONResponse(toAPIAppeal(appeal)), nil
	}
	return openapi.CreateAppeal200JSONResponse(toAPIAppeal(appeal)), nil
}

// ListAppeals implements GET /appeals.
func (h *AppealsHandler) ListAppeals(
	ctx context.Context, request openapi.ListAppealsRequestObject,
) (openapi.ListAppealsResponseObject, error) {
	var isOpen *bool
	if request.Params.State != nil {
		isOpen = new(*request.Params.State == openapi.AppealStateOpen)
	}
	page := paging.NewPage(request.Params.Page, request.Params.Size)
	appeals, hasMore, err := h.service.ListAppeals(ctx, accounts.GetUserID(ctx), isOpen, page)
	if err != nil {
		return nil, err
	}
	return openapi.ListAppeals200JSONResponse{Items: slicesx.MapItems(appeals, toAPIAppeal), Page: page.Number, HasMore: hasMore}, nil
}

// GetAppeal implements GET /appeals/{id}.
func (h *AppealsHandler) GetAppeal(
	ctx context.Context, request openapi.GetAppealRequestObject,
) (openapi.GetAppealResponseObject, error) {
	appeal, err := h.service.GetAppeal(ctx, accounts.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAppeal200JSONResponse(toAPIAppeal(appeal)), nil
}

// ListAppealEvents implements GET /appeals/{id}/events.
func (h *AppealsHandler) ListAppealEvents(
	ctx context.Context, request openapi.ListAppealEventsRequestObject,
) (openapi.ListAppealEventsResponseObject, error) {
	events, err := h.service.ListEvents(ctx, accounts.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListAppealEvents200JSONResponse{Items: slicesx.MapItems(events, toAPIEvent)}, nil
}

// AddAppealMessage implements POST /appeals/{id}/messages.
func (h *AppealsHandler) AddAppealMessage(
	ctx context.Context, request openapi.AddAppealMessageRequestObject,
) (openapi.AddAppealMessageResponseObject, error) {
	message := Message{ID: request.Body.ID, AppealID: request.ID, Text: request.Body.Text}
	event, isCreated, err := h.service.AddMessage(ctx, accounts.GetUserID(ctx), message)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return openapi.AddAppealMessage201JSONResponse(toAPIEvent(event)), nil
	}
	return openapi.AddAppealMessage200JSONResponse(toAPIEvent(event)), nil
}

// WithdrawAppeal implements POST /appeals/{id}/withdrawal.
func (h *AppealsHandler) WithdrawAppeal(
	ctx context.Context, request openapi.WithdrawAppealRequestObject,
) (openapi.WithdrawAppealResponseObject, error) {
	appeal, err := h.service.WithdrawAppeal(ctx, accounts.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.WithdrawAppeal200JSONResponse(toAPIAppeal(appeal)), nil
}
