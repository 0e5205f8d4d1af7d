package officepages

import (
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
)

func (p *pages) showOwnOffice(request *web.Request) error {
	office, err := offices.GetOffice(request.Context(), p.pool, request.Member.OfficeID)
	if err != nil {
		return err
	}
	if err := p.fillForm(request, office); err != nil {
		return err
	}
	return request.Render("own_office.html", formPage{Form: request.Form, Office: office})
}

func (p *pages) updateOwnOffice(request *web.Request) error {
	office, err := offices.GetOffice(request.Context(), p.pool, request.Member.OfficeID)
	if err != nil {
		return err
	}
	form := request.Form
	if readContactFields(form, &office); !form.HasErrors() {
		err = p.saveOffice(request, office, actionUpdate)
	}
	if form.HasErrors() || form.AddProblem(err) {
		return request.Render("own_office.html", formPage{Form: form, Office: office})
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(ownOfficePath, "common.saved")
}
