// Package accounts signs people in by e-mail code, and keeps their profiles and sessions.
package accounts

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/problem"
)

// The refusals of sign-in and authentication.
var (
	ErrCodeAlreadySent = problem.New(http.StatusTooManyRequests, "code_already_sent")
	ErrCodeIncorrect   = problem.New(http.StatusUnprocessableEntity, "code_incorrect")
	ErrCodeExpired     = problem.New(http.StatusUnprocessableEntity, "code_expired")
	ErrMailUnavailable = problem.New(http.StatusServiceUnavailable, "mail_unavailable")
	ErrAccountDeleted  = problem.New(http.StatusUnauthorized, "account_deleted")

	errInvalidEmail = problem.NewFieldError("email", problem.FieldInvalid)
)

// Service holds the rules and the SQL of accounts.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	mailer   mail.Mailer
	tokenKey []byte
	hashKey  []byte
	ipLimit  rateLimit
}

// NewService returns the accounts service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer mail.Mailer, settings config.Application) *Service {
	return &Service{
		pool:     pool,
		clock:    clock,
		mailer:   mailer,
		tokenKey: settings.SecretKey.DeriveKey("session token"),
		hashKey:  settings.SecretKey.DeriveKey("sign-in hash"),
		ipLimit:  rateLimit{name: "ip", maxCount: int(settings.SignInCodesPerIP), window: ipLimitWindow},
	}
}
