package officepages

import (
	"errors"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const (
	actionCreate     audit.Action = "office.create"
	actionUpdate     audit.Action = "office.update"
	actionDeactivate audit.Action = "office.deactivate"
	actionActivate   audit.Action = "office.activate"
)

var newOffice = offices.Office{TimeZone: "Europe/Moscow", SlotMinutes: offices.DefaultSlotMinutes, IsActive: true}

func (p *pages) showNewForm(request *web.Request) error {
	level := openapi.OfficeLevelDistrict
	_, err := offices.GetFederalOffice(request.Context(), p.pool)
	if errors.Is(err, problem.ErrNotFound) {
		level = openapi.OfficeLevelFederal
	} else if err != nil {
		return err
	}
	request.Form.Set("level", string(level))
	request.Form.Set("timeZone", newOffice.TimeZone)
	return renderForm(request, newOffice)
}

func (p *pages) showEditForm(request *web.Request) error {
	office, err := p.getOffice(request)
	if err != nil {
		return err
	}
	if err := p.fillForm(request, office); err != nil {
		return err
	}
	return renderForm(request, office)
}

func (p *pages) createOffice(request *web.Request) error {
	return p.submitForm(request, newOffice, actionCreate)
}

func (p *pages) updateOffice(request *web.Request) error {
	office, err := p.getOffice(request)
	if err != nil {
		return err
	}
	return p.submitForm(request, office, actionUpdate)
}

func (p *pages) submitForm(request *web.Request, original offices.Office, action audit.Action) error {
	office, err := p.readForm(request, original)
	if err != nil {
		return err
	}
	if request.Form.HasErrors() {
		return renderForm(request, original)
	}
	err = p.saveOffice(request, office, action)
	if request.Form.AddProblem(err) {
		return renderForm(request, original)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(listPath, "offices.saved", "Name", office.Name)
}

func (p *pages) deactivateOffice(request *web.Request) error {
	return p.setOfficeActive(request, actionDeactivate, "offices.deactivated")
}

func (p *pages) activateOffice(request *web.Request) error {
	return p.setOfficeActive(request, actionActivate, "offices.activated")
}

func (p *pages) setOfficeActive(request *web.Request, action audit.Action, flashID string) error {
	office, err := p.getOffice(request)
	if err != nil {
		return err
	}
	officePath := listPath + "/" + office.ID.String()
	office.IsActive = action == actionActivate
	err = p.saveOffice(request, office, action)
	if errors.Is(err, offices.ErrFederalOfficeFixed) {
		return request.RedirectWithError(officePath, "problem.federal_office_fixed")
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(officePath, flashID)
}

func (p *pages) getOffice(request *web.Request) (offices.Office, error) {
	id, err := request.GetPathID("id")
	if err != nil {
		return offices.Office{}, err
	}
	return offices.GetOffice(request.Context(), p.pool, id)
}

func (p *pages) saveOffice(request *web.Request, office offices.Office, action audit.Action) error {
	ctx := request.Context()
	return database.RunInTransaction(ctx, p.pool, func(tx pgx.Tx) (err error) {
		if action == actionCreate {
			office, err = offices.CreateOffice(ctx, tx, office)
		} else {
			err = offices.UpdateOffice(ctx, tx, office)
		}
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			At: p.clock.Now(), StaffID: request.Member.ID, Action: action, TargetID: office.ID.String(), TargetLabel: office.Code,
		})
	})
}
