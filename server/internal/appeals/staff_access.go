package appeals

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// getStaffAppeal returns an appeal to the member's office or to one below it.
func (s *Service) getStaffAppeal(ctx context.Context, db database.Querier, member staff.Member, id uuid.UUID) (*Appeal, error) {
	if member.Role != staff.RoleOfficer {
		return nil, problem.ErrForbidden
	}
	appeal, err := getAppeal(ctx, db, id, s.clock.Now())
	if err != nil {
		return nil, err
	}
	isReadable, err := canReadAppeal(ctx, db, member, appeal)
	if err != nil {
		return nil, err
	}
	if !isReadable {
		return nil, problem.ErrNotFound
	}
	return appeal, nil
}

func canReadAppeal(ctx context.Context, db database.Querier, officer staff.Member, appeal *Appeal) (bool, error) {
	officeIDs, err := offices.ListAncestorIDs(ctx, db, appeal.OfficeID)
	return slices.Contains(officeIDs, officer.OfficeID), err
}

// runAsOfficer locks an appeal, checks the member's access, runs operation and records the
// audit action "appeal.<verb>", all in one transaction.
func (s *Service) runAsOfficer(
	ctx context.Context, member staff.Member, id uuid.UUID, verb string, operation func(pgx.Tx, *Appeal) error,
) error {
	err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM appeals WHERE id = $1 FOR NO KEY UPDATE`, id); err != nil {
			return err
		}
		appeal, err := s.getStaffAppeal(ctx, tx, member, id)
		if err != nil {
			return err
		}
		if err := operation(tx, appeal); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			At: s.clock.Now(), StaffID: member.ID, Action: audit.Action("appeal." + verb),
			TargetID: id.String(), TargetLabel: appeal.RegistrationNo,
		})
	})
	if err != nil {
		return fmt.Errorf("%s appeal %s: %w", verb, id, err)
	}
	return nil
}
