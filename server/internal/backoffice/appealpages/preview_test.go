package appealpages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/staff"
)

func TestPreviewAnswer_TextAndFile_AreShownAndNotSent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := previewAnswer(t, f.startReview(t), replyFile)

	require.Contains(t, page.GetText(), "Ветрова Анна")
	require.Equal(t, replyText, page.Find(".prose").Text())
	require.Equal(t, replyFile.Content, f.browser.OpenPage(t, page.Find("a.file").AttrOr("href", "")).Body)
	require.Equal(t, openapi.AppealStatusInReview, f.getAppeal(t).Status)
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

func TestPreviewRedirection_ToSameOffice_IsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.startReview(t).FollowLink(t, "Redirect").
		SubmitForm(t, "Preview", webtest.Fields{"office": f.offices.District.Code, "text": replyText})

	require.Equal(t, http.StatusUnprocessableEntity, page.StatusCode)
	require.Contains(t, page.GetFieldError("office"), "cannot go to the office that has it")
}
