package access_test

import (
	"testing"

	"github.com/google/uuid"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

var appealRows = []row{
	{"GET /api/v1/appeals", allowUsers(200), nil},
	{"POST /api/v1/appeals", allowOwner(200).withStatus(409, otherUser), prepareRepeatedFiling},
	{"GET /api/v1/appeals/:id", allowOwner(200), prepareAppeal},
	{"GET /api/v1/appeals/:id/events", allowOwner(200), prepareAppeal},
	{"GET /api/v1/appeals/:id/receipt", allowOwner(200), prepareAppeal},
	{"GET /api/v1/appeals/:id/attachments/:attachmentId", allowOwner(200), prepareAttachment},
	{"GET /api/v1/appeals/:id/attachments/:attachmentId", allowOwner(200), prepareReplyFile},
	{"POST /api/v1/appeals/:id/attachments", allowOwner(201), prepareUpload},
	{"POST /api/v1/appeals/:id/messages", allowOwner(201), prepareMessage},
	{"POST /api/v1/appeals/:id/withdrawal", allowOwner(200), prepareAppeal},
}

func fileAppeal(t *testing.T, f *fixture, files ...appealstest.File) uuid.UUID {
	return appealstest.FileAppeal(t, f.owner, appealstest.NewRequest(f.offices.District.ID), files...).ID
}

func prepareAppeal(t *testing.T, f *fixture) request {
	return request{parameters: []any{fileAppeal(t, f)}}
}

func prepareRepeatedFiling(t *testing.T, f *fixture) request {
	body := appealstest.NewRequest(f.offices.District.ID)
	appealstest.FileAppeal(t, f.owner, body)
	return request{body: body}
}

func prepareAttachment(t *testing.T, f *fixture) request {
	file := appealstest.NewPDF("scan.pdf")
	return request{parameters: []any{fileAppeal(t, f, file), file.ID}}
}

func prepareReplyFile(t *testing.T, f *fixture) request {
	id := fileAppeal(t, f)
	return request{parameters: []any{id, f.officer.AnswerAppeal(t, id).ID}}
}

func prepareUpload(t *testing.T, f *fixture) request {
	return request{parameters: []any{fileAppeal(t, f)}, body: appealstest.NewUploadBody(t, appealstest.NewPDF("scan.pdf"))}
}

func prepareMessage(t *testing.T, f *fixture) request {
	return request{parameters: []any{fileAppeal(t, f)}, body: openapi.AppealMessageRequest{ID: uuid.New(), Text: "Дополнение."}}
}
