package accounts

import (
	"fmt"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/mail"
)

type codeTemplate struct {
	// subject takes the code.
	subject string
	// text takes the destination, the code and its lifetime in minutes.
	text         string
	destinations map[Audience]string
}

var russianCodeTemplate = codeTemplate{
	subject: "%s — код для входа в «Отклик»",
	text: `Ваш код для входа в %s: %s

Код действует %.0f минут. Никому его не сообщайте: сотрудники никогда его не спрашивают.

Если вы не запрашивали код, просто удалите это письмо.
`,
	destinations: map[Audience]string{AudienceUser: "приложение «Отклик»", AudienceStaff: "служебный кабинет «Отклика»"},
}

var englishCodeTemplate = codeTemplate{
	subject: "%s is your Otklik sign-in code",
	text: `Your sign-in code for %s: %s

The code is valid for %.0f minutes. Do not share it: our staff will never ask for it.

If you did not ask for a code, you can delete this message.
`,
	destinations: map[Audience]string{AudienceUser: "the Otklik app", AudienceStaff: "the Otklik back office"},
}

func buildCodeMessage(owner codeOwner, code string, language openapi.Language) mail.Message {
	template := russianCodeTemplate
	if language == openapi.LanguageEn {
		template = englishCodeTemplate
	}
	return mail.Message{
		To:      owner.email,
		Subject: fmt.Sprintf(template.subject, code),
		Text:    fmt.Sprintf(template.text, template.destinations[owner.audience], code, codeLifetime.Minutes()),
	}
}
