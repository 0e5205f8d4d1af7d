package offices

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/csvfile"
)

func FuzzParseOfficeRow_AcceptedRow_FitsTableConstraints(f *testing.F) {
	const header = "code;name;level;region;address;lat;lng;timeZone;phones;bookingWeekdays;bookingStart;bookingEnd\n"
	f.Add("R77;Прокуратура;regional;Москва;Проезд, 1;55,75;37.61;Europe/Moscow;112, +7 000 100-00-01, доб. 5;1 2 5;9:30;17:00")
	f.Fuzz(func(t *testing.T, body string) {
		reader, err := csvfile.NewReader(strings.NewReader(header+body), csvfile.DefaultEncoding, ImportColumns)
		require.NoError(t, err)
		for row, err := range csvfile.ParseRows(reader, func(row *csvfile.Row) importedOffice { return parseOfficeRow(row, nil) }) {
			if err != nil {
				return
			}
			require.InDelta(t, 0, row.office.Lat, 90)
			require.InDelta(t, 0, row.office.Lng, 180)
			require.NotContains(t, row.office.Phones, "")
			for _, day := range row.schedule {
				require.True(t, 1 <= day.Weekday && day.Weekday <= 7 && 0 <= day.Start && day.Start < day.End && day.End <= 24*time.Hour, day)
			}
		}
	})
}
