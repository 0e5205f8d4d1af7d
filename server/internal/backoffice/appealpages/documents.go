package appealpages

import (
	"net/http"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

func (p *pages) showPrintView(request appealRequest) error {
	page, err := p.loadPrintPage(request)
	if err != nil {
		return err
	}
	return request.Render("print.html", page)
}

// showLetter shows the reply alone, addressed for the post.
func (p *pages) showLetter(request appealRequest) error {
	page, err := p.loadPrintPage(request)
	if err != nil {
		return err
	}
	if page.Appeal.Reply == nil {
		return problem.ErrNotFound
	}
	return request.Render("letter.html", page)
}

func (p *pages) loadPrintPage(request appealRequest) (appealPage, error) {
	view, err := p.appeals.PrintAppeal(request.Context(), request.Member, request.appealID)
	if err != nil {
		return appealPage{}, err
	}
	return p.buildAppealPage(request, view)
}

func (p *pages) downloadFile(request appealRequest) error {
	fileID, err := request.GetPathID("fileId")
	if err != nil {
		return err
	}
	attachment, content, err := p.appeals.OpenStaffAttachment(request.Context(), request.Member, request.appealID, fileID)
	if err != nil {
		return err
	}
	defer content.Close()
	httpx.SetDownloadHeaders(request.Gin.Writer.Header(), attachment.GetDownloadName(), attachment.Mime)
	request.Gin.DataFromReader(http.StatusOK, attachment.SizeBytes, attachment.Mime, content, nil)
	return nil
}
