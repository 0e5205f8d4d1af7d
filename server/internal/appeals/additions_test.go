package appeals_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

func TestUploadAttachment_OpenAppeal_AttachesFileWithTimelineEntry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, file := f.fileAppeal(t), appealstest.NewPDF("Справка.pdf")

	added := apitest.DecodeJSON[openapi.Attachment](t, f.uploadFile(t, appeal.ID, file), http.StatusCreated)

	require.Equal(t, []openapi.Attachment{added}, f.getAppeal(t, appeal.ID).Attachments)
	event := f.listEvents(t, appeal.ID)[1]
	require.Equal(t, openapi.AppealEventKindAttachmentAdded, event.Kind)
	require.Equal(t, &added, event.Attachment)
}

func TestUploadAttachment_BeforeRegistration_Accepts5Files(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	for range 5 {
		apitest.RequireStatus(t, f.uploadFile(t, appeal.ID, appealstest.NewPDF("scan.pdf")), http.StatusCreated)
	}

	response := f.uploadFile(t, appeal.ID, appealstest.NewPDF("scan.pdf"))

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "attachment_limit_reached")
}

func TestUploadAttachment_AfterRegistrationInParallel_Accepts20Files(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.officer.RegisterAppeal(t, appeal.ID)

	responses := apitest.SendInParallel(23, func(int) apitest.Response {
		return f.uploadFile(t, appeal.ID, appealstest.NewPDF("scan.pdf"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 3}, apitest.CountStatuses(responses))
	require.Zero(t, f.getAppeal(t, appeal.ID).RemainingAttachmentCount)
}

func TestAddAppealMessage_OpenAppeal_AddsTimelineEntry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, message := f.fileAppeal(t), newMessage()

	event := apitest.DecodeJSON[openapi.AppealEvent](t, f.addMessage(t, appeal.ID, message), http.StatusCreated)

	require.Equal(t, &message.Text, event.Note)
	require.Equal(t, event, f.listEvents(t, appeal.ID)[1])
}

func TestAddAppealMessage_BlankText_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.addMessage(t, f.fileAppeal(t).ID, openapi.AppealMessageRequest{ID: uuid.New(), Text: " \n"})

	apitest.RequireFieldError(t, response, "text", "required")
}

func TestAddAppealMessage_After50Messages_Returns422(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	for range 50 {
		apitest.RequireStatus(t, f.addMessage(t, appeal.ID, newMessage()), http.StatusCreated)
	}

	apitest.RequireProblem(t, f.addMessage(t, appeal.ID, newMessage()), http.StatusUnprocessableEntity, "message_limit_reached")
}

func TestChangeAppeal_AfterAnswer_Returns409(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, appeal.ID)

	for _, response := range []apitest.Response{
		f.addMessage(t, appeal.ID, newMessage()),
		f.uploadFile(t, appeal.ID, appealstest.NewPDF("scan.pdf")),
		f.withdrawAppeal(t, appeal.ID),
	} {
		apitest.RequireProblem(t, response, http.StatusConflict, "appeal_closed")
	}
}
