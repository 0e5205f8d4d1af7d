package notifications

import (
	"strings"

	"otklik/server/internal/platform/mail"
)

type mailTemplate struct {
	subject string
	body    string
}

type mailLocale struct {
	templates      map[Kind]mailTemplate
	statusLabels   map[string]string
	dateTimeLayout string
	footer         string
}

var mailLocales = map[string]mailLocale{"ru": russianMailLocale, "en": englishMailLocale}

// GetStatusLabel returns the name of an appeal's status in language, "ru" or "en".
func GetStatusLabel(language, status string) string {
	return mailLocales[language].statusLabels[status]
}

func composeMessage(queued *queuedMail) mail.Message {
	locale := mailLocales[queued.Language]
	template := locale.templates[queued.Kind]
	replacer := strings.NewReplacer(
		"{number}", queued.Subject.RegistrationNo,
		"{status}", locale.statusLabels[queued.Subject.Status],
		"{slotStart}", queued.Subject.SlotStart.Format(locale.dateTimeLayout),
		"{office}", queued.Subject.OfficeName+"\n"+queued.Subject.OfficeAddress,
		"{taxId}", queued.Subject.TaxID,
	)
	message := mail.Message{
		To:      queued.Email,
		Subject: replacer.Replace(template.subject),
		Text:    replacer.Replace(template.body) + "\n\n" + locale.footer + "\n",
	}
	if queued.CalendarFile != nil {
		message.Attachments = []mail.Attachment{
			{FileName: "appointment.ics", ContentType: "text/calendar; charset=utf-8; method=PUBLISH", Content: queued.CalendarFile},
		}
	}
	return message
}
