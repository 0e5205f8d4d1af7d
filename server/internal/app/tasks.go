package app

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	jobTimeout         = time.Hour
	workerRestartDelay = time.Second
)

// job runs on a cron schedule, in UTC, on every replica. It must claim its rows with SKIP LOCKED.
type job struct {
	name     string
	schedule string
	run      func(ctx context.Context) error
}

// worker runs until its context is cancelled. It is restarted when it returns earlier.
type worker struct {
	name string
	run  func(ctx context.Context) error
}

// RunJob runs the named job once, outside its schedule.
func (s *Server) RunJob(ctx context.Context, name string) error {
	for _, job := range listJobs(s.Services) {
		if job.name == name {
			return job.run(ctx)
		}
	}
	return fmt.Errorf("no job is named %q", name)
}

// runScheduler runs the jobs until ctx is cancelled, and then waits for those in progress.
func (s *Server) runScheduler(ctx context.Context) error {
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range listJobs(s.Services) {
		_, err := scheduler.AddFunc(job.schedule, func() {
			jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
			defer cancel()
			s.runTask(jobCtx, job.name, job.run)
		})
		if err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.name, job.schedule, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (s *Server) runWorker(ctx context.Context, worker worker) {
	for ctx.Err() == nil {
		s.runTask(ctx, worker.name, worker.run)
		select {
		case <-ctx.Done():
		case <-time.After(workerRestartDelay):
		}
	}
}

// runTask reports an error or a panic of run, other than the result of a shutdown.
func (s *Server) runTask(ctx context.Context, name string, run func(ctx context.Context) error) {
	var err error
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
		if err != nil && !errors.Is(ctx.Err(), context.Canceled) {
			s.metrics.taskFailures.WithLabelValues(name).Inc()
			s.logger.ErrorContext(ctx, "task failed", "task", name, "error", err)
		}
	}()
	err = run(ctx)
}
