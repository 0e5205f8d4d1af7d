package inspections

import (
	"fmt"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/platform/paging"
)

func TestSearchByName_FirstTierFillsPage_ReadsNoOtherTier(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))
	lines := []string{"registryNo,subjectName,kind,startDate,status"}
	for index := range 30 {
		lines = append(lines, fmt.Sprintf("%020d,Заря,inspection,2026-01-31,Завершено", index))
	}
	reader, err := csvfile.NewReader(strings.NewReader(strings.Join(lines, "\n")), csvfile.DefaultEncoding, ImportColumns)
	require.NoError(t, err)
	_, err = NewService(pool, clock.System{}).ImportInspections(t.Context(), reader, func(Progress) {})
	require.NoError(t, err)

	var indexScanCount int
	err = pgx.BeginTxFunc(t.Context(), pool, pgx.TxOptions{BeginQuery: beginSearchSQL}, func(tx pgx.Tx) error {
		if _, err := searchByName(t.Context(), tx, parseQuery("заря"), Filters{}, paging.NewPage(nil, nil)); err != nil {
			return err
		}
		return tx.QueryRow(t.Context(), `SELECT pg_stat_get_xact_numscans('inspection_names_tokens_idx'::regclass)`).Scan(&indexScanCount)
	})

	require.NoError(t, err)
	require.Equal(t, 1, indexScanCount)
}
