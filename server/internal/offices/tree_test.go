package offices_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/platform/problem"
)

func openPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	return databasetest.OpenPool(t, databasetest.CreateDatabase(t))
}

func updateOffice(t *testing.T, pool *pgxpool.Pool, office offices.Office) error {
	t.Helper()
	return database.RunInTransaction(t.Context(), pool, func(tx pgx.Tx) error {
		return offices.UpdateOffice(t.Context(), tx, office)
	})
}

func requireFieldError(t *testing.T, err error, field, code string) {
	t.Helper()
	require.Equal(t, []problem.FieldError{{Field: field, Code: code}}, problem.FromError(err).Fields)
}

func TestListAncestorIDs_District_EndsWithFederalOffice(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)

	ids, err := offices.ListAncestorIDs(t.Context(), pool, tree.District.ID)

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{tree.District.ID, tree.Regional.ID, tree.Federal.ID}, ids)
}

func TestListAncestorIDs_NoParent_FallsUnderFederalOffice(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	parentless := officestest.CreateOffice(t, pool, offices.Office{})
	tree := officestest.CreateTree(t, pool)

	ids, err := offices.ListAncestorIDs(t.Context(), pool, parentless.ID)

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{parentless.ID, tree.Federal.ID}, ids)
}

func TestListSubtreeIDs_Region_ReturnsItAndItsDistricts(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)

	ids, err := offices.ListSubtreeIDs(t.Context(), pool, tree.Regional.ID)

	require.NoError(t, err)
	require.ElementsMatch(t, []uuid.UUID{tree.Regional.ID, tree.District.ID, tree.OtherDistrict.ID}, ids)
}

func TestGetFederalOffice_SecondFederalOffice_KeepsFirst(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)
	officestest.CreateOffice(t, pool, offices.Office{Code: "0", Level: openapi.OfficeLevelFederal})

	federal, err := offices.GetFederalOffice(t.Context(), pool)

	require.NoError(t, err)
	require.Equal(t, tree.Federal.ID, federal.ID)
}

func TestUpdateOffice_ParentBelowItself_RefusesCycle(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)
	tree.Regional.ParentID = &tree.District.ID

	requireFieldError(t, updateOffice(t, pool, tree.Regional), "parentId", offices.FieldCycle)
}

func TestUpdateOffice_ParallelChangesFormCycle_RefusesOne(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)
	tree.District.ParentID, tree.OtherDistrict.ParentID = &tree.OtherDistrict.ID, &tree.District.ID

	results := make(chan error)
	go func() { results <- updateOffice(t, pool, tree.District) }()
	go func() { results <- updateOffice(t, pool, tree.OtherDistrict) }()

	require.ElementsMatch(t, []bool{true, false}, []bool{<-results == nil, <-results == nil})
}

func TestUpdateOffice_ClosingFederalOffice_IsRefused(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)
	tree.Federal.IsActive = false

	require.ErrorIs(t, updateOffice(t, pool, tree.Federal), offices.ErrFederalOfficeFixed)
}

func TestUpdateOffice_AnotherOfficesCode_IsRefused(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	tree := officestest.CreateTree(t, pool)
	tree.District.Code = tree.Regional.Code

	requireFieldError(t, updateOffice(t, pool, tree.District), "code", problem.FieldTaken)
}

func TestUpdateOffice_UnknownTimeZone_IsRefused(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	office := officestest.CreateOffice(t, pool, offices.Office{})
	office.TimeZone = "Local"

	requireFieldError(t, updateOffice(t, pool, office), "timeZone", problem.FieldInvalid)
}
