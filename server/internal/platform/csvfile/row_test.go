package csvfile_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/csvfile"
)

func parseCell[T any](t *testing.T, cell string, parse func(row *csvfile.Row, column string) T) (value T, err error) {
	t.Helper()
	reader, err := csvfile.NewReader(strings.NewReader("code;name\n01;"+cell), csvfile.DefaultEncoding, testColumns)
	require.NoError(t, err)
	for value, err = range csvfile.ParseRows(reader, func(row *csvfile.Row) T { return parse(row, "name") }) {
		break
	}
	return value, err
}

func parseTaxID(row *csvfile.Row, column string) string {
	return row.ParseDigits(column, 10, 12)
}

func parseLevel(row *csvfile.Row, column string) string {
	return csvfile.ParseChoice(row, column, "federal", "regional")
}

func TestParseDate_AcceptedSpellings_GiveSameDay(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"2026-02-01", "01.02.2026", "1.2.2026", "2026/02/01", "01.02.2026 0:00", "2026-02-01 00:00:00"} {
		date, err := parseCell(t, cell, (*csvfile.Row).ParseDate)

		require.NoError(t, err)
		require.Equal(t, time.Date(2026, time.February, 1, 0, 0, 0, 0, time.UTC), date, cell)
	}
}

func TestParseDate_AmbiguousOrImpossible_RefusesRow(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"01/02/2026", "01.02.26", "31.02.2026", "46054"} {
		_, err := parseCell(t, cell, (*csvfile.Row).ParseDate)

		require.ErrorContains(t, err, "line 2, column name, value "+strconv.Quote(cell))
	}
}

func TestParseDecimal_AcceptedSpellings_GiveSameNumber(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"-55.75", "-55,75", "-5,575E+01"} {
		number, err := parseCell(t, cell, (*csvfile.Row).ParseDecimal)

		require.NoError(t, err)
		require.InDelta(t, -55.75, number, 0)
	}
}

func TestParseDecimal_NotPlainNumber_RefusesRow(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"NaN", "Inf", "0x10", "55.754.047", "55°"} {
		_, err := parseCell(t, cell, (*csvfile.Row).ParseDecimal)

		require.ErrorContains(t, err, "expected a number", cell)
	}
}

func TestParseDigits_LeadingZero_IsKept(t *testing.T) {
	t.Parallel()
	digits, err := parseCell(t, "0200000001", parseTaxID)

	require.NoError(t, err)
	require.Equal(t, "0200000001", digits)
}

func TestParseDigits_DamagedBySpreadsheet_RefusesRow(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"200000001", "7,7012E+11", "77012345.0"} {
		_, err := parseCell(t, cell, parseTaxID)

		require.ErrorContains(t, err, "expected 10 or 12 digits", cell)
	}
}

func TestParseChoice_OtherLetterCase_ReturnsChoice(t *testing.T) {
	t.Parallel()
	level, err := parseCell(t, "FEDERAL", parseLevel)

	require.NoError(t, err)
	require.Equal(t, "federal", level)
}

func TestParseChoice_UnknownValue_ListsChoices(t *testing.T) {
	t.Parallel()
	_, err := parseCell(t, "city", parseLevel)

	require.ErrorContains(t, err, "expected one of [federal regional]")
}
