package appealpages_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/staff"
)

func createPDF(sizeBytes int) webtest.File {
	content := make([]byte, sizeBytes)
	copy(content, replyFile.Content)
	return webtest.File{Field: "file", Name: "scan.pdf", Content: content}
}

func TestSendAnswer_WithFile_ReachesApplicant(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	previewAnswer(t, f.startReview(t), replyFile).SubmitForm(t, "Send answer", nil)

	reply := f.getAppeal(t).Reply
	require.Equal(t, replyText, reply.Text)
	require.Equal(t, replyFile.Content, f.applicant.Get(t, reply.Attachment.FileURL).Body)
}

func TestSendAnswer_SessionExpiredOnPreview_IsSentWithFileAfterSignIn(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := previewAnswer(t, f.startReview(t), replyFile)
	f.server.Clock.AdvanceTime(staff.SessionIdleTimeout)

	page.SubmitForm(t, "Send answer", nil).CompleteSignIn(t, f.server, f.browser.Member.Email).SubmitForm(t, "Continue", nil)

	reply := f.getAppeal(t).Reply
	require.Equal(t, replyText, reply.Text)
	require.Equal(t, replyFile.Name, reply.Attachment.FileName)
}

func TestSendAnswer_AnotherOfficerRejectedFirst_KeepsTextAndSendsNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := previewAnswer(t, f.startReview(t))
	f.signInColleague(t).openAppeal(t).FollowLink(t, "Reject").
		SubmitForm(t, "Preview", webtest.Fields{"text": "Вопрос уже решён."}).SubmitForm(t, "Reject appeal", nil)

	page = page.SubmitForm(t, "Send answer", nil)

	require.Contains(t, page.GetText(), "Another officer or the applicant changed this appeal")
	require.Equal(t, replyText, page.Find("textarea").Text())
	require.Equal(t, "Вопрос уже решён.", f.getAppeal(t).Reply.Text)
}

func TestSendAnswer_ApplicantAddedMessage_ShowsItAndSucceedsOnRepeat(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := previewAnswer(t, f.startReview(t))
	f.applicant.Post(t, appealstest.GetPath(f.appeal.ID)+"/messages", openapi.AppealMessageRequest{ID: uuid.New(), Text: "Долг погашен."})

	page = page.SubmitForm(t, "Send answer", nil)
	require.Contains(t, page.GetText(), "Долг погашен.")
	page.SubmitForm(t, "Preview", nil).SubmitForm(t, "Send answer", nil)

	require.Equal(t, replyText, f.getAppeal(t).Reply.Text)
}

func TestRedirectAppeal_OpensLinkedAppealAtOtherOffice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	linked := f.redirectToOtherDistrict(t)

	require.Equal(t, f.offices.OtherDistrict.ID, linked.appeal.RecipientOfficeID)
}

func TestRetractReply_ThenAnswer_ReplacesReply(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appealstest.CreateOfficer(t, f.server, f.offices.District.ID).AnswerAppeal(t, f.appeal.ID)

	page := f.openAppeal(t).FollowLink(t, "Retract reply").SubmitForm(t, "Retract reply", webtest.Fields{"reason": "Ошибка."})
	previewAnswer(t, page).SubmitForm(t, "Send answer", nil)

	require.Equal(t, replyText, f.getAppeal(t).Reply.Text)
}
