package access_test

import (
	"net/url"
	"testing"

	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
)

var (
	holidayForm  = url.Values{"date": {"2027-05-10"}, "name": {"Праздник"}}
	topicForm    = url.Values{"titleRu": {"Тема"}, "titleEn": {"Topic"}, "position": {"1"}, "isActive": {"on"}}
	operatorForm = url.Values{
		"nameRu": {"Оператор"}, "consentTextRu": {"Согласие"}, "privacyNoticeRu": {"Политика"},
		"nameEn": {"Operator"}, "consentTextEn": {"Consent"}, "privacyNoticeEn": {"Notice"},
	}
)

var adminRows = []row{
	{"GET /admin/setup", allowMembers(200, admin), nil},
	{"GET /admin/office-suggestions", allowMembers(200, admin, officer, otherOfficer), nil},
	{"GET /admin/offices", allowMembers(200, admin), nil},
	{"GET /admin/offices/new", allowMembers(200, admin), nil},
	{"POST /admin/offices/new", allowMembers(303, admin), prepareFixedRequest(request{body: buildOfficeForm("NEW")})},
	{"GET /admin/offices/:id", allowMembers(200, admin), omitBody(prepareOffice)},
	{"POST /admin/offices/:id", allowMembers(303, admin), prepareOffice},
	{"POST /admin/offices/:id/deactivate", allowMembers(303, admin), prepareOffice},
	{"POST /admin/offices/:id/activate", allowMembers(303, admin), prepareOffice},
	{"GET /admin/holidays", allowMembers(200, admin), nil},
	{"POST /admin/holidays", allowMembers(303, admin), prepareFixedRequest(request{body: holidayForm})},
	{"POST /admin/holidays/:date/delete", allowMembers(303, admin), prepareFixedRequest(request{parameters: []any{"2027-05-10"}})},
	{"GET /admin/topics", allowMembers(200, admin), nil},
	{"GET /admin/topics/new", allowMembers(200, admin), nil},
	{"POST /admin/topics/new", allowMembers(303, admin), prepareFixedRequest(request{body: topicForm})},
	{"GET /admin/topics/:id", allowMembers(200, admin), prepareFixedRequest(request{parameters: []any{"other"}})},
	{"POST /admin/topics/:id", allowMembers(303, admin), prepareFixedRequest(request{parameters: []any{"other"}, body: topicForm})},
	{"GET /admin/routing", allowMembers(200, admin), nil},
	{"POST /admin/routing", allowMembers(303, admin), nil},
	{"GET /admin/operator", allowMembers(200, admin), nil},
	{"POST /admin/operator", allowMembers(303, admin), prepareFixedRequest(request{body: operatorForm})},
}

func buildOfficeForm(code string) url.Values {
	return url.Values{
		"code": {code}, "name": {"Прокуратура"}, "kind": {"prosecutor"}, "level": {"district"}, "region": {"Москва"},
		"address": {"Тестовый проезд, д. 1"}, "lat": {"55"}, "lng": {"37"}, "timeZone": {"Europe/Moscow"},
	}
}

func prepareOffice(t *testing.T, f *fixture) request {
	office := officestest.CreateOffice(t, f.server.Pool, offices.Office{})
	return request{parameters: []any{office.ID}, body: buildOfficeForm(office.Code)}
}
