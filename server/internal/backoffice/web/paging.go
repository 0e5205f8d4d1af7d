package web

import (
	"strconv"

	"otklik/server/internal/platform/paging"
)

const (
	pageSize = 25
	// maxPageNumber bounds the OFFSET that a request can ask for.
	maxPageNumber = 10_000
)

// Pager is the argument of the "pager" template. An empty URL means that there is no such page.
type Pager struct {
	Number      int
	PreviousURL string
	NextURL     string
}

// GetPage returns the page that the query parameter "page" selects. An invalid value selects the first.
func (r *Request) GetPage() paging.Page {
	number, _ := strconv.Atoi(r.Gin.Query("page"))
	return paging.Page{Number: min(max(number, 1), maxPageNumber), Size: pageSize}
}

// NewPager returns the links to the neighbouring pages, with the request's filters.
func (r *Request) NewPager(hasMore bool) Pager {
	pager := Pager{Number: r.GetPage().Number}
	if pager.Number > 1 {
		pager.PreviousURL = r.getPageURL(pager.Number - 1)
	}
	if hasMore && pager.Number < maxPageNumber {
		pager.NextURL = r.getPageURL(pager.Number + 1)
	}
	return pager
}

func (r *Request) getPageURL(number int) string {
	query := r.Gin.Request.URL.Query()
	query.Set("page", strconv.Itoa(number))
	return r.Gin.Request.URL.EscapedPath() + "?" + query.Encode()
}
