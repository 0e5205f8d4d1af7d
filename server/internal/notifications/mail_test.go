package notifications_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/notifications"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/mail/mailtest"
)

func TestSendQueuedMail_AccountLanguage_SelectsText(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for language, expectedSubject := range map[openapi.Language]string{
		openapi.LanguageRu: "Обращение № 2027-0000123: дан ответ",
		openapi.LanguageEn: "Appeal No. 2027-0000123: answered",
	} {
		client := f.SignInUser(t)
		apitest.RequireStatus(t, client.Patch(t, "/me", openapi.UserUpdate{Language: &language}), http.StatusOK)

		f.createNotifications(t, newAnswerNotification(client))

		require.Equal(t, expectedSubject, f.SMTP.WaitForMessages(t, client.User.Email, 1)[0].Subject)
	}
}

func TestSendQueuedMail_Booking_HasLocalTimeAndCalendarFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	booking := newBookingNotification(f.client)

	f.createNotifications(t, booking)

	message := f.SMTP.WaitForMessages(t, f.client.User.Email, 1)[0]
	require.Contains(t, message.Text, "15.03.2027 в 09:30")
	require.Equal(t, booking.CalendarFile, message.Attachments[0].Content)
}

func TestSendQueuedMail_TwoReplicas_SendEachMailOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.StartReplica(t)

	f.createNotifications(t, slices.Repeat([]notifications.Notification{newAnswerNotification(f.client)}, 200)...)

	f.waitForRowCount(t, "mail_queue", 0)
	require.Len(t, f.SMTP.ListMessages(f.client.User.Email), 200)
}

func TestSendQueuedMail_FailingForOverAWeek_DropsMail(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SMTP.Stop()
	f.createNotifications(t, newAnswerNotification(f.client))
	f.waitForRowCount(t, "mail_queue WHERE failure_count = 1", 1)

	f.Clock.AdvanceTime(8 * 24 * time.Hour)

	f.waitForRowCount(t, "mail_queue", 0)
}

func TestSendQueuedMail_RejectedRecipient_DelaysNoOtherMailAndLogsNoAddress(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	rejected := f.SignInUser(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE users SET email = $2 WHERE id = $1`, rejected.User.ID, "gone@"+mailtest.RejectedDomain)
	require.NoError(t, err)
	f.createNotifications(t, newAnswerNotification(rejected))
	f.waitForRowCount(t, "mail_queue WHERE failure_count = 1", 1)

	f.createNotifications(t, newAnswerNotification(f.client))

	f.SMTP.WaitForMessages(t, f.client.User.Email, 1)
	require.NotContains(t, f.Logs.String(), mailtest.RejectedDomain)
}
