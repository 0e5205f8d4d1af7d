package access_test

import (
	"net/url"
	"strconv"
	"testing"

	"github.com/google/uuid"
)

var appealPageRows = []row{
	{"GET /admin/appeals", allowMembers(200, officer, otherOfficer), nil},
	{"GET /admin/appeals/:id", allowOwnOfficer(200), prepareAppeal},
	{"GET /admin/appeals/:id/print", allowOwnOfficer(200), prepareAppeal},
	{"GET /admin/appeals/:id/letter", allowOwnOfficer(200), omitBody(prepareAnswered)},
	{"GET /admin/appeals/:id/files/:fileId", allowOwnOfficer(200), prepareAttachment},
	{"GET /admin/appeals/:id/files/:fileId", allowOwnOfficer(200), prepareReplyFile},
	{"POST /admin/appeals/:id/register", allowOwnOfficer(303), prepareSubmitted},
	{"POST /admin/appeals/:id/review", allowOwnOfficer(303), prepareRegistered},
	{"GET /admin/appeals/:id/reassign", allowOwnOfficer(200), omitBody(prepareInReview)},
	{"POST /admin/appeals/:id/reassign", allowOwnOfficer(303), prepareInReview},
	{"GET /admin/appeals/:id/extend", allowOwnOfficer(200), omitBody(prepareInReview)},
	{"POST /admin/appeals/:id/extend", allowOwnOfficer(303), prepareInReview},
	{"GET /admin/appeals/:id/answer", allowOwnOfficer(200), omitBody(prepareInReview)},
	{"POST /admin/appeals/:id/answer", allowOwnOfficer(303), prepareInReview},
	{"GET /admin/appeals/:id/reject", allowOwnOfficer(200), omitBody(prepareInReview)},
	{"POST /admin/appeals/:id/reject", allowOwnOfficer(303), prepareInReview},
	{"GET /admin/appeals/:id/redirect", allowOwnOfficer(200), omitBody(prepareInReview)},
	{"POST /admin/appeals/:id/redirect", allowOwnOfficer(303), prepareInReview},
	{"GET /admin/appeals/:id/retract", allowOwnOfficer(200), omitBody(prepareAnswered)},
	{"POST /admin/appeals/:id/retract", allowOwnOfficer(303), prepareAnswered},
}

// buildActionRequest returns a form that is valid for every action.
func buildActionRequest(t *testing.T, f *fixture, id uuid.UUID) request {
	return request{parameters: []any{id}, body: url.Values{
		"version":  {strconv.Itoa(f.officer.GetRef(t, id).Version)},
		"step":     {"send"},
		"text":     {"Текст ответа."},
		"reason":   {"Причина."},
		"days":     {"10"},
		"assignee": {f.officer.Member.ID.String()},
		"office":   {f.offices.OtherDistrict.Code},
	}}
}

func prepareSubmitted(t *testing.T, f *fixture) request {
	return buildActionRequest(t, f, fileAppeal(t, f))
}

func prepareRegistered(t *testing.T, f *fixture) request {
	id := fileAppeal(t, f)
	f.officer.RegisterAppeal(t, id)
	return buildActionRequest(t, f, id)
}

func prepareInReview(t *testing.T, f *fixture) request {
	id := fileAppeal(t, f)
	f.officer.StartReview(t, id)
	return buildActionRequest(t, f, id)
}

func prepareAnswered(t *testing.T, f *fixture) request {
	id := fileAppeal(t, f)
	f.officer.AnswerAppeal(t, id)
	return buildActionRequest(t, f, id)
}
