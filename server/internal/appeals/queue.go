package appeals

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

const (
	queuePageSize = 25
	// MaxQueueCount is the value at which a count stops, which bounds its cost.
	MaxQueueCount = 10000
)

// QueueCounts counts the open appeals in the queue's scope, whatever the other filters are.
type QueueCounts struct {
	New     int
	DueSoon int
	Overdue int
}

// Queue is one page of an officer's appeals.
type Queue struct {
	// Items have no files and no reply.
	Items   []*Appeal
	HasMore bool
	Counts  QueueCounts
}

// ListQueue returns the appeals that match filter: open ones by the nearest due date, closed
// ones by the latest closing, and the results of a surname search by surname.
func (s *Service) ListQueue(ctx context.Context, member staff.Member, filter QueueFilter) (queue Queue, err error) {
	if member.Role != staff.RoleOfficer {
		return Queue{}, problem.ErrForbidden
	}
	scope, err := s.loadScope(ctx, member, filter.Scope, filter.OfficeID)
	if err != nil {
		return Queue{}, err
	}
	if queue.Counts, err = s.countQueue(ctx, scope); err != nil {
		return Queue{}, err
	}
	if filter.Query = strings.TrimSpace(filter.Query); filter.Query != "" && filter.Scope != ScopeAll {
		if scope, err = s.loadScope(ctx, member, ScopeAll, filter.OfficeID); err != nil {
			return Queue{}, err
		}
	}
	page := paging.Page{Number: max(filter.Page, 1), Size: queuePageSize}
	serialNos, err := s.findQueueSerialNos(ctx, scope, filter, page)
	if err != nil {
		return Queue{}, err
	}
	serialNos, queue.HasMore = paging.TrimRows(serialNos, page)
	queue.Items, err = queryAppeals(ctx, s.pool, s.clock.Now(),
		`WHERE a.serial_no = ANY ($1) ORDER BY array_position($1, a.serial_no)`, serialNos)
	return queue, err
}

// The best index depends on the number of offices in the scope, so these queries are planned
// with their arguments each time.
const customPlanMode = pgx.QueryExecModeCacheDescribe

// findQueueSerialNos selects no other column, so that the skipped rows are read from an index alone.
func (s *Service) findQueueSerialNos(ctx context.Context, scope queueScope, filter QueueFilter, page paging.Page) ([]int64, error) {
	args := pgx.NamedArgs{"limit": page.Limit(), "offset": page.Offset()}
	conditionSQL, orderSQL := filter.buildSQL(scope, args)
	rows, _ := s.pool.Query(ctx,
		`SELECT serial_no FROM appeals WHERE `+conditionSQL+` ORDER BY `+orderSQL+` LIMIT @limit OFFSET @offset`,
		customPlanMode, args)
	serialNos, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	if err != nil {
		return nil, fmt.Errorf("list queue page %d: %w", page.Number, err)
	}
	return serialNos, nil
}

func (s *Service) countQueue(ctx context.Context, scope queueScope) (counts QueueCounts, err error) {
	args := pgx.NamedArgs{"limit": MaxQueueCount}
	var subqueries []string
	for _, filter := range []QueueFilter{{Status: StatusSubmitted}, {Due: DueSoon}, {Due: DueOverdue}} {
		conditionSQL, _ := filter.buildSQL(scope, args)
		subqueries = append(subqueries,
			`(SELECT count(*) FROM (SELECT FROM appeals WHERE `+conditionSQL+` LIMIT @limit) matching)`)
	}
	err = s.pool.QueryRow(ctx, `SELECT `+strings.Join(subqueries, ", "), customPlanMode, args).
		Scan(&counts.New, &counts.DueSoon, &counts.Overdue)
	if err != nil {
		return counts, fmt.Errorf("count queue: %w", err)
	}
	return counts, nil
}
