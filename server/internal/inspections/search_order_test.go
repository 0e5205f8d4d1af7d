package inspections_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSearchInspections_SeveralSubjects_PutsBestNameFirst(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"taxId": "0000000001", "subjectName": "ООО «Зарядье»"},
		cells{"taxId": "0000000002", "subjectName": "ООО «Новая заря»"},
		cells{"taxId": "0000000003", "subjectName": "Общество с ограниченной ответственностью «Заря»"})

	require.Equal(t, []int{3, 2, 1}, listPositions(t, server, formatSearchPath("заря")))
}

func TestSearchInspections_OneSubject_PutsNewestFirst(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"startDate": "2026-02-01"}, cells{"startDate": "2026-03-01"}, cells{"startDate": "2025-12-01"})

	for _, query := range []string{"заря", taxID, ""} {
		assert.Equal(t, []int{2, 1, 3}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_SameDate_PagesInStableOrder(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, make([]cells, 25)...)
	expected := listPositions(t, server, "/inspections?size=25")
	require.Len(t, expected, 25)

	for _, query := range []string{"заря", taxID, ""} {
		assert.Equal(t, expected, listPositions(t, server, formatSearchPath(query)+"&size=4"), query)
	}
}

// More than a thousand matches are ranked tier by tier, and here each tier ends inside a page.
func TestSearchInspections_FrequentWord_PagesThroughEveryMatchInOrder(t *testing.T) {
	t.Parallel()
	var rows []cells
	var expected []int
	for _, word := range []string{"Заря", "Зарядье"} {
		for _, extraWords := range []string{"", "север", "север юг", "север юг восток", "север юг восток запад"} {
			for range 130 {
				rows = append(rows, cells{"taxId": fmt.Sprintf("%010d", len(rows)), "subjectName": word + " " + extraWords})
				expected = append(expected, len(rows))
			}
		}
	}
	server := startServerWithRows(t, rows...)

	require.Equal(t, expected, listPositions(t, server, formatSearchPath("заря")+"&size=100"))
}
