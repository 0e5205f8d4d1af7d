package appeals_test

import (
	"bytes"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
)

func TestAnswerAppeal_WithFile_ShowsReplyToApplicant(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)

	file := f.officer.AnswerAppeal(t, appeal.ID)

	reply := f.getAppeal(t, appeal.ID).Reply
	require.Equal(t, appealstest.AnswerText, reply.Text)
	require.Equal(t, f.tree.District.Name, reply.OfficeName)
	require.Equal(t, f.officer.Member.Name, reply.AuthorName)
	require.Equal(t, file.Content, f.client.Get(t, reply.Attachment.FileURL).Body)
}

func TestAnswerAppeal_SMTPDown_SavesAnswerAndMailsItLater(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SMTP.Stop()
	appeal := f.fileAppeal(t)

	f.officer.AnswerAppeal(t, appeal.ID)

	require.Equal(t, openapi.AppealStatusAnswered, f.getAppeal(t, appeal.ID).Status)
	require.Eventually(t, func() bool { return f.CountRows(t, "mail_queue WHERE failure_count > 0") == 4 },
		apitest.Timeout, 20*time.Millisecond)
	f.SMTP.Start()
	f.Clock.AdvanceTime(time.Minute)
	var subjects []string
	for _, message := range f.SMTP.WaitForMessages(t, f.client.User.Email, 4) {
		subjects = append(subjects, message.Subject)
	}
	require.Contains(t, subjects, "Обращение № 2027-0000001: дан ответ")
}

func TestAnswerAppeal_BlankText_ChangesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	err := f.service.AnswerAppeal(t.Context(), f.officer.Member, ref, appeals.ReplyInput{Text: " \r\n"})

	require.ErrorIs(t, err, problem.ErrValidationFailed)
	require.Equal(t, ref, f.officer.GetRef(t, ref.ID))
	require.Zero(t, f.CountRows(t, "audit_log WHERE action = 'appeal.answer'"))
}

func TestAnswerAppeal_FileStagedForAnotherAppeal_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	staged := f.stageReplyFile(t, f.fileAppeal(t).ID)

	err := f.service.AnswerAppeal(t.Context(), f.officer.Member, ref, appeals.ReplyInput{Text: "Ответ.", AttachmentID: staged.ID})

	require.ErrorIs(t, err, appeals.ErrAttachmentMissing)
}

func TestAnswerAppeal_TwoOfficersInParallel_OneGetsAppealChanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	results := make(chan error)

	for _, officer := range []appealstest.Officer{f.officer, appealstest.CreateOfficer(t, f.Server, f.tree.District.ID)} {
		go func() {
			results <- f.service.AnswerAppeal(t.Context(), officer.Member, ref, appeals.ReplyInput{Text: "Ответ."})
		}()
	}

	require.ErrorIs(t, errors.Join(<-results, <-results), appeals.ErrAppealChanged)
	require.Equal(t, 1, f.CountRows(t, "appeal_events WHERE status = 'answered'"))
}

func TestAnswerAppeal_ApplicantAddedMessageMeanwhile_ReturnsAppealChanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	f.addMessage(t, ref.ID, newMessage())

	err := f.service.AnswerAppeal(t.Context(), f.officer.Member, ref, appeals.ReplyInput{Text: "Ответ."})

	require.ErrorIs(t, err, appeals.ErrAppealChanged)
}

func TestStageReplyFile_NotYetSent_IsHiddenFromApplicant(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	staged := f.stageReplyFile(t, ref.ID)

	apitest.RequireStatus(t, f.downloadFile(t, ref.ID, staged.ID), http.StatusNotFound)
	require.Empty(t, f.getAppeal(t, ref.ID).Attachments)
}

func TestRetractReply_AnsweredAppeal_HidesTextAndFileFromApplicant(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	file := f.officer.AnswerAppeal(t, appeal.ID)

	require.NoError(t, f.applyAction(t, f.client, appeal.ID, appeals.ActionRetract))

	retracted := f.listEvents(t, appeal.ID)[3]
	require.True(t, retracted.IsRetracted)
	require.Nil(t, retracted.Note)
	require.Nil(t, retracted.Attachment)
	require.Nil(t, f.getAppeal(t, appeal.ID).Reply)
	apitest.RequireStatus(t, f.downloadFile(t, appeal.ID, file.ID), http.StatusNotFound)
}

func TestAnswerAppeal_AfterRetraction_ReplacesReply(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, appeal.ID)
	require.NoError(t, f.applyAction(t, f.client, appeal.ID, appeals.ActionRetract))

	reply := appeals.ReplyInput{Text: "Исправленный ответ."}
	require.NoError(t, f.service.AnswerAppeal(t.Context(), f.officer.Member, f.officer.GetRef(t, appeal.ID), reply))

	require.Equal(t, reply.Text, f.getAppeal(t, appeal.ID).Reply.Text)
}

func (f fixture) stageReplyFile(t *testing.T, appealID uuid.UUID) appeals.Attachment {
	t.Helper()
	file := appealstest.NewPDF("Ответ.pdf")
	staged, err := f.service.StageReplyFile(t.Context(), f.officer.Member, appealID, file.Name, bytes.NewReader(file.Content))
	require.NoError(t, err)
	return staged
}
