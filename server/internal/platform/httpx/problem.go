// Package httpx holds the HTTP middleware and response helpers that the API and the back office share.
package httpx

import (
	"context"
	"errors"
	"math"
	"net"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/problem"
)

type problemBody struct {
	Title  string               `json:"title"`
	Status int                  `json:"status"`
	Code   string               `json:"code"`
	Detail string               `json:"detail,omitempty"`
	Errors []problem.FieldError `json:"errors,omitempty"`
}

// WriteProblem aborts the request with err as RFC 9457 problem details,
// and records err for the request's log line.
func WriteProblem(c *gin.Context, err error) {
	err = redactDisconnection(c.Request.Context(), err)
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		// Closing the connection keeps the client from taking a truncated body for a whole one.
		panic(http.ErrAbortHandler)
	}
	refusal := problem.FromError(err)

	header := c.Writer.Header()
	header.Del("Content-Length")
	header.Del("Content-Disposition")
	header.Set("Content-Type", "application/problem+json")
	header.Set("Cache-Control", "no-store")
	if refusal.RetryAfter > 0 {
		header.Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if refusal.Status == http.StatusUnauthorized {
		header.Set("WWW-Authenticate", "Bearer")
	}
	c.JSON(refusal.Status, problemBody{
		Title:  http.StatusText(refusal.Status),
		Status: refusal.Status,
		Code:   refusal.Code,
		Detail: refusal.Detail,
		Errors: refusal.Fields,
	})
}

// redactDisconnection replaces a network error of an ended request: the text of a failed write
// holds the client's address.
func redactDisconnection(ctx context.Context, err error) error {
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError && ctx.Err() != nil {
		return ctx.Err()
	}
	return err
}
