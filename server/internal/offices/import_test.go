package offices_test

import (
	"maps"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/platform/csvfile"
)

// cells overrides values of defaultCells.
type cells map[string]string

var defaultCells = cells{
	"code": "D1", "parentCode": "", "name": "Прокуратура Заречья", "kind": "", "level": "district",
	"region": "Камчатский край", "address": "ул. Тестовая, 1", "lat": "53,04", "lng": "158.65", "timeZone": "Asia/Kamchatka",
	"phones": "8 (800) 000-12-34, доб. 5; +70000000002", "email": "d1@example.org", "hours": "Пн–Пт",
	"bookingWeekdays": "3 1", "bookingStart": "9:30", "bookingEnd": "17:00:00",
}

func formatFile(rows ...cells) string {
	return formatColumns(slices.Sorted(maps.Keys(defaultCells)), rows...)
}

func formatColumns(columns []string, rows ...cells) string {
	lines := []string{strings.Join(columns, "\t")}
	for _, overrides := range rows {
		row := maps.Clone(defaultCells)
		maps.Copy(row, overrides)
		var values []string
		for _, column := range columns {
			values = append(values, row[column])
		}
		lines = append(lines, strings.Join(values, "\t"))
	}
	return strings.Join(lines, "\n")
}

func importFile(t *testing.T, pool *pgxpool.Pool, content string) (csvfile.Summary, error) {
	t.Helper()
	reader, err := csvfile.NewReader(strings.NewReader(content), csvfile.DefaultEncoding, offices.ImportColumns)
	require.NoError(t, err)
	return offices.ImportOffices(t.Context(), pool, reader)
}

func requireImport(t *testing.T, pool *pgxpool.Pool, content string) csvfile.Summary {
	t.Helper()
	summary, err := importFile(t, pool, content)
	require.NoError(t, err)
	return summary
}

func getOffice(t *testing.T, pool *pgxpool.Pool, code string) offices.Office {
	t.Helper()
	office, err := offices.GetOfficeByCode(t.Context(), pool, code)
	require.NoError(t, err)
	return office
}

func getSchedule(t *testing.T, pool *pgxpool.Pool) []offices.ScheduleDay {
	t.Helper()
	schedule, err := offices.GetSchedule(t.Context(), pool, getOffice(t, pool, defaultCells["code"]).ID)
	require.NoError(t, err)
	return schedule
}

func TestImportOffices_SameFileTwice_ChangesNothing(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	file := formatFile(cells{"parentCode": "R1"}, cells{"code": "R1", "phones": "", "bookingWeekdays": ""})
	require.Equal(t, csvfile.Summary{RowCount: 2, AddedCount: 2}, requireImport(t, pool, file))

	require.Equal(t, csvfile.Summary{RowCount: 2}, requireImport(t, pool, file))
}

func TestImportOffices_LineBreakAndNoBreakSpace_ReadAsSpaces(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{}))

	summary := requireImport(t, pool, formatFile(cells{"name": "\"Прокуратура\nЗаречья\"", "address": "ул.\u00A0Тестовая,  1"}))

	require.Equal(t, csvfile.Summary{RowCount: 1}, summary)
}

func TestImportOffices_MissingOptionalColumns_KeepStoredValues(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{"parentCode": "R1", "kind": "governmentBody"}, cells{"code": "R1"}))
	expected, expectedSchedule := getOffice(t, pool, "D1"), getSchedule(t, pool)
	expected.Name = "Новое название"

	requireImport(t, pool, formatColumns(offices.ImportColumns.Required, cells{"name": expected.Name}))

	require.Equal(t, expected, getOffice(t, pool, "D1"))
	require.Equal(t, expectedSchedule, getSchedule(t, pool))
}

func TestImportOffices_OnlyBookingEndColumn_KeepsWeekdaysAndStart(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{}))

	requireImport(t, pool, formatColumns(slices.Concat(offices.ImportColumns.Required, []string{"bookingEnd"}), cells{"bookingEnd": "12:00"}))

	start, end := 9*time.Hour+30*time.Minute, 12*time.Hour
	require.Equal(t, []offices.ScheduleDay{{Weekday: 1, Start: start, End: end}, {Weekday: 3, Start: start, End: end}}, getSchedule(t, pool))
}

func TestImportOffices_EmptyWeekdays_RemovesSchedule(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	requireImport(t, pool, formatFile(cells{}))

	requireImport(t, pool, formatFile(cells{"bookingWeekdays": ""}))

	require.Empty(t, getSchedule(t, pool))
}

func TestImportOffices_ClosedOffice_StaysClosed(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	officestest.CloseOffice(t, pool, officestest.CreateOffice(t, pool, offices.Office{Code: "D1"}))

	requireImport(t, pool, formatFile(cells{}))

	require.False(t, getOffice(t, pool, "D1").IsActive)
}

func TestImportOffices_BadValue_LocatesItAndImportsNothing(t *testing.T) {
	t.Parallel()
	pool := openPool(t)
	for _, badCell := range [][2]string{
		{"code", "R1"}, {"parentCode", "R9"}, {"name", ""}, {"kind", "court"}, {"level", "city"},
		{"lat", "158.65"}, {"lng", ""}, {"timeZone", "UTC+12"}, {"phones", "7,9E+10"}, {"email", "d1@example"},
		{"bookingWeekdays", "1-5"}, {"bookingWeekdays", "0 1"}, {"bookingStart", ""}, {"bookingEnd", "09:00"},
	} {
		column, value := badCell[0], badCell[1]

		_, err := importFile(t, pool, formatFile(cells{"code": "R1"}, cells{column: value}))

		require.ErrorContains(t, err, "line 3, column "+column+", value "+strconv.Quote(value))
		stored, err := offices.ListOffices(t.Context(), pool)
		require.NoError(t, err)
		require.Empty(t, stored)
	}
}
