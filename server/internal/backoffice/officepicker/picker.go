// Package officepicker is the server side of the "officeInput" field, which finds one
// office among thousands by a few typed words.
package officepicker

import (
	"slices"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
)

const maxSuggestionCount = 8

// Picker suggests offices and resolves what was typed.
type Picker struct {
	pool  *pgxpool.Pool
	index atomic.Pointer[searchIndex]
}

// NewPicker returns a Picker.
func NewPicker(pool *pgxpool.Pool) *Picker {
	return &Picker{pool: pool}
}

// SendSuggestions answers the field's query with the best active matches.
func (p *Picker) SendSuggestions(request *web.Request) error {
	matches, err := p.SearchOffices(request.Context(), request.Form.Get("query"))
	if err != nil {
		return err
	}
	matches = slices.DeleteFunc(matches, isClosed)
	var choices []web.Choice
	for _, office := range matches[:min(len(matches), maxSuggestionCount)] {
		choices = append(choices, web.Choice{Value: formatValue(office), Label: office.Name, Detail: office.Region + " · " + office.Code})
	}
	return request.SendChoices(choices)
}

// FillField shows the office officeID in the field name. uuid.Nil leaves the field empty.
func (p *Picker) FillField(request *web.Request, name string, officeID uuid.UUID) error {
	if officeID == uuid.Nil {
		return nil
	}
	office, err := offices.GetOffice(request.Context(), p.pool, officeID)
	if err != nil {
		return err
	}
	request.Form.Set(name, formatValue(&office))
	return nil
}

// ReadField returns the office that the field name identifies: by a chosen suggestion, a
// code, a whole name, or words that match one active office. It returns the zero Office for
// an empty field, and also after it has added an error to the field.
func (p *Picker) ReadField(request *web.Request, name string) (offices.Office, error) {
	value := request.Form.Get(name)
	if value == "" {
		return offices.Office{}, nil
	}
	matches, err := p.SearchOffices(request.Context(), value)
	if err != nil {
		return offices.Office{}, err
	}
	for _, office := range matches {
		if value == office.Code || strings.HasSuffix(value, "["+office.Code+"]") {
			return *office, nil
		}
	}
	switch matches = preferExactMatches(slices.DeleteFunc(matches, isClosed), value); len(matches) {
	case 0:
		request.Form.AddError(name, "officeInput.notFound")
	case 1:
		request.Form.Set(name, formatValue(matches[0]))
		return *matches[0], nil
	default:
		request.Form.AddError(name, "officeInput.ambiguous", "Count", len(matches))
	}
	return offices.Office{}, nil
}

// preferExactMatches keeps the offices whose whole name or code is value, if there are any.
func preferExactMatches(matches []*offices.Office, value string) []*offices.Office {
	words := splitWords(value)
	exactMatches := slices.DeleteFunc(slices.Clone(matches), func(office *offices.Office) bool {
		return !slices.Equal(words, splitWords(office.Name)) && !slices.Equal(words, splitWords(office.Code))
	})
	if len(exactMatches) > 0 {
		return exactMatches
	}
	return matches
}

func formatValue(office *offices.Office) string {
	return office.Name + " [" + office.Code + "]"
}

func isClosed(office *offices.Office) bool {
	return !office.IsActive
}
