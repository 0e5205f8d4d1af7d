package offices_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/problem"
)

var mayDay = time.Date(2027, time.May, 1, 0, 0, 0, 0, time.UTC)

func TestSaveHoliday_SameDate_RenamesHoliday(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	require.NoError(t, offices.SaveHoliday(t.Context(), pool, offices.Holiday{Date: mayDay, Name: "Первомай"}))
	renamed := offices.Holiday{Date: mayDay, Name: "Праздник труда"}

	require.NoError(t, offices.SaveHoliday(t.Context(), pool, renamed))

	holidays, err := offices.ListHolidays(t.Context(), pool)
	require.NoError(t, err)
	require.Equal(t, []offices.Holiday{renamed}, holidays)
}

func TestSaveHoliday_BlankName_IsRefused(t *testing.T) {
	t.Parallel()
	err := offices.SaveHoliday(t.Context(), openPool(t), offices.Holiday{Date: mayDay, Name: " "})

	requireFieldError(t, err, "name", problem.FieldRequired)
}

func TestDeleteHoliday_ListedDate_RemovesIt(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	require.NoError(t, offices.SaveHoliday(t.Context(), pool, offices.Holiday{Date: mayDay, Name: "Первомай"}))

	require.NoError(t, offices.DeleteHoliday(t.Context(), pool, mayDay))

	holidays, err := offices.ListHolidays(t.Context(), pool)
	require.NoError(t, err)
	require.Empty(t, holidays)
}
