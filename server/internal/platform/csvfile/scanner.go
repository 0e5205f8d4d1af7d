package csvfile

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"
)

// maxRecordBytes bounds the memory that a quote with no end can take.
const maxRecordBytes = 256 << 10

// lineScanner reads text line by line and counts the lines.
type lineScanner struct {
	scanner    *bufio.Scanner
	lineNumber int
}

func newLineScanner(source io.Reader) *lineScanner {
	scanner := bufio.NewScanner(source)
	scanner.Buffer(make([]byte, maxRecordBytes), maxRecordBytes)
	scanner.Split(scanLine)
	return &lineScanner{scanner: scanner}
}

// scanLine is bufio.ScanLines that also ends a line at a CR alone, as Excel's "CSV (Macintosh)" does.
func scanLine(data []byte, atEOF bool) (advance int, line []byte, err error) {
	end := bytes.IndexAny(data, "\r\n")
	if end >= 0 && end+1 < len(data) && data[end] == '\r' && data[end+1] != '\n' {
		return end + 1, data[:end], nil
	}
	return bufio.ScanLines(data, atEOF)
}

// readLine returns the next line without its ending, or io.EOF.
func (s *lineScanner) readLine() (string, error) {
	s.lineNumber++
	if !s.scanner.Scan() {
		switch err := s.scanner.Err(); {
		case errors.Is(err, bufio.ErrTooLong):
			return "", fmt.Errorf("line %d is longer than %d bytes", s.lineNumber, maxRecordBytes)
		case err != nil:
			return "", fmt.Errorf("read line %d: %w", s.lineNumber, err)
		}
		return "", io.EOF
	}
	line := s.scanner.Text()
	if !utf8.ValidString(line) {
		return "", fmt.Errorf("line %d is not UTF-8 text; save the file as UTF-8 CSV, "+
			"or name its encoding, as in --encoding windows-1251", s.lineNumber)
	}
	if strings.Contains(line, "\x00") {
		return "", fmt.Errorf("line %d has a NUL character; remove it, or pass --encoding utf-16 for a UTF-16 file", s.lineNumber)
	}
	return line, nil
}

// splitRecord splits an RFC 4180 record that starts on line into trimmed fields, and calls
// readLine while a quoted field continues. With an error, it returns the fields before the bad one.
//
// encoding/csv does not fit: it refuses a space after a closing quote and a bare quote as in
// ООО "Заря", and with LazyQuotes it silently merges fields and rows instead.
func splitRecord(line, delimiter string, readLine func() (string, error)) ([]string, error) {
	fields := make([]string, 0, strings.Count(line, delimiter)+1)
	for {
		field, rest, hasMore := strings.Cut(line, delimiter)
		if strings.HasPrefix(strings.TrimSpace(field), `"`) {
			_, quoted, _ := strings.Cut(line, `"`)
			var err error
			if field, line, err = readQuotedField(quoted, readLine); err != nil {
				return fields, err
			}
			var padding string
			if padding, rest, hasMore = strings.Cut(line, delimiter); strings.TrimSpace(padding) != "" {
				return fields, &RowError{
					Value:  `"` + field + `"` + padding,
					Reason: `text follows the closing quote; write a quote inside a quoted value as ""`,
				}
			}
		}
		fields = append(fields, strings.TrimSpace(field))
		if !hasMore {
			return fields, nil
		}
		line = rest
	}
}

// readQuotedField takes the text after an opening quote, and returns the value and the text after the closing one.
func readQuotedField(line string, readLine func() (string, error)) (value, rest string, err error) {
	var builder strings.Builder
	for builder.Len() <= maxRecordBytes {
		before, after, hasQuote := strings.Cut(line, `"`)
		builder.WriteString(before)
		if strings.HasPrefix(after, `"`) {
			builder.WriteByte('"')
			line = after[1:]
			continue
		}
		if hasQuote {
			return builder.String(), after, nil
		}
		if line, err = readLine(); errors.Is(err, io.EOF) {
			break
		} else if err != nil {
			return "", "", err
		}
		builder.WriteByte('\n')
	}
	return "", "", &RowError{Value: `"` + builder.String(), Reason: "the opening quote is never closed"}
}
