package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/language"
)

const (
	languageCookieName      = "otklik_language"
	languageCookieMaxAgeSec = 365 * 24 * 60 * 60
)

var (
	// languageTags begins with the default language.
	languageTags    = []language.Tag{language.Russian, language.English}
	languageMatcher = language.NewMatcher(languageTags)
)

// selectLanguage prefers the language that was chosen with the switch to the browser's.
func selectLanguage(c *gin.Context) string {
	chosenLanguage, _ := c.Cookie(languageCookieName)
	return matchLanguage(chosenLanguage, c.GetHeader("Accept-Language"))
}

func matchLanguage(preferences ...string) string {
	_, index := language.MatchStrings(languageMatcher, preferences...)
	return languageTags[index].String()
}

func switchLanguage(request *Request) error {
	request.Gin.SetSameSite(http.SameSiteLaxMode)
	request.Gin.SetCookie(languageCookieName, matchLanguage(request.Form.Get("language")),
		languageCookieMaxAgeSec, HomePath, "", request.section.site.usesHTTPS, true)
	return request.Redirect(request.Form.Get("returnTo"))
}
