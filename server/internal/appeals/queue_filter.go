package appeals

import (
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Due selects open appeals by their due date.
type Due string

// The values of QueueFilter.Due.
const (
	DueSoon    Due = "soon"
	DueOverdue Due = "overdue"
)

// maxOverdueDays is a lower bound that no due date reaches.
const maxOverdueDays = 100 * 365

// QueueFilter selects the appeals of a queue. A zero field does not filter.
type QueueFilter struct {
	Scope Scope
	// OfficeID replaces Scope with one office.
	OfficeID uuid.UUID
	// Status is empty for every open status or, with a Query, for every status.
	Status             Status
	AssigneeID         uuid.UUID
	IsUnassigned       bool
	HasUnreadAdditions bool
	Due                Due
	// Query is a registration number, the start of a surname, or a full name. It widens Scope to ScopeAll.
	Query string
	Page  int
}

// buildSQL returns the WHERE and ORDER BY expressions, and adds their arguments to args.
func (f QueueFilter) buildSQL(scope queueScope, args pgx.NamedArgs) (conditionSQL, orderSQL string) {
	conditions := []string{f.buildScopeCondition(scope, args)}
	orderSQL = `due_date, serial_no`
	if f.Status != "" {
		args["status"] = f.Status
		conditions = append(conditions, `status = @status`)
	}
	// The condition on closed_at also selects the partial indexes.
	if f.Status != "" && !f.Status.IsOpen() {
		conditions = append(conditions, `closed_at IS NOT NULL`)
		orderSQL = `closed_at DESC, serial_no DESC`
	} else if f.Query == "" {
		conditions = append(conditions, `closed_at IS NULL`)
	}
	if f.AssigneeID != uuid.Nil {
		args["assigneeID"] = f.AssigneeID
		conditions = append(conditions, `assignee_id = @assigneeID`)
	}
	if f.IsUnassigned {
		// The other statuses always have an assignee. Excluding them avoids a scan with no result.
		conditions = append(conditions, `assignee_id IS NULL AND status IN ('submitted', 'registered', 'withdrawn')`)
	}
	if f.HasUnreadAdditions {
		conditions = append(conditions, `has_unread_additions`)
	}
	if serialNo, isNumber := parseSerialNo(f.Query); isNumber {
		args["serialNo"] = serialNo
		conditions = append(conditions, `serial_no = @serialNo`)
	} else if f.Query != "" {
		conditionSQL, orderSQL = buildSurnameSQL(f.Query, args)
		conditions = append(conditions, conditionSQL)
	}
	return strings.Join(conditions, " AND "), orderSQL
}

func (f QueueFilter) buildScopeCondition(scope queueScope, args pgx.NamedArgs) string {
	switch f.Due {
	case DueSoon:
		return `closed_at IS NULL AND ` + scope.buildDueCondition(0, dueSoonDays, args)
	case DueOverdue:
		return `closed_at IS NULL AND ` + scope.buildDueCondition(-maxOverdueDays, -1, args)
	default:
		return scope.buildOfficeCondition(args)
	}
}
