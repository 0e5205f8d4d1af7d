package appealpages

import (
	"net/url"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/staff"
)

// Values of the status filter, besides the statuses themselves.
const (
	filterDueSoon = "dueSoon"
	filterOverdue = "overdue"
	filterUnread  = "unread"
)

const assigneeNone = "none"

var colleaguesPage = paging.Page{Number: 1, Size: 500}

type queuePage struct {
	Form                        *web.Form
	Member                      staff.Member
	Counters                    []counter
	Statuses, Assignees, Scopes []web.Choice
	Items                       []*appeals.Appeal
	TopicTitles                 map[string]string
	IsFiltered                  bool
	Pager                       web.Pager
}

// counter is a count that links to the appeals that it counts.
type counter struct {
	Status, Icon, Tone string
	Count              int
	IsAtLimit          bool
	URL                string
}

func (p *pages) showQueue(request *web.Request) error {
	filter, err := p.readQueueFilter(request)
	if err != nil {
		return err
	}
	queue, err := p.appeals.ListQueue(request.Context(), request.Member, filter)
	if err != nil {
		return err
	}
	page := queuePage{
		Form:   request.Form,
		Member: request.Member,
		Counters: []counter{
			newCounter(request.Form, string(appeals.StatusSubmitted), "inbox", "info", queue.Counts.New),
			newCounter(request.Form, filterDueSoon, "clock", "warning", queue.Counts.DueSoon),
			newCounter(request.Form, filterOverdue, "alert", "danger", queue.Counts.Overdue),
		},
		Statuses: append(
			web.TranslateChoices(request, "queue.filter.", []string{filterDueSoon, filterOverdue, filterUnread}),
			web.TranslateChoices(request, "queue.filter.", appeals.Statuses)...),
		Scopes:     web.TranslateChoices(request, "queue.scope.", []appeals.Scope{appeals.ScopeAll}),
		Items:      queue.Items,
		IsFiltered: filter != appeals.QueueFilter{Page: 1},
		Pager:      request.NewPager(queue.HasMore),
	}
	if page.Assignees, err = p.listAssigneeFilters(request); err != nil {
		return err
	}
	if page.TopicTitles, err = p.loadTopicTitles(request); err != nil {
		return err
	}
	return request.Render("queue.html", page)
}

func (p *pages) readQueueFilter(request *web.Request) (appeals.QueueFilter, error) {
	form := request.Form
	filter := appeals.QueueFilter{
		Query:        form.Get("query"),
		AssigneeID:   form.GetID("assignee"),
		IsUnassigned: form.Get("assignee") == assigneeNone,
		Page:         request.GetPage().Number,
	}
	switch status := form.Get("status"); status {
	case filterDueSoon:
		filter.Due = appeals.DueSoon
	case filterOverdue:
		filter.Due = appeals.DueOverdue
	case filterUnread:
		filter.HasUnreadAdditions = true
	default:
		filter.Status = appeals.Status(status)
	}
	if appeals.Scope(form.Get("scope")) != appeals.ScopeAll {
		return filter, nil
	}
	office, err := p.picker.ReadField(request, "office")
	filter.Scope, filter.OfficeID = appeals.ScopeAll, office.ID
	return filter, err
}

func newCounter(form *web.Form, status, icon, tone string, count int) counter {
	query := url.Values{"status": {status}, "scope": form.Values["scope"], "office": form.Values["office"]}
	return counter{
		Status: status, Icon: icon, Tone: tone, Count: count,
		IsAtLimit: count >= appeals.MaxQueueCount, URL: queuePath + "?" + query.Encode(),
	}
}

// listAssigneeFilters includes disabled colleagues, whose appeals need a new assignee.
func (p *pages) listAssigneeFilters(request *web.Request) ([]web.Choice, error) {
	colleagues, _, err := p.staff.ListMembers(request.Context(), staff.Filter{OfficeID: request.Member.OfficeID}, colleaguesPage)
	choices := []web.Choice{
		{Value: request.Member.ID.String(), Label: request.Translate("queue.assignee.me")},
		{Value: assigneeNone, Label: request.Translate("appeal.unassigned")},
	}
	for _, colleague := range colleagues {
		if colleague.ID != request.Member.ID {
			choices = append(choices, web.Choice{Value: colleague.ID.String(), Label: colleague.GetDisplayName()})
		}
	}
	return choices, err
}

func (p *pages) loadTopicTitles(request *web.Request) (map[string]string, error) {
	topics, err := p.operator.ListTopics(request.Context())
	titles := make(map[string]string, len(topics))
	for _, topic := range topics {
		titles[topic.ID] = topic.Title.Ru
		if request.Language == "en" {
			titles[topic.ID] = topic.Title.En
		}
	}
	return titles, err
}
