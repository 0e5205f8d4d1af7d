// Command dev runs the server for development, with seed data and a fake mailer.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	_ "time/tzdata" // Offices' time zones must resolve on a host without zone files.

	"otklik/server/internal/platform/database/localdb"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and storage directory, and delete both on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	// The cleanup must finish even when the parent process has closed its output pipe.
	signal.Ignore(syscall.SIGPIPE)
	err := runCommand(ctx, *isTemporary)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, isTemporary bool) error {
	target, err := localdb.GetDefault()
	if err != nil {
		return err
	}
	if !isTemporary {
		storageDirectory, err := filepath.Abs(filepath.Join(".data", target.Name()))
		if err != nil {
			return err
		}
		return runServer(ctx, target, storageDirectory)
	}
	storageDirectory, err := os.MkdirTemp("", "otklik-storage-")
	if err != nil {
		return err
	}
	target = target.WithRandomName("otklik_temporary")
	runErr := runServer(ctx, target, storageDirectory)
	return cmp.Or(runErr, target.Drop(ctx), os.RemoveAll(storageDirectory))
}
