package accounts

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// VerifyCode consumes the address's code, and returns the normalised address.
// It fails with ErrCodeIncorrect, or with ErrCodeExpired when no usable code exists.
func (s *Service) VerifyCode(ctx context.Context, audience Audience, typedEmail, code string) (string, error) {
	owner, err := newCodeOwner(audience, typedEmail)
	if err != nil {
		return "", err
	}
	codeHash, err := s.countAttempt(ctx, owner)
	if err != nil {
		return "", err
	}
	if !hmac.Equal(codeHash, s.hashCode(owner, code)) {
		return "", ErrCodeIncorrect
	}
	if err := s.consumeCode(ctx, owner, codeHash); err != nil {
		return "", err
	}
	return owner.email, nil
}

// countAttempt commits the attempt before the comparison, so parallel guesses all count.
func (s *Service) countAttempt(ctx context.Context, owner codeOwner) ([]byte, error) {
	var codeHash []byte
	err := s.pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND audience = $2 AND attempt_count < $3 AND issued_at > $4
		RETURNING code_hash`,
		owner.email, owner.audience, maxCodeAttempts, s.clock.Now().Add(-codeLifetime)).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrCodeExpired
	}
	if err != nil {
		return nil, fmt.Errorf("count sign-in attempt: %w", err)
	}
	return codeHash, nil
}

// consumeCode succeeds for only one of several parallel requests with the right code.
func (s *Service) consumeCode(ctx context.Context, owner codeOwner, codeHash []byte) error {
	var isConsumed bool
	err := s.pool.QueryRow(ctx, `
		WITH consumed AS (
			DELETE FROM sign_in_codes WHERE email = $1 AND audience = $2 AND code_hash = $3 RETURNING 1
		), reset_limits AS (
			DELETE FROM rate_limits WHERE key_hash = ANY ($4) AND EXISTS (SELECT FROM consumed)
		)
		SELECT EXISTS (SELECT FROM consumed)`,
		owner.email, owner.audience, codeHash, s.listAddressLimitKeys(owner)).Scan(&isConsumed)
	if err != nil {
		return fmt.Errorf("consume sign-in code: %w", err)
	}
	if !isConsumed {
		return ErrCodeExpired
	}
	return nil
}
