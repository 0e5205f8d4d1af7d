package appeals_test

import (
	"bytes"
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

func newPDFOfSize(sizeBytes int) appealstest.File {
	file := appealstest.NewPDF("scan.pdf")
	file.Content = append(file.Content, make([]byte, sizeBytes-len(file.Content))...)
	return file
}

func TestDownloadAttachment_RussianName_ReturnsSameBytesUnderThatName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("Жалоба №1 (копия).PDF")

	response := f.client.Get(t, f.fileAppeal(t, file).Attachments[0].FileURL)

	disposition, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	require.Equal(t, "attachment", disposition)
	require.Equal(t, file.Name, parameters["filename"])
	require.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
	require.Equal(t, file.Content, response.Body)
}

func TestUploadAttachment_TwoFilesWithSameName_KeepsBoth(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	first, second := appealstest.NewPDF("scan.pdf"), appealstest.NewPDF("scan.pdf")

	appeal := f.fileAppeal(t, first, second)

	require.Equal(t, first.Content, f.downloadFile(t, appeal.ID, first.ID).Body)
	require.Equal(t, second.Content, f.downloadFile(t, appeal.ID, second.ID).Body)
}

func TestUploadAttachment_ExactlyAtSizeLimit_IsAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	stored := apitest.DecodeJSON[openapi.Attachment](t, f.uploadFile(t, uuid.New(), newPDFOfSize(10485760)), http.StatusCreated)

	require.Equal(t, 10485760, stored.SizeBytes)
}

func TestUploadAttachment_OneByteOverLimit_NamesBothSizes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.uploadFile(t, uuid.New(), newPDFOfSize(10485761))

	refusal := apitest.RequireProblem(t, response, http.StatusRequestEntityTooLarge, "file_too_large")
	require.Regexp(t, "10485761.*10485760", *refusal.Detail)
}

func TestUploadAttachment_OtherContentNamedPDF_NamesAllowedTypes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, content := range []string{"", "<!doctype html><p>Жалоба", "PK\x03\x04", "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"} {
		response := f.uploadFile(t, uuid.New(), appealstest.File{ID: uuid.New(), Name: "scan.pdf", Content: []byte(content)})

		refusal := apitest.RequireProblem(t, response, http.StatusUnsupportedMediaType, "unsupported_file_type")
		require.Contains(t, *refusal.Detail, "application/pdf, image/jpeg, image/png")
	}
}

func TestUploadAttachment_InvalidName_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for name, expectedCode := range map[string]string{
		" ": "required", "scan\x00.pdf": "invalid", "\xff.pdf": "invalid",
		strings.Repeat("я", 256): "too_long", strings.Repeat("я", 5000): "too_long",
	} {
		apitest.RequireFieldError(t, f.uploadFile(t, uuid.New(), appealstest.NewPDF(name)), "fileName", expectedCode)
	}
}

func TestUploadAttachment_FirstFieldNotID_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := appealstest.NewUploadBody(t, appealstest.NewPDF("scan.pdf"))
	body.Content = bytes.Replace(body.Content, []byte(`name="id"`), []byte(`name="file"`), 1)

	apitest.RequireFieldError(t, f.client.Post(t, appealstest.GetPath(uuid.New())+"/attachments", body), "id", "required")
}

func TestUploadAttachment_TruncatedBody_StoresNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := appealstest.NewUploadBody(t, newPDFOfSize(10000))
	body.Content = body.Content[:5000]

	response := f.client.Post(t, appealstest.GetPath(uuid.New())+"/attachments", body)

	apitest.RequireProblem(t, response, http.StatusBadRequest, "malformed_request")
	require.Zero(t, f.countBlobs(t))
}

func TestUploadAttachment_OverUnboundQuota_Returns429(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	responses := apitest.SendInParallel(103, func(int) apitest.Response {
		return f.uploadFile(t, uuid.New(), appealstest.NewPDF("scan.pdf"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 100, http.StatusTooManyRequests: 3}, apitest.CountStatuses(responses))
}
