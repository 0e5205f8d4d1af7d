package staffpages

import (
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/staff"
)

type listPage struct {
	Form    *web.Form
	Roles   []web.Choice
	Members []staff.Member
	Pager   web.Pager
}

func (p *pages) showList(request *web.Request) error {
	form := request.Form
	office, err := p.picker.ReadField(request, "office")
	if err != nil {
		return err
	}
	filter := staff.Filter{Query: form.Get("query"), Role: staff.Role(form.Get("role")), OfficeID: office.ID}
	members, hasMore, err := p.staff.ListMembers(request.Context(), filter, request.GetPage())
	if err != nil {
		return err
	}
	return request.Render("list.html", listPage{
		Form: form, Roles: listRoleChoices(request), Members: members, Pager: request.NewPager(hasMore),
	})
}

func listRoleChoices(request *web.Request) []web.Choice {
	choices := web.TranslateChoices(request, "role.", staff.Roles)
	for index, choice := range choices {
		choices[index].Detail = request.Translate("staff.roleHint." + choice.Value)
	}
	return choices
}
