package restore

import (
	"context"
	"fmt"

	"otklik/server/bench/harness"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/mail/mailtest"
	"otklik/server/trials/workload"
)

// installation is one replica on the trial's cluster.
type installation struct {
	cluster *cluster
	binary  *harness.Binary
	smtp    *mailtest.Server
	// database and server are nil while the replica is stopped.
	database *harness.Database
	server   *harness.Server
}

func (i *installation) startReplica(ctx context.Context) error {
	pool, err := database.OpenPool(ctx, i.cluster.database.URL())
	if err != nil {
		return err
	}
	i.database = &harness.Database{Database: i.cluster.database, Pool: pool}
	i.server, err = i.binary.StartServer(ctx, i.database, fmt.Sprint("SMTP_PORT=", i.smtp.Settings.Port))
	return err
}

func (i *installation) killProcesses(ctx context.Context) error {
	if i.server != nil {
		i.server.Close()
		i.database.Pool.Close()
		i.server, i.database = nil, nil
	}
	return i.cluster.killServer(ctx)
}

func (i *installation) submitAppeals(ctx context.Context, appeals []*workload.Appeal) error {
	return harness.RunInParallel(ctx, len(appeals), workload.ClientCount, func(ctx context.Context, index int) error {
		return appeals[index].Submit(ctx, i.server.URL)
	})
}

// archiveWAL does at once what archive_timeout would do within a minute.
func (i *installation) archiveWAL(ctx context.Context) error {
	return i.cluster.runScript(ctx, `
		segment=$(psql -Atc "SELECT pg_walfile_name(pg_switch_wal())")
		until [ -f "$BACKUP/wal/$segment" ]; do sleep 0.1; done`)
}

// destroyAndRestore deletes the database, and the bucket if losesBucket, and then follows the manual.
func (i *installation) destroyAndRestore(ctx context.Context, losesBucket bool) error {
	destroyScript, steps := `rm -r "$PGDATA"`, []string{stepCopyBaseBackup}
	if losesBucket {
		destroyScript, steps = destroyScript+` "$FILES"`, append(steps, stepCopyFiles)
	}
	if err := i.killProcesses(ctx); err != nil {
		return err
	}
	if err := i.cluster.runScript(ctx, destroyScript); err != nil {
		return err
	}
	if err := i.cluster.runSteps(ctx, append(steps, stepReplayWAL, stepCheckFiles)...); err != nil {
		return err
	}
	return i.startReplica(ctx)
}
