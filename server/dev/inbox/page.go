package inbox

import (
	_ "embed"
	"encoding/base64"
	"html/template"
	"net"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

// PagePath lists the messages as HTML, and with ".json" appended as JSON. Both take ?to=ADDRESS.
const PagePath = "/dev/mail"

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").
	Funcs(template.FuncMap{"encodeBase64": base64.StdEncoding.EncodeToString}).Parse(pageSource))

// RegisterRoutes adds the inbox to router.
func (m *FakeMailer) RegisterRoutes(router *gin.Engine) {
	router.GET(PagePath, requireLoopback, func(c *gin.Context) {
		c.Render(http.StatusOK, render.HTML{Template: pageTemplate, Data: m.listMessages(c.Query("to"))})
	})
	router.GET(PagePath+".json", requireLoopback, func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": m.listMessages(c.Query("to"))})
	})
}

// requireLoopback keeps sign-in codes from the rest of the network, where the server listens for phones.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		httpx.WriteProblem(c, problem.ErrForbidden.WithDetail("the inbox opens only at localhost"))
	}
}
