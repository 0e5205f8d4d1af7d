package inspections

import (
	"context"
	"fmt"
	"iter"
	"strings"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/csvfile"
)

const progressIntervalRows = 100_000

var (
	stagedColumns = []string{
		"line", "id", "subject_key", "registry_no", "tax_id", "subject_name", "subject_type", "region",
		"kind", "supervising_body", "start_date", "end_date", "legal_basis", "status", "plan_year",
	}

	// updatableColumns pairs each file column outside the key with its table column.
	updatableColumns = [][2]string{
		{"subjectName", "subject_name"}, {"subjectType", "subject_type"}, {"region", "region"}, {"kind", "kind"},
		{"supervisingBody", "supervising_body"}, {"startDate", "start_date"}, {"endDate", "end_date"},
		{"legalBasis", "legal_basis"}, {"status", "status"}, {"planYear", "plan_year"},
	}
)

// stageChanges reads the file and keeps only the rows that differ from the register.
func (r importRun) stageChanges(ctx context.Context) (csvfile.Summary, error) {
	rowCount, err := r.copyRows(ctx)
	if err != nil {
		return csvfile.Summary{}, err
	}
	if err := r.refuseRoundedNumbers(ctx); err != nil {
		return csvfile.Summary{}, err
	}
	repeatCount, err := r.deleteRepeatedRows(ctx)
	if err != nil {
		return csvfile.Summary{}, err
	}
	unchanged, err := r.tx.Exec(ctx, `
		DELETE FROM staged_inspections staged USING inspections stored
		WHERE stored.id = staged.id
		  AND (`+r.joinFileColumns("stored.")+`) IS NOT DISTINCT FROM (`+r.joinFileColumns("staged.")+`)`)
	if err != nil {
		return csvfile.Summary{}, fmt.Errorf("skip unchanged rows: %w", err)
	}
	replaced, err := r.tx.Exec(ctx, `
		ANALYZE staged_inspections (id);
		CREATE TEMPORARY TABLE replaced_inspections ON COMMIT DROP AS
		SELECT stored.subject_key, stored.start_date, stored.plan_year, stored.region
		FROM inspections stored JOIN staged_inspections USING (id)`)
	if err != nil {
		return csvfile.Summary{}, fmt.Errorf("find changed rows: %w", err)
	}
	return csvfile.Summary{
		RowCount:     rowCount,
		AddedCount:   rowCount - repeatCount - unchanged.RowsAffected() - replaced.RowsAffected(),
		ChangedCount: replaced.RowsAffected(),
	}, nil
}

func (r importRun) copyRows(ctx context.Context) (int64, error) {
	_, err := r.tx.Exec(ctx, `CREATE TEMPORARY TABLE staged_inspections (line bigint, LIKE inspections) ON COMMIT DROP`)
	if err != nil {
		return 0, fmt.Errorf("create the staging table: %w", err)
	}
	readRow, stopReading := iter.Pull2(csvfile.ParseRows(r.reader, parseInspectionRow))
	defer stopReading()

	var rowCount int64
	var fileErr error
	_, err = r.tx.CopyFrom(ctx, pgx.Identifier{"staged_inspections"}, stagedColumns, pgx.CopyFromFunc(func() ([]any, error) {
		row, err, hasRow := readRow()
		if fileErr = err; err != nil || !hasRow {
			return nil, err
		}
		if rowCount++; rowCount%progressIntervalRows == 0 {
			r.reportProgress(Progress{Step: "rows read", Count: rowCount})
		}
		return []any{
			row.line, [16]byte(row.ID), deriveSubjectKey(row.TaxID, row.SubjectName), row.RegistryNo, row.TaxID,
			row.SubjectName, string(row.SubjectType), row.Region, string(row.Kind), row.SupervisingBody,
			row.StartDate, row.EndDate, row.LegalBasis, row.Status, row.PlanYear,
		}, nil
	}))
	// CopyFrom returns the file's error only as text inside a PostgreSQL error.
	if fileErr != nil {
		return 0, fileErr
	}
	if err != nil {
		return 0, fmt.Errorf("stage rows: %w", err)
	}
	r.reportProgress(Progress{Step: "rows read", Count: rowCount, Total: rowCount})
	return rowCount, nil
}

// joinFileColumns lists the updatable table columns that the file has, each after qualifier.
func (r importRun) joinFileColumns(qualifier string) string {
	names := []string{qualifier + "subject_key"}
	for _, column := range updatableColumns {
		if r.reader.HasColumn(column[0]) {
			names = append(names, qualifier+column[1])
		}
	}
	return strings.Join(names, ", ")
}
