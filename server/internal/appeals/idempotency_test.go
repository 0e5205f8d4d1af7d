package appeals_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/operator"
)

func TestCreateAppeal_50IdenticalRequestsInParallel_StoreOneAppealAndOneEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	clients := []*apitest.Client{f.client, f.client.WithServer(f.StartReplica(t))}
	request, file := f.newRequest(), appealstest.NewPDF("scan.pdf")
	f.uploadFile(t, request.ID, file)
	request.AttachmentIds = &[]uuid.UUID{file.ID}

	responses := apitest.SendInParallel(50, func(index int) apitest.Response { return clients[index%2].Post(t, "/appeals", request) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 49}, apitest.CountStatuses(responses))
	for _, response := range responses {
		require.JSONEq(t, string(responses[0].Body), string(response.Body))
	}
	for _, table := range []string{"appeals", "appeal_events", "notifications"} {
		require.Equal(t, 1, f.CountRows(t, table), table)
	}
}

func TestCreateAppeal_SameIDWithOtherText_Returns409(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	appealstest.FileAppeal(t, f.client, request)
	request.Text += " Дополнение."

	apitest.RequireProblem(t, f.client.Post(t, "/appeals", request), http.StatusConflict, "idempotency_conflict")
}

func TestCreateAppeal_IdenticalRequestOfAnotherUser_Returns409(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	appealstest.FileAppeal(t, f.client, request)

	apitest.RequireProblem(t, f.SignInUser(t).Post(t, "/appeals", request), http.StatusConflict, "idempotency_conflict")
}

func TestCreateAppeal_RepeatAfterOfficeClosed_Returns200(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	appealstest.FileAppeal(t, f.client, request)
	officestest.CloseOffice(t, f.Pool, f.tree.District)

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", request), http.StatusOK)
}

func TestCreateAppeal_RepeatAtQuota_Returns200(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	var request openapi.AppealRequest
	for range 50 {
		request = f.newRequest()
		appealstest.FileAppeal(t, f.client, request)
	}

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", request), http.StatusOK)
}

func TestCreateAppeal_RepeatAfterConsentTextChanged_ReturnsStoredVersion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	appealstest.FileAppeal(t, f.client, request)
	newText := operator.LocalizedText{Ru: "Новый текст", En: "New text"}
	texts := operator.Texts{Name: newText, ConsentText: newText, PrivacyNotice: newText}
	require.NoError(t, f.Services.Operator.UpdateTexts(t.Context(), uuid.Nil, texts))

	repeated := apitest.DecodeJSON[openapi.Appeal](t, f.client.Post(t, "/appeals", request), http.StatusOK)

	require.Equal(t, 1, repeated.ConsentVersion)
	require.Equal(t, 2, f.fileAppeal(t).ConsentVersion)
}

func TestUploadAttachment_IdenticalRequestsInParallel_StoreOneFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appealID, file := uuid.New(), appealstest.NewPDF("scan.pdf")

	responses := apitest.SendInParallel(20, func(int) apitest.Response { return f.uploadFile(t, appealID, file) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, apitest.CountStatuses(responses))
	require.Equal(t, 1, f.countBlobs(t))
}

func TestUploadAttachment_SameIDWithOtherContent_KeepsStoredFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file, other := appealstest.NewPDF("scan.pdf"), appealstest.NewPDF("scan.pdf")
	appeal := f.fileAppeal(t, file)
	other.ID = file.ID

	apitest.RequireProblem(t, f.uploadFile(t, appeal.ID, other), http.StatusConflict, "idempotency_conflict")

	require.Equal(t, file.Content, f.downloadFile(t, appeal.ID, file.ID).Body)
}

func TestUploadAttachment_RepeatAfterAppealClosed_Returns200(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("scan.pdf")
	appeal := f.fileAppeal(t, file)
	f.withdrawAppeal(t, appeal.ID)

	apitest.RequireStatus(t, f.uploadFile(t, appeal.ID, file), http.StatusOK)
}

func TestAddAppealMessage_IdenticalRequestsInParallel_AddOneEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, message := f.fileAppeal(t), newMessage()

	responses := apitest.SendInParallel(20, func(int) apitest.Response { return f.addMessage(t, appeal.ID, message) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, apitest.CountStatuses(responses))
	require.Len(t, f.listEvents(t, appeal.ID), 2)
}

func TestAddAppealMessage_SameIDWithOtherText_Returns409(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, message := f.fileAppeal(t), newMessage()
	f.addMessage(t, appeal.ID, message)
	message.Text = "Другой текст."

	apitest.RequireProblem(t, f.addMessage(t, appeal.ID, message), http.StatusConflict, "idempotency_conflict")
}

func TestAddAppealMessage_RepeatAfterAppealClosed_Returns200(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, message := f.fileAppeal(t), newMessage()
	f.addMessage(t, appeal.ID, message)
	f.withdrawAppeal(t, appeal.ID)

	apitest.RequireStatus(t, f.addMessage(t, appeal.ID, message), http.StatusOK)
}

func TestWithdrawAppeal_Repeat_AddsNoEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.withdrawAppeal(t, appeal.ID)

	repeated := apitest.DecodeJSON[openapi.Appeal](t, f.withdrawAppeal(t, appeal.ID), http.StatusOK)

	require.Equal(t, openapi.AppealStatusWithdrawn, repeated.Status)
	require.Len(t, f.listEvents(t, appeal.ID), 2)
}
