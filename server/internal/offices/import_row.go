package offices

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// ImportColumns is the format of an office file.
var ImportColumns = csvfile.Columns{
	Required: []string{"code", "name", "level", "region", "address", "lat", "lng", "timeZone"},
	Optional: []string{"parentCode", "kind", "phones", "email", "hours", "bookingWeekdays", "bookingStart", "bookingEnd"},
}

// expectationByColumn explains the field errors of validateOffice and validateSchedule.
var expectationByColumn = map[string]string{
	"lat":             "expected a latitude from -90 to 90",
	"lng":             "expected a longitude from -180 to 180",
	"timeZone":        "expected an IANA time zone such as Europe/Moscow",
	"phones":          "expected phone numbers separated by commas or semicolons, in a column formatted as text",
	"email":           "expected one e-mail address",
	"bookingWeekdays": "expected distinct weekdays from 1 (Monday) to 7, separated by spaces",
	"bookingEnd":      "expected a time after bookingStart",
}

// officeRecord is an office with its schedule.
type officeRecord struct {
	office   Office
	schedule []ScheduleDay
}

// importedOffice is a row of the file laid over the stored office with the same code.
type importedOffice struct {
	officeRecord
	line       int
	parentCode string
}

func parseOfficeRow(row *csvfile.Row, storedByCode map[string]officeRecord) importedOffice {
	row.RequireValues(ImportColumns.Required...)
	stored, isStored := storedByCode[row.GetText("code")]
	if !isStored {
		stored.office = Office{
			ID: uuid.New(), Kind: openapi.OfficeKindProsecutor, Phones: []string{},
			SlotMinutes: DefaultSlotMinutes, IsActive: true,
		}
	}
	record := officeRecord{office: parseOffice(row, stored.office), schedule: parseSchedule(row, stored.schedule)}
	var validator text.Validator
	validateOffice(&validator, record.office)
	validateSchedule(&validator, record.schedule)
	for _, fieldError := range validator.ListErrors() {
		if fieldError.Code == problem.FieldTooLong {
			row.RefuseValue(fieldError.Field, "the value is too long")
		} else {
			row.RefuseValue(fieldError.Field, expectationByColumn[fieldError.Field])
		}
	}
	return importedOffice{officeRecord: record, line: row.Line, parentCode: row.GetText("parentCode")}
}

func parseOffice(row *csvfile.Row, office Office) Office {
	office.Code = row.GetText("code")
	office.Name = text.CollapseSpaces(row.GetText("name"))
	office.Level = csvfile.ParseChoice(row, "level", openapi.OfficeLevelFederal, openapi.OfficeLevelRegional, openapi.OfficeLevelDistrict)
	office.Region = text.CollapseSpaces(row.GetText("region"))
	office.Address = text.CollapseSpaces(row.GetText("address"))
	office.Lat = row.ParseDecimal("lat")
	office.Lng = row.ParseDecimal("lng")
	office.TimeZone = row.GetText("timeZone")
	if row.HasColumn("kind") {
		kind := csvfile.ParseChoice(row, "kind", openapi.OfficeKindProsecutor, openapi.OfficeKindGovernmentBody)
		office.Kind = cmp.Or(kind, openapi.OfficeKindProsecutor)
	}
	if row.HasColumn("phones") {
		office.Phones = SplitPhones(row.GetText("phones"))
	}
	if row.HasColumn("email") {
		office.Email = row.GetText("email")
	}
	if row.HasColumn("hours") {
		office.Hours = row.GetText("hours")
	}
	return office
}

// parseSchedule takes from stored whatever the file has no column for.
func parseSchedule(row *csvfile.Row, stored []ScheduleDay) []ScheduleDay {
	schedule := slices.Clone(stored)
	if row.HasColumn("bookingWeekdays") {
		schedule = parseWeekdays(row, stored)
	}
	for index := range schedule {
		if row.HasColumn("bookingStart") || len(stored) == 0 {
			schedule[index].Start = parseBookingTime(row, "bookingStart")
		}
		if row.HasColumn("bookingEnd") || len(stored) == 0 {
			schedule[index].End = parseBookingTime(row, "bookingEnd")
		}
	}
	return schedule
}

// parseWeekdays gives each weekday its stored hours, and a new weekday those of the first stored one.
func parseWeekdays(row *csvfile.Row, stored []ScheduleDay) []ScheduleDay {
	var schedule []ScheduleDay
	for word := range strings.FieldsSeq(strings.ReplaceAll(row.GetText("bookingWeekdays"), ",", " ")) {
		weekday, err := strconv.Atoi(word)
		if err != nil {
			row.RefuseValue("bookingWeekdays", expectationByColumn["bookingWeekdays"])
		}
		var day ScheduleDay
		if len(stored) > 0 {
			day = stored[max(0, slices.IndexFunc(stored, func(day ScheduleDay) bool { return day.Weekday == weekday }))]
		}
		day.Weekday = weekday
		schedule = append(schedule, day)
	}
	slices.SortFunc(schedule, func(a, b ScheduleDay) int { return cmp.Compare(a.Weekday, b.Weekday) })
	return schedule
}

func parseBookingTime(row *csvfile.Row, column string) time.Duration {
	offset, err := ParseTimeOfDay(row.GetText(column))
	if err != nil {
		row.RefuseValue(column, "expected a time such as 09:30, since the office has booking weekdays")
	}
	return offset
}
