// Package app assembles the features into one server. Both entries and the tests use it.
package app

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/storage"
)

func init() {
	// The mode is global, and Gin's default prints every route.
	gin.SetMode(gin.ReleaseMode)
}

// Dependencies is what an entry point hands to the server. The caller closes them.
type Dependencies struct {
	Settings config.Application
	Pool     *pgxpool.Pool
	Bucket   *storage.Bucket
	Mailer   mail.Mailer
	Clock    clock.Clock
	Logger   *slog.Logger
	// RouterOptions add an entry point's own middleware and routes, before the features' routes.
	RouterOptions []gin.OptionFunc
}

// Server is one replica.
type Server struct {
	Services Services

	logger  *slog.Logger
	metrics *metrics
	router  *gin.Engine
}

// NewServer builds the services and the routes. It starts nothing.
func NewServer(deps Dependencies) (*Server, error) {
	services := NewServices(deps)
	server := &Server{Services: services, logger: deps.Logger, metrics: newMetrics(deps.Pool, services)}
	var err error
	if server.router, err = newRouter(deps, server.metrics); err != nil {
		return nil, err
	}
	registerProbes(server.router, deps.Pool)
	if err := registerAPI(server.router, server.Services); err != nil {
		return nil, err
	}
	if err := registerPages(server.router, deps, server.Services); err != nil {
		return nil, err
	}
	return server, nil
}

func newRouter(deps Dependencies, metrics *metrics) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	// Gin trusts every proxy until it is given a list, even an empty one.
	if err := router.SetTrustedProxies(deps.Settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("setting TRUSTED_PROXIES is invalid: %w", err)
	}
	router.Use(
		httpx.LogRequests(deps.Logger),
		httpx.MeasureRequests(metrics.registry),
		httpx.RecoverPanics,
		httpx.SetDefaultHeaders,
	)
	router.With(deps.RouterOptions...)
	router.Use(httpx.RejectUnstorableURL)
	router.NoMethod(func(c *gin.Context) { httpx.WriteProblem(c, problem.ErrMethodNotAllowed) })
	return router, nil
}

// ListRoutes returns each registered route as "METHOD path".
func (s *Server) ListRoutes() []string {
	var routes []string
	for _, route := range s.router.Routes() {
		routes = append(routes, route.Method+" "+route.Path)
	}
	return routes
}
