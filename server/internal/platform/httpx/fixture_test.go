package httpx_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/httpx"
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	m.Run()
}

// newServer returns an unstarted server that runs handlers for any request to "/".
func newServer(t *testing.T, handlers ...gin.HandlerFunc) *httptest.Server {
	t.Helper()
	router := gin.New()
	router.Use(httpx.RecoverPanics).Any("/", handlers...)
	server := httptest.NewUnstartedServer(router)
	t.Cleanup(server.Close)
	return server
}

func recordResponse(t *testing.T, handler gin.HandlerFunc) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", http.NoBody)
	newServer(t, handler).Config.Handler.ServeHTTP(recorder, request)
	return recorder
}

// postBody starts server, and sends body only once the handler reads it.
func postBody(t *testing.T, server *httptest.Server, body io.Reader) (statusCode int, readErr error) {
	t.Helper()
	server.Start()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL, body)
	require.NoError(t, err)
	request.Header.Set("Expect", "100-continue")
	response, err := (&http.Transport{ExpectContinueTimeout: time.Minute}).RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_, readErr = io.ReadAll(response.Body)
	return response.StatusCode, readErr
}
