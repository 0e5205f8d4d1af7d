package offices

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

// Directory serves the list of active offices. Every app fetches the whole list and it rarely
// changes, so the encoded list is cached until the database's version of it changes.
type Directory struct {
	pool *pgxpool.Pool

	mutex   sync.Mutex
	version uuid.UUID
	encoded []byte
}

// NewDirectory returns a Directory with an empty cache.
func NewDirectory(pool *pgxpool.Pool) *Directory {
	return &Directory{pool: pool}
}

// GetJSON returns an openapi.OfficeList. The caller must not modify the bytes.
func (d *Directory) GetJSON(ctx context.Context) ([]byte, error) {
	// The version is read before the offices, so a concurrent write can only cause one more reload.
	version, err := GetDirectoryVersion(ctx, d.pool)
	if err != nil {
		return nil, err
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if version != d.version {
		encoded, err := d.encodeOffices(ctx)
		if err != nil {
			return nil, err
		}
		d.version, d.encoded = version, encoded
	}
	return d.encoded, nil
}

func (d *Directory) encodeOffices(ctx context.Context) ([]byte, error) {
	offices, err := ListOffices(ctx, d.pool)
	if err != nil {
		return nil, err
	}
	schedules, err := listSchedules(ctx, d.pool)
	if err != nil {
		return nil, err
	}
	items := make([]openapi.Office, 0, len(offices))
	for _, office := range offices {
		if office.IsActive {
			items = append(items, ToAPIOffice(office, len(schedules[office.ID]) > 0))
		}
	}
	return json.Marshal(openapi.OfficeList{Items: items})
}

// GetDirectoryVersion returns a value that changes with each write to an office or a schedule.
func GetDirectoryVersion(ctx context.Context, db database.Querier) (version uuid.UUID, err error) {
	if err := db.QueryRow(ctx, `SELECT version FROM office_directory`).Scan(&version); err != nil {
		return version, fmt.Errorf("get the office directory's version: %w", err)
	}
	return version, nil
}
