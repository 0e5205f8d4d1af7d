package operator

import (
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/text"
)

// LocalizedText is one text in both languages.
type LocalizedText struct {
	Ru string
	En string
}

func (t LocalizedText) normalize() LocalizedText {
	return LocalizedText{Ru: text.NormalizeMultiline(t.Ru), En: text.NormalizeMultiline(t.En)}
}

// validate reports errors on the fields fieldPrefix+"Ru" and fieldPrefix+"En".
func (t LocalizedText) validate(validator *text.Validator, fieldPrefix string, maxLength int) {
	validator.CheckText(fieldPrefix+"Ru", t.Ru, 1, maxLength)
	validator.CheckText(fieldPrefix+"En", t.En, 1, maxLength)
}

func (t LocalizedText) toAPI() openapi.LocalizedText {
	return openapi.LocalizedText{Ru: t.Ru, En: t.En}
}
