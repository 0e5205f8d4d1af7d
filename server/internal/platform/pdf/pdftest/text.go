// Package pdftest reads the text of the documents that package pdf writes.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	pageContentPattern = regexp.MustCompile(`(?s)/Contents \d+ 0 R.*?stream\n(.*?)\nendstream`)
	shownTextPattern   = regexp.MustCompile(`(?s)Td \((.*?)\) ?Tj ET`)
	stringUnescaper    = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// ExtractText returns each printed run of text on its own line.
func ExtractText(t testing.TB, document []byte) string {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var lines []string
	for _, page := range pageContentPattern.FindAllSubmatch(document, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(page[1]))
		require.NoError(t, err)
		operators, err := io.ReadAll(reader)
		require.NoError(t, err)
		for _, shown := range shownTextPattern.FindAllSubmatch(operators, -1) {
			line, err := decoder.String(stringUnescaper.Replace(string(shown[1])))
			require.NoError(t, err)
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}
