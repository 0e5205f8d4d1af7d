package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/mail/mailtest"
)

func TestSend_RussianTextWithAttachment_ArrivesUnchanged(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)
	message := mail.Message{
		To:          "иван@пример.рф",
		Subject:     "Вы записаны на личный приём: подтверждение и файл для календаря",
		Text:        "Возьмите паспорт.\n.\n<b>Без разметки</b>\n",
		Attachments: []mail.Attachment{{FileName: "visit.ics", ContentType: "text/calendar", Content: []byte("BEGIN:VCALENDAR\r\n")}},
	}

	require.NoError(t, mail.NewSMTPMailer(server.Settings).Send(t.Context(), message))

	require.Equal(t, []mail.Message{message}, server.ListMessages(message.To))
}

func TestSend_RecipientRejected_ErrorOmitsAddress(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)

	err := mail.NewSMTPMailer(server.Settings).Send(t.Context(), mail.Message{To: "ivan@" + mailtest.RejectedDomain})

	require.ErrorIs(t, err, mail.ErrRecipientRejected)
	require.NotContains(t, err.Error(), "ivan")
}

func TestSend_ServerWithoutTLS_DoesNotFallBackToPlainText(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)

	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		settings := server.Settings
		settings.TLS = mode
		require.Error(t, mail.NewSMTPMailer(settings).Send(t.Context(), mail.Message{To: "ivan@example.org"}))
	}

	require.Empty(t, server.ListMessages("ivan@example.org"))
}
