package web

import (
	"net/url"
	"strings"

	"github.com/google/uuid"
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
