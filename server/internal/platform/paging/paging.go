// Package paging turns the page and size parameters into LIMIT and OFFSET, with no total count.
package paging

const defaultSize = 20

// Page selects one page of a list. Number starts at 1.
type Page struct {
	Number int
	Size   int
}

// NewPage applies the defaults to optional parameters that the contract has validated.
func NewPage(number, size *int) Page {
	page := Page{Number: 1, Size: defaultSize}
	if number != nil {
		page.Number = *number
	}
	if size != nil {
		page.Size = *size
	}
	return page
}

// Limit is one more than Size: the extra row tells TrimRows that another page exists.
func (p Page) Limit() int {
	return p.Size + 1
}

// Offset is the number of rows on the earlier pages.
func (p Page) Offset() int {
	return (p.Number - 1) * p.Size
}

// TrimRows cuts rows, fetched with page.Limit, to the page's size. items is never nil.
func TrimRows[T any](rows []T, page Page) (items []T, hasMore bool) {
	if rows == nil {
		return []T{}, false
	}
	if len(rows) > page.Size {
		return rows[:page.Size], true
	}
	return rows, false
}
