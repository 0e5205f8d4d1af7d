package database_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/database/databasetest"
)

func TestMigrate_AfterAllDownMigrations_RestoresSchema(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))
	migrator, err := database.NewMigrator(pool)
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Down())
	require.ErrorContains(t, database.CheckSchemaVersion(t.Context(), pool), "otklik migrate")

	require.NoError(t, database.Migrate(pool))

	require.NoError(t, database.CheckSchemaVersion(t.Context(), pool))
}

func TestCheckSchemaVersion_NewerMigrationInProgress_Passes(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))
	_, err := pool.Exec(t.Context(), "UPDATE schema_migrations SET version = version + 1, dirty = true")
	require.NoError(t, err)

	require.NoError(t, database.CheckSchemaVersion(t.Context(), pool))
}

func TestOpenPool_ServerUnreachable_NamesAddressAndSetting(t *testing.T) {
	t.Parallel()
	socketDirectory := t.TempDir()

	_, err := database.OpenPool(t.Context(), "postgres:///otklik?host="+url.QueryEscape(socketDirectory))

	require.ErrorContains(t, err, "cannot connect to PostgreSQL at "+socketDirectory)
	require.ErrorContains(t, err, "DATABASE_URL")
}

func TestEscapeLikePattern_Wildcards_AreEscaped(t *testing.T) {
	t.Parallel()
	require.Equal(t, `100\% a\_b \\`, database.EscapeLikePattern(`100% a_b \`))
}

func TestScan_Instant_IsInUTC(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))
	var instant time.Time

	require.NoError(t, pool.QueryRow(t.Context(), "SELECT '2027-03-10 12:00+03'::timestamptz").Scan(&instant))

	require.Equal(t, time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC), instant)
}

func TestOpenPool_AnyConnection_HasJITOff(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))

	var setting string
	require.NoError(t, pool.QueryRow(t.Context(), `SHOW jit`).Scan(&setting))

	require.Equal(t, "off", setting)
}
