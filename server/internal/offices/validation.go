package offices

import (
	"regexp"
	"time"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	maxCodeLength  = 50
	maxTextLength  = 500
	maxPhoneLength = 100
	maxPhoneCount  = 10
)

var (
	// Three digits are a short number, such as 112.
	phonePattern = regexp.MustCompile(`(\d\D*){3}`)
	// A spreadsheet turns +79000001234 into 7,9E+10.
	exponentPattern = regexp.MustCompile(`\d[Ee]\+\d`)
)

// validateOffice refuses fields under their API names. The forms and the import share it.
func validateOffice(validator *text.Validator, office Office) {
	validator.CheckText("code", office.Code, 1, maxCodeLength)
	validator.CheckText("name", office.Name, 1, maxTextLength)
	validator.CheckField("kind", office.Kind.Valid(), problem.FieldInvalid)
	validator.CheckField("level", office.Level.Valid(), problem.FieldInvalid)
	validator.CheckText("region", office.Region, 1, maxTextLength)
	validator.CheckText("address", office.Address, 1, maxTextLength)
	validator.CheckField("lat", office.Lat >= -90 && office.Lat <= 90, problem.FieldOutOfRange)
	validator.CheckField("lng", office.Lng >= -180 && office.Lng <= 180, problem.FieldOutOfRange)
	_, timeZoneErr := LoadTimeZone(office.TimeZone)
	validator.CheckField("timeZone", timeZoneErr == nil, problem.FieldInvalid)
	validator.CheckField("phones", len(office.Phones) <= maxPhoneCount, problem.FieldTooLong)
	for _, phone := range office.Phones {
		validator.CheckText("phones", phone, 0, maxPhoneLength)
		validator.CheckField("phones", phonePattern.MatchString(phone) && !exponentPattern.MatchString(phone), problem.FieldInvalid)
	}
	_, emailErr := text.NormalizeEmail(office.Email)
	validator.CheckField("email", office.Email == "" || emailErr == nil, problem.FieldInvalid)
	validator.CheckText("hours", office.Hours, 0, maxTextLength)
	validator.CheckField("slotMinutes", office.SlotMinutes >= MinSlotMinutes && office.SlotMinutes <= MaxSlotMinutes, problem.FieldOutOfRange)
}

func validateSchedule(validator *text.Validator, schedule []ScheduleDay) {
	seenWeekdays := map[int]bool{}
	for _, day := range schedule {
		validator.CheckField("bookingWeekdays", day.Weekday >= 1 && day.Weekday <= 7 && !seenWeekdays[day.Weekday], problem.FieldInvalid)
		validator.CheckField("bookingStart", day.Start >= 0, problem.FieldOutOfRange)
		validator.CheckField("bookingEnd", day.End > day.Start && day.End < 24*time.Hour, problem.FieldOutOfRange)
		seenWeekdays[day.Weekday] = true
	}
}
