package officepages

import (
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
)

const (
	maxLatitude  = 90
	maxLongitude = 180
)

var (
	officeKinds = []openapi.OfficeKind{openapi.OfficeKindProsecutor, openapi.OfficeKindGovernmentBody}
	// timeZones has one zone for each of the country's UTC offsets.
	timeZones = []string{
		"Europe/Kaliningrad", "Europe/Moscow", "Europe/Samara", "Asia/Yekaterinburg", "Asia/Omsk", "Asia/Krasnoyarsk",
		"Asia/Irkutsk", "Asia/Yakutsk", "Asia/Vladivostok", "Asia/Magadan", "Asia/Kamchatka",
	}
)

type formPage struct {
	Form                     *web.Form
	Office                   offices.Office
	IsNew                    bool
	Kinds, Levels, TimeZones []web.Choice
}

// renderForm takes the stored office, or one with no ID for a new office.
func renderForm(request *web.Request, office offices.Office) error {
	timeZoneChoices := web.TranslateChoices(request, "offices.timeZone.", timeZones)
	// An import can set any IANA zone.
	if !slices.Contains(timeZones, office.TimeZone) {
		timeZoneChoices = append(timeZoneChoices, web.Choice{Value: office.TimeZone, Label: office.TimeZone})
	}
	return request.Render("form.html", formPage{
		Form:      request.Form,
		Office:    office,
		IsNew:     office.ID == uuid.Nil,
		Kinds:     web.TranslateChoices(request, "offices.kind.", officeKinds),
		Levels:    web.TranslateChoices(request, "offices.level.", officepicker.Levels),
		TimeZones: timeZoneChoices,
	})
}

func (p *pages) fillForm(request *web.Request, office offices.Office) error {
	form := request.Form
	form.Set("code", office.Code)
	form.Set("name", office.Name)
	form.Set("kind", string(office.Kind))
	form.Set("level", string(office.Level))
	form.Set("region", office.Region)
	form.Set("address", office.Address)
	form.Set("lat", strconv.FormatFloat(office.Lat, 'f', -1, 64))
	form.Set("lng", strconv.FormatFloat(office.Lng, 'f', -1, 64))
	form.Set("timeZone", office.TimeZone)
	form.Set("phones", strings.Join(office.Phones, "\n"))
	form.Set("email", office.Email)
	form.Set("hours", office.Hours)
	if office.ParentID == nil {
		return nil
	}
	return p.picker.FillField(request, "parentId", *office.ParentID)
}

// readForm returns office with the form's fields in place of its own.
func (p *pages) readForm(request *web.Request, office offices.Office) (offices.Office, error) {
	form := request.Form
	office.Code = form.Get("code")
	office.Name = form.Get("name")
	office.Kind = openapi.OfficeKind(form.Get("kind"))
	office.Level = openapi.OfficeLevel(form.Get("level"))
	office.Region = form.Get("region")
	office.TimeZone = form.Get("timeZone")
	readContactFields(form, &office)
	parent, err := p.picker.ReadField(request, "parentId")
	office.ParentID = optional.OmitZero(parent.ID)
	return office, err
}

// readContactFields reads the fields that an office's own officers can change too.
func readContactFields(form *web.Form, office *offices.Office) {
	office.Address = form.Get("address")
	office.Lat = readCoordinate(form, "lat", maxLatitude)
	office.Lng = readCoordinate(form, "lng", maxLongitude)
	office.Phones = offices.SplitPhones(form.Get("phones"))
	office.Email = form.Get("email")
	office.Hours = form.Get("hours")
}

func readCoordinate(form *web.Form, name string, maxDegrees float64) float64 {
	degrees, err := strconv.ParseFloat(strings.Replace(form.Get(name), ",", ".", 1), 64)
	if err != nil || math.Abs(degrees) > maxDegrees {
		form.AddError(name, "form.outOfRange", "Min", -maxDegrees, "Max", maxDegrees)
	}
	return degrees
}
