package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"otklik/server/internal/platform/problem"
)

const (
	// lastUsedPrecision lets most requests skip the update of last_used_at.
	lastUsedPrecision = time.Hour
	// sessionLifetime is at least 180 days from the true last use.
	sessionLifetime = 180*24*time.Hour + lastUsedPrecision
)

type session struct {
	id     uuid.UUID
	userID uuid.UUID
}

func (s *Service) authenticateToken(ctx context.Context, token string) (session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return session{}, problem.ErrUnauthorized
	}
	now := s.clock.Now()
	var userID pgtype.UUID
	var lastUsedAt time.Time
	err = s.pool.QueryRow(ctx, `SELECT user_id, last_used_at FROM sessions WHERE id = $1 AND last_used_at > $2`,
		sessionID, now.Add(-sessionLifetime)).Scan(&userID, &lastUsedAt)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return session{}, problem.ErrUnauthorized
	case err != nil:
		return session{}, fmt.Errorf("read session: %w", err)
	case !userID.Valid:
		return session{}, ErrAccountDeleted
	}
	if now.Sub(lastUsedAt) >= lastUsedPrecision {
		if _, err := s.pool.Exec(ctx, `UPDATE sessions SET last_used_at = $2 WHERE id = $1`, sessionID, now); err != nil {
			return session{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return session{id: sessionID, userID: userID.Bytes}, nil
}

func (s *Service) deleteSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// deleteUserSessions also removes the push token, which may be that of a lost phone.
func (s *Service) deleteUserSessions(ctx context.Context, userID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (DELETE FROM sessions WHERE user_id = $1)
		UPDATE users SET push_token = NULL WHERE id = $1`, userID)
	if err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return nil
}
