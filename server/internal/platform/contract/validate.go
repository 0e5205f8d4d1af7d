package contract

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

var parameterOptions = &openapi3filter.Options{SkipSettingDefaults: true}

// validatedBody hands the decoded body to the generated handler, which then does not parse it again.
type validatedBody struct {
	io.ReadCloser
	value any
}

// ValidatedValue is the method that the generated handler looks for.
func (b validatedBody) ValidatedValue() any {
	return b.value
}

// ValidateRequest is middleware that refuses parameters or a JSON body that break the contract.
// It leaves a multipart body unread, for the handler to stream: openapi3filter.ValidateRequest
// would buffer it.
func (o Operation) ValidateRequest(c *gin.Context) {
	err := o.validateParameters(c)
	if err == nil && o.RequestBody != nil {
		err = o.validateBody(c)
	}
	if err != nil {
		httpx.WriteProblem(c, err)
	}
}

func (o Operation) validateParameters(c *gin.Context) error {
	if len(o.Parameters) == 0 {
		return nil
	}
	// A client that fills a URL template, such as "?region=&page=", leaves an absent value empty.
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	c.Request.URL.RawQuery = query.Encode()

	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: map[string]string{}, Options: parameterOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	var fields []problem.FieldError
	for _, parameter := range o.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			fields = append(fields, problem.FieldError{Field: parameter.Value.Name, Code: getFieldCode(err)})
		}
	}
	return newValidationError(fields)
}

func (o Operation) validateBody(c *gin.Context) error {
	mediaType := c.ContentType()
	schema := o.BodySchema(mediaType)
	if schema == nil {
		return problem.ErrUnsupportedMediaType
	}
	if mediaType != MediaTypeJSON {
		return nil
	}
	content, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return problem.FromBodyError(err)
	}
	value, err := decodeJSON(content, schema)
	if err != nil {
		return err
	}
	c.Request.Body = validatedBody{io.NopCloser(bytes.NewReader(content)), value}
	return nil
}

func decodeJSON(content []byte, schema *openapi3.Schema) (any, error) {
	var value any
	// encoding/json would silently replace invalid UTF-8.
	if !utf8.Valid(content) || json.Unmarshal(content, &value) != nil {
		return nil, problem.ErrMalformedRequest.WithDetail("body must be one JSON value in UTF-8")
	}
	// Many JSON libraries write an absent optional field as null.
	if object, isObject := value.(map[string]any); isObject {
		maps.DeleteFunc(object, func(_ string, member any) bool { return member == nil })
	}
	fields := listSchemaErrors(schema.VisitJSON(value, openapi3.VisitAsRequest(), openapi3.MultiErrors()))
	if len(fields) == 0 && bytes.Contains(content, []byte(`\u0000`)) {
		fields = listNULErrors("", value, schema)
	}
	return value, newValidationError(fields)
}
