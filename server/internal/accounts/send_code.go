package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/mail"
)

const revokeTimeout = 5 * time.Second

// CodeRequest asks for a sign-in code.
type CodeRequest struct {
	Audience Audience
	// Email is the address as it was typed.
	Email    string
	Language openapi.Language
	ClientIP string
	// SkipDelivery stores and counts the code without mailing it,
	// so that an address that may not sign in gets the same answers as one that may.
	SkipDelivery bool
}

// SendCode replaces the address's code with a new one, and mails it.
func (s *Service) SendCode(ctx context.Context, request CodeRequest) error {
	owner, err := newCodeOwner(request.Audience, request.Email)
	if err != nil {
		return err
	}
	if err := s.consumeIPLimit(ctx, request.ClientIP); err != nil {
		return err
	}
	code := generateDigits()
	// A refusal rolls back, so the previous code stays valid.
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		if err := s.storeCode(ctx, tx, owner, code); err != nil {
			return err
		}
		return s.consumeAddressLimits(ctx, tx, owner)
	})
	if err != nil || request.SkipDelivery {
		return err
	}
	return s.deliverCode(ctx, owner, code, request.Language)
}

func (s *Service) storeCode(ctx context.Context, tx pgx.Tx, owner codeOwner, code string) error {
	now := s.clock.Now()
	result, err := tx.Exec(ctx, `
		INSERT INTO sign_in_codes (email, audience, code_hash, issued_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email, audience) DO UPDATE SET code_hash = $3, issued_at = $4, attempt_count = 0
		WHERE sign_in_codes.issued_at <= $5`,
		owner.email, owner.audience, s.hashCode(owner, code), now, now.Add(-resendDelay))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	if result.RowsAffected() == 1 {
		return nil
	}
	// ON CONFLICT has locked the row, so it still exists.
	var issuedAt time.Time
	err = tx.QueryRow(ctx, `SELECT issued_at FROM sign_in_codes WHERE email = $1 AND audience = $2`,
		owner.email, owner.audience).Scan(&issuedAt)
	if err != nil {
		return fmt.Errorf("read previous sign-in code: %w", err)
	}
	return ErrCodeAlreadySent.WithRetryAfter(issuedAt.Add(resendDelay).Sub(now))
}

func (s *Service) deliverCode(ctx context.Context, owner codeOwner, code string, language openapi.Language) error {
	// A client that disconnects retries into code_already_sent, so its code must still go out.
	// The mailer has its own timeout.
	ctx = context.WithoutCancel(ctx)
	sendErr := s.mailer.Send(ctx, buildCodeMessage(owner, code, language))
	if sendErr == nil {
		return nil
	}
	if err := s.revokeCode(ctx, owner, code); err != nil {
		return errors.Join(sendErr, err)
	}
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return errInvalidEmail
	}
	return fmt.Errorf("%w: %w", ErrMailUnavailable, sendErr)
}

// revokeCode undoes an undelivered code, so that a mail outage neither delays nor locks out anyone.
// A code with attempts stays counted; otherwise those attempts would bypass the limit.
func (s *Service) revokeCode(ctx context.Context, owner codeOwner, code string) error {
	ctx, cancel := context.WithTimeout(ctx, revokeTimeout)
	defer cancel()
	_, err := s.pool.Exec(ctx, `
		WITH revoked AS (
			DELETE FROM sign_in_codes
			WHERE email = $1 AND audience = $2 AND code_hash = $3 AND attempt_count = 0
			RETURNING 1
		)
		UPDATE rate_limits SET request_count = request_count - 1
		WHERE key_hash = ANY ($4) AND EXISTS (SELECT FROM revoked)`,
		owner.email, owner.audience, s.hashCode(owner, code), s.listAddressLimitKeys(owner))
	if err != nil {
		return fmt.Errorf("revoke undelivered sign-in code: %w", err)
	}
	return nil
}
