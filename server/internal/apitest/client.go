package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/contract"
)

// Client calls the API, and fails the test on a response that breaks the contract.
// Paths are relative to /api/v1. It is safe for concurrent use.
type Client struct {
	// Token and User are empty for a guest.
	Token string
	User  openapi.User

	server *Server
}

// NewGuestClient returns a client with no token.
func (s *Server) NewGuestClient() *Client {
	return &Client{server: s}
}

// WithServer returns a client with the same session that calls another replica.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{Token: c.Token, User: c.User, server: server}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodGet, path, nil))
}

// Post sends a POST request. NewRequest describes body.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodPost, path, body))
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodPut, path, body))
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodPatch, path, body))
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodDelete, path, nil))
}

// RawBody is a request body that is sent byte for byte.
type RawBody struct {
	ContentType string
	Content     []byte
}

// NewRequest builds an authenticated request. body is nil, a RawBody, or a value to encode as JSON.
// path may keep its /api/v1 prefix, as the file URLs in responses do.
func (c *Client) NewRequest(t testing.TB, method, path string, body any) *http.Request {
	t.Helper()
	raw, isRaw := body.(RawBody)
	if body != nil && !isRaw {
		content, err := json.Marshal(body)
		require.NoError(t, err)
		raw = RawBody{ContentType: contract.MediaTypeJSON, Content: content}
	}
	address := c.server.URL + contract.BasePath + strings.TrimPrefix(path, contract.BasePath)
	request, err := http.NewRequestWithContext(t.Context(), method, address, bytes.NewReader(raw.Content))
	require.NoError(t, err)
	if raw.ContentType != "" {
		request.Header.Set("Content-Type", raw.ContentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send performs request, reads the whole response and validates it.
func (c *Client) Send(t testing.TB, request *http.Request) Response {
	t.Helper()
	received, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	response := Response{StatusCode: received.StatusCode, Header: received.Header, Body: body}
	validateResponse(t, request, response)
	return response
}

// OpenStream sends a GET request, requires a 200 and returns the unread body.
// A read fails after Timeout, and the body is closed when the test ends.
func (c *Client) OpenStream(t testing.TB, path string) io.ReadCloser {
	t.Helper()
	request := c.NewRequest(t, http.MethodGet, path, nil)
	received, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = received.Body.Close() })
	require.Equal(t, http.StatusOK, received.StatusCode)
	return received.Body
}
