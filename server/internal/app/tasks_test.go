package app

import (
	"context"
	"log/slog"
	"testing"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/require"
)

func TestListJobs_EachSchedule_IsValid(t *testing.T) {
	t.Parallel()
	for _, job := range listJobs(Services{}) {
		_, err := cron.ParseStandard(job.schedule)
		require.NoError(t, err, job.name)
	}
}

func TestRunWorker_WorkerPanics_RestartsIt(t *testing.T) {
	t.Parallel()
	server := &Server{logger: slog.New(slog.DiscardHandler), metrics: newMetrics(nil, Services{})}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	runCount := 0

	server.runWorker(ctx, worker{"test", func(context.Context) error {
		runCount++
		if runCount == 1 {
			panic("first run")
		}
		cancel()
		return nil
	}})

	require.Equal(t, 2, runCount)
}
