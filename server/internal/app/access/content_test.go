package access_test

import (
	"net/url"
	"slices"
	"testing"

	"otklik/server/internal/content"
	"otklik/server/internal/content/contenttest"
)

var contentRows = slices.Concat(
	[]row{
		{"GET /api/v1/news", allowEveryone(200), nil},
		{"GET /api/v1/news/regions", allowEveryone(200), nil},
		{"GET /api/v1/news/:id", allowEveryone(200), prepareNewsItem},
		{"GET /api/v1/news/:id", allowEveryone(404), prepareDraft},
		{"GET /api/v1/stories", allowEveryone(200), nil},
		{"GET /api/v1/documents", allowEveryone(200), prepareFixedRequest(request{query: "collection=library"})},
		{"GET /api/v1/documents/:id", allowEveryone(200), prepareDocument},
		{"GET /api/v1/media/:id", allowEveryone(200), preparePublishedMedia},
		{"GET /api/v1/media/:id", allowEveryone(404), prepareDraftMedia},
		{"GET /news/:id", allowEveryone(200), prepareNewsItem},
		{"GET /news/:id", allowEveryone(404), prepareDraft},
		{"HEAD /news/:id", allowEveryone(200), prepareNewsItem},
		{"GET /assets/:name", allowEveryone(200), prepareFixedRequest(request{parameters: []any{"page.css"}})},
		{"GET /assets/fonts/:name", allowEveryone(200), prepareFixedRequest(request{parameters: []any{"GolosText_400Regular.ttf"}})},
		{"GET /admin/media/:id", allowMembers(200, editor), prepareDraftMedia},
	},
	listEditorRows("/admin/news", prepareNewsItem),
	listEditorRows("/admin/stories", prepareStory),
	listEditorRows("/admin/documents", prepareDocument),
	listEditorRows("/admin/categories", prepareCategory),
)

// listEditorRows sends forms with no title, which only an editor's request gets far enough to be refused for.
func listEditorRows(path string, prepare preparer) []row {
	form := url.Values{"intent": {"publish"}, "version": {"1"}}
	prepareForm := func(t *testing.T, f *fixture) request {
		return request{parameters: prepare(t, f).parameters, body: form}
	}
	return []row{
		{"GET " + path, allowMembers(200, editor), nil},
		{"GET " + path + "/new", allowMembers(200, editor), nil},
		{"POST " + path + "/new", allowMembers(422, editor), prepareFixedRequest(request{body: form})},
		{"GET " + path + "/:id", allowMembers(200, editor), prepare},
		{"POST " + path + "/:id", allowMembers(422, editor), prepareForm},
		{"POST " + path + "/:id/delete", allowMembers(303, editor), prepare},
	}
}

func createDraft(t *testing.T, f *fixture) content.NewsItem {
	return contenttest.CreateNewsItem(t, f.server, func(item *content.NewsItem) { item.IsPublished = false })
}

func prepareNewsItem(t *testing.T, f *fixture) request {
	return request{parameters: []any{contenttest.CreateNewsItem(t, f.server).ID}}
}

func prepareDraft(t *testing.T, f *fixture) request {
	return request{parameters: []any{createDraft(t, f).ID}}
}

func preparePublishedMedia(t *testing.T, f *fixture) request {
	return request{parameters: []any{contenttest.CreateNewsItem(t, f.server).Media[0].ID}}
}

func prepareDraftMedia(t *testing.T, f *fixture) request {
	return request{parameters: []any{createDraft(t, f).Media[0].ID}}
}

func prepareStory(t *testing.T, f *fixture) request {
	return request{parameters: []any{contenttest.CreateStory(t, f.server).ID}}
}

func prepareCategory(t *testing.T, f *fixture) request {
	return request{parameters: []any{contenttest.CreateCategory(t, f.server, content.CollectionLibrary, nil).ID}}
}

func prepareDocument(t *testing.T, f *fixture) request {
	category := contenttest.CreateCategory(t, f.server, content.CollectionLibrary, nil)
	return request{parameters: []any{contenttest.CreateDocument(t, f.server, category).ID}}
}
