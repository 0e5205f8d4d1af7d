package inspections_test

import (
	"fmt"
	"slices"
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

func TestSearchInspections_SameName_PutsMostInspectedSubjectFirst(t *testing.T) {
	t.Parallel()
	var rows []cells
	for _, inspectionCount := range []int{1, 7, 8, 19, 20} {
		rows = append(rows, slices.Repeat([]cells{{"taxId": fmt.Sprintf("%010d", inspectionCount)}}, inspectionCount)...)
	}
	server := startServerWithRows(t, rows...)

	var taxIDs []string
	for _, item := range listAllPages(t, server, formatSearchPath("заря")) {
		taxIDs = append(taxIDs, item.TaxID)
	}

	require.Equal(t, []string{"0000000020", "0000000019", "0000000008", "0000000007", "0000000001"}, slices.Compact(taxIDs))
}

func TestSearchInspections_SeveralNamesOfSubjectMatch_ListsEachInspectionOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"subjectName": "Заря север"}, cells{"subjectName": "Заря юг"},
		cells{"subjectName": "Заря в Зарядье"}, cells{"subjectName": "Зарядье"})

	require.ElementsMatch(t, []int{1, 2, 3, 4}, listPositions(t, server, formatSearchPath("заря")))
}

func TestSearchInspections_NamesOfEveryLength_PagesThroughAllInOrder(t *testing.T) {
	t.Parallel()
	var rows []cells
	var expected []int
	for _, name := range []string{"Заря", "Зарядье"} {
		for extraWord := range 15 {
			rows = append(rows, cells{"taxId": fmt.Sprintf("%010d", len(rows)), "subjectName": name})
			expected = append(expected, len(rows))
			name += fmt.Sprint(" ", extraWord)
		}
	}
	server := startServerWithRows(t, rows...)

	require.Equal(t, expected, listPositions(t, server, formatSearchPath("заря")+"&size=7"))
}
