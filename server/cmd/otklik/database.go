package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/database"
)

func openPool(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.OpenPool(ctx, settings.URL)
}

// openMigratedPool is openPool for the subcommands that need the current schema.
func openMigratedPool(ctx context.Context) (*pgxpool.Pool, error) {
	pool, err := openPool(ctx)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchemaVersion(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
