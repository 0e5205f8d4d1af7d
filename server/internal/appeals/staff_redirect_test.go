package appeals_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func (f fixture) redirectAppeal(t *testing.T, officer appealstest.Officer, id, officeID uuid.UUID) (uuid.UUID, error) {
	t.Helper()
	reason := appeals.ReplyInput{Text: "Вопрос относится к компетенции другого органа."}
	return f.service.RedirectAppeal(t.Context(), officer.Member, officer.GetRef(t, id), officeID, reason)
}

func TestRedirectAppeal_OtherOffice_OpensLinkedAppealThere(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)

	linkedID, err := f.redirectAppeal(t, f.officer, ref.ID, f.tree.OtherDistrict.ID)

	require.NoError(t, err)
	original, linked := f.getAppeal(t, ref.ID), f.getAppeal(t, linkedID)
	require.Equal(t, &linkedID, original.RedirectedToAppealID)
	require.Equal(t, &original.ID, linked.RedirectedFromAppealID)
	require.Equal(t, f.tree.OtherDistrict.ID, linked.RecipientOfficeID)
	require.Equal(t, openapi.AppealStatusSubmitted, linked.Status)
	require.Equal(t, original.Text, linked.Text)
}

func TestRedirectAppeal_WithFileAndMessage_CopiesThemToLinkedAppeal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file, message := appealstest.NewPDF("scan.pdf"), newMessage()
	ref := f.createAppealInReview(t, file)
	f.addMessage(t, ref.ID, message)

	linkedID, err := f.redirectAppeal(t, f.officer, ref.ID, f.tree.OtherDistrict.ID)

	require.NoError(t, err)
	require.Equal(t, file.Content, f.downloadFile(t, linkedID, file.ID).Body)
	require.Equal(t, &message.Text, f.listEvents(t, linkedID)[1].Note)
}

func TestRedirectAppeal_ToOwnOffice_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	_, err := f.redirectAppeal(t, f.officer, f.createAppealInReview(t).ID, f.tree.District.ID)

	require.ErrorIs(t, err, appeals.ErrRedirectNotAllowed)
}

func TestRedirectAppeal_ToClosedOffice_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	officestest.CloseOffice(t, f.Pool, f.tree.OtherDistrict)

	_, err := f.redirectAppeal(t, f.officer, f.createAppealInReview(t).ID, f.tree.OtherDistrict.ID)

	require.ErrorIs(t, err, appeals.ErrOfficeUnavailable)
}

func TestRedirectAppeal_EscalationToOfficeComplainedOf_IsRefusedAlsoAfterRedirection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	original := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, original.ID)
	escalation := appealstest.FileAppeal(t, f.client, newEscalation(original.ID, f.tree.Regional.ID))
	regionalOfficer := appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID)
	regionalOfficer.StartReview(t, escalation.ID)

	_, err := f.redirectAppeal(t, regionalOfficer, escalation.ID, f.tree.District.ID)
	require.ErrorIs(t, err, appeals.ErrRedirectNotAllowed)

	linkedID, err := f.redirectAppeal(t, regionalOfficer, escalation.ID, f.tree.OtherDistrict.ID)
	require.NoError(t, err)
	regionalOfficer.StartReview(t, linkedID)
	_, err = f.redirectAppeal(t, regionalOfficer, linkedID, f.tree.District.ID)
	require.ErrorIs(t, err, appeals.ErrRedirectNotAllowed)
}
