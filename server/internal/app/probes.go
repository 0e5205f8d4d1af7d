package app

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

const probeTimeout = 10 * time.Second

// systemHandler implements the operations tagged system.
type systemHandler struct{}

// PingServer implements GET /ping.
func (systemHandler) PingServer(context.Context, openapi.PingServerRequestObject) (openapi.PingServerResponseObject, error) {
	return openapi.PingServer204Response{}, nil
}

// registerProbes adds the liveness and readiness checks. Readiness ignores the bucket and SMTP:
// all replicas share them, and most operations work without them.
func registerProbes(router *gin.Engine, pool *pgxpool.Pool) {
	probes := router.Group("", httpx.LimitRequest(0, probeTimeout))
	probes.GET("/healthz", func(c *gin.Context) {
		c.String(http.StatusOK, "ok\n")
	})
	probes.GET("/readyz", func(c *gin.Context) {
		if err := database.CheckSchemaVersion(c.Request.Context(), pool); err != nil {
			httpx.WriteProblem(c, fmt.Errorf("%w: %w", problem.ErrUnavailable, err))
			return
		}
		c.String(http.StatusOK, "ok\n")
	})
}
