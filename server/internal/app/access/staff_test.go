package access_test

import (
	"net/url"
	"testing"

	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/staff"
)

var memberForm = url.Values{"email": {"new@example.org"}, "role": {"editor"}}

var staffRows = []row{
	{"GET /admin", allowMembers(303, members...), nil},
	{"GET /admin/static/:name", allowEveryone(200), prepareFixedRequest(request{parameters: []any{"backoffice.css"}})},
	{"POST /admin/language", allowEveryone(303), nil},
	{"GET /admin/sign-in", allowEveryone(200).withStatus(303, members...), nil},
	{"POST /admin/sign-in", allowEveryone(422), nil},
	{"POST /admin/sign-in/code", allowEveryone(422), nil},
	{"POST /admin/sign-out", allowEveryone(303), prepareFixedRequest(request{endsSessions: true})},
	{"GET /admin/staff", allowMembers(200, admin), nil},
	{"GET /admin/staff/new", allowMembers(200, admin), nil},
	{"POST /admin/staff/new", allowMembers(303, admin), prepareFixedRequest(request{body: memberForm})},
	{"GET /admin/staff/:id", allowMembers(200, admin), omitBody(prepareMember)},
	{"POST /admin/staff/:id", allowMembers(303, admin), prepareMember},
	{"POST /admin/staff/:id/disable", allowMembers(303, admin), prepareMember},
	{"POST /admin/staff/:id/enable", allowMembers(303, admin), prepareMember},
	{"GET /admin/audit", allowMembers(200, admin), nil},
	{"GET /admin/audit/staff-suggestions", allowMembers(200, admin), nil},
}

func prepareMember(t *testing.T, f *fixture) request {
	member := webtest.CreateMember(t, f.server, staff.Profile{Role: staff.RoleEditor})
	return request{parameters: []any{member.ID}, body: memberForm}
}
