package notifications

const (
	russianVisitDetails = "\n\n{office}\n\nВозьмите с собой паспорт или другой документ, удостоверяющий личность.\n" +
		"Отменить запись в приложении можно не позднее чем за 24 часа до приёма."
	englishVisitDetails = "\n\n{office}\n\nPlease bring your passport or another identity document.\n" +
		"You can cancel in the app up to 24 hours before the appointment."
)

var russianMailLocale = mailLocale{
	templates: map[Kind]mailTemplate{
		KindAppealStatusChanged: {
			subject: "Обращение № {number}: {status}",
			body:    "Статус вашего обращения № {number}: {status}.",
		},
		KindAppealExtended: {
			subject: "Обращение № {number}: срок ответа продлён",
			body:    "Срок ответа на ваше обращение № {number} продлён.",
		},
		KindAppealReplyRetracted: {
			subject: "Обращение № {number}: ответ отозван",
			body:    "Ответ на ваше обращение № {number} был направлен по ошибке и отозван. Обращение снова на рассмотрении.",
		},
		KindAppointmentBooked: {
			subject: "Вы записаны на приём {slotStart}",
			body:    "Вы записаны на приём {slotStart} по местному времени приёмной." + russianVisitDetails,
		},
		KindAppointmentReminder: {
			subject: "Напоминание о приёме {slotStart}",
			body:    "Напоминаем: вы записаны на приём {slotStart} по местному времени приёмной." + russianVisitDetails,
		},
		KindAppointmentCancelled: {
			subject: "Приём {slotStart} отменён",
			body:    "Ваша запись на приём {slotStart} отменена. Вы можете выбрать другое время.",
		},
		KindInspectionsChanged: {
			subject: "ИНН {taxId}: изменения в реестре проверок",
			body:    "В реестре проверок появились новые сведения по ИНН {taxId}, на который вы подписаны.",
		},
	},
	statusLabels: map[string]string{
		"submitted":  "подано",
		"registered": "зарегистрировано",
		"inReview":   "на рассмотрении",
		"answered":   "дан ответ",
		"redirected": "перенаправлено",
		"rejected":   "отклонено",
		"withdrawn":  "отозвано",
	},
	dateTimeLayout: "02.01.2006 в 15:04",
	footer:         "Подробности — в приложении «Отклик».\nЭто автоматическое письмо, отвечать на него не нужно.",
}

var englishMailLocale = mailLocale{
	templates: map[Kind]mailTemplate{
		KindAppealStatusChanged: {
			subject: "Appeal No. {number}: {status}",
			body:    "The status of your appeal No. {number}: {status}.",
		},
		KindAppealExtended: {
			subject: "Appeal No. {number}: deadline extended",
			body:    "The deadline for answering your appeal No. {number} has been extended.",
		},
		KindAppealReplyRetracted: {
			subject: "Appeal No. {number}: reply retracted",
			body:    "The reply to your appeal No. {number} was sent in error and has been retracted. The appeal is in review again.",
		},
		KindAppointmentBooked: {
			subject: "Your appointment on {slotStart} is booked",
			body:    "Your appointment is on {slotStart}, the office's local time." + englishVisitDetails,
		},
		KindAppointmentReminder: {
			subject: "Reminder: your appointment on {slotStart}",
			body:    "A reminder that your appointment is on {slotStart}, the office's local time." + englishVisitDetails,
		},
		KindAppointmentCancelled: {
			subject: "Your appointment on {slotStart} is cancelled",
			body:    "Your appointment on {slotStart} has been cancelled. You can choose another time.",
		},
		KindInspectionsChanged: {
			subject: "Tax ID {taxId}: changes in the inspection register",
			body:    "The inspection register has new information on tax ID {taxId}, which you subscribe to.",
		},
	},
	statusLabels: map[string]string{
		"submitted":  "submitted",
		"registered": "registered",
		"inReview":   "in review",
		"answered":   "answered",
		"redirected": "redirected",
		"rejected":   "rejected",
		"withdrawn":  "withdrawn",
	},
	dateTimeLayout: "2 January 2006 at 15:04",
	footer:         "The details are in the Otklik app.\nThis is an automatic message; there is no need to reply.",
}
