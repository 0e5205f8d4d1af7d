// Command trials runs the production binary through failures, and checks what it kept.
// Each trial prints a Markdown report, and exits with status 1 if a check fails.
package main

import (
	"github.com/urfave/cli/v3"

	"otklik/server/bench/harness"
	"otklik/server/trials/faults"
	"otklik/server/trials/restore"
)

func main() {
	harness.RunCommand(&cli.Command{
		Name:     "trials",
		Usage:    "run a failure trial",
		Commands: []*cli.Command{faults.NewCommand(), restore.NewCommand()},
	})
}
