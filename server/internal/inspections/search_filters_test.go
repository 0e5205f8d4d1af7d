package inspections_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSearchInspections_Filter_NarrowsEachKindOfQuery(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"startDate": "2026-01-01", "subjectType": ""},
		cells{"region": "Камчатский край"},
		cells{"startDate": "2025-12-31"},
		cells{"kind": "preventive"},
		cells{"subjectType": "governmentBody"})

	for filter, expected := range map[string][]int{
		"region=" + url.QueryEscape("Камчатский край"): {2},
		"year=2025":                  {3},
		"year=2026":                  {1, 2, 4, 5},
		"kind=preventive":            {4},
		"subjectType=governmentBody": {5},
		"year=2025&kind=preventive":  nil,
	} {
		for _, query := range []string{"", "заря", taxID} {
			assert.ElementsMatch(t, expected, listPositions(t, server, formatSearchPath(query)+"&"+filter), "%s %s", query, filter)
		}
	}
}

func TestSearchInspectionPlan_Year_IsPlanYear(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"planYear": "2025"}, cells{"planYear": "2026"}, cells{"startDate": "2025-06-01"})

	for _, query := range []string{"", "заря", taxID} {
		assert.Equal(t, []int{1}, listPositions(t, server, "/inspections/plan?year=2025&query="+url.QueryEscape(query)), query)
	}
}

func TestSearchInspectionPlan_NoYear_UsesCurrentYearInMoscow(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"planYear": "2027"}, cells{"planYear": "2028"})
	server.Clock.SetTime(time.Date(2027, time.December, 31, 21, 0, 0, 0, time.UTC))

	require.Equal(t, []int{2}, listPositions(t, server, "/inspections/plan?size=20"))
}

func TestSearchInspectionPlan_SubjectType_NarrowsPlan(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"planYear": "2026"}, cells{"planYear": "2026", "subjectType": "official"})

	require.Equal(t, []int{2}, listPositions(t, server, "/inspections/plan?year=2026&subjectType=official"))
}
