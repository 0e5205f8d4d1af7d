package csvfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"otklik/server/internal/platform/csvfile"
)

const cleanFile = "code,name\n01,\"ООО \"\"Заря\"\", склад\"\n02,Ёлка\n"

var (
	testColumns = csvfile.Columns{Required: []string{"code", "name"}, Optional: []string{"note"}}
	cleanRows   = [][]string{{"01", `ООО "Заря", склад`}, {"02", "Ёлка"}}
)

func readFile(content, encodingName string) ([][]string, error) {
	reader, err := csvfile.NewReader(strings.NewReader(content), encodingName, testColumns)
	if err != nil {
		return nil, err
	}
	var rows [][]string
	for row, err := range csvfile.ParseRows(reader, func(row *csvfile.Row) []string {
		row.RequireValues("code")
		return []string{row.GetText("code"), row.GetText("name")}
	}) {
		if err != nil {
			return rows, err
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func encodeText(t *testing.T, target encoding.Encoding, content string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(content)
	require.NoError(t, err)
	return encoded
}

func TestParseRows_FileAsPeopleSaveIt_MatchesCleanFile(t *testing.T) {
	t.Parallel()
	for name, content := range map[string]string{
		"clean":                 cleanFile,
		"semicolons":            "code;name\n01;\"ООО \"\"Заря\"\", склад\"\n02;Ёлка\n",
		"tabs and bare quotes":  "code\tnote\tname\n01\t\tООО \"Заря\", склад\n02\t\tЁлка\n",
		"byte order mark":       "\uFEFF" + cleanFile,
		"UTF-16":                encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), cleanFile),
		"CRLF":                  strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(cleanFile, "\n", "\r"),
		"no final line break":   strings.TrimSuffix(cleanFile, "\n"),
		"title":                 "\"Реестр; выгрузка, май\nname\n\n" + cleanFile,
		"empty rows":            strings.ReplaceAll(cleanFile, "\n", "\n\n , \n"),
		"order and letter case": "NAME,Code\n\"ООО \"\"Заря\"\", склад\",01\nЁлка,02\n",
		"extra columns":         strings.ReplaceAll(cleanFile, "\n", ",extra,,\n"),
		"spaces around values":  " code , name \n 01 , \"ООО \"\"Заря\"\", склад\" \n02\u00A0,\" Ёлка \"\n",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			rows, err := readFile(content, csvfile.DefaultEncoding)

			require.NoError(t, err)
			require.Equal(t, cleanRows, rows)
		})
	}
}

func TestParseRows_NamedEncoding_DecodesFile(t *testing.T) {
	t.Parallel()
	rows, err := readFile(encodeText(t, charmap.Windows1251, cleanFile), "windows-1251")

	require.NoError(t, err)
	require.Equal(t, cleanRows, rows)
}

func TestParseRows_ByteOrderMark_OverridesNamedEncoding(t *testing.T) {
	t.Parallel()
	rows, err := readFile("\uFEFF"+cleanFile, "windows-1251")

	require.NoError(t, err)
	require.Equal(t, cleanRows, rows)
}

func TestNewReader_UnknownEncoding_NamesOption(t *testing.T) {
	t.Parallel()
	_, err := readFile(cleanFile, "ansi")

	require.ErrorContains(t, err, `--encoding "ansi" is unknown`)
}

func TestParseRows_BadFile_NamesCause(t *testing.T) {
	t.Parallel()
	windows1251 := encodeText(t, charmap.Windows1251, cleanFile)
	for name, testCase := range map[string]struct{ content, expected string }{
		"invalid UTF-8":              {windows1251, "line 2 is not UTF-8 text; save the file as UTF-8 CSV, or name its encoding"},
		"invalid UTF-8 after a mark": {"\uFEFF" + windows1251, "--encoding"},
		"NUL":                        {"code,name\n01,a\x00b\n", "line 2 has a NUL character"},
		"empty file":                 {"", "no header found: expected a line with the columns code, name"},
		"missing column":             {"code,note\n", "line 1: the header lacks the required column name"},
		"repeated column":            {"code,name,Name\n", "line 1: the header has column name twice"},
		"unquoted delimiter":         {"code,name\n01,a,b\n", `line 2, column name, value "01,a,b": the row has 3 values and the header has 2`},
		"truncated row":              {"code,name\n01", "the row has 1 values"},
		"unclosed quote":             {"code,name\n01,\"a\n02,b\n", `line 2, column name, value "\"a\n02,b": the opening quote is never closed`},
		"text after a quote":         {"code,name\n01,\"Заря\" ООО\n", "line 2, column name"},
		"endless line":               {"code,name\n" + strings.Repeat("a", 1<<20), "line 2 is longer than"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := readFile(testCase.content, csvfile.DefaultEncoding)

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestParseRows_BadRow_CountsEveryPhysicalLine(t *testing.T) {
	t.Parallel()
	_, err := readFile("Title\ncode,name\n\n01,\"two\nlines\"\n,x\n", csvfile.DefaultEncoding)

	require.EqualError(t, err, `line 6, column code, value "": a value is required`)
}

func TestParseRows_AfterBadRow_YieldsNoValue(t *testing.T) {
	t.Parallel()
	rows, _ := readFile("code,name\n,a\n02,b\n", csvfile.DefaultEncoding)

	require.Empty(t, rows)
}

func TestParseRows_ManyBadRows_ReportsFirstTwenty(t *testing.T) {
	t.Parallel()
	_, err := readFile("code,name\n"+strings.Repeat(",a\n", 50), csvfile.DefaultEncoding)

	require.ErrorContains(t, err, "line 21, column code, value \"\": a value is required\nstopped after 20 bad rows")
}
