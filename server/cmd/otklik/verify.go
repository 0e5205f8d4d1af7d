package main

import (
	"context"
	"fmt"
	"time"

	"github.com/urfave/cli/v3"

	"otklik/server/internal/appeals"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/storage"
)

type verifySettings struct {
	config.Database
	config.Storage
}

func newVerifyCommand() *cli.Command {
	return &cli.Command{Name: "verify", Usage: "check stored data", Commands: []*cli.Command{{
		Name:   "files",
		Usage:  "compare each appeal's files in the bucket with their SHA-256 in the database",
		Action: runFileVerification,
		Flags: []cli.Flag{&cli.TimestampFlag{
			Name:   "since",
			Usage:  "check only the files uploaded from `DATE` on, such as 2027-01-31, in UTC",
			Config: cli.TimestampConfig{Layouts: []string{time.DateOnly}, Timezone: time.UTC},
		}},
	}}}
}

func runFileVerification(ctx context.Context, command *cli.Command) error {
	settings, err := config.Load[verifySettings]()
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
	result, err := appeals.VerifyFiles(ctx, pool, bucket, command.Timestamp("since"))
	for _, file := range result.DamagedFiles {
		fmt.Fprintf(command.Root().Writer, "Missing or damaged: %s of appeal %s\n", file.BlobKey, file.RegistrationNo)
	}
	if err != nil {
		return err
	}
	if len(result.DamagedFiles) > 0 {
		return fmt.Errorf("%d of %d files are missing or damaged", len(result.DamagedFiles), result.FileCount)
	}
	fmt.Fprintf(command.Root().Writer, "Files checked: %d. All are intact.\n", result.FileCount)
	return nil
}
