package inspections

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// forEachBatch reads a query's result through a cursor, so that handleBatch can write in the
// same transaction and memory use stays bounded.
func forEachBatch[T any](ctx context.Context, tx pgx.Tx, sql string, scanRow pgx.RowToFunc[T], handleBatch func([]T) error) error {
	if _, err := tx.Exec(ctx, `DECLARE batches NO SCROLL CURSOR FOR `+sql); err != nil {
		return err
	}
	for {
		// A cached description of this statement would have the columns of an earlier cursor.
		rows, _ := tx.Query(ctx, `FETCH 5000 FROM batches`, pgx.QueryExecModeDescribeExec)
		batch, err := pgx.CollectRows(rows, scanRow)
		if err != nil {
			return err
		}
		if len(batch) == 0 {
			_, err = tx.Exec(ctx, `CLOSE batches`)
			return err
		}
		if err := handleBatch(batch); err != nil {
			return err
		}
	}
}
