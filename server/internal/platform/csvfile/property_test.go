package csvfile_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/text"
)

func TestParseRows_AnyWrittenFile_ReturnsItsTrimmedValues(t *testing.T) {
	t.Parallel()
	values := rapid.StringOf(rapid.SampledFrom([]rune("aЁ1 ,;\t\"\n=😀")))
	rapid.Check(t, func(t *rapid.T) {
		records := [][]string{{"name", "code"}}
		var expected [][]string
		for _, name := range rapid.SliceOf(values).Draw(t, "names") {
			records = append(records, []string{name, "01"})
			expected = append(expected, []string{"01", strings.TrimSpace(name)})
		}
		var file strings.Builder
		writer := csv.NewWriter(&file)
		writer.Comma = rapid.SampledFrom([]rune(",;\t")).Draw(t, "delimiter")
		writer.UseCRLF = rapid.Bool().Draw(t, "usesCRLF")
		require.NoError(t, writer.WriteAll(records))

		rows, err := readFile(file.String(), csvfile.DefaultEncoding)

		require.NoError(t, err)
		require.Equal(t, expected, rows)
	})
}

func FuzzParseRows_AcceptedFile_MatchesEncodingCSV(f *testing.F) {
	for _, seed := range []string{"01,a\n", "01,\"a\"\"b\r\nc\"\r\n", "01, \"a\" \n,\n", "01,\"a", "\xff,\x00"} {
		f.Add(seed)
	}
	lineEndingReplacer := strings.NewReplacer("\r\n", "\n", "\r", "\n")
	f.Fuzz(func(t *testing.T, body string) {
		rows, err := readFile("code,name\n"+body, csvfile.DefaultEncoding)
		records, referenceErr := csv.NewReader(strings.NewReader("code,name\n" + lineEndingReplacer.Replace(body))).ReadAll()
		if err != nil || referenceErr != nil {
			return
		}
		require.True(t, text.IsStorable(body))
		var expected [][]string
		for _, record := range records[1:] {
			if code := strings.TrimSpace(record[0]); code != "" {
				expected = append(expected, []string{code, strings.TrimSpace(record[1])})
			}
		}
		require.Equal(t, expected, rows)
	})
}
