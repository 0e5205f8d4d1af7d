package web

import (
	"maps"
	"strings"
)

// Choice is one option of a "select", "radios" or "combobox" field, already translated.
type Choice struct {
	Value  string `json:"value"`
	Label  string `json:"label"`
	Detail string `json:"detail"`
}

// TranslateChoices returns a Choice for each value, labelled with the message messagePrefix+value.
func TranslateChoices[T ~string](request *Request, messagePrefix string, values []T) []Choice {
	choices := make([]Choice, len(values))
	for index, value := range values {
		choices[index] = Choice{Value: string(value), Label: request.Translate(messagePrefix + string(value))}
	}
	return choices
}

// field is the argument of the templates in _fields.html.
type field struct {
	ID      string
	Name    string
	Label   string
	Value   string
	Error   string
	Options map[string]any
}

func newField(form *Form, name, labelID string, optionPairs ...any) field {
	options := buildMap(optionPairs...)
	id, hasID := options["id"].(string)
	if !hasID {
		id = "field-" + name
	}
	return field{ID: id, Name: name, Label: labelID, Value: form.Get(name), Error: form.GetError(name), Options: options}
}

// WithOptions returns the field with more options.
func (f field) WithOptions(optionPairs ...any) field {
	maps.Copy(f.Options, buildMap(optionPairs...))
	return f
}

// GetDescriptionIDs returns the value of the control's aria-describedby attribute.
func (f field) GetDescriptionIDs() string {
	var ids []string
	if f.Error != "" {
		ids = append(ids, f.ID+"-error")
	}
	if hint, _ := f.Options["hint"].(string); hint != "" {
		ids = append(ids, f.ID+"-hint")
	}
	return strings.Join(ids, " ")
}
