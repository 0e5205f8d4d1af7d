package accounts

import (
	"context"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/httpx"
)

// AccountsHandler implements the API operations of this package.
type AccountsHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *AccountsHandler {
	return &AccountsHandler{service: service}
}

// RequestSignInCode implements POST /auth/code.
func (h *AccountsHandler) RequestSignInCode(
	ctx context.Context, request openapi.RequestSignInCodeRequestObject,
) (openapi.RequestSignInCodeResponseObject, error) {
	err := h.service.SendCode(ctx, CodeRequest{
		Audience: AudienceUser,
		Email:    request.Body.Email,
		Language: resolveLanguage(request.Body.Language),
		ClientIP: httpx.GetClientIP(ctx),
	})
	if err != nil {
		return nil, err
	}
	return openapi.RequestSignInCode202JSONResponse{
		ExpiresInSec:   int(codeLifetime.Seconds()),
		ResendAfterSec: int(resendDelay.Seconds()),
	}, nil
}

// VerifySignInCode implements POST /auth/verify.
func (h *AccountsHandler) VerifySignInCode(
	ctx context.Context, request openapi.VerifySignInCodeRequestObject,
) (openapi.VerifySignInCodeResponseObject, error) {
	email, err := h.service.VerifyCode(ctx, AudienceUser, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	created, err := h.service.CreateSession(ctx, email, request.Body.Language)
	if err != nil {
		return nil, err
	}
	return openapi.VerifySignInCode200JSONResponse(created), nil
}

// SignOut implements DELETE /auth/session.
func (h *AccountsHandler) SignOut(
	ctx context.Context, _ openapi.SignOutRequestObject,
) (openapi.SignOutResponseObject, error) {
	if err := h.service.deleteSession(ctx, getSession(ctx).id); err != nil {
		return nil, err
	}
	return openapi.SignOut204Response{}, nil
}

// SignOutEverywhere implements DELETE /me/sessions.
func (h *AccountsHandler) SignOutEverywhere(
	ctx context.Context, _ openapi.SignOutEverywhereRequestObject,
) (openapi.SignOutEverywhereResponseObject, error) {
	if err := h.service.deleteUserSessions(ctx, GetUserID(ctx)); err != nil {
		return nil, err
	}
	return openapi.SignOutEverywhere204Response{}, nil
}

// GetCurrentUser implements GET /me.
func (h *AccountsHandler) GetCurrentUser(
	ctx context.Context, _ openapi.GetCurrentUserRequestObject,
) (openapi.GetCurrentUserResponseObject, error) {
	user, err := GetUser(ctx, h.service.pool, GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse(user), nil
}

// UpdateCurrentUser implements PATCH /me.
func (h *AccountsHandler) UpdateCurrentUser(
	ctx context.Context, request openapi.UpdateCurrentUserRequestObject,
) (openapi.UpdateCurrentUserResponseObject, error) {
	user, err := h.service.updateUser(ctx, GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCurrentUser200JSONResponse(user), nil
}

// SetPushToken implements PUT /me/push-token.
func (h *AccountsHandler) SetPushToken(
	ctx context.Context, request openapi.SetPushTokenRequestObject,
) (openapi.SetPushTokenResponseObject, error) {
	if err := h.service.setPushToken(ctx, GetUserID(ctx), &request.Body.PushToken); err != nil {
		return nil, err
	}
	return openapi.SetPushToken204Response{}, nil
}

// DeletePushToken implements DELETE /me/push-token.
func (h *AccountsHandler) DeletePushToken(
	ctx context.Context, _ openapi.DeletePushTokenRequestObject,
) (openapi.DeletePushTokenResponseObject, error) {
	if err := h.service.setPushToken(ctx, GetUserID(ctx), nil); err != nil {
		return nil, err
	}
	return openapi.DeletePushToken204Response{}, nil
}
