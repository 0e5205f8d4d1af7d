package app_test

import (
	"net/http"
	"testing"

	"otklik/server/internal/apitest"
	"otklik/server/internal/platform/contract"
)

func TestEveryPrivateOperation_NoToken_Returns401WithoutReadingBody(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, isPrivate, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		client.Token = ""
		apitest.RequireProblem(t, declareBody(t, client, operation, 100), http.StatusUnauthorized, "unauthorized")
	})
}

func TestEveryOperationWithToken_AfterSignOut_Returns401(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, acceptsToken, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		client.Delete(t, "/auth/session")
		apitest.RequireProblem(t, sendBody(t, client, operation, buildValidBody(t, operation)), http.StatusUnauthorized, "unauthorized")
	})
}

func TestPingServer_InvalidToken_IsIgnored(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewGuestClient()
	client.Token = "expired"

	apitest.RequireStatus(t, client.Get(t, "/ping"), http.StatusNoContent)
}
