package paging_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/paging"
)

func TestNewPage_NoParameters_ReturnsFirstTwenty(t *testing.T) {
	t.Parallel()
	require.Equal(t, paging.Page{Number: 1, Size: 20}, paging.NewPage(nil, nil))
}

func TestTrimRows_NoRows_ReturnsNonNilSlice(t *testing.T) {
	t.Parallel()
	items, _ := paging.TrimRows[int](nil, paging.NewPage(nil, nil))
	require.Equal(t, []int{}, items)
}

func TestTrimRows_ConsecutivePages_SplitRowsExactly(t *testing.T) {
	t.Parallel()
	rows := []int{1, 2, 3, 4, 5, 6}
	for size := 1; size <= len(rows)+1; size++ {
		var pages [][]int
		for number, hasMore := 1, true; hasMore; number++ {
			page := paging.NewPage(&number, &size)
			var items []int
			items, hasMore = paging.TrimRows(rows[page.Offset():min(page.Offset()+page.Limit(), len(rows))], page)
			pages = append(pages, items)
		}
		require.Equal(t, slices.Collect(slices.Chunk(rows, size)), pages)
	}
}
