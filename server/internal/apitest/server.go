// Package apitest runs the whole server for a test, on real PostgreSQL, HTTP and SMTP.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"
	_ "time/tzdata" // Tests must not depend on the host's time zone files.

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/app"
	"otklik/server/internal/platform/clock/clocktest"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/mail/mailtest"
	"otklik/server/internal/platform/storage"
)

// Timeout is how long a test waits for something that must happen.
const Timeout = time.Minute

// StartTime is where each test's clock starts: a Wednesday, at noon in Moscow.
var StartTime = time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC)

// Deployment is what replicas share.
type Deployment struct {
	DatabaseURL      string
	StorageDirectory string
	Clock            *clocktest.Fake
	SMTP             *mailtest.Server
	Settings         config.Application
}

// Server is a running replica. Its workers run; its scheduled jobs run only through RunJob.
type Server struct {
	Deployment
	// URL is the origin, without /api/v1.
	URL      string
	Pool     *pgxpool.Pool
	Bucket   *storage.Bucket
	Services app.Services
	Logs     *LogBuffer

	application *app.Server
	httpClient  *http.Client
	stop        func() error
}

// StartServer runs a server on its own database, bucket and SMTP server until the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartServerWithSettings(t, nil)
}

// StartServerWithSettings is StartServer with variables of config.Application overridden.
func StartServerWithSettings(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	environment := map[string]string{"PUBLIC_URL": "https://otklik.example", "SECRET_KEY": rand.Text() + rand.Text()}
	maps.Copy(environment, overrides)
	settings, err := config.Parse[config.Application](environment)
	require.NoError(t, err)
	return Deployment{
		DatabaseURL:      databasetest.CreateDatabase(t),
		StorageDirectory: t.TempDir(),
		Clock:            clocktest.NewFake(StartTime),
		SMTP:             mailtest.StartServer(t),
		Settings:         settings,
	}.StartReplica(t)
}

// StartReplica runs another server on the same database, bucket, clock and SMTP server.
func (d Deployment) StartReplica(t testing.TB) *Server {
	t.Helper()
	bucket, err := storage.OpenBucket(t.Context(), (&url.URL{Scheme: "file", Path: d.StorageDirectory}).String())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, bucket.Close()) })
	server := &Server{
		Deployment: d,
		Pool:       databasetest.OpenPool(t, d.DatabaseURL),
		Bucket:     bucket,
		Logs:       newLogBuffer(t),
		httpClient: &http.Client{Transport: &http.Transport{ExpectContinueTimeout: Timeout}, Timeout: Timeout},
	}
	server.application, err = app.NewServer(app.Dependencies{
		Settings: d.Settings,
		Pool:     server.Pool,
		Bucket:   bucket,
		Mailer:   mail.NewSMTPMailer(d.SMTP.Settings),
		Clock:    d.Clock,
		Logger:   slog.New(slog.NewTextHandler(server.Logs, nil)),
	})
	require.NoError(t, err)
	server.Services = server.application.Services
	server.startListening(t)
	return server
}

func (s *Server) startListening(t testing.TB) {
	t.Helper()
	listener, err := app.OpenListener(t.Context(), "HTTP_ADDR", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	serveErr := make(chan error, 1)
	go func() { serveErr <- s.application.Serve(ctx, listener, Timeout) }()
	s.stop = sync.OnceValue(func() error {
		s.httpClient.CloseIdleConnections()
		cancel()
		return <-serveErr
	})
	t.Cleanup(func() { require.NoError(t, s.Stop()) })
}

// Stop shuts the replica down gracefully, and waits for it.
func (s *Server) Stop() error {
	return s.stop()
}
