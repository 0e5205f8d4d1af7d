package main

import (
	"context"
	"log/slog"

	"github.com/urfave/cli/v3"

	"otklik/server/internal/app"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/storage"
)

// serveSettings lists every group, so that one error names all the missing settings.
type serveSettings struct {
	config.Database
	config.Storage
	config.SMTP
	config.Application
	config.Process
}

func newServeCommand() *cli.Command {
	return &cli.Command{Name: "serve", Usage: "serve the API and the back office", Action: runServer}
}

func runServer(ctx context.Context, command *cli.Command) error {
	settings, err := config.Load[serveSettings]()
	if err != nil {
		return err
	}
	pool, err := openMigratedPool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	bucket, err := storage.OpenBucket(ctx, settings.Storage.URL)
	if err != nil {
		return err
	}
	defer bucket.Close()

	server, err := app.NewServer(app.Dependencies{
		Settings: settings.Application,
		Pool:     pool,
		Bucket:   bucket,
		Mailer:   mail.NewSMTPMailer(settings.SMTP),
		Clock:    clock.System{},
		Logger:   slog.New(slog.NewJSONHandler(command.Root().ErrWriter, &slog.HandlerOptions{Level: settings.LogLevel})),
	})
	if err != nil {
		return err
	}
	listener, err := app.OpenListener(ctx, "HTTP_ADDR", settings.HTTPAddr)
	if err != nil {
		return err
	}
	return server.Run(ctx, listener, settings.Process)
}
