// Package access_test calls every route as every kind of caller. Each feature keeps its
// rows in a file of its own.
package access_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"otklik/server/internal/apitest"
)

var rowsByFeature = map[string][]row{
	"system":       systemRows,
	"accounts":     accountRows,
	"appeals":      appealRows,
	"appeal pages": appealPageRows,
	"appointments": appointmentRows,
	"staff":        staffRows,
	"admin":        adminRows,
	"content":      contentRows,
	"quiz":         quizRows,
	"inspections":  inspectionRows,
}

type row struct {
	// route is "METHOD path", as it is registered.
	route    string
	expected policy
	// prepare is nil for a request with no parameters or body.
	prepare preparer
}

func TestAccessTable_ListsEveryRoute(t *testing.T) {
	t.Parallel()
	missingRoutes := apitest.StartServer(t).ListRoutes()

	for _, rows := range rowsByFeature {
		for _, row := range rows {
			missingRoutes = slices.DeleteFunc(missingRoutes, func(route string) bool { return route == row.route })
		}
	}

	assert.Empty(t, missingRoutes, "each route needs a row in the access table")
}

func TestCallRoute_EachCaller_GetsStatusOfAccessTable(t *testing.T) {
	t.Parallel()
	for feature, rows := range rowsByFeature {
		t.Run(feature, func(t *testing.T) {
			t.Parallel()
			fixture := createFixture(t)
			for _, row := range rows {
				checkRow(t, fixture, row)
			}
		})
	}
}

// checkRow sends one request as each caller, the refused callers first. A change that
// then succeeds for the allowed caller was not made by any of them.
func checkRow(t *testing.T, fixture *fixture, row row) {
	var request request
	if row.prepare != nil {
		request = row.prepare(t, fixture)
	}
	for _, isRefused := range []bool{true, false} {
		for _, caller := range callers {
			if expected := row.expected(caller); (expected >= http.StatusBadRequest) == isRefused {
				assert.Equal(t, expected, fixture.sendRequest(t, caller, row.route, request), "%s as %s", row.route, caller)
			}
		}
	}
	if request.endsSessions {
		fixture.signInCallers(t)
	}
}
