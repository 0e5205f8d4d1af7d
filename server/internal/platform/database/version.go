package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"otklik/server/migrations"
)

// CheckSchemaVersion fails when a migration of this build has not been applied.
// A newer schema passes, so that old replicas keep running during an upgrade.
func CheckSchemaVersion(ctx context.Context, db Querier) error {
	requiredVersion, err := getLatestVersion()
	if err != nil {
		return err
	}
	var version uint
	// A dirty version was started and not finished.
	err = db.QueryRow(ctx, "SELECT version - dirty::integer FROM schema_migrations").Scan(&version)
	pgErr, isPgError := errors.AsType[*pgconn.PgError](err)
	isUnmigrated := errors.Is(err, pgx.ErrNoRows) || (isPgError && pgErr.Code == pgerrcode.UndefinedTable)
	if err != nil && !isUnmigrated {
		return fmt.Errorf("read schema version: %w", err)
	}
	if version < requiredVersion {
		return fmt.Errorf("schema version %d is below the required version %d: run `otklik migrate`", version, requiredVersion)
	}
	return nil
}

func getLatestVersion() (uint, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	// ReadDir sorts by name, and the names start with a zero-padded version.
	latest, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, fmt.Errorf("parse migration name: %w", err)
	}
	return latest.Version, nil
}
