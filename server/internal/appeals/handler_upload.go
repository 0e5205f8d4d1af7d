package appeals

import (
	"context"
	"io"
	"mime/multipart"
	"unicode/utf8"

	"github.com/google/uuid"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
)

const maxFieldBytes = maxFileNameLength * utf8.UTFMax

// UploadAttachment implements POST /appeals/{id}/attachments.
func (h *AppealsHandler) UploadAttachment(
	ctx context.Context, request openapi.UploadAttachmentRequestObject,
) (openapi.UploadAttachmentResponseObject, error) {
	incoming, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	incoming.AppealID = request.ID
	attachment, isCreated, err := h.service.UploadAttachment(ctx, accounts.GetUserID(ctx), incoming)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return openapi.UploadAttachment201JSONResponse(toAPIAttachment(attachment)), nil
	}
	return openapi.UploadAttachment200JSONResponse(toAPIAttachment(attachment)), nil
}

// readUpload reads the fields id and fileName, and leaves the content of file unread.
func readUpload(form *multipart.Reader) (Upload, error) {
	idText, err := readTextPart(form, "id")
	if err != nil {
		return Upload{}, err
	}
	id, err := uuid.Parse(idText)
	if err != nil {
		return Upload{}, problem.NewFieldError("id", problem.FieldInvalid)
	}
	fileName, err := readTextPart(form, "fileName")
	if err != nil {
		return Upload{}, err
	}
	content, err := openPart(form, "file")
	return Upload{ID: id, FileName: fileName, Content: content}, err
}

func readTextPart(form *multipart.Reader, name string) (string, error) {
	part, err := openPart(form, name)
	if err != nil {
		return "", err
	}
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes+1))
	if err != nil {
		return "", problem.FromBodyError(err)
	}
	if len(value) > maxFieldBytes {
		return "", problem.NewFieldError(name, problem.FieldTooLong)
	}
	return string(value), nil
}

func openPart(form *multipart.Reader, name string) (io.Reader, error) {
	part, err := form.NextRawPart()
	if err != nil {
		return nil, problem.FromBodyError(err)
	}
	if part.FormName() != name {
		return nil, problem.NewFieldError(name, problem.FieldRequired).
			WithDetail("the fields must come in the order id, fileName, file")
	}
	return part, nil
}
