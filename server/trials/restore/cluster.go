package restore

import (
	"context"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"otklik/server/bench/harness"
	"otklik/server/internal/platform/database/localdb"
)

// The cluster listens only on a socket in its own directory.
const createClusterScript = `
initdb --username "$PGUSER" --auth trust --encoding UTF8 --locale C
echo "listen_addresses = ''" >> "$PGDATA/postgresql.conf"
echo "unix_socket_directories = '$PGHOST'" >> "$PGDATA/postgresql.conf"
pg_ctl start
createdb otklik
otklik migrate`

// cluster is a PostgreSQL cluster in the binary's temporary directory.
type cluster struct {
	directory   string
	database    localdb.Database
	environment []string
	stepScripts map[string]string
}

func newCluster(ctx context.Context, binary *harness.Binary, stepScripts map[string]string) (*cluster, error) {
	programDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("find PostgreSQL's programs: %w", err)
	}
	database, err := localdb.ParseURL("postgres://postgres@/otklik?port=5432&host=" + url.QueryEscape(binary.Directory))
	if err != nil {
		return nil, err
	}
	// The caller's environment is left out, so that no PG* variable can name another server.
	return &cluster{directory: binary.Directory, database: database, stepScripts: stepScripts, environment: []string{
		"PATH=" + strings.Join([]string{binary.Directory, strings.TrimSpace(string(programDirectory)), os.Getenv("PATH")}, ":"),
		"PGHOST=" + binary.Directory,
		"PGUSER=postgres",
		"PGDATA=" + filepath.Join(binary.Directory, "data"),
		"BACKUP=" + filepath.Join(binary.Directory, "backup"),
		"FILES=" + binary.GetStorageDirectory(),
		"DATABASE_URL=" + database.URL(),
		"STORAGE_URL=file://" + binary.GetStorageDirectory(),
	}}, nil
}

func (c *cluster) runSteps(ctx context.Context, steps ...string) error {
	for _, step := range steps {
		log.Print(step)
		if err := c.runScript(ctx, c.stepScripts[step]); err != nil {
			return fmt.Errorf("step %q: %w", step, err)
		}
	}
	return nil
}

func (c *cluster) runScript(ctx context.Context, script string) error {
	// Not a pipe, which a started PostgreSQL would inherit and keep open.
	output, err := os.CreateTemp(c.directory, "script-*.log")
	if err != nil {
		return err
	}
	defer output.Close()
	command := exec.CommandContext(ctx, "bash", "-euc", script)
	command.Dir, command.Env, command.Stdout, command.Stderr = c.directory, c.environment, output, output
	if err := command.Run(); err != nil {
		content, readErr := os.ReadFile(output.Name())
		return fmt.Errorf("%w\n%s", errors.Join(err, readErr), content)
	}
	return nil
}

// killServer stops PostgreSQL, if it runs, with no checkpoint and no archiving.
func (c *cluster) killServer(ctx context.Context) error {
	return c.runScript(context.WithoutCancel(ctx), `if pg_ctl status; then pg_ctl stop --mode immediate; fi`)
}

// dropRootPrivileges gives directory and this process to the user nobody: PostgreSQL refuses to run as root.
func dropRootPrivileges(directory string) error {
	if os.Geteuid() != 0 {
		return nil
	}
	account, err := user.Lookup("nobody")
	if err != nil {
		return err
	}
	userID, userErr := strconv.Atoi(account.Uid)
	groupID, groupErr := strconv.Atoi(account.Gid)
	if err := errors.Join(userErr, groupErr); err != nil {
		return err
	}
	return errors.Join(os.Chown(directory, userID, groupID), syscall.Setgroups(nil), syscall.Setgid(groupID), syscall.Setuid(userID))
}
