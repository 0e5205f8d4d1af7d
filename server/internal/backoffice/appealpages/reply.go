package appealpages

import (
	"github.com/google/uuid"

	"otklik/server/internal/appeals"
	"otklik/server/internal/offices"
)

// Values of the field "step". Without one, the form asks for the preview.
const (
	stepEdit = "edit"
	stepSend = "send"
)

var closingActions = []appeals.Action{appeals.ActionAnswer, appeals.ActionReject, appeals.ActionRedirect}

// replyDraft is a reply that has not been sent. It lives in the form's fields.
type replyDraft struct {
	Text string
	// File is staged on the server. Its ID is uuid.Nil if there is none.
	File appeals.Attachment
	// Office is the target of a redirection.
	Office offices.Office
}

// submitReply moves a closing action between its form and its preview, and sends it from the preview.
func (p *pages) submitReply(request appealRequest) error {
	form := request.Form
	draft, err := p.readDraft(request)
	if err != nil {
		return err
	}
	if form.Get("step") == stepSend && !form.HasErrors() {
		err := p.applyAction(request, draft)
		if err == nil {
			return request.redirectAfterAction()
		}
		if !addRefusal(request, err) {
			return err
		}
	}

	page, err := p.loadAppealPage(request)
	if err != nil {
		return err
	}
	if draft.Office.ID != uuid.Nil {
		err := p.appeals.CheckRedirectTarget(request.Context(), page.Appeal, draft.Office.ID)
		if err != nil && !form.AddFieldProblem("office", err) {
			return err
		}
	}
	page.Draft = draft
	if form.HasErrors() || form.Get("step") == stepEdit {
		return request.Render("appeal.html", page)
	}
	return request.Render("preview.html", page)
}

func (p *pages) readDraft(request appealRequest) (draft replyDraft, err error) {
	form := request.Form
	draft.Text = form.RequireText("text", appeals.MaxReplyLength)
	if draft.File, err = p.readReplyFile(request); err != nil || request.action != appeals.ActionRedirect {
		return draft, err
	}
	if form.Get("office") == "" {
		form.AddError("office", "fieldError.required")
	}
	draft.Office, err = p.picker.ReadField(request.Request, "office")
	return draft, err
}

// readReplyFile stages a newly chosen file, or else returns the one that an earlier step staged.
func (p *pages) readReplyFile(request appealRequest) (appeals.Attachment, error) {
	ctx, form := request.Context(), request.Form
	if file := form.GetFile("file"); file != nil {
		attachment, err := p.appeals.StageReplyFile(ctx, request.Member, request.appealID, file.Name, file.Content)
		if err == nil {
			form.HasFiles = false // the officer does not have to choose it again
			form.SetChecked("removeFile", false)
			return attachment, nil
		}
		if !form.AddFieldProblem("file", err) {
			// The bucket can be down while the database is not, and the text must survive that.
			_ = request.Gin.Error(err)
			form.AddError("file", "appeal.fileNotStored")
		}
	}
	stagedID := form.GetID("stagedFileId")
	if stagedID == uuid.Nil || form.IsChecked("removeFile") {
		return appeals.Attachment{}, nil
	}
	attachment, err := p.appeals.GetStagedReplyFile(ctx, request.Member, request.appealID, stagedID)
	if form.AddFieldProblem("file", err) {
		return appeals.Attachment{}, nil
	}
	return attachment, err
}
