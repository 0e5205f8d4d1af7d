package text

import (
	"strings"
	"unicode/utf8"

	"otklik/server/internal/platform/problem"
)

// Validator collects the field errors of one input.
type Validator struct {
	fields []problem.FieldError
}

// AddError refuses field with code.
func (v *Validator) AddError(field, code string) {
	v.fields = append(v.fields, problem.FieldError{Field: field, Code: code})
}

// CheckField refuses field with code unless isValid.
func (v *Validator) CheckField(field string, isValid bool, code string) {
	if !isValid {
		v.AddError(field, code)
	}
}

// CheckText refuses a value that is not storable, or whose length in code points is out of
// range. White space around the value does not count. A minLength of 0 makes it optional.
func (v *Validator) CheckText(field, value string, minLength, maxLength int) {
	switch length := utf8.RuneCountInString(strings.TrimSpace(value)); {
	case !IsStorable(value):
		v.AddError(field, problem.FieldInvalid)
	case length == 0 && minLength == 1:
		v.AddError(field, problem.FieldRequired)
	case length < minLength:
		v.AddError(field, problem.FieldTooShort)
	case length > maxLength:
		v.AddError(field, problem.FieldTooLong)
	}
}

// ListErrors returns the collected errors, in the order of the checks.
func (v *Validator) ListErrors() []problem.FieldError {
	return v.fields
}

// Err returns problem.ErrValidationFailed with the collected errors, or nil without any.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	return problem.ErrValidationFailed.WithFields(v.fields...)
}
