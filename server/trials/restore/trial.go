package restore

import (
	"context"
	"fmt"
	"log"
	"slices"
	"strconv"

	"golang.org/x/sync/errgroup"

	"otklik/server/trials/workload"
)

const (
	batchSize = 200
	// backupBatchCount and failureBatchCount are the batches that runBackup and runFailure file.
	backupBatchCount  = 3
	failureBatchCount = 3
)

type failure struct {
	name        string
	losesBucket bool
}

var failures = []failure{
	{"Database and bucket", true},
	{"Database", false},
	{"Both again, back to the first point", true},
}

var reportHeader = []string{
	"Destroyed", "Covered appeals intact", "Later appeals lost", "Last number before", "First number after", "Numbers issued twice",
}

type trial struct {
	*installation
	// appeals up to filedCount have been acknowledged.
	appeals    []*workload.Appeal
	filedCount int
	// backedUpAppeals were acknowledged before the backup of changes started.
	backedUpAppeals []*workload.Appeal
}

// fileBatch files the next appeals while the manual's steps run.
func (t *trial) fileBatch(ctx context.Context, steps ...string) ([]*workload.Appeal, error) {
	batch := t.appeals[t.filedCount : t.filedCount+batchSize]
	t.filedCount += batchSize
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return t.submitAppeals(ctx, batch) })
	group.Go(func() error { return t.cluster.runSteps(ctx, steps...) })
	return batch, group.Wait()
}

func (t *trial) runBackup(ctx context.Context) error {
	if _, err := t.fileBatch(ctx); err != nil {
		return err
	}
	if _, err := t.fileBatch(ctx, stepBaseBackup); err != nil {
		return err
	}
	t.backedUpAppeals = t.appeals[:t.filedCount]
	_, err := t.fileBatch(ctx, stepBackUpChanges)
	return err
}

// runFailure returns a row of the report. Before the failure, one batch reaches the WAL archive
// but not the copy of the bucket, and one reaches neither.
func (t *trial) runFailure(ctx context.Context, failure failure) ([]string, error) {
	archivedAppeals, err := t.fileBatch(ctx)
	if err != nil {
		return nil, err
	}
	if err := t.archiveWAL(ctx); err != nil {
		return nil, err
	}
	if _, err := t.fileBatch(ctx); err != nil {
		return nil, err
	}
	coveredAppeals := t.backedUpAppeals
	if !failure.losesBucket {
		coveredAppeals = slices.Concat(coveredAppeals, archivedAppeals)
	}
	log.Printf("Destroying: %s", failure.name)
	lostCount, err := t.restoreAndCheck(ctx, failure, coveredAppeals)
	if err != nil {
		return nil, err
	}
	earlierNumbers := listRegistrationNos(t.appeals[:t.filedCount])
	newAppeals, err := t.fileBatch(ctx)
	if err != nil {
		return nil, err
	}
	newNumbers := listRegistrationNos(newAppeals)
	repeatedCount := t.filedCount - len(slices.Compact(listRegistrationNos(t.appeals[:t.filedCount])))
	if repeatedCount > 0 {
		return nil, fmt.Errorf("%d registration numbers were issued twice", repeatedCount)
	}
	return []string{
		failure.name, strconv.Itoa(len(coveredAppeals)), strconv.Itoa(lostCount),
		slices.Max(earlierNumbers), newNumbers[0], strconv.Itoa(repeatedCount),
	}, nil
}

func (t *trial) restoreAndCheck(ctx context.Context, failure failure, coveredAppeals []*workload.Appeal) (lostCount int, err error) {
	var storedCount int
	if err := t.database.Pool.QueryRow(ctx, `SELECT count(*) FROM appeals`).Scan(&storedCount); err != nil {
		return 0, err
	}
	if err := t.destroyAndRestore(ctx, failure.losesBucket); err != nil {
		return 0, err
	}
	defects, err := workload.FindDefects(ctx, t.database, t.server.URL, coveredAppeals)
	if err != nil {
		return 0, err
	}
	if defects != (workload.Defects{}) {
		return 0, fmt.Errorf("the %d appeals that the backup covers have defects: %+v", len(coveredAppeals), defects)
	}
	err = t.database.Pool.QueryRow(ctx, `SELECT $1 - count(*) FROM appeals`, storedCount).Scan(&lostCount)
	return lostCount, err
}

// listRegistrationNos returns the numbers in ascending order.
func listRegistrationNos(appeals []*workload.Appeal) []string {
	numbers := make([]string, len(appeals))
	for index, appeal := range appeals {
		numbers[index] = appeal.RegistrationNo
	}
	slices.Sort(numbers)
	return numbers
}
