package httpx

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// MeasureRequests records the duration of each request, and the number in flight, in registerer.
func MeasureRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "otklik_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"method", "route", "status"})
	inFlight := promauto.With(registerer).NewGauge(prometheus.GaugeOpts{
		Name: "otklik_http_requests_in_flight",
		Help: "HTTP requests being served.",
	})
	return func(c *gin.Context) {
		startedAt := time.Now()
		inFlight.Inc()
		defer func() {
			inFlight.Dec()
			method, route := getRouteLabels(c)
			durations.WithLabelValues(method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
		}()
		c.Next()
	}
}
