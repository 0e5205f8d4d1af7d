package offices

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// FieldCycle is the field code of a parent that is the office itself or one below it.
const FieldCycle = "cycle"

// ErrFederalOfficeFixed refuses a change that would close the federal office or put another in its place.
var ErrFederalOfficeFixed = problem.New(http.StatusUnprocessableEntity, "federal_office_fixed")

// FormatAncestorsSQL returns the CTE ancestors: office idSQL at depth 0, and each office above it.
// The LIMIT makes each step an index lookup; a plain join reads the whole tree at each depth.
func FormatAncestorsSQL(idSQL string) string {
	return `
		WITH RECURSIVE ancestors AS (
			SELECT id, 0 AS depth FROM offices WHERE id = ` + idSQL + `
			UNION ALL
			SELECT parent_id, depth + 1
			FROM ancestors, LATERAL (SELECT parent_id FROM office_tree WHERE id = ancestors.id LIMIT 1) office
			WHERE parent_id IS NOT NULL
		) `
}

// ListAncestorIDs returns id and the offices above it, nearest first, ending with the federal office.
func ListAncestorIDs(ctx context.Context, db database.Querier, id uuid.UUID) ([]uuid.UUID, error) {
	rows, _ := db.Query(ctx, FormatAncestorsSQL(`$1`)+`SELECT id FROM ancestors ORDER BY depth`, id)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list ancestors of office %s: %w", id, err)
	}
	return ids, nil
}

// IsUnstaffedSQL is the condition of FormatSubtreeSQL that stops at each office with an active officer.
const IsUnstaffedSQL = `NOT EXISTS (SELECT FROM staff WHERE office_id = child.id AND is_active)`

// FormatSubtreeSQL returns the CTE subtree: office $1, and recursively each child that meets conditionSQL.
func FormatSubtreeSQL(conditionSQL string) string {
	return `
		WITH RECURSIVE subtree AS (
			SELECT $1::uuid AS id
			UNION
			SELECT child.id FROM subtree parent JOIN office_tree child ON child.parent_id = parent.id
			WHERE ` + conditionSQL + `
		) `
}

// ListSubtreeIDs returns id and every office below it, in no particular order.
func ListSubtreeIDs(ctx context.Context, db database.Querier, id uuid.UUID) ([]uuid.UUID, error) {
	rows, _ := db.Query(ctx, FormatSubtreeSQL(`true`)+`SELECT id FROM subtree`, id)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list offices below %s: %w", id, err)
	}
	return ids, nil
}

// changeTree runs write while no other transaction can change the directory, so that two
// valid changes cannot combine into a cycle. It fails if write moves the root.
func changeTree(ctx context.Context, tx pgx.Tx, write func() error) error {
	if _, err := tx.Exec(ctx, `SELECT FROM office_directory FOR UPDATE`); err != nil {
		return fmt.Errorf("lock the office directory: %w", err)
	}
	previousRootID, err := getRootID(ctx, tx)
	if err != nil {
		return err
	}
	if err := write(); err != nil {
		return err
	}
	rootID, err := getRootID(ctx, tx)
	if err != nil {
		return err
	}
	if previousRootID.Valid && rootID != previousRootID {
		return ErrFederalOfficeFixed
	}
	return nil
}

func getRootID(ctx context.Context, tx pgx.Tx) (uuid.NullUUID, error) {
	var id uuid.NullUUID
	if err := tx.QueryRow(ctx, `SELECT (SELECT id FROM federal_office)`).Scan(&id); err != nil {
		return id, fmt.Errorf("get the federal office's id: %w", err)
	}
	return id, nil
}
