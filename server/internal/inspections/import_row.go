package inspections

import (
	"fmt"
	"math"
	"time"
	"unicode/utf8"

	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/text"
)

const (
	// The API's Year has the same range.
	minYear = 1990
	maxYear = 2200

	// maxRegionLength is the API's limit for the region filter.
	maxRegionLength = 200
	maxTextLength   = 4000
)

// ImportColumns is the format of a register file.
var ImportColumns = csvfile.Columns{
	Required: []string{"registryNo", "kind", "startDate", "status"},
	Optional: []string{"subjectName", "taxId", "region", "supervisingBody", "endDate", "legalBasis", "planYear", "subjectType"},
}

// importedInspection is a row of the file.
type importedInspection struct {
	Inspection
	line int
}

func parseInspectionRow(row *csvfile.Row) importedInspection {
	row.RequireValues(ImportColumns.Required...)
	inspection := Inspection{
		RegistryNo:      row.ParseDigits("registryNo", shortRegistryNoLength, longRegistryNoLength),
		TaxID:           row.ParseDigits("taxId", organizationTaxIDLength, personTaxIDLength),
		SubjectName:     parseText(row, "subjectName", maxTextLength),
		SubjectType:     csvfile.ParseChoice(row, "subjectType", allSubjectTypes...),
		Region:          text.CollapseSpaces(parseText(row, "region", maxRegionLength)),
		Kind:            csvfile.ParseChoice(row, "kind", allKinds...),
		SupervisingBody: parseText(row, "supervisingBody", maxTextLength),
		StartDate:       parseDate(row, "startDate"),
		LegalBasis:      parseText(row, "legalBasis", maxTextLength),
		Status:          parseText(row, "status", maxTextLength),
	}
	inspection.ID = deriveID(inspection.RegistryNo, inspection.TaxID)
	if inspection.TaxID == "" && inspection.SubjectName == "" {
		row.RefuseValue("subjectName", "a row needs a subjectName or a taxId")
	}
	if row.GetText("endDate") != "" {
		inspection.EndDate = new(parseDate(row, "endDate"))
		if inspection.EndDate.Before(inspection.StartDate) {
			row.RefuseValue("endDate", "the date is before startDate")
		}
	}
	if row.GetText("planYear") != "" {
		inspection.PlanYear = new(parseYear(row, "planYear"))
	}
	return importedInspection{Inspection: inspection, line: row.Line}
}

// parseText decodes HTML entities, which the register publishes in some names.
func parseText(row *csvfile.Row, column string, maxLength int) string {
	value := decodeEntities(row.GetText(column))
	if len(value) > maxLength && utf8.RuneCountInString(value) > maxLength {
		row.RefuseValue(column, fmt.Sprintf("the value is longer than %d characters", maxLength))
	}
	return value
}

func parseDate(row *csvfile.Row, column string) time.Time {
	date := row.ParseDate(column)
	if date.Year() < minYear || date.Year() > maxYear {
		row.RefuseValue(column, fmt.Sprintf("expected a date from %d to %d", minYear, maxYear))
	}
	return date
}

func parseYear(row *csvfile.Row, column string) int {
	// A data tool writes 2026.0 for a whole number in a column that has empty cells.
	number := row.ParseDecimal(column)
	if number < minYear || number > maxYear || number != math.Trunc(number) {
		row.RefuseValue(column, fmt.Sprintf("expected a year from %d to %d", minYear, maxYear))
	}
	return int(number)
}
