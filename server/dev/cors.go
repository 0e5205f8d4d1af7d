package main

import (
	"net/netip"
	"net/url"
	"strings"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/contract"
	"otklik/server/internal/platform/httpx"
)

// allowLocalOrigins lets the app's browser preview, which Metro serves from another port,
// call the API. A phone needs no CORS, so production has none.
func allowLocalOrigins(router *gin.Engine) {
	settings := cors.DefaultConfig()
	settings.AllowOriginFunc = isLocalOrigin
	settings.AddAllowHeaders("Authorization", "Cache-Control", "If-None-Match", "Range")
	settings.AddExposeHeaders("Content-Disposition", "ETag", "Retry-After", httpx.RequestIDHeader)
	handleCORS := cors.New(settings)
	router.Use(func(c *gin.Context) {
		// The back office keeps its own cross-origin protection.
		if strings.HasPrefix(c.Request.URL.Path, contract.BasePath) {
			// An <img> sends no Origin. Without Vary, the browser would reuse that response,
			// which has no CORS header, for a later download of the same file.
			c.Header("Vary", "Origin")
			handleCORS(c)
		}
	})
}

func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && (address.IsLoopback() || address.IsPrivate()))
}
