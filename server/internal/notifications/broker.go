package notifications

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// listenerIdleTimeout is the silence after which the connection is pinged: a connection
	// that a firewall dropped reports no error by itself.
	listenerIdleTimeout  = 10 * time.Second
	brokerQueryTimeout   = 10 * time.Second
	sessionCheckInterval = 3 * time.Second
	// listenerApplicationName identifies the connection in pg_stat_activity.
	listenerApplicationName = "otklik-listener"
)

// Broker passes PostgreSQL notifications to this replica's streams. It holds one connection
// outside the pool; a stream holds none.
type Broker struct {
	pool     *pgxpool.Pool
	logger   *slog.Logger
	registry *streamRegistry
}

// NewBroker returns a broker that delivers nothing until Run is called.
func NewBroker(pool *pgxpool.Pool, logger *slog.Logger) *Broker {
	return &Broker{pool: pool, logger: logger, registry: newStreamRegistry()}
}

// Run delivers invalidations, and closes the streams of ended sessions, until ctx is done.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.repeatTask(ctx, reconnectDelay, b.listenForInvalidations) })
	group.Go(func() { b.repeatTask(ctx, sessionCheckInterval, b.closeEndedSessionStreams) })
	group.Wait()
}

func (b *Broker) repeatTask(ctx context.Context, delay time.Duration, task func(context.Context) error) {
	for ctx.Err() == nil {
		if err := task(ctx); err != nil && ctx.Err() == nil {
			b.logger.WarnContext(ctx, "event broker task failed", "error", err)
		}
		waitForDelay(ctx, delay)
	}
}

// listenForInvalidations returns when the connection fails or ctx is done.
func (b *Broker) listenForInvalidations(ctx context.Context) error {
	connConfig := b.pool.Config().ConnConfig
	connConfig.RuntimeParams["application_name"] = listenerApplicationName
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer conn.Close(ctx)
	listenCtx, cancel := context.WithTimeout(ctx, brokerQueryTimeout)
	defer cancel()
	if _, err := conn.Exec(listenCtx, "LISTEN "+invalidationChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", invalidationChannel, err)
	}
	// Any stream may have missed a change while no connection was listening.
	for _, open := range b.registry.listStreams() {
		open.invalidate()
	}
	for {
		if err := b.forwardNextInvalidation(ctx, conn); err != nil {
			return fmt.Errorf("wait on %s: %w", invalidationChannel, err)
		}
	}
}

func (b *Broker) forwardNextInvalidation(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) && ctx.Err() == nil {
		pingCtx, cancelPing := context.WithTimeout(ctx, brokerQueryTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	userID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse payload: %w", err)
	}
	b.registry.invalidateUser(userID)
	return nil
}

func (b *Broker) closeEndedSessionStreams(ctx context.Context) error {
	streams := b.registry.listStreams()
	if len(streams) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(streams))
	for index, open := range streams {
		sessionIDs[index] = open.sessionID
	}
	ctx, cancel := context.WithTimeout(ctx, brokerQueryTimeout)
	defer cancel()
	rows, _ := b.pool.Query(ctx, `
		SELECT ordinality - 1 FROM unnest($1::uuid[]) WITH ORDINALITY AS stream (session_id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = stream.session_id AND user_id IS NOT NULL)`, sessionIDs)
	endedIndexes, err := pgx.CollectRows(rows, pgx.RowTo[int])
	if err != nil {
		return fmt.Errorf("check the sessions of %d streams: %w", len(streams), err)
	}
	for _, index := range endedIndexes {
		streams[index].cancel()
	}
	return nil
}
