package appeals

import "otklik/server/internal/openapi"

type receiptLabels struct {
	titleFormat          string
	fileNameFormat       string
	captionFormat        string
	dateLayout           string
	summary              string
	submittedAt          string
	recipient            string
	status               string
	registeredOn         string
	dueDate              string
	applicant            string
	postalAddress        string
	email                string
	phone                string
	companyName          string
	taxID                string
	inspectionRegistryNo string
	linkOrLocation       string
	text                 string
	files                string
	messages             string
	reply                string
	redirection          string
	newRegistrationNo    string
	replyOffice          string
	replyAuthor          string
	repliedAt            string
}

var receiptLabelsByLanguage = map[openapi.Language]*receiptLabels{
	openapi.LanguageRu: {
		titleFormat:          "Обращение № %s",
		fileNameFormat:       "Обращение %s.pdf",
		captionFormat:        "Подтверждение подачи. Сформировано в приложении «Отклик» %s.",
		dateLayout:           "02.01.2006",
		summary:              "Сведения об обращении",
		submittedAt:          "Подано",
		recipient:            "Получатель",
		status:               "Статус",
		registeredOn:         "Зарегистрировано",
		dueDate:              "Срок ответа",
		applicant:            "Заявитель",
		postalAddress:        "Почтовый адрес",
		email:                "Электронная почта",
		phone:                "Телефон",
		companyName:          "Организация",
		taxID:                "ИНН",
		inspectionRegistryNo: "Номер проверки",
		linkOrLocation:       "Ссылка или место",
		text:                 "Текст обращения",
		files:                "Приложенные файлы",
		messages:             "Дополнения заявителя",
		reply:                "Ответ",
		redirection:          "Перенаправление",
		newRegistrationNo:    "Новый номер",
		replyOffice:          "Орган",
		replyAuthor:          "Исполнитель",
		repliedAt:            "Дата",
	},
	openapi.LanguageEn: {
		titleFormat:          "Appeal No. %s",
		fileNameFormat:       "Appeal %s.pdf",
		captionFormat:        "Receipt. Created in Otklik on %s.",
		dateLayout:           "2 January 2006",
		summary:              "Details",
		submittedAt:          "Submitted",
		recipient:            "Recipient",
		status:               "Status",
		registeredOn:         "Registered",
		dueDate:              "Answer due by",
		applicant:            "Applicant",
		postalAddress:        "Postal address",
		email:                "E-mail",
		phone:                "Phone",
		companyName:          "Company",
		taxID:                "Tax ID",
		inspectionRegistryNo: "Inspection number",
		linkOrLocation:       "Link or location",
		text:                 "Text",
		files:                "Attached files",
		messages:             "Added messages",
		reply:                "Reply",
		redirection:          "Redirection",
		newRegistrationNo:    "New number",
		replyOffice:          "Office",
		replyAuthor:          "Author",
		repliedAt:            "Date",
	},
}
