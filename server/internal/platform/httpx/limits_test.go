package httpx_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

func discardBody(c *gin.Context) {
	if _, err := io.Copy(io.Discard, c.Request.Body); err != nil {
		httpx.WriteProblem(c, problem.FromBodyError(err))
	}
}

func TestLimitRequest_StalledBody_Returns408(t *testing.T) {
	t.Parallel()
	server := newServer(t, httpx.LimitRequest(100, 10*time.Millisecond), discardBody)
	body, writer := io.Pipe()
	defer writer.Close()

	statusCode, _ := postBody(t, server, body)

	require.Equal(t, http.StatusRequestTimeout, statusCode)
}

func TestLimitRequest_UndeclaredLengthOverLimit_Returns413(t *testing.T) {
	t.Parallel()
	server := newServer(t, httpx.LimitRequest(3, time.Minute), discardBody)

	statusCode, _ := postBody(t, server, io.NopCloser(strings.NewReader("four")))

	require.Equal(t, http.StatusRequestEntityTooLarge, statusCode)
}

func TestLimitRequest_LongerTimeout_OverridesServerTimeouts(t *testing.T) {
	t.Parallel()
	server := newServer(t, httpx.LimitRequest(100, httpx.UploadTimeout), discardBody)
	server.Config.ReadHeaderTimeout = time.Minute
	server.Config.ReadTimeout, server.Config.WriteTimeout = time.Nanosecond, time.Nanosecond

	statusCode, _ := postBody(t, server, strings.NewReader("content"))

	require.Equal(t, http.StatusOK, statusCode)
}
