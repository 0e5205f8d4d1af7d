package staffpages

import (
	"errors"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/staff"
)

type formPage struct {
	Form  *web.Form
	Roles []web.Choice
	// Member is nil on the form for a new member.
	Member *staff.Member
}

func renderForm(request *web.Request, member *staff.Member) error {
	return request.Render("form.html", formPage{Form: request.Form, Roles: listRoleChoices(request), Member: member})
}

func showNewForm(request *web.Request) error {
	if request.Form.Get("role") == "" {
		request.Form.Set("role", string(staff.RoleOfficer))
	}
	return renderForm(request, nil)
}

func (p *pages) createMember(request *web.Request) error {
	profile, err := p.readProfile(request)
	if err != nil {
		return err
	}
	member, err := p.staff.CreateMember(request.Context(), request.Member.ID, request.Form.Get("email"), profile)
	if request.Form.AddProblem(err) {
		return renderForm(request, nil)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(listPath, "staff.created", "Email", member.Email)
}

func (p *pages) showEditForm(request *web.Request) error {
	member, err := p.getMember(request)
	if err != nil {
		return err
	}
	request.Form.Set("name", member.Name)
	request.Form.Set("role", string(member.Role))
	if err := p.picker.FillField(request, "office", member.OfficeID); err != nil {
		return err
	}
	return renderForm(request, &member)
}

func (p *pages) updateMember(request *web.Request) error {
	member, err := p.getMember(request)
	if err != nil {
		return err
	}
	profile, err := p.readProfile(request)
	if err != nil {
		return err
	}
	err = p.staff.UpdateProfile(request.Context(), request.Member.ID, member.ID, profile)
	if request.Form.AddFieldProblem("role", err) {
		return renderForm(request, &member)
	}
	if err != nil {
		return err
	}
	if member.ID == request.Member.ID && profile.Role != staff.RoleAdmin {
		return request.RedirectWithFlash(web.HomePath, "common.saved")
	}
	return request.RedirectWithFlash(listPath, "common.saved")
}

func (p *pages) disableMember(request *web.Request) error {
	member, err := p.getMember(request)
	if err != nil {
		return err
	}
	err = p.staff.DisableMember(request.Context(), request.Member.ID, member.ID)
	if errors.Is(err, staff.ErrLastAdmin) {
		return request.RedirectWithError(listPath+"/"+member.ID.String(), "problem.last_admin")
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(listPath, "staff.disabled", "Email", member.Email)
}

func (p *pages) enableMember(request *web.Request) error {
	member, err := p.getMember(request)
	if err != nil {
		return err
	}
	if err := p.staff.EnableMember(request.Context(), request.Member.ID, member.ID); err != nil {
		return err
	}
	return request.RedirectWithFlash(listPath, "staff.enabled", "Email", member.Email)
}

func (p *pages) getMember(request *web.Request) (staff.Member, error) {
	id, err := request.GetPathID("id")
	if err != nil {
		return staff.Member{}, err
	}
	return p.staff.GetMember(request.Context(), id)
}

// readProfile leaves OfficeID empty when the office field has an error, so the service refuses the profile.
func (p *pages) readProfile(request *web.Request) (staff.Profile, error) {
	profile := staff.Profile{Name: request.Form.Get("name"), Role: staff.Role(request.Form.Get("role"))}
	if profile.Role != staff.RoleOfficer {
		return profile, nil
	}
	office, err := p.picker.ReadField(request, "office")
	profile.OfficeID = office.ID
	return profile, err
}
