package appeals

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

// Assignee is an officer that an appeal can be assigned to.
type Assignee struct {
	ID         uuid.UUID
	Name       string
	OfficeName string
}

// ListAssignees returns the active officers who can read an appeal, those of its own office
// first, without its current assignee.
func (s *Service) ListAssignees(ctx context.Context, member staff.Member, id uuid.UUID) ([]Assignee, error) {
	appeal, err := s.getStaffAppeal(ctx, s.pool, member, id)
	if err != nil {
		return nil, err
	}
	assignees, err := listAssignees(ctx, s.pool, appeal.OfficeID)
	return slices.DeleteFunc(assignees, func(assignee Assignee) bool { return appeal.isAssignedTo(assignee.ID) }), err
}

// ReassignAppeal gives an appeal in review to another officer. The applicant is not notified.
func (s *Service) ReassignAppeal(ctx context.Context, member staff.Member, ref Ref, assigneeID uuid.UUID) error {
	return s.runAction(ctx, member, ref, ActionReassign, func(c *change) error {
		assignees, err := listAssignees(ctx, c.tx, c.appeal.OfficeID)
		if err != nil {
			return err
		}
		if !slices.ContainsFunc(assignees, func(assignee Assignee) bool { return assignee.ID == assigneeID }) {
			return ErrAssigneeNotAllowed
		}
		c.appeal.AssigneeID = &assigneeID
		return updateAppeal(ctx, c.tx, c.appeal, s.clock.Now())
	})
}

func listAssignees(ctx context.Context, db database.Querier, officeID uuid.UUID) ([]Assignee, error) {
	officeIDs, err := offices.ListAncestorIDs(ctx, db, officeID)
	if err != nil {
		return nil, err
	}
	rows, _ := db.Query(ctx, `
		SELECT s.id, coalesce(nullif(s.name, ''), s.email) AS name, o.name AS office_name
		FROM staff s JOIN offices o ON o.id = s.office_id
		WHERE s.office_id = ANY ($1) AND s.is_active
		ORDER BY array_position($1, s.office_id), 2`, officeIDs)
	assignees, err := pgx.CollectRows(rows, pgx.RowToStructByName[Assignee])
	if err != nil {
		return nil, fmt.Errorf("list assignees for office %s: %w", officeID, err)
	}
	return assignees, nil
}
