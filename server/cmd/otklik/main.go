// Command otklik is the production server and its administration subcommands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Offices' time zones must resolve on a host without zone files.

	"github.com/urfave/cli/v3"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().Run(ctx, os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "otklik:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "otklik",
		Usage: "the Otklik server; settings come from the environment",
		Commands: []*cli.Command{
			newServeCommand(),
			newMigrateCommand(),
			newStaffCommand(),
			newImportCommand(),
			newVerifyCommand(),
		},
	}
}
