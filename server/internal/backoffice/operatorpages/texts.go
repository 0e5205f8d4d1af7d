package operatorpages

import (
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/operator"
)

func (p *pages) showTexts(request *web.Request) error {
	settings, err := p.operator.GetSettings(request.Context())
	if err != nil {
		return err
	}
	fillLocalizedText(request.Form, "name", settings.Name)
	fillLocalizedText(request.Form, "consentText", settings.ConsentText)
	fillLocalizedText(request.Form, "privacyNotice", settings.PrivacyNotice)
	return request.Render("texts.html", request.Form)
}

func (p *pages) updateTexts(request *web.Request) error {
	err := p.operator.UpdateTexts(request.Context(), request.Member.ID, operator.Texts{
		Name:          readLocalizedText(request.Form, "name"),
		ConsentText:   readLocalizedText(request.Form, "consentText"),
		PrivacyNotice: readLocalizedText(request.Form, "privacyNotice"),
	})
	if request.Form.AddProblem(err) {
		return request.Render("texts.html", request.Form)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(textsPath, "common.saved")
}

func fillLocalizedText(form *web.Form, fieldPrefix string, text operator.LocalizedText) {
	form.Set(fieldPrefix+"Ru", text.Ru)
	form.Set(fieldPrefix+"En", text.En)
}

func readLocalizedText(form *web.Form, fieldPrefix string) operator.LocalizedText {
	return operator.LocalizedText{Ru: form.Get(fieldPrefix + "Ru"), En: form.Get(fieldPrefix + "En")}
}
