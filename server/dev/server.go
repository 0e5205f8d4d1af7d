package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"os"
	"text/tabwriter"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/dev/inbox"
	"otklik/server/dev/seed"
	"otklik/server/internal/app"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/contract"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/database/localdb"
	"otklik/server/internal/platform/storage"
)

func runServer(ctx context.Context, target localdb.Database, storageDirectory string) error {
	listener, origin, err := openListener(ctx)
	if err != nil {
		return err
	}
	defer listener.Close()
	settings, err := loadSettings(origin, storageDirectory)
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx, target)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(pool); err != nil {
		return err
	}
	bucket, err := storage.OpenBucket(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer bucket.Close()

	mailer := inbox.NewFakeMailer(os.Stdout, clock.System{})
	deps := app.Dependencies{
		Settings:      settings.Application,
		Pool:          pool,
		Bucket:        bucket,
		Mailer:        mailer,
		Clock:         clock.System{},
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		RouterOptions: []gin.OptionFunc{mailer.RegisterRoutes, allowLocalOrigins},
	}
	if err := seed.LoadSeedData(ctx, deps); err != nil {
		return err
	}
	server, err := app.NewServer(deps)
	if err != nil {
		return err
	}
	if err := printAddresses(origin); err != nil {
		return err
	}
	return server.Run(ctx, listener, settings.Process)
}

// openListener comes first, so that a port in use is reported before any work is done.
func openListener(ctx context.Context) (listener net.Listener, origin string, err error) {
	process, err := config.Load[config.Process]()
	if err != nil {
		return nil, "", err
	}
	listener, err = app.OpenListener(ctx, "HTTP_ADDR", process.HTTPAddr)
	if err != nil {
		return nil, "", err
	}
	return listener, fmt.Sprintf("http://localhost:%d", netip.MustParseAddrPort(listener.Addr().String()).Port()), nil
}

func openDatabase(ctx context.Context, target localdb.Database) (*pgxpool.Pool, error) {
	if err := target.Create(ctx, localdb.EmptyTemplate); err != nil {
		return nil, err
	}
	return database.OpenPool(ctx, target.URL())
}

func printAddresses(origin string) error {
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Otklik's dev server is ready.")
	fmt.Fprintf(table, "  API\t%s%s\n", origin, contract.BasePath)
	fmt.Fprintf(table, "  Back office\t%s/admin\n", origin)
	fmt.Fprintf(table, "  Mail inbox\t%s%s\n", origin, inbox.PagePath)
	fmt.Fprintln(table, "Test logins (each code appears here and in the inbox):")
	for _, login := range seed.Logins {
		fmt.Fprintf(table, "  %s\t%s\n", login.Email, login.Description)
	}
	return table.Flush()
}
