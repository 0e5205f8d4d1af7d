package accounts

import (
	"context"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const minDisplayNameLength = 2

// generateDisplayName returns a name that reveals nothing of the person.
func generateDisplayName(language openapi.Language) string {
	noun := "Участник"
	if language == openapi.LanguageEn {
		noun = "Player"
	}
	return noun + " " + generateDigits()
}

// ResetDisplayName replaces the user's display name with a generated one, and returns it.
func ResetDisplayName(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (string, error) {
	user, err := GetUser(ctx, tx, userID)
	if err != nil {
		return "", err
	}
	displayName := generateDisplayName(user.Language)
	if _, err := tx.Exec(ctx, `UPDATE users SET display_name = $2 WHERE id = $1`, userID, displayName); err != nil {
		return "", fmt.Errorf("reset display name of user %s: %w", userID, err)
	}
	return displayName, nil
}

// normalizeDisplayName refuses a name that is invisible, or that would reorder the text around it.
func normalizeDisplayName(typedName string) (string, error) {
	name := text.CollapseSpaces(typedName)
	if utf8.RuneCountInString(name) < minDisplayNameLength {
		return "", problem.NewFieldError("displayName", problem.FieldTooShort)
	}
	isControl := func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Bidi_Control) }
	isVisible := func(character rune) bool { return unicode.In(character, unicode.L, unicode.N, unicode.P, unicode.S) }
	if strings.ContainsFunc(name, isControl) || !strings.ContainsFunc(name, isVisible) {
		return "", problem.NewFieldError("displayName", problem.FieldInvalid)
	}
	return name, nil
}
