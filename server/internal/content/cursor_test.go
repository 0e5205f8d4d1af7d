package content

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/problem"
)

func FuzzParseCursor_AcceptedCursor_RoundTrips(f *testing.F) {
	f.Add(formatCursor(feedPosition{publishedAt: time.UnixMicro(1_800_000_000_123_456), id: uuid.Max}))
	f.Add("9223372036854775807_" + uuid.Nil.String())
	f.Add("-1_")
	f.Fuzz(func(t *testing.T, cursor string) {
		position, err := parseCursor(cursor)
		if err != nil {
			require.ErrorIs(t, err, problem.ErrValidationFailed)
			return
		}
		reparsed, err := parseCursor(formatCursor(position))
		require.NoError(t, err)
		require.Equal(t, position, reparsed)
	})
}
