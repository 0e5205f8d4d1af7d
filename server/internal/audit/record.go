// Package audit keeps the append-only log of what staff viewed, downloaded and changed.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Action names what was done, as "<target type>.<verb>", such as "appeal.view".
// The back office translates it with the message "audit.action.<target type>.<verb>".
type Action string

// Entry is one audit record. It has no field for details: admins read the log,
// and they must not be able to read an appeal through it.
type Entry struct {
	At time.Time
	// StaffID is uuid.Nil when the command line or a scheduled job acted.
	StaffID uuid.UUID
	Action  Action
	// TargetID is the key of the affected row. It is never a user's id.
	TargetID string
	// TargetLabel is what an admin searches by: a registration number, a title or an
	// office code. It never holds a citizen's name, address, text or file name.
	TargetLabel string
}

// Record appends entry in tx, so that it commits together with the change that it describes.
func Record(ctx context.Context, tx pgx.Tx, entry Entry) error {
	staffID := uuid.NullUUID{UUID: entry.StaffID, Valid: entry.StaffID != uuid.Nil}
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_log (at, staff_id, action, target_id, target_label)
		VALUES ($1, $2, $3, $4, $5)`,
		entry.At, staffID, entry.Action, entry.TargetID, entry.TargetLabel)
	if err != nil {
		return fmt.Errorf("record audit action %s on %s: %w", entry.Action, entry.TargetID, err)
	}
	return nil
}
