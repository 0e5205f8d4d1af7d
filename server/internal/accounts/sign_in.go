package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
)

// CreateSession signs in the owner of email, which must be normalised and verified.
// It creates the account on the first sign-in. A nil language keeps the account's own.
func (s *Service) CreateSession(ctx context.Context, email string, language *openapi.Language) (openapi.Session, error) {
	sessionID := uuid.New()
	token, err := s.signToken(sessionID)
	if err != nil {
		return openapi.Session{}, err
	}
	initialLanguage := resolveLanguage(language)
	user, err := scanUser(s.pool.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO users (id, email, display_name, language, created_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (email) DO UPDATE SET language = coalesce($6, users.language)
			RETURNING `+userColumns+`
		), new_session AS (
			INSERT INTO sessions (id, user_id, last_used_at) SELECT $7, id, $5 FROM account
		)
		SELECT `+userColumns+` FROM account`,
		uuid.New(), email, generateDisplayName(initialLanguage), initialLanguage, s.clock.Now(), language, sessionID))
	if err != nil {
		return openapi.Session{}, fmt.Errorf("create session: %w", err)
	}
	return openapi.Session{Token: token, User: user}, nil
}

func resolveLanguage(language *openapi.Language) openapi.Language {
	if language == nil {
		return openapi.LanguageRu
	}
	return *language
}
