package signinpages

import (
	"errors"
	"net/url"
	"strings"

	"otklik/server/internal/accounts"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

func showEmailForm(request *web.Request) error {
	if request.Member.IsActive {
		return request.Redirect(request.Form.Get("next"))
	}
	// Another site can link here, so the query must not supply an interrupted form.
	request.Form.Values = url.Values{"next": {request.Form.Get("next")}}
	return request.Render("email.html", newSignInPage(request.Form))
}

func (p *pages) sendCode(request *web.Request) error {
	form, page := request.Form, newSignInPage(request.Form)
	if form.Get("step") == "changeEmail" {
		return request.Render("email.html", page)
	}
	switch err := p.requestCode(request); {
	case errors.Is(err, accounts.ErrCodeAlreadySent):
		form.AddProblem(err)
	case errors.Is(err, accounts.ErrMailUnavailable):
		_ = request.Gin.Error(err)
		form.AddError("", "signIn.mailUnavailable")
		return request.RenderWithStatus(accounts.ErrMailUnavailable.Status, "email.html", page)
	case form.AddProblem(err):
		return request.Render("email.html", page)
	case err != nil:
		return err
	}
	return request.Render("code.html", page)
}

// requestCode mails a code only to an active member, and has the same result for any other address.
func (p *pages) requestCode(request *web.Request) error {
	email, err := text.NormalizeEmail(request.Form.Get("email"))
	if err != nil {
		return problem.NewFieldError("email", problem.FieldInvalid)
	}
	member, err := p.staff.GetMemberByEmail(request.Context(), email)
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return err
	}
	return p.accounts.SendCode(request.Context(), accounts.CodeRequest{
		Audience:     accounts.AudienceStaff,
		Email:        email,
		Language:     openapi.Language(request.Language),
		ClientIP:     request.Gin.ClientIP(),
		SkipDelivery: !member.IsActive,
	})
}

func (p *pages) verifyCode(request *web.Request) error {
	form, page := request.Form, newSignInPage(request.Form)
	code := strings.Join(strings.Fields(form.Get("code")), "")
	email, err := p.accounts.VerifyCode(request.Context(), accounts.AudienceStaff, form.Get("email"), code)
	if err == nil {
		err = request.StartSession(email)
	}
	if errors.Is(err, problem.ErrNotFound) {
		// The member was disabled after the code was sent.
		err = accounts.ErrCodeExpired
	}
	switch {
	case form.AddFieldProblem("code", err):
		return request.Render("code.html", page)
	case err != nil:
		return err
	case page.Interrupted.IsForm:
		return request.Render("resume.html", page.Interrupted)
	}
	return request.Redirect(page.Interrupted.URL)
}

func signOut(request *web.Request) error {
	if err := request.EndSession(); err != nil {
		return err
	}
	return request.RedirectWithFlash(signInPath, "signIn.signedOut")
}
