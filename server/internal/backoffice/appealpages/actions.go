package appealpages

import (
	"errors"
	"fmt"
	"strconv"

	"otklik/server/internal/appeals"
)

// submitAction carries out an action that needs no preview.
func (p *pages) submitAction(request appealRequest) error {
	request.Form.GetText("reason", appeals.MaxReasonLength)
	err := p.applyAction(request, replyDraft{})
	if err == nil {
		return request.redirectAfterAction()
	}
	if !addRefusal(request, err) {
		return err
	}
	return p.showAppeal(request)
}

func (p *pages) applyAction(request appealRequest, draft replyDraft) error {
	ctx, member, ref, form := request.Context(), request.Member, request.getRef(), request.Form
	reply := appeals.ReplyInput{Text: draft.Text, AttachmentID: draft.File.ID}
	switch request.action {
	case appeals.ActionRegister:
		return p.appeals.RegisterAppeal(ctx, member, ref)
	case appeals.ActionReview:
		return p.appeals.StartReview(ctx, member, ref)
	case appeals.ActionReassign:
		return p.appeals.ReassignAppeal(ctx, member, ref, form.GetID("assignee"))
	case appeals.ActionExtend:
		days, _ := strconv.Atoi(form.Get("days")) // the service refuses 0
		return p.appeals.ExtendDeadline(ctx, member, ref, days, form.Get("reason"))
	case appeals.ActionRetract:
		return p.appeals.RetractReply(ctx, member, ref, form.Get("reason"))
	case appeals.ActionAnswer:
		return p.appeals.AnswerAppeal(ctx, member, ref, reply)
	case appeals.ActionReject:
		return p.appeals.RejectAppeal(ctx, member, ref, reply)
	case appeals.ActionRedirect:
		_, err := p.appeals.RedirectAppeal(ctx, member, ref, draft.Office.ID, reply)
		return err
	default:
		return fmt.Errorf("action %q is not an officer's action", request.action)
	}
}

// addRefusal shows err on the form, and reports whether it is a refusal. loadAppealPage
// explains a changed version, so that error is not shown twice.
func addRefusal(request appealRequest, err error) bool {
	return errors.Is(err, appeals.ErrAppealChanged) || request.Form.AddProblem(err)
}
