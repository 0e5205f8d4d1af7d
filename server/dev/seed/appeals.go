package seed

import (
	"cmp"
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"otklik/server/internal/appeals"
)

const (
	queueAppealCount = 44
	// Older notifications are marked as read, as those of an active user would be.
	unreadNotificationDays = 3
)

var (
	//go:embed appeals/citizen.json
	citizenAppealsJSON []byte
	//go:embed appeals/queue.json
	queueTemplatesJSON []byte
)

// appealRecord is an appeal with its history. Ages are in days before today.
type appealRecord struct {
	appeals.Content
	OfficeCode string
	AgeDays    int
	Files      []appealFile
	Steps      []appealStep

	officerEmail string
}

type appealStep struct {
	AgeDays int
	// Action is an appeals.Action, "addMessage" or "addFile".
	Action     appeals.Action
	Text       string
	File       *appealFile
	OfficeCode string
}

var queueApplicants = [][3]string{
	{"Берестов", "Олег", "Иванович"}, {"Гусейнова", "Лейла", "Рашидовна"}, {"Ким", "Виктор", ""},
	{"Ольховская", "Нина", "Петровна"}, {"Сафин", "Тимур", "Ринатович"}, {"Журавлёва", "Дарья", "Андреевна"},
	{"Полынин", "Степан", "Егорович"}, {"Заречная-Лис", "Вера", "Львовна"}, {"Муромцев", "Илья", "Борисович"},
	{"Калинко", "Тамара", "Фёдоровна"}, {"Снегирёв", "Павел", "Антонович"}, {"Доржиева", "Сэсэг", "Баировна"},
	{"Вересков", "Аркадий", "Семёнович"},
}

func seedAppeals(ctx context.Context, env environment) error {
	var records, templates []appealRecord
	if err := errors.Join(json.Unmarshal(citizenAppealsJSON, &records), json.Unmarshal(queueTemplatesJSON, &templates)); err != nil {
		return fmt.Errorf("read appeal records: %w", err)
	}
	for index := range records {
		record := &records[index]
		record.Surname, record.GivenName, record.Patronymic = "Рябинина", "Анна", "Сергеевна"
		record.Email, record.Phone = UserEmail, "+70005550142"
		record.PostalAddress = "101000, г. Москва, ул. Липовых Аллей, д. 18, кв. 42"
	}
	for index := range queueAppealCount {
		records = append(records, buildQueueRecord(templates[index%len(templates)], index))
	}
	// Oldest first, so that registration numbers follow the dates.
	slices.SortStableFunc(records, func(a, b appealRecord) int { return cmp.Compare(b.AgeDays, a.AgeDays) })
	for index, record := range records {
		if err := replayAppeal(ctx, env, record, index); err != nil {
			return fmt.Errorf("replay appeal of %s aged %d days: %w", record.Email, record.AgeDays, err)
		}
	}
	return markNotificationsDelivered(ctx, env)
}

// markNotificationsDelivered discards the queued mail of replayed history, and marks old notifications as read.
func markNotificationsDelivered(ctx context.Context, env environment) error {
	_, err := env.Pool.Exec(ctx, `
		WITH sent AS (DELETE FROM mail_queue)
		UPDATE notifications SET is_read = true WHERE created_at < $1`, env.Now.AddDate(0, 0, -unreadNotificationDays))
	return err
}

// buildQueueRecord returns another citizen's appeal that was filed index days ago. The older
// it is, the further it has been handled.
func buildQueueRecord(record appealRecord, index int) appealRecord {
	applicantIndex := index % len(queueApplicants)
	name := queueApplicants[applicantIndex]
	record.Surname, record.GivenName, record.Patronymic = name[0], name[1], name[2]
	record.Email = fmt.Sprintf("applicant%d@example.org", applicantIndex+1)
	record.PostalAddress = fmt.Sprintf("101000, г. Москва, Ясноборский проезд, д. %d, кв. %d", applicantIndex+2, applicantIndex*7+3)
	record.OfficeCode = []string{"R77", "D7701", "R77", "D7702", "R77", "D7701", "D6601"}[index%7]
	record.AgeDays = index
	if index%3 == 0 {
		record.officerEmail = "belozerov@otklik.example"
	}
	if index >= 4 {
		record.Steps = append(record.Steps, appealStep{AgeDays: index - 1, Action: appeals.ActionRegister})
	}
	if index >= 9 {
		record.Steps = append(record.Steps, appealStep{AgeDays: index - 3, Action: appeals.ActionReview})
	}
	if index >= 32 && index%5 != 2 {
		record.Steps = append(record.Steps, appealStep{
			AgeDays: index - 25, Action: appeals.ActionAnswer,
			Text: "Доводы Вашего обращения подтвердились. Внесено представление, устранение нарушений находится на контроле прокуратуры.",
		})
	}
	return record
}
