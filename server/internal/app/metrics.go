package app

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

type metrics struct {
	registry     *prometheus.Registry
	taskFailures *prometheus.CounterVec
}

func newMetrics(pool *pgxpool.Pool, services Services) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "otklik_database_connections_in_use",
		Help: "Pool connections that are acquired.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "otklik_event_streams",
		Help: "Open event streams.",
	}, func() float64 { return float64(services.Notifications.CountStreams()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "otklik_database_wait_seconds_total",
		Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	taskFailures := factory.NewCounterVec(prometheus.CounterOpts{
		Name: "otklik_task_failures_total",
		Help: "Failed runs of scheduled jobs and background workers.",
	}, []string{"task"})
	return &metrics{registry: registry, taskFailures: taskFailures}
}

// NewMetricsHandler serves the Prometheus metrics at /metrics.
func (s *Server) NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(s.metrics.registry, promhttp.HandlerOpts{}))
	return mux
}
