package accounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

const userColumns = "id, email, display_name, language, push_token, created_at"

// scanUser reads userColumns. A missing row is ErrAccountDeleted.
func scanUser(row pgx.Row) (openapi.User, error) {
	var user openapi.User
	err := row.Scan(&user.ID, &user.Email, &user.DisplayName, &user.Language, &user.PushToken, &user.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, ErrAccountDeleted
	}
	return user, err
}

// GetUser returns the profile, or ErrAccountDeleted.
func GetUser(ctx context.Context, db database.Querier, userID uuid.UUID) (openapi.User, error) {
	user, err := scanUser(db.QueryRow(ctx, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID))
	if err != nil {
		return user, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}

// QueueUserLock serialises a user's writes, which keeps repeats and quotas exact under
// parallel requests. It also orders them with the account's deletion.
func QueueUserLock(batch *pgx.Batch, userID uuid.UUID) {
	batch.Queue(`SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID).QueryRow(func(row pgx.Row) error {
		err := row.Scan()
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrAccountDeleted
		}
		return err
	})
}

// DeleteUser removes the profile and its pending code. The sessions lose their user_id,
// so each token gets ErrAccountDeleted until it would have expired.
func DeleteUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
		DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`, userID)
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) updateUser(ctx context.Context, userID uuid.UUID, update openapi.UserUpdate) (openapi.User, error) {
	if update.DisplayName != nil {
		displayName, err := normalizeDisplayName(*update.DisplayName)
		if err != nil {
			return openapi.User{}, err
		}
		if err := s.checkNameNotRefused(ctx, userID, displayName); err != nil {
			return openapi.User{}, err
		}
		update.DisplayName = &displayName
	}
	user, err := scanUser(s.pool.QueryRow(ctx, `
		UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language)
		WHERE id = $1 RETURNING `+userColumns, userID, update.DisplayName, update.Language))
	if err != nil {
		return user, fmt.Errorf("update user %s: %w", userID, err)
	}
	return user, nil
}

// setPushToken stores pushToken, or removes it when nil. A token identifies a phone,
// so the account that used that phone before loses it.
func (s *Service) setPushToken(ctx context.Context, userID uuid.UUID, pushToken *string) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE users SET push_token = CASE WHEN id = $1 THEN $2 END
		WHERE id = $1 OR push_token = $2`, userID, pushToken)
	if err != nil {
		return fmt.Errorf("set push token of user %s: %w", userID, err)
	}
	return nil
}
