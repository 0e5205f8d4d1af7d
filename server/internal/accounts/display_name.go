package accounts

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	minDisplayNameLength = 2
	blankBraillePattern  = '\u2800'
)

// ErrDisplayNameRefused refuses a name that an editor has reset on this account.
var ErrDisplayNameRefused = problem.New(http.StatusUnprocessableEntity, "display_name_refused")

// stackedMarksPattern matches enough combining marks to draw over the next row of a list.
var stackedMarksPattern = regexp.MustCompile(`\p{Mn}{4}`)

// generateDisplayName returns a name that reveals nothing of the person.
func generateDisplayName(language openapi.Language) string {
	noun := "Участник"
	if language == openapi.LanguageEn {
		noun = "Player"
	}
	return noun + " " + generateDigits()
}

// ResetDisplayName replaces the user's display name with a generated one, and returns it.
// The user cannot choose the replaced name again.
func ResetDisplayName(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (string, error) {
	user, err := GetUser(ctx, tx, userID)
	if err != nil {
		return "", err
	}
	displayName := generateDisplayName(user.Language)
	_, err = tx.Exec(ctx, `UPDATE users SET display_name = $2, refused_names = array_append(refused_names, $3) WHERE id = $1`,
		userID, displayName, foldDisplayName(user.DisplayName))
	if err != nil {
		return "", fmt.Errorf("reset display name of user %s: %w", userID, err)
	}
	return displayName, nil
}

// normalizeDisplayName refuses a name that is invisible, or that would reorder or cover the text around it.
func normalizeDisplayName(typedName string) (string, error) {
	name := text.CollapseSpaces(typedName)
	if utf8.RuneCountInString(name) < minDisplayNameLength {
		return "", problem.NewFieldError("displayName", problem.FieldTooShort)
	}
	isControl := func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Bidi_Control) }
	if strings.ContainsFunc(name, isControl) || !strings.ContainsFunc(name, isVisibleCharacter) || stackedMarksPattern.MatchString(name) {
		return "", problem.NewFieldError("displayName", problem.FieldInvalid)
	}
	return name, nil
}

func isVisibleCharacter(character rune) bool {
	return unicode.In(character, unicode.L, unicode.N, unicode.P, unicode.S) &&
		!unicode.Is(unicode.Other_Default_Ignorable_Code_Point, character) && character != blankBraillePattern
}

// foldDisplayName makes names equal if they differ only in case, spaces or invisible characters.
func foldDisplayName(name string) string {
	return strings.Map(func(character rune) rune {
		if !isVisibleCharacter(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, name)
}

func (s *Service) checkNameNotRefused(ctx context.Context, userID uuid.UUID, name string) error {
	var isRefused bool
	err := s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE id = $1 AND $2 = ANY (refused_names))`,
		userID, foldDisplayName(name)).Scan(&isRefused)
	if err != nil {
		return fmt.Errorf("read refused names of user %s: %w", userID, err)
	}
	if isRefused {
		return ErrDisplayNameRefused
	}
	return nil
}
