package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// listenerIdleTimeout is the silence after which the connection is pinged: a connection
	// that a firewall dropped reports no error by itself.
	listenerIdleTimeout  = 10 * time.Second
	queryTimeout         = 10 * time.Second
	sessionCheckInterval = 3 * time.Second
	// listenerApplicationName identifies the connection in pg_stat_activity.
	listenerApplicationName = "otklik-listener"
)

// ListenForInvalidations passes PostgreSQL notifications to this replica's streams, on one
// connection outside the pool. It returns when that connection fails or ctx is done.
func (s *Service) ListenForInvalidations(ctx context.Context) error {
	connConfig := s.pool.Config().ConnConfig
	connConfig.RuntimeParams["application_name"] = listenerApplicationName
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer conn.Close(ctx)
	listenCtx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if _, err := conn.Exec(listenCtx, "LISTEN "+invalidationChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", invalidationChannel, err)
	}
	// Any stream may have missed a change while no connection was listening.
	for _, open := range s.registry.listStreams() {
		open.invalidate()
	}
	for {
		if err := s.forwardNextInvalidation(ctx, conn); err != nil {
			return fmt.Errorf("wait on %s: %w", invalidationChannel, err)
		}
	}
}

func (s *Service) forwardNextInvalidation(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) && ctx.Err() == nil {
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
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
	s.registry.invalidateUser(userID)
	return nil
}

// WatchSessions closes the streams of ended sessions, until ctx is done or the database fails.
func (s *Service) WatchSessions(ctx context.Context) error {
	for ctx.Err() == nil {
		if err := s.closeEndedSessionStreams(ctx); err != nil {
			return err
		}
		waitForDelay(ctx, sessionCheckInterval)
	}
	return nil
}

func (s *Service) closeEndedSessionStreams(ctx context.Context) error {
	streams := s.registry.listStreams()
	if len(streams) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(streams))
	for index, open := range streams {
		sessionIDs[index] = open.sessionID
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, _ := s.pool.Query(ctx, `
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
