package appeals_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func (f fixture) newExtremismReport() openapi.AppealRequest {
	request := f.newRequest()
	request.Type, request.RecipientOfficeID = openapi.AppealTypeExtremism, nil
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
