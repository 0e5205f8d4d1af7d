package httpx

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetRequest returns the request that an API handler's ctx belongs to.
func GetRequest(ctx context.Context) *http.Request {
	return getGinContext(ctx).Request
}

// GetClientIP returns the client's address. It honours X-Forwarded-For only from a trusted proxy.
func GetClientIP(ctx context.Context) string {
	return getGinContext(ctx).ClientIP()
}

func getGinContext(ctx context.Context) *gin.Context {
	c, ok := ctx.Value(gin.ContextKey).(*gin.Context)
	if !ok {
		panic("httpx: ctx does not belong to a request")
	}
	return c
}
