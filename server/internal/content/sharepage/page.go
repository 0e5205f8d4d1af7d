// Package sharepage serves the public web page that a shared news link opens.
package sharepage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"otklik/server/internal/content"
	"otklik/server/internal/platform/fonts"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

//go:embed page.html assets
var files embed.FS

var pageTemplate = template.Must(
	template.New("page.html").Funcs(template.FuncMap{"getMediaPath": content.GetMediaPath}).ParseFS(files, "page.html"))

// Register adds /news/{id} and the files that it loads to router.
func Register(router gin.IRouter, service *content.Service) {
	pages := router.Group("", httpx.LimitRequest(0, httpx.DefaultTimeout))
	// Some link-preview crawlers send HEAD first.
	pages.Match([]string{http.MethodGet, http.MethodHead}, "/news/:id", func(c *gin.Context) {
		article, err := loadArticle(c, service)
		if err != nil {
			_ = c.Error(err)
			status := problem.FromError(err).Status
			renderPage(c, status, pageView{IsNotFound: status == http.StatusNotFound})
			return
		}
		renderPage(c, http.StatusOK, pageView{Article: &article})
	})
	pages.GET("/assets/:name", func(c *gin.Context) { serveAsset(c, files, "assets/"+c.Param("name")) })
	pages.GET("/assets/fonts/:name", func(c *gin.Context) { serveAsset(c, fonts.Files, c.Param("name")) })
}

func loadArticle(c *gin.Context, service *content.Service) (articleView, error) {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return articleView{}, problem.ErrNotFound
	}
	item, err := service.GetPublishedNewsItem(c.Request.Context(), id)
	if err != nil {
		return articleView{}, err
	}
	return newArticleView(item, service), nil
}

func renderPage(c *gin.Context, status int, view pageView) {
	var page bytes.Buffer
	if err := pageTemplate.Execute(&page, view); err != nil {
		httpx.WriteProblem(c, fmt.Errorf("render share page: %w", err))
		return
	}
	c.Header("Content-Security-Policy", "default-src 'self'; script-src 'none'; object-src 'none'; base-uri 'none'")
	c.Data(status, "text/html; charset=utf-8", page.Bytes())
}

func serveAsset(c *gin.Context, assets fs.FS, name string) {
	c.Header("Cache-Control", "public, max-age=86400")
	http.ServeFileFS(c.Writer, c.Request, assets, name)
}
