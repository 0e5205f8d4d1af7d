package signinpages

import (
	"net/http"
	"net/url"
	"strings"

	"otklik/server/internal/backoffice/web"
)

// keptFieldPrefix separates the interrupted form's fields from those of the sign-in forms.
const keptFieldPrefix = "kept."

// interruptedRequest is the request that found no valid session. It travels through the
// sign-in forms in hidden fields, so the server stores nothing for an anonymous client.
type interruptedRequest struct {
	URL      string
	IsForm   bool
	HadFiles bool
	Values   url.Values
}

type signInPage struct {
	Form        *web.Form
	Interrupted interruptedRequest
	IsResent    bool
}

func promptSignIn(request *web.Request) error {
	requestURL := request.Gin.Request.URL.RequestURI()
	if request.Gin.Request.Method == http.MethodGet {
		return request.Redirect(signInPath + "?" + url.Values{"next": {requestURL}}.Encode())
	}
	return request.RenderWithStatus(http.StatusUnauthorized, "email.html", signInPage{
		Form:        request.NewForm(),
		Interrupted: interruptedRequest{URL: requestURL, IsForm: true, HadFiles: request.Form.HasFiles, Values: request.Form.Values},
	})
}

func newSignInPage(form *web.Form) signInPage {
	interrupted := interruptedRequest{
		URL:      web.ResolveLocalURL(form.Get("next")),
		IsForm:   form.IsChecked("isForm"),
		HadFiles: form.IsChecked("hadFiles"),
		Values:   url.Values{},
	}
	for name, values := range form.Values {
		if originalName, isKept := strings.CutPrefix(name, keptFieldPrefix); isKept {
			interrupted.Values[originalName] = values
		}
	}
	return signInPage{Form: form, Interrupted: interrupted, IsResent: form.Get("step") == "resend"}
}
