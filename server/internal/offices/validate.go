package offices

import (
	"regexp"
	"strings"
	"unicode/utf8"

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

// validateOffice returns the refused fields under their API names. The forms and the import share it.
func validateOffice(office Office) []problem.FieldError {
	var fieldErrors []problem.FieldError
	checkField := func(field string, isValid bool, code string) {
		if !isValid {
			fieldErrors = append(fieldErrors, problem.FieldError{Field: field, Code: code})
		}
	}
	checkText := func(field, value string, maxLength int) {
		checkField(field, text.IsStorable(value), problem.FieldInvalid)
		checkField(field, utf8.RuneCountInString(value) <= maxLength, problem.FieldTooLong)
	}
	checkRequiredText := func(field, value string, maxLength int) {
		checkField(field, strings.TrimSpace(value) != "", problem.FieldRequired)
		checkText(field, value, maxLength)
	}

	checkRequiredText("code", office.Code, maxCodeLength)
	checkRequiredText("name", office.Name, maxTextLength)
	checkField("kind", office.Kind.Valid(), problem.FieldInvalid)
	checkField("level", office.Level.Valid(), problem.FieldInvalid)
	checkRequiredText("region", office.Region, maxTextLength)
	checkRequiredText("address", office.Address, maxTextLength)
	checkField("lat", office.Lat >= -90 && office.Lat <= 90, problem.FieldOutOfRange)
	checkField("lng", office.Lng >= -180 && office.Lng <= 180, problem.FieldOutOfRange)
	_, timeZoneErr := LoadTimeZone(office.TimeZone)
	checkField("timeZone", timeZoneErr == nil, problem.FieldInvalid)
	checkField("phones", len(office.Phones) <= maxPhoneCount, problem.FieldTooLong)
	for _, phone := range office.Phones {
		checkText("phones", phone, maxPhoneLength)
		checkField("phones", phonePattern.MatchString(phone) && !exponentPattern.MatchString(phone), problem.FieldInvalid)
	}
	_, emailErr := text.NormalizeEmail(office.Email)
	checkField("email", office.Email == "" || emailErr == nil, problem.FieldInvalid)
	checkText("hours", office.Hours, maxTextLength)
	checkField("slotMinutes", office.SlotMinutes >= MinSlotMinutes && office.SlotMinutes <= MaxSlotMinutes, problem.FieldOutOfRange)
	return fieldErrors
}
