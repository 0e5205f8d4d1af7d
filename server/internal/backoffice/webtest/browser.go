// Package webtest uses the back office over HTTP, as a browser without JavaScript would.
package webtest

import (
	"bytes"
	"io"
	"net/http"
	"net/http/cookiejar"
	"testing"
	"time"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/staff"
)

const requestTimeout = 2 * time.Minute

// Browser keeps cookies, follows redirects and asks for English pages.
type Browser struct {
	// Member is set by SignIn and its variants.
	Member staff.Member
	// Header is sent with every request.
	Header  http.Header
	Client  *http.Client
	baseURL string
}

// NewBrowser returns a browser with no session for the server at baseURL.
func NewBrowser(t testing.TB, baseURL string) *Browser {
	t.Helper()
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	transport := &http.Transport{}
	t.Cleanup(transport.CloseIdleConnections)
	return &Browser{
		Header:  http.Header{"Accept-Language": {"en"}},
		Client:  &http.Client{Transport: transport, Jar: jar, Timeout: requestTimeout},
		baseURL: baseURL,
	}
}

// OpenPage requests path, which can have a query.
func (b *Browser) OpenPage(t testing.TB, path string) *Page {
	t.Helper()
	return b.SendRequest(t, http.MethodGet, path, "", nil)
}

// SendRequest sends a body that no form on a page would.
func (b *Browser) SendRequest(t testing.TB, method, path, contentType string, body []byte) *Page {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, b.baseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = b.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := b.Client.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(content))
	require.NoError(t, err)
	return &Page{
		StatusCode: response.StatusCode,
		Header:     response.Header,
		Path:       response.Request.URL.RequestURI(),
		Body:       content,
		document:   document,
		browser:    b,
	}
}
