package appeals_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func (f fixture) newExtremismReport() openapi.AppealRequest {
	request := f.newRequest()
	request.Type, request.RecipientOfficeID = openapi.AppealTypeExtremism, nil
	return request
}

func newEscalation(originalID, officeID uuid.UUID) openapi.AppealRequest {
	request := appealstest.NewRequest(officeID)
	request.EscalatesAppealID = &originalID
	return request
}

func TestCreateAppeal_ExtremismReport_GoesToFederalOfficeByDefault(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, f.tree.Federal.ID, appealstest.FileAppeal(t, f.client, f.newExtremismReport()).RecipientOfficeID)
}

func TestCreateAppeal_ExtremismReportNamingRecipient_GoesToDesignatedOffice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	require.NoError(t, f.Services.Operator.SetExtremismOffice(t.Context(), uuid.Nil, &f.tree.Regional.ID))
	request := f.newExtremismReport()
	request.RecipientOfficeID = &f.tree.District.ID

	require.Equal(t, f.tree.Regional.ID, appealstest.FileAppeal(t, f.client, request).RecipientOfficeID)
}

func TestCreateAppeal_DesignatedExtremismOfficeClosed_GoesToFederalOffice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	require.NoError(t, f.Services.Operator.SetExtremismOffice(t.Context(), uuid.Nil, &f.tree.OtherDistrict.ID))
	officestest.CloseOffice(t, f.Pool, f.tree.OtherDistrict)

	require.Equal(t, f.tree.Federal.ID, appealstest.FileAppeal(t, f.client, f.newExtremismReport()).RecipientOfficeID)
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
