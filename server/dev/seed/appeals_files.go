package seed

import (
	"bytes"
	"context"
	"strings"

	"github.com/google/uuid"

	"otklik/server/dev/seed/illustration"
	"otklik/server/internal/appeals"
)

// appealFile is a picture of Scene, or a PDF or DOCX document with Text.
type appealFile struct {
	Name  string
	Text  string
	Scene string
}

func (f appealFile) buildContent() ([]byte, error) {
	if f.Scene != "" {
		picture, err := illustration.RenderScene(f.Scene, 1, illustration.Landscape)
		return picture.Full, err
	}
	title, extension, _ := strings.Cut(f.Name, ".")
	return documentBuilders[extension](title, []string{f.Text})
}

func (r appealReplay) uploadFile(ctx context.Context, file appealFile) (appeals.Attachment, error) {
	content, err := file.buildContent()
	if err != nil {
		return appeals.Attachment{}, err
	}
	incoming := appeals.Upload{ID: uuid.New(), AppealID: r.appealID, FileName: file.Name, Content: bytes.NewReader(content)}
	attachment, _, err := r.env.Services.Appeals.UploadAttachment(ctx, r.userID, incoming)
	return attachment, err
}
