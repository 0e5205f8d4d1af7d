package appeals_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func newEscalation(originalID, officeID uuid.UUID) openapi.AppealRequest {
	request := appealstest.NewRequest(officeID)
	request.EscalatesAppealID = &originalID
	return request
}

func TestGetAppeal_Overdue_NamesEscalationOffice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	parentless := officestest.CreateOffice(t, f.Pool, offices.Office{})
	expectedByOffice := map[uuid.UUID]uuid.UUID{
		f.tree.District.ID: f.tree.Regional.ID,
		parentless.ID:      f.tree.Federal.ID,
		f.tree.Federal.ID:  f.tree.Federal.ID,
	}
	for officeID, expectedID := range expectedByOffice {
		appeal := f.fileAppealTo(t, officeID)
		require.Nil(t, appeal.EscalationOfficeID)
		f.Clock.AdvanceTime(40 * day)

		require.Equal(t, &expectedID, f.getAppeal(t, appeal.ID).EscalationOfficeID)
	}
}

func TestCreateAppeal_EscalationOfAnsweredAppeal_LinksToOriginal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	original := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, original.ID)

	escalation := appealstest.FileAppeal(t, f.client, newEscalation(original.ID, f.tree.Regional.ID))

	require.Equal(t, &original.ID, f.getAppeal(t, escalation.ID).EscalatesAppealID)
}

func TestCreateAppeal_EscalationNotAllowed_Returns422(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	open, answered := f.fileAppeal(t), f.fileAppeal(t)
	foreign := appealstest.FileAppeal(t, f.SignInUser(t), f.newRequest())
	f.officer.AnswerAppeal(t, answered.ID)
	f.officer.AnswerAppeal(t, foreign.ID)
	for name, request := range map[string]openapi.AppealRequest{
		"open and not overdue":        newEscalation(open.ID, f.tree.Regional.ID),
		"another user's appeal":       newEscalation(foreign.ID, f.tree.Regional.ID),
		"unknown appeal":              newEscalation(uuid.New(), f.tree.Regional.ID),
		"to the office complained of": newEscalation(answered.ID, f.tree.District.ID),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			apitest.RequireProblem(t, f.client.Post(t, "/appeals", request), http.StatusUnprocessableEntity, "escalation_not_allowed")
		})
	}
}

func TestCreateAppeal_EscalationOfExtremismReport_GoesToParentOffice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	require.NoError(t, f.Services.Operator.SetExtremismOffice(t.Context(), uuid.Nil, &f.tree.District.ID))
	original := appealstest.FileAppeal(t, f.client, f.newExtremismReport())
	f.officer.AnswerAppeal(t, original.ID)
	request := f.newExtremismReport()
	request.EscalatesAppealID = &original.ID

	require.Equal(t, f.tree.Regional.ID, appealstest.FileAppeal(t, f.client, request).RecipientOfficeID)
}

// answerFromRegionalOffice files an appeal to the unstaffed district, and returns its id.
func (f fixture) answerFromRegionalOffice(t *testing.T) uuid.UUID {
	t.Helper()
	id := f.fileAppealTo(t, f.tree.OtherDistrict.ID).ID
	appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID).AnswerAppeal(t, id)
	return id
}

func TestGetAppeal_AnsweredByParentOffice_NamesOfficeAboveParent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, &f.tree.Federal.ID, f.getAppeal(t, f.answerFromRegionalOffice(t)).EscalationOfficeID)
}

func TestGetAppeal_OverdueInQueueOfParentOffice_NamesOfficeAboveParent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID)
	appeal := f.fileAppealTo(t, f.tree.OtherDistrict.ID)

	f.Clock.AdvanceTime(40 * day)

	require.Equal(t, &f.tree.Federal.ID, f.getAppeal(t, appeal.ID).EscalationOfficeID)
}

func TestCreateAppeal_EscalationToOfficeThatAnswered_Returns422(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	originalID := f.answerFromRegionalOffice(t)
	// The district's new officer does not change who wrote the reply.
	appealstest.CreateOfficer(t, f.Server, f.tree.OtherDistrict.ID)

	response := f.client.Post(t, "/appeals", newEscalation(originalID, f.tree.Regional.ID))

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "escalation_not_allowed")
}

func TestRedirectAppeal_EscalationToOfficeThatAnswered_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	escalation := appealstest.FileAppeal(t, f.client, newEscalation(f.answerFromRegionalOffice(t), f.tree.Federal.ID))
	officer := appealstest.CreateOfficer(t, f.Server, f.tree.Federal.ID)
	officer.StartReview(t, escalation.ID)

	_, err := f.service.RedirectAppeal(
		t.Context(), officer.Member, officer.GetRef(t, escalation.ID), f.tree.Regional.ID, appeals.ReplyInput{Text: "По компетенции."})

	require.ErrorIs(t, err, appeals.ErrRedirectNotAllowed)
}
