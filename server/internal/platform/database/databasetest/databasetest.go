// Package databasetest gives each test its own migrated database, cloned from a template.
package databasetest

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/database/localdb"
	"otklik/server/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := getTemplate()
	require.NoError(t, err)
	clone := template.WithRandomName("otklik_test")
	require.NoError(t, clone.Create(t.Context(), template.Name()))
	t.Cleanup(func() { require.NoError(t, clone.Drop(t.Context())) })
	return clone.WithParameter("pool_max_conns", maxConnectionsPerPool).WithParameter("synchronous_commit", "off").URL()
}

// OpenPool connects to databaseURL until the test ends.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.OpenPool(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// getTemplate returns a database that is named after the migrations' hash, and is kept between runs.
var getTemplate = sync.OnceValues(func() (localdb.Database, error) {
	server, err := localdb.GetDefault()
	if err != nil {
		return server, err
	}
	hash, err := hashMigrations()
	if err != nil {
		return server, err
	}
	template := server.WithName("otklik_template_" + hash)
	return template, createTemplate(context.Background(), template)
})

func createTemplate(ctx context.Context, template localdb.Database) error {
	pool, err := template.OpenMaintenancePool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	pool.Reset() // A process that waits for the lock holds no connection.
	if err := acquireProcessLock(ctx, pool.Config().ConnConfig); err != nil {
		return err
	}
	return database.RunInTransaction(ctx, pool, func(tx pgx.Tx) error {
		// Test packages run as parallel processes.
		if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock(hashtext($1))", template.Name()); err != nil {
			return err
		}
		if exists, err := template.Exists(ctx, tx); err != nil || exists {
			return err
		}
		// The rename publishes only a fully migrated template.
		staging := template.WithRandomName("otklik_staging")
		if err := createMigratedDatabase(ctx, staging); err != nil {
			return errors.Join(err, staging.Drop(ctx))
		}
		_, err := tx.Exec(ctx, "ALTER DATABASE "+staging.Name()+" RENAME TO "+template.Name())
		return err
	})
}

func createMigratedDatabase(ctx context.Context, target localdb.Database) error {
	if err := target.Create(ctx, localdb.EmptyTemplate); err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, target.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(pool)
}

func hashMigrations() (string, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return "", err
		}
		hash.Write([]byte(entry.Name()))
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}
