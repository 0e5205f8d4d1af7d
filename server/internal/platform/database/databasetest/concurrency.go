package databasetest

import (
	"context"
	"runtime"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
)

// These limits keep a run within PostgreSQL's default of 100 connections, on any number of cores.
// A test has up to two replicas, each with a pool and a listener.
const (
	maxProcessCount       = 3
	maxParallelTestCount  = 3
	maxConnectionsPerPool = "4"
)

const lockPollInterval = 200 * time.Millisecond

// lockConnection holds the process's advisory lock until the process exits.
var lockConnection *pgx.Conn

// GOMAXPROCS is the default of the -parallel flag.
func init() {
	if testing.Testing() {
		runtime.GOMAXPROCS(min(runtime.GOMAXPROCS(0), maxParallelTestCount))
	}
}

// acquireProcessLock waits for one of maxProcessCount locks. It keeps no connection open while it waits.
func acquireProcessLock(ctx context.Context, connConfig *pgx.ConnConfig) (err error) {
	for lockIndex := 0; ; lockIndex = (lockIndex + 1) % maxProcessCount {
		if lockConnection, err = pgx.ConnectConfig(ctx, connConfig); err != nil {
			return err
		}
		var isAcquired bool
		err = lockConnection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtext('otklik_test'), $1)`, lockIndex).Scan(&isAcquired)
		if err != nil || isAcquired {
			return err
		}
		if err := lockConnection.Close(ctx); err != nil {
			return err
		}
		time.Sleep(lockPollInterval)
	}
}
