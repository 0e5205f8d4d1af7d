package httpx_test

import (
	"bytes"
	"crypto/rand"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/httpx"
)

func TestLogRequests_ClientDisconnectsDuringDownload_OmitsClientAddress(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	server := newServer(t, httpx.LogRequests(slog.New(slog.NewTextHandler(&logs, nil))), func(c *gin.Context) {
		c.DataFromReader(http.StatusOK, -1, "application/pdf", rand.Reader, nil)
	})
	server.Start()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, http.NoBody)
	require.NoError(t, err)
	response, err := server.Client().Do(request)
	require.NoError(t, err)

	require.NoError(t, response.Body.Close())
	server.Close() // Waits for the handler.

	require.Contains(t, logs.String(), "code=request_timeout")
	require.NotContains(t, logs.String(), "127.0.0.1")
}
