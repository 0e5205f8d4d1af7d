// Package restore destroys an installation and restores it with the commands of docs/backup.md.
package restore

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/urfave/cli/v3"

	"otklik/server/bench/harness"
	"otklik/server/internal/platform/mail/mailtest"
	"otklik/server/trials/workload"
)

const (
	// manualPath is relative to the server's directory.
	manualPath     = "../docs/backup.md"
	trialTimeout   = 10 * time.Minute
	filesPerAppeal = 2
)

// NewCommand returns the trial's subcommand.
func NewCommand() *cli.Command {
	return &cli.Command{Name: "restore", Usage: "back up, destroy and restore a temporary cluster and bucket", Action: runCommand}
}

func runCommand(ctx context.Context, _ *cli.Command) error {
	ctx, cancel := context.WithTimeout(ctx, trialTimeout)
	defer cancel()
	stepScripts, err := readStepScripts(manualPath)
	if err != nil {
		return err
	}
	binary, err := harness.BuildBinary(ctx)
	if err != nil {
		return err
	}
	defer binary.Close()
	if err := dropRootPrivileges(binary.Directory); err != nil {
		return fmt.Errorf("drop root privileges: %w", err)
	}
	cluster, err := newCluster(ctx, binary, stepScripts)
	if err != nil {
		return err
	}
	smtp, err := mailtest.OpenServer(ctx)
	if err != nil {
		return err
	}
	defer smtp.Close()
	installed := &installation{cluster: cluster, binary: binary, smtp: smtp}
	return errors.Join(runTrial(ctx, installed), installed.killProcesses(ctx))
}

func runTrial(ctx context.Context, installed *installation) error {
	if err := installed.cluster.runScript(ctx, createClusterScript); err != nil {
		return fmt.Errorf("create cluster: %w", err)
	}
	if err := installed.cluster.runSteps(ctx, stepEnableArchiving); err != nil {
		return err
	}
	if err := installed.startReplica(ctx); err != nil {
		return err
	}
	appealCount := batchSize * (backupBatchCount + failureBatchCount*len(failures))
	appeals, err := workload.GenerateAppeals(ctx, installed.database, appealCount, filesPerAppeal)
	if err != nil {
		return err
	}
	t := &trial{installation: installed, appeals: appeals}
	if err := t.runBackup(ctx); err != nil {
		return err
	}
	rows := make([][]string, len(failures))
	for index, failure := range failures {
		if rows[index], err = t.runFailure(ctx, failure); err != nil {
			return fmt.Errorf("failure %q: %w", failure.name, err)
		}
	}
	fmt.Println(harness.FormatTable(reportHeader, rows...))
	return nil
}
