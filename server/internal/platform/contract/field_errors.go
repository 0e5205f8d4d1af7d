package contract

import (
	"errors"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const maxFieldErrors = 30

var fieldCodesByKeyword = map[string]string{
	"required":  problem.FieldRequired,
	"minLength": problem.FieldTooShort,
	"minItems":  problem.FieldTooShort,
	"maxLength": problem.FieldTooLong,
	"maxItems":  problem.FieldTooLong,
	"minimum":   problem.FieldOutOfRange,
	"maximum":   problem.FieldOutOfRange,
}

// newValidationError returns nil when fields is empty.
func newValidationError(fields []problem.FieldError) error {
	if len(fields) == 0 {
		return nil
	}
	return problem.ErrValidationFailed.WithFields(fields[:min(len(fields), maxFieldErrors)]...)
}

func getFieldCode(err error) string {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if code, isKnown := fieldCodesByKeyword[schemaErr.SchemaField]; isKnown {
			return code
		}
	}
	return problem.FieldInvalid
}

// listSchemaErrors keeps only names and codes: the library's messages quote the input.
func listSchemaErrors(err error) []problem.FieldError {
	if err == nil {
		return nil
	}
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		var fields []problem.FieldError
		for _, cause := range causes {
			fields = append(fields, listSchemaErrors(cause)...)
		}
		return fields
	}
	field := problem.FieldError{Code: getFieldCode(err)}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field.Field = strings.Join(schemaErr.JSONPointer(), ".")
	}
	return []problem.FieldError{field}
}

// listNULErrors finds the strings that schema declares and PostgreSQL cannot store.
// prefix is the path of value, with a dot after each segment.
func listNULErrors(prefix string, value any, schema *openapi3.Schema) []problem.FieldError {
	var fields []problem.FieldError
	switch typed := value.(type) {
	case string:
		if !text.IsStorable(typed) {
			fields = append(fields, problem.FieldError{Field: strings.TrimSuffix(prefix, "."), Code: problem.FieldInvalid})
		}
	case []any:
		for index, item := range typed {
			fields = append(fields, listNULErrors(prefix+strconv.Itoa(index)+".", item, schema.Items.Value)...)
		}
	case map[string]any:
		for name, property := range schema.Properties {
			fields = append(fields, listNULErrors(prefix+name+".", typed[name], property.Value)...)
		}
	}
	return fields
}
