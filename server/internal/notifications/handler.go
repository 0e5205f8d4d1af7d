package notifications

import (
	"context"
	"net/http"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/paging"
)

// NotificationsHandler implements the API operations of this package.
type NotificationsHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *NotificationsHandler {
	return &NotificationsHandler{service: service}
}

// ListNotifications implements GET /me/notifications.
func (h *NotificationsHandler) ListNotifications(
	ctx context.Context, request openapi.ListNotificationsRequestObject,
) (openapi.ListNotificationsResponseObject, error) {
	page, err := h.service.ListNotifications(ctx, accounts.GetUserID(ctx), paging.NewPage(request.Params.Page, request.Params.Size))
	return openapi.ListNotifications200JSONResponse(page), err
}

// MarkNotificationsRead implements POST /me/notifications/read.
func (h *NotificationsHandler) MarkNotificationsRead(
	ctx context.Context, request openapi.MarkNotificationsReadRequestObject,
) (openapi.MarkNotificationsReadResponseObject, error) {
	return openapi.MarkNotificationsRead204Response{}, h.service.markRead(ctx, accounts.GetUserID(ctx), *request.Body)
}

// streamResponse replaces the generated response, which cannot take over the connection.
type streamResponse func(writer http.ResponseWriter) error

func (start streamResponse) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	return start(writer)
}

// StreamEvents implements GET /me/events.
func (h *NotificationsHandler) StreamEvents(
	ctx context.Context, _ openapi.StreamEventsRequestObject,
) (openapi.StreamEventsResponseObject, error) {
	return streamResponse(func(writer http.ResponseWriter) error {
		return h.service.startStream(writer, accounts.GetUserID(ctx), accounts.GetSessionID(ctx))
	}), nil
}
