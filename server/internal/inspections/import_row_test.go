package inspections

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/text"
)

func FuzzParseInspectionRow_AcceptedRow_IsStorable(f *testing.F) {
	const header = "registryNo;kind;startDate;status;taxId;subjectName;region\n"
	f.Add("00260041000317002051;inspection;31.01.2026;Завершено;0077001007;ООО &quot;Заря&#34;;Москва")
	f.Fuzz(func(t *testing.T, body string) {
		reader, err := csvfile.NewReader(strings.NewReader(header+body), csvfile.DefaultEncoding, ImportColumns)
		require.NoError(t, err)
		for row, err := range csvfile.ParseRows(reader, parseInspectionRow) {
			if err != nil {
				return
			}
			require.Regexp(t, `^\d{20,21} (\d{10}|\d{12})?$`, row.RegistryNo+" "+row.TaxID)
			require.True(t, text.IsStorable(row.SubjectName+" "+row.Region+" "+row.Status))
		}
	})
}
