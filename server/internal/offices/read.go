package offices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
)

const selectOfficesSQL = `
	SELECT id, code, parent_id, name, kind, level, region, address, lat, lng,
	       time_zone, phones, email, hours, slot_minutes, is_active
	FROM offices `

// GetOffice returns an office, active or not, or problem.ErrNotFound.
func GetOffice(ctx context.Context, db database.Querier, id uuid.UUID) (Office, error) {
	return database.FindRow[Office](ctx, db, selectOfficesSQL+`WHERE id = $1`, id)
}

// GetOfficeByCode returns an office, active or not, or problem.ErrNotFound.
func GetOfficeByCode(ctx context.Context, db database.Querier, code string) (Office, error) {
	return database.FindRow[Office](ctx, db, selectOfficesSQL+`WHERE code = $1`, code)
}

// GetFederalOffice returns the root of the tree, or problem.ErrNotFound before one is created.
func GetFederalOffice(ctx context.Context, db database.Querier) (Office, error) {
	return database.FindRow[Office](ctx, db, selectOfficesSQL+`WHERE id = (SELECT id FROM federal_office)`)
}

// ListOffices returns every office, active or not, by region and name.
func ListOffices(ctx context.Context, db database.Querier) ([]Office, error) {
	rows, _ := db.Query(ctx, selectOfficesSQL+`ORDER BY region, name, code`)
	offices, err := pgx.CollectRows(rows, pgx.RowToStructByName[Office])
	if err != nil {
		return nil, fmt.Errorf("list offices: %w", err)
	}
	return offices, nil
}
