package appealpages_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
)

// redirectToOtherDistrict returns the fixture of the linked appeal and of its office's officer.
func (f fixture) redirectToOtherDistrict(t *testing.T) fixture {
	fields := webtest.Fields{"office": f.offices.OtherDistrict.Code, "text": replyText}
	f.startReview(t).FollowLink(t, "Redirect").SubmitForm(t, "Preview", fields).SubmitForm(t, "Redirect appeal", nil)
	f.appeal = appealstest.GetAppeal(t, f.applicant, *f.getAppeal(t).RedirectedToAppealID)
	f.browser = webtest.SignInOfficer(t, f.server, f.offices.OtherDistrict.ID)
	return f
}

// escalateAnswer returns the fixture of an escalation to officeID and of that office's officer.
func (f fixture) escalateAnswer(t *testing.T, officeID uuid.UUID) fixture {
	previewAnswer(t, f.startReview(t)).SubmitForm(t, "Send answer", nil)
	request := appealstest.NewRequest(officeID)
	request.EscalatesAppealID = new(f.appeal.ID)
	f.appeal = appealstest.FileAppeal(t, f.applicant, request)
	f.browser = webtest.SignInOfficer(t, f.server, officeID)
	return f
}

func formatLink(appeal openapi.Appeal) string {
	return appeal.RegistrationNo + " (" + appeal.RecipientOfficeName + ")"
}

func TestShowAppeal_Redirected_NamesNewOfficeAndNumber(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	linked := f.redirectToOtherDistrict(t)

	require.Contains(t, f.openAppeal(t).GetText(), formatLink(linked.appeal))
}

func TestShowLetter_Redirected_NamesNewOfficeAndNumber(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	linked := f.redirectToOtherDistrict(t)

	require.Contains(t, f.openAppeal(t).FollowLink(t, "Print the reply").GetText(), formatLink(linked.appeal))
}

func TestShowAppeal_ReceivedByRedirection_NamesSenderAndReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.redirectToOtherDistrict(t).openAppeal(t)

	require.Contains(t, page.GetText(), formatLink(f.appeal))
	require.Contains(t, page.Find(".notice .prose").Text(), replyText)
}

func TestShowAppeal_EscalationToParent_LinksToOriginal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.escalateAnswer(t, f.offices.Regional.ID).openAppeal(t)

	require.Equal(t, "/admin/appeals/"+f.appeal.ID.String(), page.Find(".notice a").AttrOr("href", ""))
}

func TestShowAppeal_EscalationToUnrelatedOffice_NamesOriginalWithoutLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	page := f.escalateAnswer(t, f.offices.OtherDistrict.ID).openAppeal(t)

	require.Contains(t, page.GetText(), formatLink(f.appeal))
	require.Empty(t, page.ListTexts(".notice a"))
}
