package staff

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// ErrLastAdmin refuses a change that would leave no active admin.
var ErrLastAdmin = problem.New(http.StatusUnprocessableEntity, "last_admin")

// CreateMember adds an active member. actorID is uuid.Nil when the command line acts.
func (s *Service) CreateMember(ctx context.Context, actorID uuid.UUID, email string, profile Profile) (Member, error) {
	validator := validateProfile(profile)
	email, err := text.NormalizeEmail(email)
	validator.CheckField("email", err == nil, problem.FieldInvalid)
	if err := validator.Err(); err != nil {
		return Member{}, err
	}
	member := Member{ID: uuid.New(), Email: email}
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		if err := s.saveProfile(ctx, tx, member, profile); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, actorID, actionCreate, member)
	})
	if err != nil {
		return Member{}, err
	}
	return s.GetMember(ctx, member.ID)
}

// UpdateProfile changes a member's name, role and office, with effect on their next request.
func (s *Service) UpdateProfile(ctx context.Context, actorID, memberID uuid.UUID, profile Profile) error {
	if err := validateProfile(profile).Err(); err != nil {
		return err
	}
	return s.changeMember(ctx, actorID, memberID, actionUpdate, func(tx pgx.Tx, member Member) error {
		return s.saveProfile(ctx, tx, member, profile)
	})
}

// DisableMember ends a member's sessions and refuses new ones.
func (s *Service) DisableMember(ctx context.Context, actorID, memberID uuid.UUID) error {
	return s.changeMember(ctx, actorID, memberID, actionDisable, func(tx pgx.Tx, _ Member) error {
		_, err := tx.Exec(ctx, `
			WITH ended AS (DELETE FROM staff_sessions WHERE staff_id = $1)
			UPDATE staff SET is_active = false WHERE id = $1`, memberID)
		return err
	})
}

// EnableMember lets a disabled member sign in again.
func (s *Service) EnableMember(ctx context.Context, actorID, memberID uuid.UUID) error {
	return s.changeMember(ctx, actorID, memberID, actionEnable, func(tx pgx.Tx, _ Member) error {
		_, err := tx.Exec(ctx, `UPDATE staff SET is_active = true WHERE id = $1`, memberID)
		return err
	})
}

// changeMember runs write and records it, unless it removes the last active admin.
func (s *Service) changeMember(
	ctx context.Context, actorID, memberID uuid.UUID, action audit.Action, write func(pgx.Tx, Member) error,
) error {
	err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		// Changes are serialised, so that two admins cannot disable each other at once.
		if _, err := tx.Exec(ctx, `LOCK TABLE staff IN SHARE ROW EXCLUSIVE MODE`); err != nil {
			return err
		}
		member, err := database.FindRow[Member](ctx, tx, selectMembersSQL+`WHERE staff.id = $1 FOR NO KEY UPDATE OF staff`, memberID)
		if err != nil {
			return err
		}
		if err := write(tx, member); err != nil {
			return err
		}
		var hasAdmin bool
		err = tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM staff WHERE role = 'admin' AND is_active)`).Scan(&hasAdmin)
		if err != nil {
			return err
		}
		if member.Role == RoleAdmin && !hasAdmin {
			return ErrLastAdmin
		}
		return s.recordAction(ctx, tx, actorID, action, member)
	})
	if err != nil {
		return fmt.Errorf("apply %s to member %s: %w", action, memberID, err)
	}
	return nil
}
