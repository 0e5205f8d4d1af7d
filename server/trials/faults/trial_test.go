package faults

import (
	"context"
	"io"
	"log"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/bench/harness"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/platform/database/localdb"
)

const trialTimeout = 5 * time.Minute

var binary *harness.Binary

func TestMain(m *testing.M) {
	var err error
	if binary, err = harness.BuildBinary(context.Background()); err != nil {
		log.Fatal(err)
	}
	defer binary.Close()
	binary.ErrorLog = io.Discard
	m.Run()
}

// runShortTrial first applies defectSQL, which can break the server through its schema.
func runShortTrial(t *testing.T, defectSQL string, options options) report {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), trialTimeout)
	defer cancel()
	address, err := localdb.ParseURL(databasetest.CreateDatabase(t))
	require.NoError(t, err)
	database := &harness.Database{Database: address, Pool: databasetest.OpenPool(t, address.URL())}
	_, err = database.Pool.Exec(ctx, defectSQL)
	require.NoError(t, err)
	bucket, err := createDirectoryBucket(ctx, t.TempDir())
	require.NoError(t, err)
	deployment, err := startDeployment(ctx, binary, database, bucket)
	require.NoError(t, err)
	defer deployment.killReplicas()
	result, err := deployment.runTrial(ctx, options)
	require.NoError(t, err)
	return result
}

func TestRunTrial_EveryFault_LosesAndDuplicatesNothing(t *testing.T) {
	result := runShortTrial(t, "", options{appealCount: 300, filesPerAppeal: 1, seed: 1})

	require.Len(t, result.faultCounts, 5)
	require.NoError(t, result.checkResult(), result.String())
}

func TestRunTrial_IdempotencyRemoved_FindsDuplicates(t *testing.T) {
	result := runShortTrial(t, "", options{appealCount: 20, removesIdempotency: true})

	require.Positive(t, result.DuplicatedAppealCount)
	require.ErrorIs(t, result.checkResult(), errCheckFailed)
}

func TestRunTrial_RowsShareOneBlob_FindsDamagedFiles(t *testing.T) {
	result := runShortTrial(t, `
		CREATE FUNCTION reuse_blob() RETURNS trigger LANGUAGE plpgsql AS
			'BEGIN NEW.blob_key = coalesce((SELECT min(blob_key) FROM attachments), NEW.blob_key); RETURN NEW; END';
		CREATE TRIGGER reuse_blob BEFORE INSERT ON attachments FOR EACH ROW EXECUTE FUNCTION reuse_blob()`,
		options{appealCount: 1, filesPerAppeal: 2})

	require.Equal(t, 1, result.DamagedFileCount)
	require.ErrorIs(t, result.checkResult(), errCheckFailed)
}

func TestRunTrial_MailNeverQueued_FindsUndeliveredMail(t *testing.T) {
	result := runShortTrial(t, `
		CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
		CREATE TRIGGER skip_row BEFORE INSERT ON mail_queue FOR EACH ROW EXECUTE FUNCTION skip_row()`,
		options{appealCount: 1})

	require.Equal(t, 1, result.undeliveredMailCount)
	require.ErrorIs(t, result.checkResult(), errCheckFailed)
}
