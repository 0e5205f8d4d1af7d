package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/problem"
)

// Querier runs SQL. Both *pgxpool.Pool and pgx.Tx implement it.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// RunInTransaction commits when operation returns nil, and rolls back otherwise.
// operation must use tx alone: a second connection from pool can deadlock a full pool.
func RunInTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, pool, operation)
}

// FindRow scans the first row of sql into the fields of T that have its columns' names.
// It returns problem.ErrNotFound if there is no row.
func FindRow[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, args...)
	row, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[T])
	if errors.Is(err, pgx.ErrNoRows) {
		err = problem.ErrNotFound
	}
	if err != nil {
		return row, fmt.Errorf("find %T: %w", row, err)
	}
	return row, nil
}
