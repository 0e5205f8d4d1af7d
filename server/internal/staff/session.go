package staff

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const (
	// SessionIdleTimeout is how long a session lasts after its last request.
	SessionIdleTimeout = 30 * time.Minute
	// SessionMaxAge is how long a session lasts after sign-in, however it is used.
	SessionMaxAge = 12 * time.Hour
)

// ErrSessionExpired means that a session has timed out or was ended.
var ErrSessionExpired = errors.New("staff session expired")

// CreateSession signs in the active member with a normalised address, which the caller
// has verified. It returns the session's id, or problem.ErrNotFound.
func (s *Service) CreateSession(ctx context.Context, email string) (uuid.UUID, error) {
	sessionID, now := uuid.New(), s.clock.Now()
	err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		// The row lock makes a concurrent DisableMember see, and end, this session.
		member, err := database.FindRow[Member](ctx, tx,
			selectMembersSQL+`WHERE staff.email = $1 AND staff.is_active FOR SHARE OF staff`, email)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `INSERT INTO staff_sessions (id, staff_id, created_at, expires_at) VALUES ($1, $2, $3, $4)`,
			sessionID, member.ID, now, now.Add(SessionIdleTimeout))
		if err != nil {
			return fmt.Errorf("create session of staff member %s: %w", member.ID, err)
		}
		return s.recordAction(ctx, tx, member.ID, actionSignIn, member)
	})
	return sessionID, err
}

// RefreshSession restarts a session's idle timeout and returns its member, or ErrSessionExpired.
func (s *Service) RefreshSession(ctx context.Context, sessionID uuid.UUID) (Member, error) {
	now := s.clock.Now()
	member, err := database.FindRow[Member](ctx, s.pool, `
		WITH session AS (
			UPDATE staff_sessions SET expires_at = least($3, created_at + $4::interval)
			WHERE id = $1 AND expires_at > $2
			RETURNING staff_id
		)`+selectMembersSQL+`WHERE staff.id = (SELECT staff_id FROM session) AND staff.is_active`,
		sessionID, now, now.Add(SessionIdleTimeout), SessionMaxAge)
	if errors.Is(err, problem.ErrNotFound) {
		return Member{}, ErrSessionExpired
	}
	return member, err
}

// DeleteSession ends a session. It succeeds if there is none.
func (s *Service) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM staff_sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("delete staff session: %w", err)
	}
	return nil
}

// DeleteExpiredSessions is a scheduled job.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM staff_sessions WHERE expires_at <= $1`, s.clock.Now()); err != nil {
		return fmt.Errorf("delete expired staff sessions: %w", err)
	}
	return nil
}
