// Package officestest creates offices for tests.
package officestest

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

// Tree is a federal office with one region and two districts in it.
type Tree struct {
	Federal, Regional, District, OtherDistrict offices.Office
}

// CreateTree stores a Tree.
func CreateTree(t testing.TB, pool *pgxpool.Pool) Tree {
	t.Helper()
	federal := CreateOffice(t, pool, offices.Office{Level: openapi.OfficeLevelFederal})
	regional := CreateOffice(t, pool, offices.Office{Level: openapi.OfficeLevelRegional, ParentID: &federal.ID})
	return Tree{
		Federal:       federal,
		Regional:      regional,
		District:      CreateOffice(t, pool, offices.Office{ParentID: &regional.ID}),
		OtherDistrict: CreateOffice(t, pool, offices.Office{ParentID: &regional.ID}),
	}
}

// CreateOffice stores an active office. Its zero fields default to those of a district
// prosecutor's office in Moscow with a unique code and name.
func CreateOffice(t testing.TB, pool *pgxpool.Pool, office offices.Office) offices.Office {
	t.Helper()
	office.Code = cmp.Or(office.Code, "T"+uuid.NewString()[:8])
	office.Name = cmp.Or(office.Name, "Прокуратура "+office.Code)
	office.Kind = cmp.Or(office.Kind, openapi.OfficeKindProsecutor)
	office.Level = cmp.Or(office.Level, openapi.OfficeLevelDistrict)
	office.Region = cmp.Or(office.Region, "Москва")
	office.Address = cmp.Or(office.Address, "г. Москва, Тестовый проезд, д. 1")
	office.TimeZone = cmp.Or(office.TimeZone, "Europe/Moscow")
	office.SlotMinutes = cmp.Or(office.SlotMinutes, offices.DefaultSlotMinutes)
	office.IsActive = true
	require.NoError(t, database.RunInTransaction(t.Context(), pool, func(tx pgx.Tx) (err error) {
		office, err = offices.CreateOffice(t.Context(), tx, office)
		return err
	}))
	return office
}

// CloseOffice makes office inactive.
func CloseOffice(t testing.TB, pool *pgxpool.Pool, office offices.Office) {
	t.Helper()
	office.IsActive = false
	require.NoError(t, database.RunInTransaction(t.Context(), pool, func(tx pgx.Tx) error {
		return offices.UpdateOffice(t.Context(), tx, office)
	}))
}

// SetSchedule opens an office for bookings from 10:00 to 17:00 on the ISO weekdays.
func SetSchedule(t testing.TB, pool *pgxpool.Pool, officeID uuid.UUID, weekdays ...int) {
	t.Helper()
	schedule := make([]offices.ScheduleDay, len(weekdays))
	for index, weekday := range weekdays {
		schedule[index] = offices.ScheduleDay{Weekday: weekday, Start: 10 * time.Hour, End: 17 * time.Hour}
	}
	require.NoError(t, offices.ReplaceSchedule(t.Context(), pool, officeID, schedule))
}
