package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/httpx"
)

const (
	readHeaderTimeout = 20 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// Run serves requests and metrics, and runs the scheduled jobs, until ctx is cancelled.
func (s *Server) Run(ctx context.Context, listener net.Listener, settings config.Process) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.Serve(ctx, listener, settings.ShutdownTimeout) })
	group.Go(func() error { return s.runScheduler(ctx) })
	if settings.MetricsAddr != "" {
		group.Go(func() error {
			metricsListener, err := OpenListener(ctx, "METRICS_ADDR", settings.MetricsAddr)
			if err != nil {
				return err
			}
			return s.serveHandler(ctx, metricsListener, s.NewMetricsHandler(), settings.ShutdownTimeout)
		})
	}
	return group.Wait()
}

// OpenListener listens on address, which is the value of settingName.
func OpenListener(ctx context.Context, settingName, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("setting %s is unusable: %w", settingName, err)
	}
	return listener, nil
}

// Serve answers requests and runs the background workers until ctx is cancelled. It then ends
// the event streams, and gives the other requests in flight shutdownTimeout to finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener, shutdownTimeout time.Duration) error {
	var workers sync.WaitGroup
	defer workers.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, s.Services.Notifications.CloseStreams)
	for _, worker := range listWorkers(s.Services) {
		workers.Go(func() { s.runWorker(ctx, worker) })
	}
	return s.serveHandler(ctx, listener, s.router, shutdownTimeout)
}

func (s *Server) serveHandler(ctx context.Context, listener net.Listener, handler http.Handler, shutdownTimeout time.Duration) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		// httpx.LimitRequest replaces these two for its route.
		ReadTimeout:    httpx.DefaultTimeout,
		WriteTimeout:   httpx.DefaultTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	s.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		s.logger.WarnContext(ctx, "closing unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}
