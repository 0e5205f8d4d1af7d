package inbox_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/dev/inbox"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/mail"
)

func openInbox(t *testing.T, path, remoteAddr string, messages ...mail.Message) *httptest.ResponseRecorder {
	t.Helper()
	mailer := inbox.NewFakeMailer(io.Discard, clock.System{})
	for _, message := range messages {
		require.NoError(t, mailer.Send(t.Context(), message))
	}
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, http.NoBody)
	request.RemoteAddr = remoteAddr
	response := httptest.NewRecorder()
	gin.New(mailer.RegisterRoutes).ServeHTTP(response, request)
	return response
}

func TestListMail_ByRecipient_ReturnsNewestFirst(t *testing.T) {
	t.Parallel()
	response := openInbox(t, "/dev/mail.json?to=a@example.org", "127.0.0.1:1",
		mail.Message{To: "a@example.org", Subject: "first"},
		mail.Message{To: "b@example.org", Subject: "other"},
		mail.Message{To: "a@example.org", Subject: "second"})

	require.Regexp(t, `"subject":"second".*"subject":"first"`, response.Body.String())
	require.NotContains(t, response.Body.String(), "other")
}

func TestShowMail_MarkupInText_IsEscaped(t *testing.T) {
	t.Parallel()
	response := openInbox(t, "/dev/mail", "[::1]:1", mail.Message{To: "a@example.org", Text: "<b>код</b>"})

	require.Contains(t, response.Body.String(), "&lt;b&gt;код&lt;/b&gt;")
}

func TestShowMail_FromAnotherHost_Returns403(t *testing.T) {
	t.Parallel()
	require.Equal(t, http.StatusForbidden, openInbox(t, "/dev/mail", "192.0.2.1:1").Code)
}
