package httpx_test

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

const internalErrorBody = `{"title": "Internal Server Error", "status": 500, "code": "internal_error"}`

func TestWriteProblem_UnknownError_HidesItsText(t *testing.T) {
	t.Parallel()
	response := recordResponse(t, func(c *gin.Context) { httpx.WriteProblem(c, errors.New("relation users is missing")) })

	require.JSONEq(t, internalErrorBody, response.Body.String())
}

func TestWriteProblem_WrappedError_SelectsStatusByCause(t *testing.T) {
	t.Parallel()
	for cause, expectedStatus := range map[error]int{
		problem.ErrNotFound:                            http.StatusNotFound,
		pgconn.ErrConnClosed:                           http.StatusServiceUnavailable,
		io.ErrUnexpectedEOF:                            http.StatusServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.AdminShutdown}: http.StatusServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.SyntaxError}:   http.StatusInternalServerError,
		context.Canceled:                               http.StatusRequestTimeout,
		context.DeadlineExceeded:                       http.StatusServiceUnavailable,
		&net.OpError{Op: "dial", Err: net.ErrClosed}:   http.StatusServiceUnavailable,
	} {
		response := recordResponse(t, func(c *gin.Context) { httpx.WriteProblem(c, fmt.Errorf("read row: %w", cause)) })
		require.Equal(t, expectedStatus, response.Code, cause)
	}
}

func TestWriteProblem_AfterFirstByte_AbortsResponse(t *testing.T) {
	t.Parallel()
	server := newServer(t, func(c *gin.Context) {
		c.String(http.StatusOK, "first half")
		c.Writer.Flush()
		httpx.WriteProblem(c, errors.New("bucket is unreachable"))
	})

	_, readErr := postBody(t, server, http.NoBody)

	require.ErrorIs(t, readErr, io.ErrUnexpectedEOF)
}

func TestRecoverPanics_HandlerPanics_ReturnsInternalError(t *testing.T) {
	t.Parallel()
	response := recordResponse(t, func(*gin.Context) { panic("index out of range") })

	require.JSONEq(t, internalErrorBody, response.Body.String())
}
