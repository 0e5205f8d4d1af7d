package seed

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"time"

	"otklik/server/internal/inspections"
	"otklik/server/internal/platform/csvfile"
)

const inspectionsPerSubject = 8

type inspectedSubject struct {
	taxID, subjectType, region string
	// names are used in turn, as the register spells one subject in several ways.
	names []string
}

// No real tax ID starts with 00.
var inspectedSubjects = []inspectedSubject{
	{"0077001007", "legalEntity", "Москва", []string{"ООО «Пекарня «Тёплый колос»", `ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ "ПЕКАРНЯ "ТЕПЛЫЙ КОЛОС"`}},
	{"0077001014", "legalEntity", "Свердловская область", []string{"АО «Малахитовский завод точных приборов»", "АО «МЗТП»", `АКЦИОНЕРНОЕ ОБЩЕСТВО "МАЛАХИТОВСКИЙ ЗАВОД ТОЧНЫХ ПРИБОРОВ"`, ""}},
	{"0077001021", "legalEntity", "Калининградская область", []string{"ООО «Управляющая компания «Маячная слобода»"}},
	{"0077001039", "legalEntity", "Камчатский край", []string{"ООО «Рыбозавод «Три сопки»"}},
	{"0077001046", "legalEntity", "Республика Татарстан", []string{"СПК «Верхнелуговой»"}},
	{"0077001053", "legalEntity", "Приморский край", []string{"ПАО «Тихогаванский морской порт»"}},
	{"0077001060", "legalEntity", "Новосибирская область", []string{"МБОУ «Озёрно-Степная средняя школа № 2»"}},
	{"007700010744", "entrepreneur", "Москва", []string{"ИП Образцова Вера Павловна"}},
	{"007700010818", "entrepreneur", "Калининградская область", []string{"Индивидуальный предприниматель Примеров Глеб Ильич"}},
	{"0077001092", "governmentBody", "Камчатский край", []string{"Администрация Гейзерного района"}},
	{"0077001102", "governmentBody", "Новосибирская область", []string{"Комитет дорожного хозяйства Озёрно-Степного района"}},
	{"", "official", "Республика Татарстан", []string{"Глава Верхнелугового сельского поселения"}},
}

var supervisions = []struct{ body, legalBasis string }{
	{"Управление пожарного надзора", "Государственный контроль за пожарной безопасностью"},
	{"Санитарная инспекция", "Контроль за соблюдением санитарных правил"},
	{"Инспекция по охране труда", "Контроль за соблюдением трудового законодательства"},
	{"Служба экологического надзора", "Контроль в области охраны окружающей среды"},
	{"", "Контроль за использованием земель"},
}

func seedInspections(ctx context.Context, env environment) error {
	records := [][]string{{
		"registryNo", "subjectName", "taxId", "subjectType", "region", "kind",
		"supervisingBody", "startDate", "endDate", "legalBasis", "status", "planYear",
	}}
	for subjectIndex := range inspectedSubjects {
		for inspectionIndex := range inspectionsPerSubject {
			records = append(records, buildInspectionRecord(subjectIndex, inspectionIndex, env.Now))
		}
	}
	var file bytes.Buffer
	if err := csv.NewWriter(&file).WriteAll(records); err != nil {
		return err
	}
	reader, err := csvfile.NewReader(&file, csvfile.DefaultEncoding, inspections.ImportColumns)
	if err != nil {
		return err
	}
	if _, err := env.Services.Inspections.ImportInspections(ctx, reader, func(inspections.Progress) {}); err != nil {
		return err
	}

	userID, err := ensureUser(ctx, env, UserEmail)
	if err != nil {
		return err
	}
	return env.Services.Inspections.CreateSubscription(ctx, userID, inspectedSubjects[0].taxID)
}

// buildInspectionRecord dates a subject's first inspection around today, and each later one
// earlier. The first is always in the current year's plan.
func buildInspectionRecord(subjectIndex, inspectionIndex int, now time.Time) []string {
	subject := inspectedSubjects[subjectIndex]
	supervision := supervisions[(subjectIndex+inspectionIndex)%len(supervisions)]
	start := now.AddDate(0, 0, 20-subjectIndex*12-inspectionIndex*41)
	end := start.AddDate(0, 0, 10)

	kind, status, endDate, planYear := "inspection", "Завершено", end.Format(time.DateOnly), fmt.Sprint(start.Year())
	switch {
	case inspectionIndex%2 == 1:
		kind, status, endDate, planYear = "preventive", "Предостережение объявлено", "", ""
	case start.After(now):
		status = "Ожидает проведения"
	case end.After(now):
		status = "Ожидает завершения"
	}
	if inspectionIndex == 0 {
		planYear = fmt.Sprint(now.Year())
	}
	return []string{
		fmt.Sprintf("00%02d0041000%05d%04d", start.Year()%100, 31700+subjectIndex, 2051+inspectionIndex*113),
		subject.names[inspectionIndex%len(subject.names)], subject.taxID, subject.subjectType, subject.region, kind,
		supervision.body, start.Format(time.DateOnly), endDate, supervision.legalBasis, status, planYear,
	}
}
