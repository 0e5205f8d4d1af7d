// Package contract reads the OpenAPI file, and validates requests against it.
package contract

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"otklik/server/api"
)

// BasePath prefixes every operation's path.
const BasePath = "/api/v1"

// The media types that select an operation's middleware.
const (
	MediaTypeJSON        = "application/json"
	MediaTypeMultipart   = "multipart/form-data"
	MediaTypeEventStream = "text/event-stream"
)

// Access says whether an operation needs a token.
type Access int

// The levels of Access.
const (
	AccessPrivate Access = iota
	AccessOptional
	AccessPublic
)

// Operation is one method of one path.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path is relative to BasePath, with parameters in braces.
	Path   string
	Access Access
}

// LoadDocument parses the embedded OpenAPI file, once.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	// kin-openapi does not check the uuid format unless it is registered.
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})

// ListOperations returns every operation of the OpenAPI file.
func ListOperations() ([]Operation, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, err
	}
	var operations []Operation
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations = append(operations, Operation{operation, method, path, getAccess(operation)})
		}
	}
	return operations, nil
}

func getAccess(operation *openapi3.Operation) Access {
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	switch {
	case operation.Security == nil:
		return AccessPrivate
	case len(*operation.Security) == 0:
		return AccessPublic
	case slices.ContainsFunc(*operation.Security, isAnonymous):
		return AccessOptional
	default:
		return AccessPrivate
	}
}

// RoutePath returns the full path in Gin's syntax.
func (o Operation) RoutePath() string {
	return BasePath + strings.NewReplacer("{", ":", "}", "").Replace(o.Path)
}

// BodySchema returns the request body's schema for mediaType, or nil.
func (o Operation) BodySchema(mediaType string) *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return o.RequestBody.Value.Content[mediaType].Schema.Value
}

// ResponseMediaType returns the media type of the 200 response, or "" without one.
func (o Operation) ResponseMediaType() string {
	if response := o.Responses.Status(http.StatusOK); response != nil {
		for mediaType := range response.Value.Content {
			return mediaType
		}
	}
	return ""
}
