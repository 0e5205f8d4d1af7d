package access_test

import "otklik/server/internal/openapi"

// A valid sign-in request succeeds only once, so every caller sends one that is refused for its content.
var accountRows = []row{
	{"POST /api/v1/auth/code", allowEveryone(422), prepareFixedRequest(request{body: openapi.SignInCodeRequest{Email: "ivan@example"}})},
	{"POST /api/v1/auth/verify", allowEveryone(422), prepareFixedRequest(request{
		body: openapi.SignInVerification{Email: "a@example.org", Code: "000000"},
	})},
	{"DELETE /api/v1/auth/session", allowUsers(204), prepareFixedRequest(request{endsSessions: true})},
	{"DELETE /api/v1/me/sessions", allowUsers(204), prepareFixedRequest(request{endsSessions: true})},
	{"DELETE /api/v1/me", allowUsers(204), prepareFixedRequest(request{endsSessions: true})},
	{"GET /api/v1/me/export", allowUsers(200), nil},
	{"GET /api/v1/me", allowUsers(200), nil},
	{"PATCH /api/v1/me", allowUsers(200), prepareFixedRequest(request{body: openapi.UserUpdate{}})},
	{"PUT /api/v1/me/push-token", allowUsers(204), prepareFixedRequest(request{body: openapi.PushTokenUpdate{PushToken: "token"}})},
	{"DELETE /api/v1/me/push-token", allowUsers(204), nil},
	{"GET /api/v1/me/events", allowUsers(200), nil},
	{"GET /api/v1/me/notifications", allowUsers(200), nil},
	{"POST /api/v1/me/notifications/read", allowUsers(204), prepareFixedRequest(request{body: openapi.NotificationSelection{}})},
}
