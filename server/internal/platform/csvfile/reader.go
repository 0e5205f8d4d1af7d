// Package csvfile streams the rows of a CSV file as people and spreadsheets save it.
package csvfile

import (
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// DefaultEncoding is assumed unless a byte order mark or the operator names another.
const DefaultEncoding = "utf-8"

const maxReportedRows = 20

// Reader reads the rows under a file's header.
type Reader struct {
	lines  *lineScanner
	header header
}

// NewReader reads source up to and including its header. A byte order mark overrides encodingName.
func NewReader(source io.Reader, encodingName string, columns Columns) (*Reader, error) {
	sourceEncoding, err := htmlindex.Get(encodingName)
	if err != nil {
		return nil, fmt.Errorf("--encoding %q is unknown; expected a name such as windows-1251", encodingName)
	}
	// The UTF-8 decoder would replace the invalid bytes that readLine must refuse.
	if sourceEncoding == unicode.UTF8 {
		sourceEncoding = encoding.Nop
	}
	lines := newLineScanner(transform.NewReader(source, unicode.BOMOverride(sourceEncoding.NewDecoder())))
	header, err := readHeader(lines, columns)
	if err != nil {
		return nil, err
	}
	return &Reader{lines: lines, header: header}, nil
}

// HasColumn reports whether the file has the named column.
func (r *Reader) HasColumn(name string) bool {
	_, exists := r.header.indexByName[name]
	return exists
}

// ParseRows yields parseRow's result for each row that is not empty. After a bad row it
// yields no more values: it reads on, and ends with one error that lists the bad rows.
func ParseRows[T any](reader *Reader, parseRow func(*Row) T) iter.Seq2[T, error] {
	return func(yield func(T, error) bool) {
		var errs []error
		for len(errs) < maxReportedRows {
			row, err := reader.readRow()
			if errors.Is(err, io.EOF) {
				break
			}
			if err != nil {
				errs = append(errs, err)
				break
			}
			var value T
			if row.err == nil {
				value = parseRow(row)
			}
			if row.err != nil {
				errs = append(errs, row.err)
			} else if len(errs) == 0 && !yield(value, nil) {
				return
			}
		}
		if len(errs) == maxReportedRows {
			errs = append(errs, fmt.Errorf("stopped after %d bad rows", maxReportedRows))
		}
		if len(errs) > 0 {
			yield(*new(T), errors.Join(errs...))
		}
	}
}

// readRow returns the next row that is not empty. A malformed row comes back already refused;
// an error means that reading cannot go on.
func (r *Reader) readRow() (*Row, error) {
	for {
		line, err := r.lines.readLine()
		if err != nil {
			return nil, err
		}
		row := &Row{Line: r.lines.lineNumber, reader: r}
		row.fields, err = splitRecord(line, r.header.delimiter, r.lines.readLine)
		columnCount := len(r.header.names)
		nextColumn := r.header.names[min(len(row.fields), columnCount-1)]

		syntaxErr, isSyntaxErr := errors.AsType[*RowError](err)
		switch {
		case isSyntaxErr:
			row.err = &RowError{Line: row.Line, Column: nextColumn, Value: syntaxErr.Value, Reason: syntaxErr.Reason}
		case err != nil:
			return nil, err
		case !slices.ContainsFunc(row.fields, func(field string) bool { return field != "" }):
			continue
		case len(row.fields) != columnCount:
			row.err = &RowError{Line: row.Line, Column: nextColumn, Value: line, Reason: fmt.Sprintf(
				"the row has %d values and the header has %d; a value that contains %q must be in quotes",
				len(row.fields), columnCount, r.header.delimiter)}
		}
		return row, nil
	}
}
