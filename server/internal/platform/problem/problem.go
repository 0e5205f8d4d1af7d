// Package problem defines the errors that a client may see. Any other error is a 500 with no text.
package problem

import (
	"fmt"
	"slices"
	"time"
)

// Error is a refusal with a stable code. The With methods return copies,
// so a package-level Error can be shared.
type Error struct {
	Status int
	Code   string
	// Detail is sent to the client and is not logged.
	Detail     string
	Fields     []FieldError
	RetryAfter time.Duration
}

// FieldError names a refused field and the reason.
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
}

// The field codes that features share.
const (
	FieldRequired   = "required"
	FieldInvalid    = "invalid"
	FieldTooShort   = "too_short"
	FieldTooLong    = "too_long"
	FieldOutOfRange = "out_of_range"
	// FieldTaken refuses a unique value that another record has.
	FieldTaken = "taken"
)

// New returns an error with an HTTP status and a snake_case code.
func New(status int, code string) *Error {
	return &Error{Status: status, Code: code}
}

// NewFieldError returns ErrValidationFailed for one field.
func NewFieldError(field, code string) *Error {
	return ErrValidationFailed.WithFields(FieldError{Field: field, Code: code})
}

func (e *Error) Error() string {
	if len(e.Fields) == 0 {
		return e.Code
	}
	return fmt.Sprintf("%s %v", e.Code, e.Fields)
}

// Is makes errors.Is compare by code, so that a copy matches its original.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithDetail returns a copy with an English explanation.
func (e *Error) WithDetail(format string, args ...any) *Error {
	result := *e
	result.Detail = fmt.Sprintf(format, args...)
	return &result
}

// WithFields returns a copy with fields appended.
func (e *Error) WithFields(fields ...FieldError) *Error {
	result := *e
	result.Fields = slices.Concat(e.Fields, fields)
	return &result
}

// WithRetryAfter returns a copy whose response has a Retry-After header.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}
