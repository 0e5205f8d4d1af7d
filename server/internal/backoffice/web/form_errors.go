package web

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"otklik/server/internal/platform/problem"
)

// AddError shows a message beside the field name, or above the form if name is empty.
// A field keeps its first error.
func (f *Form) AddError(name, messageID string, pairs ...any) {
	if f.errors[name] == "" {
		f.errors[name] = f.translator.Translate(messageID, pairs...)
	}
}

// AppendError adds a message after those that the field name has, as each of its refused files needs.
func (f *Form) AppendError(name, messageID string, pairs ...any) {
	f.errors[name] = strings.TrimSpace(f.errors[name] + " " + f.translator.Translate(messageID, pairs...))
}

// GetError returns the translated error of the field name, or "".
func (f *Form) GetError(name string) string {
	return f.errors[name]
}

// HasErrors reports whether any error was added.
func (f *Form) HasErrors() bool {
	return len(f.errors) > 0
}

// AddProblem shows a service's refusal on the form and returns true. It returns false for
// nil and for an error that the form cannot correct, which the handler should return.
//
// A field's code is translated by "fieldError.<field>.<code>", or else "fieldError.<code>".
// A refusal without fields is translated by "problem.<code>".
func (f *Form) AddProblem(err error) bool {
	return f.AddFieldProblem("", err)
}

// AddFieldProblem is AddProblem that shows a refusal without fields beside the field name.
func (f *Form) AddFieldProblem(name string, err error) bool {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if !isRefusal || refusal.Status >= http.StatusInternalServerError ||
		refusal.Status == http.StatusForbidden || refusal.Status == http.StatusNotFound {
		return false
	}
	for _, field := range refusal.Fields {
		f.addFirstKnownError(field.Field, "fieldError."+field.Field+"."+field.Code, "fieldError."+field.Code, "fieldError.invalid")
	}
	if len(refusal.Fields) == 0 {
		f.addFirstKnownError(name, "problem."+refusal.Code, "form.refused")
	}
	return true
}

func (f *Form) addFirstKnownError(name string, messageIDs ...string) {
	f.AddError(name, messageIDs[slices.IndexFunc(messageIDs, f.translator.HasMessage)])
}
