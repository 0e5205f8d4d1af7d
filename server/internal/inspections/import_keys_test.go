package inspections_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/platform/csvfile"
)

func TestImportInspections_IdenticalRows_AreStoredOnce(t *testing.T) {
	t.Parallel()
	summary := importRows(t, apitest.StartServer(t), cells{}, cells{"registryNo": formatRegistryNo(1)})

	require.Equal(t, csvfile.Summary{RowCount: 2, AddedCount: 1}, summary)
}

func TestImportInspections_ConflictingRows_NamesBothLines(t *testing.T) {
	t.Parallel()
	_, err := importFile(t, apitest.StartServer(t), formatFile(cells{}, cells{"registryNo": formatRegistryNo(1), "status": "Отменено"}))

	require.EqualError(t, err,
		`line 3, column registryNo, value "00000000000000000001": line 2 has the same registryNo and taxId with other values`)
}

func TestImportInspections_RegistryNumbersRoundedTo15Digits_AreRefused(t *testing.T) {
	t.Parallel()
	file := formatFile(cells{"registryNo": "10260041000317000000"}, cells{"registryNo": "10260041000318100000"})

	_, err := importFile(t, apitest.StartServer(t), file)

	require.ErrorContains(t, err, `line 2, column registryNo, value "10260041000317000000": every registryNo ends in 00000`)
}

func TestImportInspections_OneRegistryNumberEndsInZeros_IsImported(t *testing.T) {
	t.Parallel()
	server, row := apitest.StartServer(t), cells{"registryNo": "10260041000317000000"}

	require.Equal(t, csvfile.Summary{RowCount: 1, AddedCount: 1}, importRows(t, server, row))
	require.Equal(t, csvfile.Summary{RowCount: 2, AddedCount: 1}, importRows(t, server, row, cells{}))
}
