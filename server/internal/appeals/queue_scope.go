package appeals

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"otklik/server/internal/offices"
	"otklik/server/internal/staff"
)

// Scope selects the offices of a queue.
type Scope string

const (
	// ScopeOwn is the officer's office, and each office below it that has no active officer
	// there or in between. Every appeal is therefore in exactly one office's queue.
	ScopeOwn Scope = ""
	// ScopeAll is the officer's office and every office below it.
	ScopeAll Scope = "all"
)

// officeGroup is the offices of a scope whose time zones have the same current date.
type officeGroup struct {
	Today time.Time
	// pgtype.UUID is encoded without the conversion to text that uuid.UUID needs.
	OfficeIDs []pgtype.UUID
	// IsNationwide means that the groups together hold every office.
	IsNationwide bool
}

// queueScope is ordered by date.
type queueScope []officeGroup

// loadScope returns the member's scope. An officeID other than uuid.Nil narrows it to that
// one of the offices that the member can read.
func (s *Service) loadScope(ctx context.Context, member staff.Member, scope Scope, officeID uuid.UUID) (queueScope, error) {
	isOneOffice := officeID != uuid.Nil
	rows, _ := s.pool.Query(ctx, offices.FormatSubtreeSQL(`$2 OR `+offices.IsUnstaffedSQL)+`
		SELECT ($3::timestamptz AT TIME ZONE time_zone)::date AS today, array_agg(id) AS office_ids,
		       sum(count(*)) OVER () = (SELECT count(*) FROM offices) AS is_nationwide
		FROM subtree JOIN offices USING (id)
		WHERE NOT $4 OR id = $5
		GROUP BY today ORDER BY today`,
		member.OfficeID, scope == ScopeAll || isOneOffice, s.clock.Now(), isOneOffice, officeID)
	groups, err := pgx.CollectRows(rows, pgx.RowToStructByName[officeGroup])
	if err != nil {
		return nil, fmt.Errorf("load the queue scope of office %s: %w", member.OfficeID, err)
	}
	return groups, nil
}

// buildOfficeCondition returns the SQL that selects the scope's appeals, and adds its arguments to args.
func (s queueScope) buildOfficeCondition(args pgx.NamedArgs) string {
	if len(s) > 0 && s[0].IsNationwide {
		// Planning a comparison with thousands of ids takes longer than the query.
		return "true"
	}
	var officeIDs []pgtype.UUID
	for _, group := range s {
		officeIDs = append(officeIDs, group.OfficeIDs...)
	}
	if len(officeIDs) == 1 {
		// Unlike ANY, an equality lets the office's index supply the order.
		args["officeID"] = officeIDs[0]
		return `office_id = @officeID`
	}
	args["officeIDs"] = officeIDs
	return `office_id = ANY (@officeIDs)`
}

// buildDueCondition selects the scope's appeals whose due date is from firstDay to lastDay days
// after the current date in their office.
func (s queueScope) buildDueCondition(firstDay, lastDay int, args pgx.NamedArgs) string {
	if len(s) == 0 {
		return "false"
	}
	buildRange := func(firstIndex, lastIndex int) string {
		return fmt.Sprintf("due_date BETWEEN @today%d::date + %d AND @today%d::date + %d", firstIndex, firstDay, lastIndex, lastDay)
	}
	for index, group := range s {
		args[fmt.Sprint("today", index)] = group.Today
	}
	// This range covers every group, and bounds the index scan.
	condition := s.buildOfficeCondition(args) + " AND " + buildRange(0, len(s)-1)
	if len(s) == 1 {
		return condition
	}
	alternatives := make([]string, len(s))
	for index, group := range s {
		args[fmt.Sprint("officeIDs", index)] = group.OfficeIDs
		alternatives[index] = fmt.Sprintf("%s AND office_id IN (SELECT unnest(@officeIDs%d::uuid[]))", buildRange(index, index), index)
	}
	return condition + " AND (" + strings.Join(alternatives, " OR ") + ")"
}
