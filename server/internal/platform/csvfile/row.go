package csvfile

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const maxQuotedValueLength = 80

var (
	decimalPattern = regexp.MustCompile(`^[+-]?\d+([.,]\d+)?([Ee][+-]?\d+)?$`)
	// A spreadsheet or a database export may append midnight to a date.
	dateLayouts = []string{time.DateOnly, "2.1.2006", "2006/1/2", "2006-01-02 00:00:00", "2.1.2006 0:00", "2.1.2006 0:00:00"}
)

// RowError locates a bad value in a file.
type RowError struct {
	// Line counts from 1 and includes the title, the header and empty lines.
	Line   int
	Column string
	Value  string
	Reason string
}

func (e *RowError) Error() string {
	return fmt.Sprintf("line %d, column %s, value %.*q: %s", e.Line, e.Column, maxQuotedValueLength, e.Value, e.Reason)
}

// Row is one record. Its Parse methods return the zero value for an empty or absent cell,
// and refuse the row for a malformed one. Only the first refusal is reported.
type Row struct {
	Line   int
	reader *Reader
	fields []string
	err    *RowError
}

// HasColumn reports whether the file has the column.
func (r *Row) HasColumn(column string) bool {
	return r.reader.HasColumn(column)
}

// GetText returns the trimmed cell, or "" when the file has no such column.
func (r *Row) GetText(column string) string {
	if index, exists := r.reader.header.indexByName[column]; exists {
		return r.fields[index]
	}
	return ""
}

// RefuseValue marks the row as bad because of its value in column.
func (r *Row) RefuseValue(column, reason string) {
	if r.err == nil {
		r.err = &RowError{Line: r.Line, Column: column, Value: r.GetText(column), Reason: reason}
	}
}

// RequireValues refuses the row if its cell in any of columns is empty.
func (r *Row) RequireValues(columns ...string) {
	for _, column := range columns {
		if r.GetText(column) == "" {
			r.RefuseValue(column, "a value is required")
		}
	}
}

// ParseDate reads 2026-01-31 or 31.01.2026 as midnight UTC.
func (r *Row) ParseDate(column string) time.Time {
	value := r.GetText(column)
	if value == "" {
		return time.Time{}
	}
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, value); err == nil {
			return date
		}
	}
	r.RefuseValue(column, "expected a date such as 2026-01-31 or 31.01.2026")
	return time.Time{}
}

// ParseDecimal reads a number with a decimal point or a decimal comma.
func (r *Row) ParseDecimal(column string) float64 {
	value := r.GetText(column)
	if value == "" {
		return 0
	}
	number, err := strconv.ParseFloat(strings.Replace(value, ",", ".", 1), 64)
	if err != nil || !decimalPattern.MatchString(value) {
		r.RefuseValue(column, "expected a number such as 55.75 or 55,75")
		return 0
	}
	return number
}

// ParseDigits reads an identifier of shortLength or longLength digits, keeping its leading zeros.
func (r *Row) ParseDigits(column string, shortLength, longLength int) string {
	value := r.GetText(column)
	hasValidLength := len(value) == shortLength || len(value) == longLength
	if value != "" && (!hasValidLength || strings.Trim(value, "0123456789") != "") {
		r.RefuseValue(column, fmt.Sprintf("expected %d or %d digits; a spreadsheet rounds long numbers "+
			"and drops leading zeros unless the column is formatted as text", shortLength, longLength))
		return ""
	}
	return value
}

// ParseChoice returns the choice that the cell spells in any letter case.
func ParseChoice[T ~string](row *Row, column string, choices ...T) T {
	value := row.GetText(column)
	if value == "" {
		return ""
	}
	index := slices.IndexFunc(choices, func(choice T) bool { return strings.EqualFold(string(choice), value) })
	if index < 0 {
		row.RefuseValue(column, fmt.Sprintf("expected one of %v", choices))
		return ""
	}
	return choices[index]
}
