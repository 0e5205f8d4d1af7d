package inspections

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/csvfile"
)

// refuseRoundedNumbers detects a spreadsheet's number format, which keeps 15 digits and writes zeros
// for the rest. One real registry number may end in five zeros, but not all of several.
func (r importRun) refuseRoundedNumbers(ctx context.Context) error {
	rowErr := &csvfile.RowError{
		Column: "registryNo",
		Reason: "every registryNo ends in 00000; a spreadsheet rounds long numbers unless the column is formatted as text",
	}
	err := r.tx.QueryRow(ctx, `
		SELECT line, registry_no FROM staged_inspections
		WHERE NOT EXISTS (SELECT FROM staged_inspections WHERE registry_no NOT LIKE '%00000')
		  AND EXISTS (SELECT FROM staged_inspections OFFSET 1)
		ORDER BY line LIMIT 1`).Scan(&rowErr.Line, &rowErr.Value)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("check for rounded registry numbers: %w", err)
	}
	return rowErr
}

// deleteRepeatedRows keeps the first of identical rows. Two rows that share a key and differ
// are an error, since either choice would silently lose one.
func (r importRun) deleteRepeatedRows(ctx context.Context) (int64, error) {
	repeatedKeys, err := r.tx.Exec(ctx, `
		ANALYZE staged_inspections (id);
		CREATE TEMPORARY TABLE repeated_keys ON COMMIT DROP AS
		SELECT id, min(line) AS line FROM staged_inspections GROUP BY id HAVING count(*) > 1`)
	if err != nil {
		return 0, fmt.Errorf("find repeated keys: %w", err)
	}
	if repeatedKeys.RowsAffected() == 0 {
		return 0, nil
	}

	conflict := &csvfile.RowError{Column: "registryNo"}
	var firstLine int
	err = r.tx.QueryRow(ctx, `
		SELECT later.line, later.registry_no, earliest.line
		FROM repeated_keys
		JOIN staged_inspections earliest USING (id, line)
		JOIN staged_inspections later USING (id)
		WHERE (`+r.joinFileColumns("earliest.")+`) IS DISTINCT FROM (`+r.joinFileColumns("later.")+`)
		ORDER BY later.line LIMIT 1`).Scan(&conflict.Line, &conflict.Value, &firstLine)
	if err == nil {
		conflict.Reason = fmt.Sprintf("line %d has the same registryNo and taxId with other values", firstLine)
		return 0, conflict
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return 0, fmt.Errorf("compare repeated rows: %w", err)
	}

	deleted, err := r.tx.Exec(ctx, `
		DELETE FROM staged_inspections staged USING repeated_keys
		WHERE staged.id = repeated_keys.id AND staged.line > repeated_keys.line`)
	if err != nil {
		return 0, fmt.Errorf("delete repeated rows: %w", err)
	}
	return deleted.RowsAffected(), nil
}
