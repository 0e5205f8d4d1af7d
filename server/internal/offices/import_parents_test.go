package offices_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
)

func TestImportOffices_ParentAfterChild_LinksThem(t *testing.T) {
	t.Parallel()
	pool := openPool(t)

	requireImport(t, pool, formatFile(cells{"parentCode": "R1"}, cells{"code": "R1"}))

	require.Equal(t, getOffice(t, pool, "R1").ID, *getOffice(t, pool, "D1").ParentID)
}

func TestImportOffices_ParentsFormCycle_IsRefused(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{"parentCode": "R1"}, cells{"code": "R1"}))

	_, err := importFile(t, pool, formatFile(cells{"code": "R1", "parentCode": "D1"}))

	require.EqualError(t, err, `line 2, column parentCode, value "D1": the chain of parents forms a cycle`)
}

func TestImportOffices_FederalOfficeGivenParent_IsRefused(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{"code": "F", "level": "federal"}, cells{}))

	_, err := importFile(t, pool, formatFile(cells{"code": "F", "level": "federal", "parentCode": "D1"}))

	require.ErrorIs(t, err, offices.ErrFederalOfficeFixed)
}
