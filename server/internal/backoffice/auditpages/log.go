package auditpages

import (
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/audit"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

var suggestionsPage = paging.Page{Number: 1, Size: 8}

type logPage struct {
	Form     *web.Form
	Location *time.Location
	Actions  []web.Choice
	// ActionLabels also covers an action of an earlier version, which has no message.
	ActionLabels map[audit.Action]string
	Results      []audit.Result
	Pager        web.Pager
}

func (p *pages) showLog(request *web.Request) error {
	filter, err := p.readFilter(request)
	if err != nil {
		return err
	}
	page := logPage{Form: request.Form, Location: request.Location, ActionLabels: map[audit.Action]string{}}
	if !request.Form.HasErrors() {
		results, hasMore, err := audit.Search(request.Context(), p.pool, filter, request.GetPage())
		if err != nil {
			return err
		}
		page.Results, page.Pager = results, request.NewPager(hasMore)
	}
	actions, err := audit.ListActions(request.Context(), p.pool)
	if err != nil {
		return err
	}
	page.Actions = web.TranslateChoices(request, "audit.action.", actions)
	for _, choice := range page.Actions {
		page.ActionLabels[audit.Action(choice.Value)] = choice.Label
	}
	return request.Render("log.html", page)
}

func (p *pages) readFilter(request *web.Request) (filter audit.Filter, err error) {
	form := request.Form
	filter.Target = strings.TrimLeft(form.Get("target"), "№ ")
	filter.Action = audit.Action(form.Get("action"))
	if form.Get("from") != "" {
		filter.From = readDayStart(request, "from")
	}
	if form.Get("to") != "" {
		filter.Until = readDayStart(request, "to").AddDate(0, 0, 1)
	}
	if form.Get("staff") != "" {
		filter.StaffID, err = p.readStaffID(request)
	}
	return filter, err
}

func readDayStart(request *web.Request, name string) time.Time {
	year, month, day := request.Form.RequireDate(name).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, request.Location)
}

// readStaffID resolves an address, or words that match one member.
func (p *pages) readStaffID(request *web.Request) (uuid.UUID, error) {
	query := request.Form.Get("staff")
	member, err := p.staff.GetMemberByEmail(request.Context(), strings.ToLower(query))
	if !errors.Is(err, problem.ErrNotFound) {
		return member.ID, err
	}
	members, _, err := p.staff.ListMembers(request.Context(), staff.Filter{Query: query}, suggestionsPage)
	if len(members) != 1 {
		request.Form.AddError("staff", "audit.chooseStaff")
		return uuid.Nil, err
	}
	return members[0].ID, nil
}

func (p *pages) sendStaffSuggestions(request *web.Request) error {
	members, _, err := p.staff.ListMembers(request.Context(), staff.Filter{Query: request.Form.Get("query")}, suggestionsPage)
	if err != nil {
		return err
	}
	choices := make([]web.Choice, len(members))
	for index, member := range members {
		choices[index] = web.Choice{Value: member.Email, Label: member.GetDisplayName(), Detail: member.Email}
	}
	return request.SendChoices(choices)
}
