package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"otklik/server/internal/platform/database"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{Name: "migrate", Usage: "apply the pending database migrations", Action: runMigrations}
}

func runMigrations(ctx context.Context, command *cli.Command) error {
	pool, err := openPool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(pool); err != nil {
		return err
	}
	fmt.Fprintln(command.Root().Writer, "The schema is up to date.")
	return nil
}
