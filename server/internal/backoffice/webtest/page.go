package webtest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/text"
)

// Page is a response, after any redirects.
type Page struct {
	StatusCode int
	Header     http.Header
	// Path includes the query.
	Path     string
	Body     []byte
	document *goquery.Document
	browser  *Browser
}

// Find returns the elements that match a CSS selector.
func (p *Page) Find(selector string) *goquery.Selection {
	return p.document.Find(selector)
}

// GetText returns the text of the page's main content, with white space collapsed.
func (p *Page) GetText() string {
	return text.CollapseSpaces(p.Find("main").Text())
}

// ListTexts returns the text of each element that matches a CSS selector, with white space collapsed.
func (p *Page) ListTexts(selector string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return text.CollapseSpaces(element.Text())
	})
}

// GetFieldValue returns the value that the first field called name would submit.
func (p *Page) GetFieldValue(name string) string {
	return readFieldValues(p.Find("main")).Get(name)
}

// GetFieldError returns the error shown beside the field name, or "".
func (p *Page) GetFieldError(name string) string {
	return p.Find(fmt.Sprintf(".field:has([name=%q]) .field-error", name)).Text()
}

// FollowLink opens the first link whose text or aria-label is label.
func (p *Page) FollowLink(t testing.TB, label string) *Page {
	t.Helper()
	return p.browser.OpenPage(t, p.requireElement(t, "a", label).AttrOr("href", ""))
}

func (p *Page) requireElement(t testing.TB, selector, label string) *goquery.Selection {
	t.Helper()
	elements := p.Find(selector).FilterFunction(func(_ int, element *goquery.Selection) bool {
		return text.CollapseSpaces(element.Text()) == label || element.AttrOr("aria-label", "") == label
	})
	require.NotZero(t, elements.Length(), "no <%s> %q on %s (status %d): %s", selector, label, p.Path, p.StatusCode, p.GetText())
	return elements.First()
}
