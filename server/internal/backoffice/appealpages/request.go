package appealpages

import (
	"strconv"

	"github.com/google/uuid"

	"otklik/server/internal/appeals"
	"otklik/server/internal/backoffice/web"
)

// appealRequest is a request about one appeal. action is empty on a page with no form.
type appealRequest struct {
	*web.Request
	appealID uuid.UUID
	action   appeals.Action
}

func bindAction(action appeals.Action, handler func(appealRequest) error) web.Handler {
	return func(request *web.Request) error {
		appealID, err := request.GetPathID("id")
		if err != nil {
			return err
		}
		return handler(appealRequest{Request: request, appealID: appealID, action: action})
	}
}

// getRef returns the version of the appeal that the form was filled in for.
func (r appealRequest) getRef() appeals.Ref {
	version, _ := strconv.Atoi(r.Form.Get("version")) // no appeal has version 0
	return appeals.Ref{ID: r.appealID, Version: version}
}

func (r appealRequest) redirectAfterAction() error {
	return r.RedirectWithFlash(queuePath+"/"+r.appealID.String(), "appeal."+string(r.action)+".done")
}
