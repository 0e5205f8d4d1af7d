package faults

import (
	"context"
	"sync/atomic"

	"otklik/server/bench/harness"
)

// replica is a server process that is killed and restarted.
type replica struct {
	startServer func() (*harness.Server, error)
	// server is nil during an outage.
	server atomic.Pointer[harness.Server]
}

func (r *replica) killServer() {
	if server := r.server.Swap(nil); server != nil {
		server.Close()
	}
}

func (r *replica) startOutage(context.Context) error {
	r.killServer()
	return nil
}

// endOutage retries as a process manager would: a replica does not start without its database.
func (r *replica) endOutage(ctx context.Context) error {
	return harness.RetryUntilSuccess(ctx, func() error {
		server, err := r.startServer()
		r.server.Store(server)
		return err
	})
}
