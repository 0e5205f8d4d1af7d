package appeals_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/platform/pdf/pdftest"
)

func (f fixture) readReceipt(t *testing.T, id uuid.UUID, query string) string {
	t.Helper()
	response := f.client.Get(t, appealstest.GetPath(id)+"/receipt"+query)
	apitest.RequireStatus(t, response, http.StatusOK)
	return pdftest.ExtractText(t, response.Body)
}

func TestDownloadReceipt_SubmittedAppeal_ShowsNumberTimeRecipientTextAndFiles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("Жалоба №1 (копия).PDF")
	appeal := f.fileAppeal(t, file)

	text := f.readReceipt(t, appeal.ID, "")

	for _, expected := range []string{
		"Обращение № 2027-0000001", "10.03.2027, 12:00 (UTC+03:00)", f.tree.District.Name, appeal.Text,
		file.Name, fmt.Sprintf("SHA-256: %x", sha256.Sum256(file.Content)),
	} {
		require.Contains(t, text, expected)
	}
}

func TestDownloadReceipt_AnsweredAppeal_ShowsReply(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, appeal.ID)

	require.Contains(t, f.readReceipt(t, appeal.ID, ""), appealstest.AnswerText)
}

func TestDownloadReceipt_AddedMessage_ShowsIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, message := f.fileAppeal(t), newMessage()
	f.addMessage(t, appeal.ID, message)

	require.Contains(t, f.readReceipt(t, appeal.ID, ""), message.Text)
}

func TestDownloadReceipt_RedirectedAppeal_ShowsNewRecipientAndNumber(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	linkedID, err := f.redirectAppeal(t, f.officer, ref.ID, f.tree.OtherDistrict.ID)
	require.NoError(t, err)

	text := f.readReceipt(t, ref.ID, "")

	require.Contains(t, text, f.tree.OtherDistrict.Name)
	require.Contains(t, text, f.getAppeal(t, linkedID).RegistrationNo)
}

func TestDownloadReceipt_LanguageParameter_OverridesAccountLanguage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Contains(t, f.readReceipt(t, f.fileAppeal(t).ID, "?language=en"), "Answer due by\n14 April 2027")
}
