package appealpages_test

import (
	"mime"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

func TestShowAppeal_MarkupInText_IsShownAsTyped(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := appealstest.NewRequest(f.offices.District.ID)
	request.Text = `=Прошу рассмотреть <b>срочно</b> & "важно"`
	f.appeal = appealstest.FileAppeal(t, f.applicant, request)

	require.Equal(t, request.Text, f.openAppeal(t).Find(".prose").Text())
}

func TestShowAppeal_AccountDeleted_IsMarkedForReplyByPost(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	require.NoError(t, database.RunInTransaction(t.Context(), f.server.Pool, func(tx pgx.Tx) error {
		return f.server.Services.Appeals.ArchiveUserAppeals(t.Context(), tx, f.applicant.User.ID)
	}))

	require.Contains(t, f.openAppeal(t).ListTexts(".chip"), "Reply by post")
	require.Contains(t, f.browser.OpenPage(t, "/admin/appeals").ListTexts(".chip"), "Reply by post")
}

func TestDownloadFile_IsAttachmentUnderItsName(t *testing.T) {
	t.Parallel()
	file := appealstest.NewPDF("Жалоба №1 (копия).PDF")

	download := createFixture(t, file).openAppeal(t).FollowLink(t, file.Name+" 1 KB")

	disposition, parameters, err := mime.ParseMediaType(download.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	require.Equal(t, "attachment", disposition)
	require.Equal(t, file.Name, parameters["filename"])
	require.Equal(t, file.Content, download.Body)
}

func TestShowLetter_HasAddressAndReply(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := previewAnswer(t, f.startReview(t)).SubmitForm(t, "Send answer", nil).FollowLink(t, "Print the reply")

	require.Contains(t, page.GetText(), f.appeal.PostalAddress)
	require.Equal(t, replyText, page.Find(".prose").Text())
}

func TestTakeIntoReview_AnotherOfficerTookItFirst_KeepsTheirAssignment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := f.openAppeal(t).SubmitForm(t, "Register", nil)
	colleague := f.signInColleague(t)
	colleague.openAppeal(t).SubmitForm(t, "Take into review", nil)

	page = page.SubmitForm(t, "Take into review", nil)

	require.Contains(t, page.GetText(), "Another officer or the applicant changed this appeal")
	require.Equal(t, 1, f.server.CountRows(t, "appeals WHERE assignee_id = $1", colleague.browser.Member.ID))
}

func TestReassignAppeal_ShowsNewAssignee(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	colleague := appealstest.CreateOfficer(t, f.server, f.offices.District.ID).Member

	page := f.startReview(t).FollowLink(t, "Reassign").SubmitForm(t, "Reassign appeal", webtest.Fields{"assignee": colleague.ID.String()})

	require.Contains(t, page.ListTexts("dd"), colleague.Name)
}

func TestShowReassignForm_NoOtherOfficer_SaysSo(t *testing.T) {
	t.Parallel()

	page := createFixture(t).startReview(t).FollowLink(t, "Reassign")

	require.Contains(t, page.GetText(), "have no other officer")
}

func TestExtendDeadline_MovesDueDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	page := f.startReview(t).FollowLink(t, "Extend")
	dueDate := f.getAppeal(t).DueDate.Time

	page.SubmitForm(t, "Extend deadline", webtest.Fields{"days": "14", "reason": "Запрошены документы."})

	require.Equal(t, dueDate.AddDate(0, 0, 14), f.getAppeal(t).DueDate.Time)
}

func TestExtendDeadline_TooManyDays_KeepsReason(t *testing.T) {
	t.Parallel()
	page := createFixture(t).startReview(t).FollowLink(t, "Extend")

	page = page.SubmitForm(t, "Extend deadline", webtest.Fields{"days": "31", "reason": "Запрошены документы."})

	require.NotEmpty(t, page.GetFieldError("days"))
	require.Equal(t, "Запрошены документы.", page.GetFieldValue("reason"))
}

func TestAuditLog_ListsEachViewDownloadPrintAndChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t, appealstest.NewPDF("scan.pdf"))
	page := f.openAppeal(t)
	page.FollowLink(t, "scan.pdf 1 KB")
	page.FollowLink(t, "Print view")
	page.SubmitForm(t, "Register", nil)

	log := webtest.SignIn(t, f.server, staff.RoleAdmin).OpenPage(t, "/admin/audit").
		SubmitForm(t, "Search", webtest.Fields{"target": "№ " + f.appeal.RegistrationNo})

	expected := []string{"Appeal viewed", "Appeal registered", "Appeal printed", "Appeal's file downloaded", "Appeal viewed"}
	require.Equal(t, expected, log.ListTexts("tbody th"))
}
