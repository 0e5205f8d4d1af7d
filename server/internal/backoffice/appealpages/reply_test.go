package appealpages_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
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

func TestPreviewAnswer_TextAndFile_AreShownAndNotSent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := previewAnswer(t, f.startReview(t), replyFile)

	require.Contains(t, page.GetText(), "Ветрова Анна")
	require.Equal(t, replyText, page.Find(".prose").Text())
	require.Equal(t, replyFile.Content, f.browser.OpenPage(t, page.Find("a.file").AttrOr("href", "")).Body)
	require.Equal(t, openapi.AppealStatusInReview, f.getAppeal(t).Status)
}

func TestSendAnswer_WithFile_ReachesApplicant(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	previewAnswer(t, f.startReview(t), replyFile).SubmitForm(t, "Send answer", nil)

	reply := f.getAppeal(t).Reply
	require.Equal(t, replyText, reply.Text)
	require.Equal(t, replyFile.Content, f.applicant.Get(t, reply.Attachment.FileURL).Body)
}

func TestEditAnswer_AfterPreview_KeepsTextAndFile(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := previewAnswer(t, f.startReview(t), replyFile).SubmitForm(t, "Back to editing", nil).SubmitForm(t, "Preview", nil)

	require.Equal(t, replyText, page.Find(".prose").Text())
	require.Contains(t, page.GetText(), replyFile.Name)
}

func TestEditAnswer_RemoveFile_PreviewsWithoutIt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := previewAnswer(t, f.startReview(t), replyFile).SubmitForm(t, "Back to editing", nil)

	page = page.SubmitForm(t, "Preview", webtest.Fields{"removeFile": "on"})

	require.Contains(t, page.GetText(), "No file is attached.")
}

func TestPreviewAnswer_FileAtSizeLimit_IsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := previewAnswer(t, f.startReview(t), createPDF(appeals.MaxAttachmentBytes))

	require.Equal(t, []string{"scan.pdf 10 MB"}, page.ListTexts("a.file"))
}

func TestPreviewAnswer_RefusedFile_KeepsText(t *testing.T) {
	t.Parallel()
	appealPage := createFixture(t).startReview(t)

	for _, testCase := range []struct {
		file          webtest.File
		expectedError string
	}{
		{createPDF(appeals.MaxAttachmentBytes + 1), "“scan.pdf” is 10.1 MB, and the limit is 10 MB."},
		{createPDF(0), "The file is empty or is not one of the allowed types."},
		{webtest.File{Field: "file", Name: "a.pdf", Content: []byte("<html></html>")}, "The file is empty or is not one of the allowed types."},
	} {
		page := previewAnswer(t, appealPage, testCase.file)

		require.Equal(t, testCase.expectedError, page.GetFieldError("file"))
		require.Equal(t, replyText, page.GetFieldValue("text"))
	}
}

func TestPreviewAnswer_SessionExpired_KeepsTextAndAsksForFile(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := f.startReview(t).FollowLink(t, "Answer")
	f.server.Clock.AdvanceTime(staff.SessionIdleTimeout)

	page = page.SubmitForm(t, "Preview", webtest.Fields{"text": replyText}, replyFile)
	page = page.CompleteSignIn(t, f.server, f.browser.Member.Email).SubmitForm(t, "Continue", nil)

	require.Equal(t, replyText, page.Find("textarea").Text())
	require.Contains(t, page.GetText(), "Choose the files again.")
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

func TestPreviewRedirection_ToSameOffice_IsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.startReview(t).FollowLink(t, "Redirect").
		SubmitForm(t, "Preview", webtest.Fields{"office": f.offices.District.Code, "text": replyText})

	require.Equal(t, http.StatusUnprocessableEntity, page.StatusCode)
	require.Contains(t, page.GetFieldError("office"), "cannot go to the office that has it")
}

func TestRetractReply_ThenAnswer_ReplacesReply(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	appealstest.CreateOfficer(t, f.server, f.offices.District.ID).AnswerAppeal(t, f.appeal.ID)

	page := f.openAppeal(t).FollowLink(t, "Retract reply").SubmitForm(t, "Retract reply", webtest.Fields{"reason": "Ошибка."})
	previewAnswer(t, page).SubmitForm(t, "Send answer", nil)

	require.Equal(t, replyText, f.getAppeal(t).Reply.Text)
}
