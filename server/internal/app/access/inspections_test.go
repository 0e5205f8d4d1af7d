package access_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/inspections"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/csvfile"
)

const taxID = "0077001007"

var inspectionRows = []row{
	{"GET /api/v1/inspections", allowEveryone(200), prepareFixedRequest(request{query: "query=" + taxID})},
	{"GET /api/v1/inspections/plan", allowEveryone(200), prepareFixedRequest(request{query: "year=2027"})},
	{"GET /api/v1/inspections/coverage", allowEveryone(200), nil},
	{"GET /api/v1/inspections/:id", allowEveryone(200), prepareInspection},
	{"GET /api/v1/me/subscriptions", allowUsers(200), nil},
	{"PUT /api/v1/me/subscriptions/:taxId", allowUsers(204), prepareFixedRequest(request{parameters: []any{taxID}})},
	{"DELETE /api/v1/me/subscriptions/:taxId", allowUsers(204), prepareFixedRequest(request{parameters: []any{taxID}})},
}

func prepareInspection(t *testing.T, f *fixture) request {
	file := "registryNo,taxId,kind,startDate,status\n77270000000000000001," + taxID + ",inspection,2027-01-15,Завершено\n"
	reader, err := csvfile.NewReader(strings.NewReader(file), "utf-8", inspections.ImportColumns)
	require.NoError(t, err)
	_, err = f.server.Services.Inspections.ImportInspections(t.Context(), reader, func(inspections.Progress) {})
	require.NoError(t, err)
	page := apitest.DecodeJSON[openapi.InspectionPage](t, f.owner.Get(t, "/inspections?query="+taxID), http.StatusOK)
	return request{parameters: []any{page.Items[0].ID}}
}
