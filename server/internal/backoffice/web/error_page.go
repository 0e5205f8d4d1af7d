package web

import (
	"net/http"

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
