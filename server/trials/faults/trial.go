package faults

import (
	"context"
	"fmt"
	"net/http/httptest"
	"strings"

	"otklik/server/bench/harness"
	"otklik/server/trials/workload"
)

type options struct {
	appealCount        int
	filesPerAppeal     int
	seed               uint64
	removesIdempotency bool
}

// removeIdempotencySQL discards the client's id, so the server cannot recognise a repeat.
const removeIdempotencySQL = `
	CREATE FUNCTION replace_id() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN NEW.id = gen_random_uuid(); RETURN NEW; END';
	CREATE TRIGGER replace_id BEFORE INSERT ON appeals FOR EACH ROW EXECUTE FUNCTION replace_id()`

// runTrial files appeals under faults, lets the mail queue drain, and checks the result.
func (d *deployment) runTrial(ctx context.Context, options options) (result report, err error) {
	result.options = options
	if options.removesIdempotency {
		if _, err := d.database.Pool.Exec(ctx, removeIdempotencySQL); err != nil {
			return result, fmt.Errorf("remove idempotency: %w", err)
		}
	}
	appeals, err := workload.GenerateAppeals(ctx, d.database, options.appealCount, options.filesPerAppeal)
	if err != nil {
		return result, err
	}
	balancer := newBalancer(d.replicas)
	balancerServer := httptest.NewServer(balancer)
	defer balancerServer.Close()
	if result.faultCounts, err = d.submitAppeals(ctx, balancerServer.URL, appeals, options.seed); err != nil {
		return result, err
	}
	result.outcomeCounts = balancer.getOutcomeCounts()
	if result.Defects, err = workload.FindDefects(ctx, d.database, d.replicas[0].server.Load().URL, appeals); err != nil {
		return result, err
	}
	if err := d.waitForEmptyMailQueue(ctx); err != nil {
		return result, err
	}
	for _, appeal := range appeals {
		switch messageCount := d.countMessages(appeal); {
		case messageCount == 0:
			result.undeliveredMailCount++
		case messageCount > 1:
			result.repeatedMailCount++
		}
	}
	return result, nil
}

func (d *deployment) waitForEmptyMailQueue(ctx context.Context) error {
	return harness.RetryUntilSuccess(ctx, func() error {
		var rowCount int
		if err := d.database.Pool.QueryRow(ctx, `SELECT count(*) FROM mail_queue`).Scan(&rowCount); err != nil || rowCount == 0 {
			return err
		}
		return fmt.Errorf("mail_queue has %d rows", rowCount)
	})
}

func (d *deployment) countMessages(appeal *workload.Appeal) (messageCount int) {
	for _, message := range d.smtp.ListMessages(appeal.Session.User.Email) {
		if strings.Contains(message.Subject, appeal.RegistrationNo) {
			messageCount++
		}
	}
	return messageCount
}
