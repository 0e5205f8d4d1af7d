// Package appealstest files and handles appeals for tests.
package appealstest

import (
	"bytes"
	"errors"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
)

// File is a file to upload.
type File struct {
	ID      uuid.UUID
	Name    string
	Content []byte
}

// NewPDF returns a file with a new id and unique content that is detected as a PDF.
func NewPDF(name string) File {
	id := uuid.New()
	return File{ID: id, Name: name, Content: []byte("%PDF-1.4\n% " + id.String() + "\n%%EOF\n")}
}

// NewRequest returns a valid general appeal to officeID, with a new id.
func NewRequest(officeID uuid.UUID) openapi.AppealRequest {
	return openapi.AppealRequest{
		ID:                uuid.New(),
		Type:              openapi.AppealTypeGeneral,
		RecipientOfficeID: &officeID,
		Topic:             "other",
		Surname:           "Ветрова",
		GivenName:         "Анна",
		Email:             "vetrova@example.org",
		PostalAddress:     "101000, г. Москва, Тестовый проезд, д. 5, кв. 12",
		Text:              "Прошу проверить работодателя, который два месяца не выплачивает зарплату.",
		Consent:           true,
	}
}

// EncodeUpload returns the multipart body of file's upload.
func EncodeUpload(file File) (apitest.RawBody, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := errors.Join(form.WriteField("id", file.ID.String()), form.WriteField("fileName", file.Name)); err != nil {
		return apitest.RawBody{}, err
	}
	part, err := form.CreateFormFile("file", "upload")
	if err != nil {
		return apitest.RawBody{}, err
	}
	_, err = part.Write(file.Content)
	err = errors.Join(err, form.Close())
	return apitest.RawBody{ContentType: form.FormDataContentType(), Content: body.Bytes()}, err
}

// NewUploadBody is EncodeUpload for a test.
func NewUploadBody(t testing.TB, file File) apitest.RawBody {
	t.Helper()
	body, err := EncodeUpload(file)
	require.NoError(t, err)
	return body
}

// UploadFile sends file for the appeal appealID.
func UploadFile(t testing.TB, client *apitest.Client, appealID uuid.UUID, file File) apitest.Response {
	t.Helper()
	return client.Post(t, GetPath(appealID)+"/attachments", NewUploadBody(t, file))
}

// FileAppeal uploads files and files request with them.
func FileAppeal(t testing.TB, client *apitest.Client, request openapi.AppealRequest, files ...File) openapi.Appeal {
	t.Helper()
	attachmentIDs := make([]uuid.UUID, len(files))
	for index, file := range files {
		apitest.RequireStatus(t, UploadFile(t, client, request.ID, file), http.StatusCreated)
		attachmentIDs[index] = file.ID
	}
	request.AttachmentIds = &attachmentIDs
	return apitest.DecodeJSON[openapi.Appeal](t, client.Post(t, "/appeals", request), http.StatusCreated)
}

// GetAppeal returns an appeal as its applicant sees it.
func GetAppeal(t testing.TB, client *apitest.Client, id uuid.UUID) openapi.Appeal {
	t.Helper()
	return apitest.DecodeJSON[openapi.Appeal](t, client.Get(t, GetPath(id)), http.StatusOK)
}

// GetPath returns an appeal's API path.
func GetPath(id uuid.UUID) string {
	return "/appeals/" + id.String()
}
