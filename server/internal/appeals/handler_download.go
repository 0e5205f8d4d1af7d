package appeals

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"strconv"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/upload"
)

// downloadResponse replaces the generated responses, which have no Content-Disposition.
type downloadResponse struct {
	fileName    string
	contentType string
	sizeBytes   int64
	content     io.ReadCloser
}

func (r downloadResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	defer r.content.Close()
	httpx.SetDownloadHeaders(writer.Header(), r.fileName, r.contentType)
	writer.Header().Set("Content-Length", strconv.FormatInt(r.sizeBytes, 10))
	_, err := io.Copy(writer, r.content)
	return err
}

func (r downloadResponse) VisitDownloadReceiptResponse(writer http.ResponseWriter) error {
	return r.VisitDownloadAttachmentResponse(writer)
}

// DownloadAttachment implements GET /appeals/{id}/attachments/{attachmentId}.
func (h *AppealsHandler) DownloadAttachment(
	ctx context.Context, request openapi.DownloadAttachmentRequestObject,
) (openapi.DownloadAttachmentResponseObject, error) {
	attachment, content, err := h.service.OpenAttachment(ctx, accounts.GetUserID(ctx), request.ID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	return downloadResponse{
		fileName: attachment.GetDownloadName(), contentType: attachment.Mime,
		sizeBytes: attachment.SizeBytes, content: content,
	}, nil
}

// DownloadReceipt implements GET /appeals/{id}/receipt.
func (h *AppealsHandler) DownloadReceipt(
	ctx context.Context, request openapi.DownloadReceiptRequestObject,
) (openapi.DownloadReceiptResponseObject, error) {
	fileName, content, err := h.service.CreateReceipt(ctx, accounts.GetUserID(ctx), request.ID, request.Params.Language)
	if err != nil {
		return nil, err
	}
	return downloadResponse{
		fileName: fileName, contentType: upload.TypePDF,
		sizeBytes: int64(len(content)), content: io.NopCloser(bytes.NewReader(content)),
	}, nil
}
