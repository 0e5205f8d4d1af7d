package officepages

import (
	"slices"

	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/paging"
)

type listPage struct {
	Form       *web.Form
	Levels     []web.Choice
	Offices    []*offices.Office
	MatchCount int
	Pager      web.Pager
}

func (p *pages) showList(request *web.Request) error {
	matches, err := p.picker.SearchOffices(request.Context(), request.Form.Get("query"))
	if err != nil {
		return err
	}
	if level := request.Form.Get("level"); level != "" {
		matches = slices.DeleteFunc(matches, func(office *offices.Office) bool { return string(office.Level) != level })
	}
	page := request.GetPage()
	pageOffices, hasMore := paging.TrimRows(matches[min(page.Offset(), len(matches)):], page)
	return request.Render("list.html", listPage{
		Form:       request.Form,
		Levels:     web.TranslateChoices(request, "offices.level.", officepicker.Levels),
		Offices:    pageOffices,
		MatchCount: len(matches),
		Pager:      request.NewPager(hasMore),
	})
}
