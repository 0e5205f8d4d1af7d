package web_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/staff"
)

var editorFields = webtest.Fields{"email": "editor@example.org", "role": "editor"}

func signInAdmin(t *testing.T) *webtest.Browser {
	return webtest.SignIn(t, apitest.StartServer(t), staff.RoleAdmin)
}

func TestOpenPage_SetsSecurityHeaders(t *testing.T) {
	t.Parallel()

	header := signInAdmin(t).OpenPage(t, "/admin/staff").Header

	require.Equal(t, "no-store", header.Get("Cache-Control"))
	require.Contains(t, header.Get("Content-Security-Policy"), "default-src 'self';")
	require.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
	require.NotContains(t, header.Get("Content-Security-Policy"), "unsafe")
}

func TestSessionCookie_IsHiddenFromScriptsAndOtherSites(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)
	browser.Client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	page := browser.OpenPage(t, "/admin/staff/new").SubmitForm(t, "Save", editorFields)

	require.Contains(t, page.Header.Get("Set-Cookie"), "; Path=/admin; HttpOnly; Secure; SameSite=Lax")
}

func TestSubmitForm_FromAnotherOrigin_IsRefused(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)
	page := browser.OpenPage(t, "/admin/staff/new")

	for _, header := range []http.Header{
		{"Sec-Fetch-Site": {"cross-site"}}, {"Sec-Fetch-Site": {"same-site"}}, {"Origin": {"https://other.example"}},
	} {
		browser.Header = header
		require.Equal(t, http.StatusForbidden, page.SubmitForm(t, "Save", editorFields).StatusCode, header)
	}
}

func TestOpenPage_CookieOfAnotherKey_AsksToSignIn(t *testing.T) {
	t.Parallel()
	browser := webtest.NewBrowser(t, apitest.StartServer(t).URL)
	browser.Client.Jar = signInAdmin(t).Client.Jar

	require.Equal(t, []string{"Staff sign-in"}, browser.OpenPage(t, "/admin/staff").ListTexts("h1"))
}

func TestSwitchLanguage_OverridesBrowserAndKeepsPage(t *testing.T) {
	t.Parallel()

	page := signInAdmin(t).OpenPage(t, "/admin/staff?role=admin").SubmitForm(t, "Русский", nil)

	require.Equal(t, "/admin/staff?role=admin", page.Path)
	require.Equal(t, []string{"Сотрудники"}, page.ListTexts("h1"))
}

func TestOpenPage_NoLanguagePreference_IsInRussian(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)
	browser.Header.Del("Accept-Language")

	require.Equal(t, []string{"Сотрудники"}, browser.OpenPage(t, "/admin/staff").ListTexts("h1"))
}

func TestFlash_IsShownOnce(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)

	page := browser.OpenPage(t, "/admin/staff/new").SubmitForm(t, "Save", editorFields)

	require.Len(t, page.ListTexts(".notice"), 1)
	require.Empty(t, browser.OpenPage(t, page.Path).ListTexts(".notice"))
}

func TestOpenPage_UnknownPathOrMalformedID_ShowsNotFoundPage(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)

	for _, path := range []string{"/admin/unknown", "/admin/staff/1"} {
		page := browser.OpenPage(t, path)
		require.Equal(t, http.StatusNotFound, page.StatusCode)
		require.Equal(t, []string{"Page not found"}, page.ListTexts("h1"))
	}
}

func TestOpenPage_InvalidPageNumber_Returns200(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)

	for _, number := range []string{"0", "-1", "x", "99999999999999999999"} {
		require.Equal(t, http.StatusOK, browser.OpenPage(t, "/admin/offices?page="+number).StatusCode, number)
	}
}

func TestSubmitForm_MalformedBody_Returns400(t *testing.T) {
	t.Parallel()
	browser := signInAdmin(t)

	for contentType, body := range map[string]string{
		gin.MIMEPOSTForm:                           "email=%zz",
		gin.MIMEMultipartPOSTForm:                  "no boundary",
		gin.MIMEMultipartPOSTForm + "; boundary=b": "--b\r\nContent-Disposition: form-data; name=email\r\n\r\ntruncated",
	} {
		page := browser.SendRequest(t, http.MethodPost, "/admin/staff/new", contentType, []byte(body))
		require.Equal(t, http.StatusBadRequest, page.StatusCode, body)
	}
}
