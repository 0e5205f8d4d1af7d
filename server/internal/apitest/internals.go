package apitest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// RunJob runs the named scheduled job once.
func (s *Server) RunJob(t testing.TB, name string) {
	t.Helper()
	require.NoError(t, s.application.RunJob(t.Context(), name))
}

// ReadMetrics returns the replica's Prometheus metrics as text.
func (s *Server) ReadMetrics(t testing.TB) string {
	t.Helper()
	response := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", http.NoBody)
	s.application.NewMetricsHandler().ServeHTTP(response, request)
	return response.Body.String()
}

// CountRows returns the number of rows of source, which is a table name with an optional WHERE clause.
func (s *Server) CountRows(t testing.TB, source string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// ListRoutes returns each registered route as "METHOD path".
func (s *Server) ListRoutes() []string {
	return s.application.ListRoutes()
}
