package inspections

import (
	"context"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
)

// ListSubscriptions implements GET /me/subscriptions.
func (h *InspectionsHandler) ListSubscriptions(
	ctx context.Context, _ openapi.ListSubscriptionsRequestObject,
) (openapi.ListSubscriptionsResponseObject, error) {
	subscriptions, err := h.service.ListSubscriptions(ctx, accounts.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListSubscriptions200JSONResponse{Items: subscriptions}, nil
}

// CreateSubscription implements PUT /me/subscriptions/{taxId}.
func (h *InspectionsHandler) CreateSubscription(
	ctx context.Context, request openapi.CreateSubscriptionRequestObject,
) (openapi.CreateSubscriptionResponseObject, error) {
	if err := h.service.CreateSubscription(ctx, accounts.GetUserID(ctx), request.TaxID); err != nil {
		return nil, err
	}
	return openapi.CreateSubscription204Response{}, nil
}

// DeleteSubscription implements DELETE /me/subscriptions/{taxId}.
func (h *InspectionsHandler) DeleteSubscription(
	ctx context.Context, request openapi.DeleteSubscriptionRequestObject,
) (openapi.DeleteSubscriptionResponseObject, error) {
	if err := h.service.DeleteSubscription(ctx, accounts.GetUserID(ctx), request.TaxID); err != nil {
		return nil, err
	}
	return openapi.DeleteSubscription204Response{}, nil
}
