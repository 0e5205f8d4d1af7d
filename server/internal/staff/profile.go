package staff

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const maxNameLength = 200

// Profile is the part of a Member that can be changed. The address cannot: it is the
// member's identity in the audit log.
type Profile struct {
	Name string
	Role Role
	// OfficeID is required for an officer, and ignored for the other roles.
	OfficeID uuid.UUID
}

func (s *Service) saveProfile(ctx context.Context, tx pgx.Tx, member Member, profile Profile) error {
	name := text.CollapseSpaces(profile.Name)
	officeID := uuid.NullUUID{UUID: profile.OfficeID, Valid: profile.Role == RoleOfficer}
	_, err := tx.Exec(ctx, `
		INSERT INTO staff (id, email, name, role, office_id, search_text, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE SET name = $3, role = $4, office_id = $5, search_text = $6`,
		member.ID, member.Email, name, profile.Role, officeID, text.FoldForSearch(name+" "+member.Email), s.clock.Now())
	switch {
	case database.IsUniqueViolation(err):
		return problem.NewFieldError("email", problem.FieldTaken)
	case database.IsForeignKeyViolation(err):
		return problem.NewFieldError("office", problem.FieldInvalid)
	case err != nil:
		return fmt.Errorf("save staff member %s: %w", member.ID, err)
	}
	return nil
}

func validateProfile(profile Profile) *text.Validator {
	validator := &text.Validator{}
	validator.CheckText("name", profile.Name, 0, maxNameLength)
	validator.CheckField("role", slices.Contains(Roles, profile.Role), problem.FieldInvalid)
	validator.CheckField("office", profile.Role != RoleOfficer || profile.OfficeID != uuid.Nil, problem.FieldRequired)
	return validator
}
