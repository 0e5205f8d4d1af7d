package privacy

import "otklik/server/internal/openapi"

type exportLabels struct {
	title               string
	captionFormat       string
	dateLayout          string
	profile             string
	email               string
	displayName         string
	createdAt           string
	appeals             string
	appealFormat        string
	recipient           string
	appealText          string
	files               string
	reply               string
	appointments        string
	quizResults         string
	quizResultFormat    string
	subscriptions       string
	eventKinds          map[openapi.AppealEventKind]string
	appointmentStatuses map[openapi.AppointmentStatus]string
}

var labelsByLanguage = map[openapi.Language]*exportLabels{
	openapi.LanguageRu: {
		title: "Мои данные",
		captionFormat: "Выгрузка из приложения «Отклик» от %s. Копии обращений с файлами и ответами лежат в папке «Обращения». " +
			"Файл data.json содержит те же сведения для программ. " +
			"Даты обращений и приёмов указаны по местному времени органа, остальные — по UTC.",
		dateLayout:       "02.01.2006",
		profile:          "Профиль",
		email:            "Электронная почта",
		displayName:      "Имя в рейтинге",
		createdAt:        "Создан",
		appeals:          "Обращения",
		appealFormat:     "Обращение № %s",
		recipient:        "Получатель",
		appealText:       "Текст",
		files:            "Файлы",
		reply:            "Ответ",
		appointments:     "Записи на приём",
		quizResults:      "Лучшие результаты викторины",
		quizResultFormat: "%s. Баллы: %d, время: %d с",
		subscriptions:    "Подписки на проверки по ИНН",
		eventKinds: map[openapi.AppealEventKind]string{
			openapi.AppealEventKindMessageAdded:    "добавлено сообщение",
			openapi.AppealEventKindAttachmentAdded: "добавлен файл",
			openapi.AppealEventKindExtended:        "срок ответа продлён",
			openapi.AppealEventKindReplyRetracted:  "ответ отозван",
		},
		appointmentStatuses: map[openapi.AppointmentStatus]string{
			openapi.AppointmentStatusBooked:    "Запись подтверждена",
			openapi.AppointmentStatusCancelled: "Запись отменена",
			openapi.AppointmentStatusAttended:  "Приём состоялся",
			openapi.AppointmentStatusMissed:    "Приём пропущен",
		},
	},
	openapi.LanguageEn: {
		title: "My data",
		captionFormat: "Exported from Otklik on %s. The “Appeals” folder has a copy of each appeal, with its files and reply. " +
			"data.json holds the same records for programs to read. " +
			"Dates of appeals and appointments are in the office’s local time, and the others in UTC.",
		dateLayout:       "2 January 2006",
		profile:          "Profile",
		email:            "E-mail",
		displayName:      "Display name",
		createdAt:        "Created",
		appeals:          "Appeals",
		appealFormat:     "Appeal No. %s",
		recipient:        "Recipient",
		appealText:       "Text",
		files:            "Files",
		reply:            "Reply",
		appointments:     "Appointments",
		quizResults:      "Best quiz results",
		quizResultFormat: "%s. Points: %d, time: %d s",
		subscriptions:    "Inspection subscriptions by tax ID",
		eventKinds: map[openapi.AppealEventKind]string{
			openapi.AppealEventKindMessageAdded:    "message added",
			openapi.AppealEventKindAttachmentAdded: "file added",
			openapi.AppealEventKindExtended:        "deadline extended",
			openapi.AppealEventKindReplyRetracted:  "reply retracted",
		},
		appointmentStatuses: map[openapi.AppointmentStatus]string{
			openapi.AppointmentStatusBooked:    "Booked",
			openapi.AppointmentStatusCancelled: "Cancelled",
			openapi.AppointmentStatusAttended:  "Attended",
			openapi.AppointmentStatusMissed:    "Missed",
		},
	},
}
