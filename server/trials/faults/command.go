// Package faults files appeals on two replicas while they and their dependencies fail.
package faults

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/urfave/cli/v3"

	"otklik/server/bench/harness"
)

// NewCommand returns the trial's subcommand.
func NewCommand() *cli.Command {
	return &cli.Command{
		Name:  "faults",
		Usage: "file appeals while replicas, the database, the bucket and SMTP fail",
		Flags: []cli.Flag{
			&cli.Uint32Flag{Name: "appeals", Usage: "number of appeals", Value: 10_000},
			&cli.Uint8Flag{Name: "files", Usage: "number of files in each appeal", Value: 2},
			&cli.Uint64Flag{Name: "seed", Usage: "seed of the faults' order and durations", Value: 1},
			&cli.StringFlag{Name: "bucket", Usage: "s3 for SeaweedFS, whose weed must be on PATH, or file", Value: "s3"},
			&cli.DurationFlag{Name: "timeout", Usage: "time after which the trial fails", Value: 30 * time.Minute},
			&cli.BoolFlag{Name: "no-idempotency", Usage: "discard each appeal's id, which must fail the check; implies --files 0"},
			&cli.BoolFlag{Name: "verbose", Usage: "print the replicas' warnings and errors"},
		},
		Action: runCommand,
	}
}

func runCommand(ctx context.Context, command *cli.Command) error {
	ctx, cancel := context.WithTimeout(ctx, command.Duration("timeout"))
	defer cancel()
	binary, err := harness.BuildBinary(ctx)
	if err != nil {
		return err
	}
	defer binary.Close()
	if !command.Bool("verbose") {
		binary.ErrorLog = io.Discard
	}
	options := options{appealCount: int(command.Uint32("appeals")), filesPerAppeal: int(command.Uint8("files")), seed: command.Uint64("seed")}
	if command.Bool("no-idempotency") {
		// A file is bound to its appeal's id.
		options.removesIdempotency, options.filesPerAppeal = true, 0
	}
	switch kind := command.String("bucket"); kind {
	case "file":
		bucket, err := createDirectoryBucket(ctx, binary.Directory)
		if err != nil {
			return err
		}
		return runOnBucket(ctx, binary, bucket, options)
	case "s3":
		bucket, err := startS3Bucket(ctx, binary.Directory)
		if err != nil {
			return err
		}
		defer harness.KillProcess(bucket.command)
		return runOnBucket(ctx, binary, bucket, options)
	default:
		return fmt.Errorf("--bucket %q is not one of [s3 file]", kind)
	}
}

func runOnBucket(ctx context.Context, binary *harness.Binary, bucket bucket, options options) error {
	database, err := harness.OpenDatabase(ctx, fmt.Sprint("faults_", os.Getpid()))
	if err != nil {
		return err
	}
	defer database.Close()
	deployment, err := startDeployment(ctx, binary, database, bucket)
	if err != nil {
		return err
	}
	defer deployment.killReplicas()
	result, err := deployment.runTrial(ctx, options)
	if err != nil {
		return err
	}
	fmt.Println(result)
	return result.checkResult()
}
