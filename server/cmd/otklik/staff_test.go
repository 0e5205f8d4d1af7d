package main

import (
	"io"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/staff"
)

func setStaffEnvironment(t *testing.T) *pgxpool.Pool {
	databaseURL := databasetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	return databasetest.OpenPool(t, databaseURL)
}

func addStaff(t *testing.T, flags string) error {
	command := newRootCommand()
	command.Writer = io.Discard
	return command.Run(t.Context(), strings.Fields("otklik staff add "+flags))
}

func TestAddStaff_Officer_BelongsToOffice(t *testing.T) {
	pool := setStaffEnvironment(t)
	office := officestest.CreateOffice(t, pool, offices.Office{Code: "D1"})

	require.NoError(t, addStaff(t, "--email Ivan@Example.org --role officer --office D1"))

	member, err := staff.NewService(pool, clock.System{}).GetMemberByEmail(t.Context(), "ivan@example.org")
	require.NoError(t, err)
	require.Equal(t, office.ID, member.OfficeID)
}

func TestAddStaff_InvalidFlag_NamesIt(t *testing.T) {
	setStaffEnvironment(t)
	require.NoError(t, addStaff(t, "--email admin@example.org --role admin"))

	for flags, expected := range map[string]string{
		"--email a@example.org --role owner":               `--role "owner" is not one of`,
		"--email a@example.org --role officer":             "--office is required",
		"--email a@example.org --role officer --office D9": `--office "D9" is not the code of an office`,
		"--email a@example --role editor":                  `--email "a@example" is refused: invalid`,
		"--email admin@example.org --role editor":          `--email "admin@example.org" is refused: taken`,
	} {
		require.ErrorContains(t, addStaff(t, flags), expected)
	}
}
