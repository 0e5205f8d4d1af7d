// Package contentpages is the editor's side of news, stories, documents and their categories.
package contentpages

import (
	"embed"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

//go:embed all:templates messages
var files embed.FS

// Register adds the editor's pages to site. db supplies the regions of the office directory.
func Register(site *web.Site, service *content.Service, db database.Querier, clock clock.Clock) {
	section := site.AddSection(files, staff.RoleEditor)
	for _, pages := range []entryPages{
		{
			Kind: content.KindNews, Path: "/admin/news", Icon: "news",
			maxFileBytes: content.MaxVideoBytes, editor: newsEditor{service: service, db: db},
		},
		{
			Kind: content.KindStory, Path: "/admin/stories", Icon: "image",
			maxFileBytes: content.MaxPhotoBytes, editor: storyEditor{service: service},
		},
		{
			Kind: content.KindDocument, Path: "/admin/documents", Icon: "document",
			maxFileBytes: content.MaxDocumentBytes, editor: documentEditor{service: service},
		},
	} {
		pages.service, pages.clock = service, clock
		pages.registerRoutes(section)
	}
	categoryPages{service: service}.registerRoutes(section)

	section.GETFile("/admin/media/:id", func(request *web.Request) error {
		return sendMedia(request, service)
	})
}

// sendMedia serves the files of drafts too, for the form and the preview.
func sendMedia(request *web.Request, service *content.Service) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	file, err := service.OpenMedia(request.Context(), id)
	if err != nil {
		return err
	}
	return file.SendResponse(request.Gin.Writer, request.Gin.Request)
}
