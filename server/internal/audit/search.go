package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
)

// Filter selects entries. A zero field matches every entry.
type Filter struct {
	// Target is a whole TargetID or TargetLabel.
	Target  string
	StaffID uuid.UUID
	Action  Action
	// From is inclusive and Until is exclusive.
	From, Until time.Time
}

// Result is an Entry with the current name and address of the member who acted.
type Result struct {
	Entry
	StaffName  string
	StaffEmail string
}

// Search returns a page of the matching entries, newest first, and whether more follow.
func Search(ctx context.Context, db database.Querier, filter Filter, page paging.Page) ([]Result, bool, error) {
	rows, _ := db.Query(ctx, `
		SELECT at, action, target_id, target_label,
		       coalesce(staff_id, '00000000-0000-0000-0000-000000000000') AS staff_id,
		       coalesce(staff.name, '') AS staff_name, coalesce(staff.email, '') AS staff_email
		FROM (
			SELECT * FROM audit_log WHERE `+buildConditions(filter)+`
			ORDER BY at DESC, id DESC LIMIT @limit OFFSET @offset
		) entries LEFT JOIN staff ON staff.id = staff_id
		ORDER BY at DESC, entries.id DESC`,
		pgx.NamedArgs{
			// Addresses are stored in lower case, and office codes usually in upper case.
			"targets": []string{filter.Target, strings.ToLower(filter.Target), strings.ToUpper(filter.Target)},
			"staffId": filter.StaffID, "action": filter.Action, "from": filter.From, "until": filter.Until,
			"limit": page.Limit(), "offset": page.Offset(),
		})
	results, err := pgx.CollectRows(rows, pgx.RowToStructByName[Result])
	if err != nil {
		return nil, false, fmt.Errorf("search audit log, page %d: %w", page.Number, err)
	}
	results, hasMore := paging.TrimRows(results, page)
	return results, hasMore, nil
}

// buildConditions leaves out the unused conditions, so that each combination gets its own plan and index.
func buildConditions(filter Filter) string {
	conditions := "true"
	if filter.Target != "" {
		conditions += " AND (target_label = ANY (@targets) OR target_id = ANY (@targets))"
	}
	if filter.StaffID != uuid.Nil {
		conditions += " AND staff_id = @staffId"
	}
	if filter.Action != "" {
		conditions += " AND action = @action"
	}
	if !filter.From.IsZero() {
		conditions += " AND at >= @from"
	}
	if !filter.Until.IsZero() {
		conditions += " AND at < @until"
	}
	return conditions
}

// ListActions returns each action that occurs in the log, with one index lookup per action.
func ListActions(ctx context.Context, db database.Querier) ([]Action, error) {
	rows, _ := db.Query(ctx, `
		WITH RECURSIVE actions AS (
			SELECT min(action) AS action FROM audit_log
			UNION ALL
			SELECT (SELECT min(action) FROM audit_log WHERE action > previous.action)
			FROM actions previous WHERE previous.action IS NOT NULL
		)
		SELECT action FROM actions WHERE action IS NOT NULL`)
	actions, err := pgx.CollectRows(rows, pgx.RowTo[Action])
	if err != nil {
		return nil, fmt.Errorf("list audit actions: %w", err)
	}
	return actions, nil
}
