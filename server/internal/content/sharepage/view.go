package sharepage

import (
	"fmt"
	"strings"

	"otklik/server/internal/content"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/text"
)

// maxDescriptionLength is about what a messenger shows under a link.
const maxDescriptionLength = 200

var genitiveMonthNames = [...]string{
	"января", "февраля", "марта", "апреля", "мая", "июня",
	"июля", "августа", "сентября", "октября", "ноября", "декабря",
}

type pageView struct {
	// Article is nil on an error page.
	Article    *articleView
	IsNotFound bool
}

type articleView struct {
	content.NewsItem
	URL         string
	ImageURL    string
	Description string
	Date        string
}

func newArticleView(item content.NewsItem, service *content.Service) articleView {
	cover := item.Media[0]
	imageID := cover.ID
	if cover.Kind == content.MediaVideo {
		imageID = *cover.ThumbnailID
	}
	year, month, day := item.PublishedAt.In(clock.Moscow).Date()
	return articleView{
		NewsItem:    item,
		URL:         service.GetAbsoluteURL(content.GetSharePath(item.ID)),
		ImageURL:    service.GetAbsoluteURL(content.GetMediaPath(imageID)),
		Description: summarizeBody(item.Body),
		Date:        fmt.Sprintf("%d %s %d", day, genitiveMonthNames[month-1], year),
	}
}

// summarizeBody returns the start of body on one line, cut at a word boundary.
func summarizeBody(body string) string {
	characters := []rune(text.CollapseSpaces(body))
	if len(characters) <= maxDescriptionLength {
		return string(characters)
	}
	summary := string(characters[:maxDescriptionLength])
	if index := strings.LastIndex(summary, " "); index > 0 {
		summary = summary[:index]
	}
	return strings.TrimRight(summary, ".,:;") + "…"
}
