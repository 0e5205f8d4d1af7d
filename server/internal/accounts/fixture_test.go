package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
)

const (
	testEmail     = "ivan.petrov@example.org"
	testPushToken = "phone-1"
)

func requestCode(t *testing.T, server *apitest.Server, email string) apitest.Response {
	t.Helper()
	return server.NewGuestClient().Post(t, "/auth/code", openapi.SignInCodeRequest{Email: email})
}

// receiveCode requests a code for testEmail and reads it from the mailbox.
func receiveCode(t *testing.T, server *apitest.Server) string {
	t.Helper()
	apitest.RequireStatus(t, requestCode(t, server, testEmail), http.StatusAccepted)
	return server.TakeSignInCode(t, testEmail)
}

// receiveCodes requests count codes, advances the clock by interval after each, and returns the last.
func receiveCodes(t *testing.T, server *apitest.Server, count int, interval time.Duration) string {
	t.Helper()
	var code string
	for range count {
		code = receiveCode(t, server)
		server.Clock.AdvanceTime(interval)
	}
	return code
}

func verifyCode(t *testing.T, server *apitest.Server, code string) apitest.Response {
	t.Helper()
	return server.NewGuestClient().Post(t, "/auth/verify", openapi.SignInVerification{Email: testEmail, Code: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func getUser(t *testing.T, client *apitest.Client) openapi.User {
	t.Helper()
	return apitest.DecodeJSON[openapi.User](t, client.Get(t, "/me"), http.StatusOK)
}

func setPushToken(t *testing.T, client *apitest.Client) {
	t.Helper()
	response := client.Put(t, "/me/push-token", openapi.PushTokenUpdate{PushToken: testPushToken})
	apitest.RequireStatus(t, response, http.StatusNoContent)
}
