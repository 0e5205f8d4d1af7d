package web

import (
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

const (
	// maxRangeDays keeps a mistyped year from selecting a whole year of dates.
	maxRangeDays = 31
	// minYear refuses a two-digit year, which a browser's date field sends as 0027.
	minYear = 1900
)

// Browsers send a line break as CRLF, and PostgreSQL stores no NUL.
var textCleaner = strings.NewReplacer("\r\n", "\n", "\x00", "")

// Form holds what was typed into a form, and the errors to show beside its fields.
// Values are trimmed, valid UTF-8 without NUL, and have LF line breaks.
type Form struct {
	Values url.Values
	// HasFiles reports whether the request carried a file, accepted or not.
	HasFiles   bool
	errors     map[string]string
	files      map[string][]*File
	translator *Translator
}

// NewForm returns an empty form whose errors are in the translator's language.
func (t *Translator) NewForm() *Form {
	return &Form{Values: url.Values{}, errors: map[string]string{}, files: map[string][]*File{}, translator: t}
}

func (f *Form) addValues(values url.Values) {
	for name, texts := range values {
		for _, text := range texts {
			f.Values.Add(name, cleanText(text))
		}
	}
}

func cleanText(text string) string {
	return strings.TrimSpace(textCleaner.Replace(strings.ToValidUTF8(text, "\uFFFD")))
}

// Get returns the value of the field name.
func (f *Form) Get(name string) string {
	return f.Values.Get(name)
}

// Set fills in the field name.
func (f *Form) Set(name, value string) {
	f.Values.Set(name, value)
}

// IsChecked reports whether the checkbox name is ticked.
func (f *Form) IsChecked(name string) bool {
	return f.Get(name) != ""
}

// SetChecked ticks or clears the checkbox name.
func (f *Form) SetChecked(name string, isChecked bool) {
	f.Values.Del(name)
	if isChecked {
		f.Set(name, "on")
	}
}

// GetID returns the field name as a UUID, or uuid.Nil if it is empty or malformed.
func (f *Form) GetID(name string) uuid.UUID {
	return parseOptionalID(f.Get(name))
}

func parseOptionalID(text string) uuid.UUID {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}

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

// AddError shows a message beside the field name, or above the form if name is empty.
// A field keeps its first error.
func (f *Form) AddError(name, messageID string, pairs ...any) {
	if f.errors[name] == "" {
		f.errors[name] = f.translator.Translate(messageID, pairs...)
	}
}

// AppendError adds a message after those that the field name has, as each of its refused files needs.
func (f *Form) AppendError(name, messageID string, pairs ...any) {
	f.errors[name] = strings.TrimSpace(f.errors[name] + " " + f.translator.Translate(messageID, pairs...))
}

// GetError returns the translated error of the field name, or "".
func (f *Form) GetError(name string) string {
	return f.errors[name]
}

// HasErrors reports whether any error was added.
func (f *Form) HasErrors() bool {
	return len(f.errors) > 0
}
