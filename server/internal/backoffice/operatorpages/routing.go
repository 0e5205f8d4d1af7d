package operatorpages

import (
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/optional"
)

func (p *pages) showRouting(request *web.Request) error {
	settings, err := p.operator.GetSettings(request.Context())
	if err != nil {
		return err
	}
	if settings.ExtremismOfficeID != nil {
		if err := p.picker.FillField(request, "officeId", *settings.ExtremismOfficeID); err != nil {
			return err
		}
	}
	return request.Render("routing.html", request.Form)
}

func (p *pages) updateRouting(request *web.Request) error {
	office, err := p.picker.ReadField(request, "officeId")
	if err != nil {
		return err
	}
	if request.Form.HasErrors() {
		return request.Render("routing.html", request.Form)
	}
	err = p.operator.SetExtremismOffice(request.Context(), request.Member.ID, optional.OmitZero(office.ID))
	if request.Form.AddProblem(err) {
		return request.Render("routing.html", request.Form)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(routingPath, "common.saved")
}
