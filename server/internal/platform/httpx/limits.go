package httpx

import (
	"context"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	// DefaultTimeout bounds a request that transfers no file.
	DefaultTimeout = time.Minute
	// UploadTimeout allows for a weak network: 10 MB at 128 kbit/s takes 11 minutes.
	UploadTimeout = 30 * time.Minute
	// DownloadTimeout allows for a video or an account's export.
	DownloadTimeout = 4 * time.Hour

	// responseGracePeriod leaves time to send the error after a timeout.
	responseGracePeriod = 5 * time.Second
)

// LimitRequest bounds the body's size and the request's duration, on both the connection
// and the context. A declared length over maxBodyBytes is refused before any read.
// A route must have only one: an inner limit cannot raise an outer one.
func LimitRequest(maxBodyBytes int64, timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.ContentLength > maxBodyBytes {
			WriteProblem(c, problem.ErrBodyTooLarge.WithDetail(
				"body size %d exceeds the limit of %d bytes", c.Request.ContentLength, maxBodyBytes))
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		deadline, _ := ctx.Deadline()
		setConnectionDeadlines(c, deadline, deadline.Add(responseGracePeriod))
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
		c.Next()
	}
}

// RejectUnstorableURL refuses a path or query that is malformed, or holds NUL or invalid UTF-8.
func RejectUnstorableURL(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !text.IsStorable(query) || !text.IsStorable(c.Request.URL.Path) {
		WriteProblem(c, problem.ErrMalformedRequest.WithDetail("URL must be percent-encoded UTF-8 with no NUL"))
	}
}

func setConnectionDeadlines(c *gin.Context, readDeadline, writeDeadline time.Time) {
	controller := http.NewResponseController(c.Writer)
	// These fail only on a closed connection, which the next read or write reports.
	_ = controller.SetReadDeadline(readDeadline)
	_ = controller.SetWriteDeadline(writeDeadline)
}
