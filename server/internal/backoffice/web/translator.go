package web

import (
	"fmt"
	"io/fs"
	"math"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
)

const (
	bytesPerKilobyte = 1 << 10
	bytesPerMegabyte = 1 << 20
)

// Translator translates messages and formats values in one language.
type Translator struct {
	// Language is "ru" or "en".
	Language  string
	localizer *i18n.Localizer
	printer   *message.Printer
}

func createTranslators(bundle *i18n.Bundle) map[string]*Translator {
	translators := map[string]*Translator{}
	for _, tag := range languageTags {
		translators[tag.String()] = &Translator{
			Language:  tag.String(),
			localizer: i18n.NewLocalizer(bundle, tag.String()),
			printer:   message.NewPrinter(tag),
		}
	}
	return translators
}

func mustLoadMessages(bundle *i18n.Bundle, files fs.FS) {
	for _, tag := range languageTags {
		if _, err := bundle.LoadMessageFileFS(files, "messages/"+tag.String()+".json"); err != nil {
			panic(fmt.Errorf("load messages of language %s: %w", tag, err))
		}
	}
}

// Translate returns the message messageID, or messageID itself if there is none. pairs are
// the names and values of its variables; the variable "Count" selects the plural form.
func (t *Translator) Translate(messageID string, pairs ...any) string {
	text, err := t.localizeMessage(messageID, pairs...)
	if err != nil {
		return messageID
	}
	return text
}

// HasMessage reports whether any section defines the message messageID.
func (t *Translator) HasMessage(messageID string) bool {
	_, err := t.localizeMessage(messageID)
	return err == nil
}

func (t *Translator) localizeMessage(messageID string, pairs ...any) (string, error) {
	variables := buildMap(pairs...)
	return t.localizer.Localize(&i18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: variables,
		PluralCount:  variables["Count"],
	})
}

// FormatDate formats the calendar date that date has in its own location.
func (t *Translator) FormatDate(date time.Time) string {
	return date.Format(t.Translate("format.date"))
}

// FormatDateTime formats instant in location.
func (t *Translator) FormatDateTime(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(t.Translate("format.dateTime"))
}

// FormatBytes rounds up, so that a size above a limit never reads as equal to it.
func (t *Translator) FormatBytes(sizeBytes int64) string {
	if sizeBytes < bytesPerMegabyte {
		return t.Translate("format.kilobytes", "Size", math.Ceil(float64(sizeBytes)/bytesPerKilobyte))
	}
	megabytes := math.Ceil(float64(sizeBytes)*10/bytesPerMegabyte) / 10
	return t.Translate("format.megabytes", "Size", t.formatNumber(megabytes))
}

func (t *Translator) formatNumber(value any) string {
	return t.printer.Sprint(number.Decimal(value))
}

// buildMap turns alternating names and values into a map.
func buildMap(pairs ...any) map[string]any {
	values := make(map[string]any, len(pairs)/2)
	for index := 0; index+1 < len(pairs); index += 2 {
		values[fmt.Sprint(pairs[index])] = pairs[index+1]
	}
	return values
}
