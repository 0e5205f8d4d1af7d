package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
)

const selectMembersSQL = `
	SELECT staff.id, staff.email, staff.name, staff.role, staff.is_active,
	       coalesce(staff.office_id, '00000000-0000-0000-0000-000000000000') AS office_id,
	       coalesce(offices.name, '') AS office_name, coalesce(offices.time_zone, '') AS time_zone
	FROM staff LEFT JOIN offices ON offices.id = staff.office_id `

// Filter selects members. A zero field matches every member.
type Filter struct {
	// Query is words of the name or address, in any order.
	Query    string
	Role     Role
	OfficeID uuid.UUID
}

// GetMember returns a member, active or not, or problem.ErrNotFound.
func (s *Service) GetMember(ctx context.Context, id uuid.UUID) (Member, error) {
	return database.FindRow[Member](ctx, s.pool, selectMembersSQL+`WHERE staff.id = $1`, id)
}

// GetMemberByEmail returns the member with a normalised address, active or not, or problem.ErrNotFound.
func (s *Service) GetMemberByEmail(ctx context.Context, email string) (Member, error) {
	return database.FindRow[Member](ctx, s.pool, selectMembersSQL+`WHERE staff.email = $1`, email)
}

// ListMembers returns a page of members by name, the active ones first, and whether more follow.
func (s *Service) ListMembers(ctx context.Context, filter Filter, page paging.Page) ([]Member, bool, error) {
	patterns := database.BuildWordPatterns(filter.Query)
	rows, _ := s.pool.Query(ctx, selectMembersSQL+`
		WHERE staff.search_text LIKE ALL ($1) AND ($2 = '' OR staff.role = $2) AND ($3 OR staff.office_id = $4)
		ORDER BY staff.is_active DESC, staff.search_text, staff.id
		LIMIT $5 OFFSET $6`,
		patterns, filter.Role, filter.OfficeID == uuid.Nil, filter.OfficeID, page.Limit(), page.Offset())
	members, err := pgx.CollectRows(rows, pgx.RowToStructByName[Member])
	if err != nil {
		return nil, false, fmt.Errorf("list staff members, page %d: %w", page.Number, err)
	}
	members, hasMore := paging.TrimRows(members, page)
	return members, hasMore, nil
}

// HasActiveMember reports whether filter matches an active member.
func (s *Service) HasActiveMember(ctx context.Context, filter Filter) (bool, error) {
	members, _, err := s.ListMembers(ctx, filter, paging.Page{Number: 1, Size: 1})
	return len(members) > 0 && members[0].IsActive, err
}
