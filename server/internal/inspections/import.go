package inspections

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/csvfile"
)

// beginImportSQL makes imports run one at a time. The lock does not block readers, who see
// the previous register until the commit.
const beginImportSQL = `
	BEGIN;
	SET LOCAL statement_timeout = 0;
	SET LOCAL work_mem = '256MB';
	SET LOCAL cursor_tuple_fraction = 1;
	LOCK TABLE inspection_imports IN EXCLUSIVE MODE`

// Progress is the state of a running import.
type Progress struct {
	// Step names what Count counts, such as "rows read".
	Step  string
	Count int64
	// Total is 0 while it is unknown.
	Total int64
}

// ImportInspections adds or updates inspections by registry number and tax ID, all or nothing.
// reader must have been opened with ImportColumns. Its memory use does not depend on the file's size.
func (s *Service) ImportInspections(ctx context.Context, reader *csvfile.Reader, reportProgress func(Progress)) (csvfile.Summary, error) {
	var summary csvfile.Summary
	err := pgx.BeginTxFunc(ctx, s.pool, pgx.TxOptions{BeginQuery: beginImportSQL}, func(tx pgx.Tx) (err error) {
		run := importRun{tx: tx, reader: reader, reportProgress: reportProgress}
		if summary, err = run.stageChanges(ctx); err != nil || summary.AddedCount+summary.ChangedCount == 0 {
			return err
		}
		if err := run.storeChanges(ctx, summary.AddedCount+summary.ChangedCount); err != nil {
			return err
		}
		if err := run.rebuildNames(ctx); err != nil {
			return err
		}
		return run.recordAndNotify(ctx, s.clock.Now())
	})
	return summary, err
}

// VacuumRegister refreshes the statistics and the visibility map after an import, so that
// searches have their index-only scans without waiting for autovacuum.
func (s *Service) VacuumRegister(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `VACUUM (ANALYZE, TRUNCATE false) inspections, inspection_names`); err != nil {
		return fmt.Errorf("vacuum the register: %w", err)
	}
	return nil
}

// importRun is the transaction of one import. Its steps pass data through temporary tables:
// staged_inspections has the new and changed rows, replaced_inspections the rows that they
// overwrite, and changed_subjects the subjects of both.
type importRun struct {
	tx             pgx.Tx
	reader         *csvfile.Reader
	reportProgress func(Progress)
}
