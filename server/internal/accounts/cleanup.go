package accounts

import (
	"context"
	"fmt"
)

// DeleteExpiredCodes removes the sign-in codes and the rate-limit windows that have ended.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	now := s.clock.Now()
	_, err := s.pool.Exec(ctx, `
		WITH deleted_codes AS (
			DELETE FROM sign_in_codes WHERE (email, audience) IN (
				SELECT email, audience FROM sign_in_codes WHERE issued_at <= $1 FOR UPDATE SKIP LOCKED)
		)
		DELETE FROM rate_limits WHERE key_hash IN (
			SELECT key_hash FROM rate_limits WHERE window_ends_at <= $2 FOR UPDATE SKIP LOCKED)`,
		now.Add(-codeLifetime), now)
	if err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	return nil
}

// DeleteExpiredSessions removes the sessions that have been unused for their whole lifetime.
// It scans the table: an index on last_used_at would make each extension a non-HOT update.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE last_used_at <= $1 FOR UPDATE SKIP LOCKED)`,
		s.clock.Now().Add(-sessionLifetime))
	if err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
