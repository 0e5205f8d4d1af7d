package web

import (
	"strconv"
	"time"
	"unicode/utf8"
)

const (
	// maxRangeDays keeps a mistyped year from selecting a whole year of dates.
	maxRangeDays = 31
	// minYear refuses a two-digit year, which a browser's date field sends as 0027.
	minYear = 1900
)

// GetText returns the optional field name, and adds an error if it has more than maxLength code points.
func (f *Form) GetText(name string, maxLength int) string {
	text := f.Get(name)
	if excess := utf8.RuneCountInString(text) - maxLength; excess > 0 {
		f.AddError(name, "form.tooLong", "Count", excess, "Limit", f.translator.formatNumber(maxLength))
	}
	return text
}

// RequireText is GetText for a field that must not be empty.
func (f *Form) RequireText(name string, maxLength int) string {
	if f.Get(name) == "" {
		f.AddError(name, "fieldError.required")
	}
	return f.GetText(name, maxLength)
}

// RequireInt returns the field name, and adds an error unless it is from minimum to maximum.
func (f *Form) RequireInt(name string, minimum, maximum int) int {
	number, err := strconv.Atoi(f.Get(name))
	if err != nil || number < minimum || number > maximum {
		f.AddError(name, "form.outOfRange", "Min", minimum, "Max", maximum)
	}
	return number
}

// RequireDate returns the field name as midnight UTC, and adds an error unless it is a date.
func (f *Form) RequireDate(name string) time.Time {
	for _, layout := range []string{time.DateOnly, "2.1.2006"} {
		if date, err := time.Parse(layout, f.Get(name)); err == nil && date.Year() >= minYear {
			return date
		}
	}
	f.AddError(name, "form.invalidDate")
	return time.Time{}
}

// RequireDateRange returns each date from the field firstName to the optional field lastName.
func (f *Form) RequireDateRange(firstName, lastName string) []time.Time {
	firstDate := f.RequireDate(firstName)
	if f.Get(lastName) == "" || f.HasErrors() {
		return []time.Time{firstDate}
	}
	lastDate := f.RequireDate(lastName)
	if lastDate.Before(firstDate) || !lastDate.Before(firstDate.AddDate(0, 0, maxRangeDays)) {
		f.AddError(lastName, "form.invalidDateRange", "Max", maxRangeDays)
		return nil
	}
	var dates []time.Time
	for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		dates = append(dates, date)
	}
	return dates
}
