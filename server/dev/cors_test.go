package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/contract"
)

func getResponseHeader(t *testing.T, requestHeader http.Header) http.Header {
	t.Helper()
	const path = contract.BasePath + "/ping"
	router := gin.New()
	allowLocalOrigins(router)
	router.GET(path, func(c *gin.Context) { c.Status(http.StatusNoContent) })
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header = requestHeader
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder.Header()
}

func TestAllowLocalOrigins_MetroOrigin_IsAllowed(t *testing.T) {
	t.Parallel()
	header := getResponseHeader(t, http.Header{"Origin": {"http://localhost:8081"}})

	require.Equal(t, "http://localhost:8081", header.Get("Access-Control-Allow-Origin"))
}

func TestAllowLocalOrigins_NoOrigin_VariesByOrigin(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Origin", getResponseHeader(t, http.Header{}).Get("Vary"))
}
