package appeals

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/text"
)

// Due selects open appeals by their due date.
type Due string

// The values of QueueFilter.Due.
const (
	DueSoon    Due = "soon"
	DueOverdue Due = "overdue"
)

const (
	// maxOverdueDays is a lower bound that no due date reaches.
	maxOverdueDays      = 100 * 365
	maxSurnameWordCount = 4
)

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
		// The other statuses always have an assignee. Saying so spares a scan that finds nothing.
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

// buildSurnameSQL matches the surnames that start with query and, because a name or
// initials can follow the surname, those that equal its leading words.
func buildSurnameSQL(query string, args pgx.NamedArgs) (conditionSQL, orderSQL string) {
	prefix := cmp.Or(foldSurname(query), query)
	args["firstKey"], args["lastKey"] = prefix, prefix+string(unicode.MaxRune)
	conditionSQL = `surname_key BETWEEN @firstKey AND @lastKey`
	words := strings.SplitN(text.CollapseSpaces(query), " ", maxSurnameWordCount+1)
	if len(words) == 1 {
		return conditionSQL, `surname_key, serial_no DESC`
	}
	for wordCount := 1; wordCount < len(words); wordCount++ {
		name := "surname" + strconv.Itoa(wordCount)
		args[name] = foldSurname(strings.Join(words[:wordCount], " "))
		conditionSQL += ` OR surname_key = @` + name
	}
	// In descending order, a surname that matches more words comes first.
	return "(" + conditionSQL + ")", `surname_key DESC, serial_no DESC`
}

var registrationNoPattern = regexp.MustCompile(`^(?:№|no\.?|n|#)? ?(?:[0-9]{4} ?[\p{Pd}/ ] ?)?([0-9]{1,18})$`)

// parseSerialNo reads a registration number as people type it: with or without a number sign,
// the year and the leading zeros.
func parseSerialNo(query string) (serialNo int64, isNumber bool) {
	match := registrationNoPattern.FindStringSubmatch(text.FoldForSearch(query))
	if match == nil {
		return 0, false
	}
	serialNo, err := strconv.ParseInt(match[1], 10, 64)
	return serialNo, err == nil
}

var surnamePunctuationReplacer = strings.NewReplacer("’", "'", "ʼ", "'", "`", "'", "-", " ", "‑", " ", "–", " ", "—", " ")

// foldSurname gives one search key to the spellings of a surname that keyboards produce.
func foldSurname(surname string) string {
	return text.FoldForSearch(surnamePunctuationReplacer.Replace(surname))
}
