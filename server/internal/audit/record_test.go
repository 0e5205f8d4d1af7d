package audit_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/database/databasetest"
)

func TestAuditLog_UpdateDeleteOrTruncate_IsRefused(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenPool(t, databasetest.CreateDatabase(t))

	for _, statement := range []string{`UPDATE audit_log SET action = ''`, `DELETE FROM audit_log`, `TRUNCATE audit_log`} {
		_, err := pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "audit_log is append-only")
	}
}
