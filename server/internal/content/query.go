package content

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
)

// queryRows scans each row into the fields of T that have its columns' names.
func queryRows[T any](ctx context.Context, db database.Querier, sql string, args pgx.NamedArgs) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args)
	items, err := pgx.CollectRows(rows, pgx.RowToStructByName[T])
	if err != nil {
		return nil, fmt.Errorf("query %T: %w", items, err)
	}
	return items, nil
}
