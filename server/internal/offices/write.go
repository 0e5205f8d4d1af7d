package offices

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// CreateOffice stores office under a new id and returns it. A refusal is
// problem.ErrValidationFailed with fields; after any error, tx must be rolled back.
func CreateOffice(ctx context.Context, tx pgx.Tx, office Office) (Office, error) {
	office.ID = uuid.New()
	return office, saveOffice(ctx, tx, office)
}

// UpdateOffice replaces every field of the office with office.ID. It refuses as CreateOffice
// does, and with problem.ErrNotFound or ErrFederalOfficeFixed.
func UpdateOffice(ctx context.Context, tx pgx.Tx, office Office) error {
	if _, err := GetOffice(ctx, tx, office.ID); err != nil {
		return err
	}
	return saveOffice(ctx, tx, office)
}

func saveOffice(ctx context.Context, tx pgx.Tx, office Office) error {
	var validator text.Validator
	validateOffice(&validator, office)
	if err := validator.Err(); err != nil {
		return err
	}
	return changeTree(ctx, tx, func() error {
		subtreeIDs, err := ListSubtreeIDs(ctx, tx, office.ID)
		if err != nil {
			return err
		}
		if office.ParentID != nil && slices.Contains(subtreeIDs, *office.ParentID) {
			return problem.NewFieldError("parentId", FieldCycle)
		}

		batch := &pgx.Batch{}
		queueOfficeUpsert(batch, office)
		err = tx.SendBatch(ctx, batch).Close()
		switch {
		case database.IsUniqueViolation(err):
			return problem.NewFieldError("code", problem.FieldTaken)
		case database.IsForeignKeyViolation(err):
			return problem.NewFieldError("parentId", problem.FieldInvalid)
		case err != nil:
			return fmt.Errorf("save office %s: %w", office.Code, err)
		}
		return nil
	})
}

func queueOfficeUpsert(batch *pgx.Batch, office Office) {
	batch.Queue(`
		INSERT INTO offices (id, code, parent_id, name, kind, level, region, address, lat, lng,
		                     time_zone, phones, email, hours, slot_minutes, is_active)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, coalesce($12::text[], '{}'), $13, $14, $15, $16)
		ON CONFLICT (id) DO UPDATE SET
			code = $2, parent_id = $3, name = $4, kind = $5, level = $6, region = $7, address = $8,
			lat = $9, lng = $10, time_zone = $11, phones = excluded.phones, email = $13, hours = $14,
			slot_minutes = $15, is_active = $16`,
		office.ID, office.Code, office.ParentID, office.Name, office.Kind, office.Level, office.Region,
		office.Address, office.Lat, office.Lng, office.TimeZone, office.Phones, office.Email, office.Hours,
		office.SlotMinutes, office.IsActive)
}
