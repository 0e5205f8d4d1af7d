package httpx

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/problem"
)

// RequestIDHeader carries the id that ties a response to its log line.
const RequestIDHeader = "X-Request-Id"

var requestIDPattern = regexp.MustCompile(`^[A-Za-z0-9-]{16,64}$`)

// LogRequests gives each request an id, or keeps the proxy's, and logs one line for it.
// The line has the route's pattern, never the path, the query or the client's address.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		// This context ends with the connection; the one that LimitRequest sets ends with the handler.
		ctx, startedAt := c.Request.Context(), time.Now()
		requestID := c.GetHeader(RequestIDHeader)
		if !requestIDPattern.MatchString(requestID) {
			requestID = rand.Text()
		}
		c.Header(RequestIDHeader, requestID)
		// Deferred, so that an aborted response is logged too.
		defer func() { logRequest(ctx, c, logger, requestID, time.Since(startedAt)) }()
		c.Next()
	}
}

func logRequest(ctx context.Context, c *gin.Context, logger *slog.Logger, requestID string, duration time.Duration) {
	level := slog.LevelInfo
	method, route := getRouteLabels(c)
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", method),
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if last := c.Errors.Last(); last != nil {
		err := redactDisconnection(ctx, last.Err)
		refusal := problem.FromError(err)
		attributes = append(attributes, slog.String("code", refusal.Code))
		// A refusal's wrapped text can quote the input, so only a server error's text is logged.
		if refusal.Status >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
	}
	logger.LogAttrs(ctx, level, "request", attributes...)
}

// getRouteLabels returns values from a fixed set, whatever the client sent.
func getRouteLabels(c *gin.Context) (method, route string) {
	if c.FullPath() == "" {
		return "unmatched", "unmatched"
	}
	return c.Request.Method, c.FullPath()
}
