package web

import (
	"errors"
	"net/http"
	"slices"

	"otklik/server/internal/platform/problem"
)

type errorPage struct {
	// Kind selects the messages "errorPage.<Kind>.*".
	Kind string
	Icon string
	// Hint replaces the kind's hint, unless it is empty.
	Hint string
}

// renderError answers with the error page for err, and records err for the request's log line.
func (r *Request) renderError(err error) {
	_ = r.Gin.Error(err)
	if r.Gin.Writer.Written() {
		return
	}
	refusal := problem.FromError(err)
	page := errorPage{Kind: "refused", Icon: "alert"}
	switch {
	case refusal.Status == http.StatusNotFound:
		page = errorPage{Kind: "notFound", Icon: "search"}
	case refusal.Status == http.StatusForbidden:
		page = errorPage{Kind: "forbidden", Icon: "lock"}
	case refusal.Status >= http.StatusInternalServerError:
		page.Kind = "internal"
	case r.HasMessage("problem." + refusal.Code):
		page.Hint = r.Translate("problem." + refusal.Code)
	}
	if err := r.renderPage(r.section.site.kitSection, refusal.Status, "error.html", page); err != nil {
		_ = r.Gin.AbortWithError(http.StatusInternalServerError, err)
	}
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
