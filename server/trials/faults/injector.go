package faults

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"golang.org/x/sync/errgroup"

	"otklik/server/trials/workload"
)

const (
	appealsPerFault   = 25
	maxOutageDuration = 500 * time.Millisecond
)

// submitAppeals files appeals at origin, and starts an outage after every appealsPerFault of them.
// Progress, not time, drives the faults, so a seed gives the same ones on any machine. Each round
// has every fault once, in a random order. Outages of different targets can overlap.
func (d *deployment) submitAppeals(
	ctx context.Context, origin string, appeals []*workload.Appeal, seed uint64,
) (faultCounts map[string]int, err error) {
	random, faultCounts := rand.New(rand.NewPCG(seed, 0)), map[string]int{}
	outages, ctx := errgroup.WithContext(ctx)
	clients, clientCtx := errgroup.WithContext(ctx)
	clients.SetLimit(workload.ClientCount)
	outageDurations := make([]chan time.Duration, len(d.faults))
	for index, fault := range d.faults {
		outageDurations[index] = make(chan time.Duration)
		outages.Go(func() error { return fault.runOutages(ctx, outageDurations[index]) })
	}
	var round []int
	for index := 0; index < len(appeals) && clientCtx.Err() == nil; index++ {
		clients.Go(func() error { return appeals[index].Submit(clientCtx, origin) })
		if index == 0 || index%appealsPerFault != 0 {
			continue
		}
		if len(round) == 0 {
			round = random.Perm(len(d.faults))
		}
		select {
		case outageDurations[round[0]] <- time.Duration(random.Int64N(int64(maxOutageDuration))):
			faultCounts[d.faults[round[0]].name]++
		case <-ctx.Done():
		}
		round = round[1:]
	}
	for _, durations := range outageDurations {
		close(durations)
	}
	outages.Go(clients.Wait)
	return faultCounts, outages.Wait()
}

func (f fault) runOutages(ctx context.Context, durations <-chan time.Duration) error {
	for duration := range durations {
		if err := f.target.startOutage(ctx); err != nil {
			return fmt.Errorf("start outage %q: %w", f.name, err)
		}
		time.Sleep(duration)
		if err := f.target.endOutage(ctx); err != nil {
			return fmt.Errorf("end outage %q: %w", f.name, err)
		}
	}
	return nil
}
