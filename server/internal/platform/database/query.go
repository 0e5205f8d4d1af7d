package database

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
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

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLikePattern returns a LIKE pattern that matches exactly text.
func EscapeLikePattern(text string) string {
	return likeEscaper.Replace(text)
}
