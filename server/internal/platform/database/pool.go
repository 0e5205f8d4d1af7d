// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultMaxConnections = 20
	defaultConnectTimeout = 10 * time.Second
)

// OpenPool connects to databaseURL. Its pool_max_conns parameter sets the pool's size.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("setting DATABASE_URL is invalid: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	poolConfig.AfterConnect = prepareConnection

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf(
			"cannot connect to PostgreSQL at %s:%d; start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE: %w",
			poolConfig.ConnConfig.Host, poolConfig.ConnConfig.Port, err)
	}
	return pool, nil
}

// JIT compilation adds tens of milliseconds to a short query whose cost the planner overestimates.
// The keepalives release the row locks of a replica whose host vanished in a minute, not in two hours.
const sessionSettingsSQL = `
	SET jit = off;
	SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10; SET tcp_keepalives_count = 3`

func prepareConnection(ctx context.Context, conn *pgx.Conn) error {
	// Makes scanned instants independent of the host's time zone.
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := conn.Exec(ctx, sessionSettingsSQL)
	return err
}
