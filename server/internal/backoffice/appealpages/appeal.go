package appealpages

import (
	"net/http"
	"slices"
	"strconv"
	"time"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/staff"
)

type appealPage struct {
	appeals.StaffView
	Form   *web.Form
	Member staff.Member
	// Location is the time zone of the appeal's office, in which its deadlines are counted.
	Location   *time.Location
	TopicTitle string
	// Action is the action whose form is open, if any.
	Action       appeals.Action
	IsClosing    bool
	Assignees    []web.Choice
	Draft        replyDraft
	MaxFileBytes int64
}

func (p *pages) showAppeal(request appealRequest) error {
	page, err := p.loadAppealPage(request)
	if err != nil {
		return err
	}
	if request.action == appeals.ActionReassign {
		if page.Assignees, err = p.listAssignees(request); err != nil {
			return err
		}
	}
	if !request.Form.Values.Has("days") {
		request.Form.Set("days", strconv.Itoa(page.MaxExtensionDays))
	}
	return request.Render("appeal.html", page)
}

// loadAppealPage records a view. The page's forms carry the current version, so a form
// that was sent for an older one gets an error here, and the officer sees what changed.
func (p *pages) loadAppealPage(request appealRequest) (appealPage, error) {
	view, err := p.appeals.ViewAppeal(request.Context(), request.Member, request.appealID)
	if err != nil {
		return appealPage{}, err
	}
	if request.action != "" && !view.Allows(request.action) {
		request.Form.AddProblem(appeals.ErrTransitionNotAllowed)
	}
	if request.Gin.Request.Method == http.MethodPost && request.getRef().Version != view.Appeal.Version {
		request.Form.AddError("version", "problem.appeal_changed")
	}
	return p.buildAppealPage(request, view)
}

func (p *pages) buildAppealPage(request appealRequest, view appeals.StaffView) (appealPage, error) {
	location, err := offices.LoadTimeZone(view.Appeal.TimeZone)
	if err != nil {
		return appealPage{}, err
	}
	topicTitles, err := p.loadTopicTitles(request.Request)
	return appealPage{
		StaffView:    view,
		Form:         request.Form,
		Member:       request.Member,
		Location:     location,
		TopicTitle:   topicTitles[view.Appeal.Topic],
		Action:       request.action,
		IsClosing:    slices.Contains(closingActions, request.action),
		MaxFileBytes: appeals.MaxAttachmentBytes,
	}, err
}

func (p *pages) listAssignees(request appealRequest) ([]web.Choice, error) {
	assignees, err := p.appeals.ListAssignees(request.Context(), request.Member, request.appealID)
	choices := make([]web.Choice, len(assignees))
	for index, assignee := range assignees {
		choices[index] = web.Choice{Value: assignee.ID.String(), Label: assignee.Name + " · " + assignee.OfficeName}
	}
	return choices, err
}
