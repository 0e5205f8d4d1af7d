package privacy_test

import (
	"encoding/hex"
	"net/http"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
)

// searchTables returns each table that holds value in any column, as text or within a bytea.
func (f *fixture) searchTables(t *testing.T, value string) []string {
	rows, _ := f.Pool.Query(t.Context(), `SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		source := pgx.Identifier{table}.Sanitize() + ` stored WHERE strpos(stored::text, $1) > 0 OR strpos(stored::text, $2) > 0`
		return f.CountRows(t, source, value, hex.EncodeToString([]byte(value))) == 0
	})
}

func TestDeleteAccount_AnyTable_HoldsAddressOnlyInArchivedAppeals(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	apitest.RequireStatus(t, f.client.Post(t, "/auth/code", openapi.SignInCodeRequest{Email: userEmail}), http.StatusAccepted)
	require.Subset(t, f.searchTables(t, userEmail), []string{"sign_in_codes", "users"})

	f.deleteAccount(t)

	require.Equal(t, []string{"appeals"}, f.searchTables(t, userEmail))
}

func TestDeleteAccount_AnyTable_HoldsNoOtherValueOfTheAccount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	values := []string{
		f.client.User.ID.String(), displayName, pushToken, taxID, unboundFileName, f.pastAppointment.Reason, *f.pastAppointment.VisitorName,
	}
	for _, value := range values {
		require.NotEmpty(t, f.searchTables(t, value), value)
	}

	f.deleteAccount(t)

	for _, value := range values {
		require.Empty(t, f.searchTables(t, value), value)
	}
}

func TestDeleteExpiredData_RetentionPeriodPassed_LeavesAddressInNoTable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.deleteAccount(t)
	f.officer.AnswerAppeal(t, f.openAppeal.ID)
	f.Clock.SetTime(f.Clock.Now().AddDate(5, 0, 0))

	f.RunJob(t, "delete-expired-appeal-data")

	require.Empty(t, f.searchTables(t, userEmail))
}
