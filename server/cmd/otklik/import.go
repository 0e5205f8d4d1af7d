package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"otklik/server/internal/inspections"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/csvfile"
)

const progressInterval = 5 * time.Second

// importFunc stores a file's rows, and writes its progress to progressOutput.
type importFunc func(ctx context.Context, pool *pgxpool.Pool, reader *csvfile.Reader, progressOutput io.Writer) (csvfile.Summary, error)

func newImportCommand() *cli.Command {
	return &cli.Command{
		Name:  "import",
		Usage: "add or update records from a CSV file, all or nothing",
		Flags: []cli.Flag{&cli.StringFlag{
			Name:  "encoding",
			Value: csvfile.DefaultEncoding,
			Usage: "the file's encoding, such as windows-1251; a byte order mark overrides it",
		}},
		Commands: []*cli.Command{
			{
				Name: "offices", Usage: "import the office directory", ArgsUsage: "FILE",
				Action: newImportAction(offices.ImportColumns, importOffices),
			},
			{
				Name: "inspections", Usage: "import the register of inspections", ArgsUsage: "FILE",
				Action: newImportAction(inspections.ImportColumns, importInspections),
			},
		},
	}
}

func newImportAction(columns csvfile.Columns, importRows importFunc) cli.ActionFunc {
	return func(ctx context.Context, command *cli.Command) error {
		if command.NArg() != 1 {
			return fmt.Errorf("expected one file, as in `%s FILE`; got %d arguments", command.FullName(), command.NArg())
		}
		file, err := os.Open(command.Args().First())
		if err != nil {
			return err
		}
		defer file.Close()
		pool, err := openMigratedPool(ctx)
		if err != nil {
			return err
		}
		defer pool.Close()

		var summary csvfile.Summary
		reader, err := csvfile.NewReader(file, command.String("encoding"), columns)
		if err == nil {
			summary, err = importRows(ctx, pool, reader, command.Root().ErrWriter)
		}
		if err != nil {
			return fmt.Errorf("nothing was imported from %s:\n%w", file.Name(), err)
		}
		fmt.Fprintln(command.Root().Writer, summary)
		return nil
	}
}

func importOffices(ctx context.Context, pool *pgxpool.Pool, reader *csvfile.Reader, _ io.Writer) (csvfile.Summary, error) {
	return offices.ImportOffices(ctx, pool, reader)
}

func importInspections(ctx context.Context, pool *pgxpool.Pool, reader *csvfile.Reader, progressOutput io.Writer) (csvfile.Summary, error) {
	service := inspections.NewService(pool, clock.System{})
	summary, err := service.ImportInspections(ctx, reader, newProgressPrinter(progressOutput))
	if err != nil || summary.AddedCount+summary.ChangedCount == 0 {
		return summary, err
	}
	// The rows are committed, so a failure here is not a failure of the import.
	if err := service.VacuumRegister(ctx); err != nil {
		fmt.Fprintln(progressOutput, "Search may be slower until autovacuum runs:", err)
	}
	return summary, nil
}

// newProgressPrinter prints the end of each step, and a line every progressInterval before it.
func newProgressPrinter(output io.Writer) func(inspections.Progress) {
	start := time.Now()
	lastPrinted := start
	return func(progress inspections.Progress) {
		if progress.Count != progress.Total && time.Since(lastPrinted) < progressInterval {
			return
		}
		lastPrinted = time.Now()
		count := fmt.Sprint(progress.Count)
		if progress.Total > progress.Count {
			count += fmt.Sprint(" of ", progress.Total)
		}
		fmt.Fprintf(output, "%s: %s %s\n", time.Since(start).Round(time.Second), count, progress.Step)
	}
}
