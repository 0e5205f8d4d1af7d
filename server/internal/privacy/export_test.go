package privacy_test

import (
	"archive/zip"
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/pdf/pdftest"
)

// downloadArchive returns the content of each file of the client's export, by path.
func downloadArchive(t *testing.T, client *apitest.Client) map[string][]byte {
	response := client.Get(t, "/me/export")
	apitest.RequireStatus(t, response, http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	files := map[string][]byte{}
	for _, file := range archive.File {
		files[file.Name], err = fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
	}
	return files
}

func TestExportAccountData_Files_AreUnchanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	files := downloadArchive(t, f.client)

	require.Equal(t, f.applicantFile.Content, files["Обращения/2027-0000001/Файлы/01 Жалоба №1 (копия).PDF"])
	require.Equal(t, f.replyFile.Content, files["Обращения/2027-0000001/Ответ/01 Ответ.pdf"])
}

func TestExportAccountData_AnsweredAppeal_HasReadableReply(t *testing.T) {
	t.Parallel()

	receipt := downloadArchive(t, startFixture(t).client)["Обращения/2027-0000001/Обращение 2027-0000001.pdf"]

	require.Contains(t, pdftest.ExtractText(t, receipt), appealstest.AnswerText)
}

func TestExportAccountData_Summary_CoversEachFeature(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	text := pdftest.ExtractText(t, downloadArchive(t, f.client)["Мои данные.pdf"])

	for _, expected := range []string{userEmail, displayName, messageText, "10:00", f.pastAppointment.Reason, "Баллы: 70", taxID} {
		require.Contains(t, text, expected)
	}
}

func TestExportAccountData_TextWithMarkup_AppearsAsTyped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := appealstest.NewRequest(f.officeID)
	request.Text = "Прошу <b>срочно</b> проверить ООО «Рога & копыта»."
	appealstest.FileAppeal(t, f.client, request)

	files := downloadArchive(t, f.client)

	require.Contains(t, pdftest.ExtractText(t, files["Мои данные.pdf"]), request.Text)
	require.Contains(t, string(files["data.json"]), request.Text)
}

func TestExportAccountData_JSON_HasAppealAsTheAPIReturnsIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	var data struct{ Appeals []appeals.ExportedAppeal }

	require.NoError(t, json.Unmarshal(downloadArchive(t, f.client)["data.json"], &data))

	require.Equal(t, appealstest.GetAppeal(t, f.client, f.answeredAppeal.ID), data.Appeals[0].Appeal)
}

func TestExportAccountData_AnotherAccount_HasOnlyItsProfile(t *testing.T) {
	t.Parallel()
	var data map[string]any

	require.NoError(t, json.Unmarshal(downloadArchive(t, startFixture(t).SignInUser(t))["data.json"], &data))

	for _, key := range []string{"appeals", "appointments", "quizResults", "subscriptions"} {
		require.Equal(t, []any{}, data[key], key)
	}
}

func TestExportAccountData_EnglishAccount_HasEnglishNames(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	apitest.RequireStatus(t, f.client.Patch(t, "/me", openapi.UserUpdate{Language: new(openapi.LanguageEn)}), http.StatusOK)

	paths := slices.Collect(maps.Keys(downloadArchive(t, f.client)))

	require.Subset(t, paths, []string{"My data.pdf", "Appeals/2027-0000001/Reply/01 Ответ.pdf"})
}

func TestExportAccountData_EqualUnsafeFileNames_KeepsBothFiles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	firstFile, secondFile := appealstest.NewPDF("../скан 10:30?"), appealstest.NewPDF("../скан 10:30?")
	f.fileAppeal(t, firstFile, secondFile)

	files := downloadArchive(t, f.client)

	require.Equal(t, firstFile.Content, files["Обращения/2027-0000003/Файлы/01 .._скан 10_30_.pdf"])
	require.Equal(t, secondFile.Content, files["Обращения/2027-0000003/Файлы/02 .._скан 10_30_.pdf"])
}

func TestExportAccountData_BlobUnreadable_AbortsDownload(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	var blobKey string
	require.NoError(t, f.Pool.QueryRow(t.Context(), `SELECT blob_key FROM attachments WHERE id = $1`, f.replyFile.ID).Scan(&blobKey))
	require.NoError(t, f.Bucket.Delete(t.Context(), blobKey))

	_, err := io.ReadAll(f.client.OpenStream(t, "/me/export"))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportAccountData_StalledClient_HoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	// Random bytes do not compress, so the archive exceeds the socket's buffers.
	file, padding := appealstest.NewPDF("Скан.pdf"), make([]byte, appeals.MaxAttachmentBytes-100)
	_, _ = rand.Read(padding)
	file.Content = append(file.Content, padding...)
	f.fileAppeal(t, file)
	client := f.client.WithServer(startSingleConnectionReplica(t, f.Deployment))

	client.OpenStream(t, "/me/export")

	apitest.RequireStatus(t, client.Get(t, "/me"), http.StatusOK)
}
