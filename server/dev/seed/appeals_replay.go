package seed

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/appeals"
	"otklik/server/internal/offices"
	"otklik/server/internal/staff"
)

// appealReplay takes one appeal through its history with the production services.
type appealReplay struct {
	env      environment
	appealID uuid.UUID
	userID   uuid.UUID
	officer  staff.Member
}

// replayAppeal files record and applies its steps. index varies the time of day.
func replayAppeal(ctx context.Context, env environment, record appealRecord, index int) (err error) {
	setClock := func(ageDays, stepNumber int) {
		offset := -5*time.Hour + time.Duration(index*2+stepNumber*23)*time.Minute
		env.Clock.SetTime(env.Now.AddDate(0, 0, -ageDays).Add(offset))
	}
	setClock(record.AgeDays, 0)
	replay := appealReplay{env: env, appealID: uuid.New()}
	if replay.userID, err = ensureUser(ctx, env, record.Email); err != nil {
		return err
	}
	officerEmail := FederalOfficerEmail
	if isMoscowOffice := strings.Contains(record.OfficeCode, "77"); isMoscowOffice {
		officerEmail = cmp.Or(record.officerEmail, OfficerEmail)
	}
	if replay.officer, err = env.Services.Staff.GetMemberByEmail(ctx, officerEmail); err != nil {
		return err
	}
	if err := replay.fileAppeal(ctx, record); err != nil {
		return err
	}
	for stepIndex, step := range record.Steps {
		setClock(step.AgeDays, stepIndex+1)
		if err := replay.applyStep(ctx, step); err != nil {
			return err
		}
	}
	return nil
}

func (r appealReplay) fileAppeal(ctx context.Context, record appealRecord) error {
	submission := appeals.Submission{ID: r.appealID, UserID: r.userID, Content: record.Content, HasConsent: true}
	if record.OfficeCode != "" {
		office, err := offices.GetOfficeByCode(ctx, r.env.Pool, record.OfficeCode)
		if err != nil {
			return err
		}
		submission.OfficeID = office.ID
	}
	for _, file := range record.Files {
		attachment, err := r.uploadFile(ctx, file)
		if err != nil {
			return err
		}
		submission.AttachmentIDs = append(submission.AttachmentIDs, attachment.ID)
	}
	_, _, err := r.env.Services.Appeals.FileAppeal(ctx, submission)
	return err
}

func (r appealReplay) applyStep(ctx context.Context, step appealStep) error {
	service := r.env.Services.Appeals
	appeal, err := service.GetAppeal(ctx, r.userID, r.appealID)
	if err != nil {
		return err
	}
	ref := appeals.Ref{ID: appeal.ID, Version: appeal.Version}
	switch step.Action {
	case "addMessage":
		_, _, err = service.AddMessage(ctx, r.userID, appeals.Message{ID: uuid.New(), AppealID: r.appealID, Text: step.Text})
	case "addFile":
		_, err = r.uploadFile(ctx, *step.File)
	case appeals.ActionWithdraw:
		_, err = service.WithdrawAppeal(ctx, r.userID, r.appealID)
	case appeals.ActionRegister:
		err = service.RegisterAppeal(ctx, r.officer, ref)
	case appeals.ActionReview:
		err = service.StartReview(ctx, r.officer, ref)
	case appeals.ActionExtend:
		err = service.ExtendDeadline(ctx, r.officer, ref, 30, step.Text)
	case appeals.ActionReject:
		err = service.RejectAppeal(ctx, r.officer, ref, appeals.ReplyInput{Text: step.Text})
	case appeals.ActionAnswer:
		err = r.answerAppeal(ctx, ref, step)
	case appeals.ActionRedirect:
		err = r.redirectAppeal(ctx, ref, step)
	default:
		err = fmt.Errorf("action %q has no replay", step.Action)
	}
	return err
}

func (r appealReplay) answerAppeal(ctx context.Context, ref appeals.Ref, step appealStep) error {
	reply := appeals.ReplyInput{Text: step.Text}
	if step.File != nil {
		content, err := step.File.buildContent()
		if err != nil {
			return err
		}
		staged, err := r.env.Services.Appeals.StageReplyFile(ctx, r.officer, ref.ID, step.File.Name, bytes.NewReader(content))
		if err != nil {
			return err
		}
		reply.AttachmentID = staged.ID
	}
	return r.env.Services.Appeals.AnswerAppeal(ctx, r.officer, ref, reply)
}

func (r appealReplay) redirectAppeal(ctx context.Context, ref appeals.Ref, step appealStep) error {
	office, err := offices.GetOfficeByCode(ctx, r.env.Pool, step.OfficeCode)
	if err != nil {
		return err
	}
	_, err = r.env.Services.Appeals.RedirectAppeal(ctx, r.officer, ref, office.ID, appeals.ReplyInput{Text: step.Text})
	return err
}
