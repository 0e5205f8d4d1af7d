package app_test

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// patternExamples holds a matching value for each pattern of the contract.
var patternExamples = []string{"012345", "0200000001", "+79000001234", "77260000000000000001"}

// buildValidValue returns the smallest value that schema accepts, with every property present.
func buildValidValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return buildValidObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return buildValidArray(schema, max(schema.MinItems, 1))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeString):
		return buildValidString(schema)
	case schema.Min != nil:
		return int(*schema.Min)
	default:
		return 0
	}
}

func buildValidObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for name, property := range schema.Properties {
		object[name] = buildValidValue(property.Value)
	}
	return object
}

func buildValidArray(schema *openapi3.Schema, itemCount uint64) []any {
	items := make([]any, itemCount)
	for index := range items {
		items[index] = buildValidValue(schema.Items.Value)
	}
	return items
}

func buildValidString(schema *openapi3.Schema) string {
	if schema.Format == "binary" {
		return "%PDF-1.7\n"
	}
	candidates := []string{"ivan@example.org", buildText(schema.MinLength), uuid.NewString(), "2027-03-11", "2027-03-11T09:00:00Z"}
	for _, candidate := range slices.Concat(candidates, patternExamples) {
		if schema.VisitJSON(candidate) == nil {
			return candidate
		}
	}
	panic("patternExamples has no value for pattern " + schema.Pattern)
}

func buildText(length uint64) string {
	return strings.Repeat("x", int(length))
}

// listInvalidValues returns values that each violate one constraint of schema.
func listInvalidValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return listInvalidObjects(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return listInvalidArrays(schema)
	default:
		return append(listInvalidScalars(schema), []any{}, nil)
	}
}

func listInvalidObjects(schema *openapi3.Schema) []any {
	values := []any{nil, "text", []any{}}
	for _, name := range schema.Required {
		object := buildValidObject(schema)
		delete(object, name)
		values = append(values, object)
	}
	for name, property := range schema.Properties {
		for _, value := range listInvalidValues(property.Value) {
			if value == nil && !slices.Contains(schema.Required, name) {
				// A null optional field counts as absent.
				continue
			}
			object := buildValidObject(schema)
			object[name] = value
			values = append(values, object)
		}
	}
	return values
}

func listInvalidArrays(schema *openapi3.Schema) []any {
	values := []any{"text", buildValidArray(schema, *schema.MaxItems+1)}
	if schema.MinItems > 0 {
		values = append(values, buildValidArray(schema, schema.MinItems-1))
	}
	for _, value := range listInvalidValues(schema.Items.Value) {
		items := buildValidArray(schema, max(schema.MinItems, 1))
		items[0] = value
		values = append(values, items)
	}
	return values
}

// listInvalidScalars returns values that are also invalid as text, in a URL or a form field.
func listInvalidScalars(schema *openapi3.Schema) []any {
	var values []any
	if schema.Format != "binary" {
		values = append(values, fmt.Sprint(buildValidValue(schema), "\x00"))
	}
	if schema.MaxLength != nil {
		values = append(values, buildText(*schema.MaxLength+1))
	} else {
		values = append(values, "text", "2027-02-31", "2027-02-31T09:00:00Z", 1.5, 1e30)
	}
	if schema.MinLength > 0 {
		values = append(values, buildText(schema.MinLength-1))
	}
	if schema.Min != nil {
		values = append(values, int(*schema.Min)-1)
	}
	if schema.Max != nil {
		values = append(values, int(*schema.Max)+1)
	}
	return values
}
