package app_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/platform/contract"
)

// requireInputRefused excludes 401 and 404, which would not show that the input was checked.
func requireInputRefused(t *testing.T, response apitest.Response, input any) {
	t.Helper()
	refusalStatuses := []int{
		http.StatusBadRequest, http.StatusRequestEntityTooLarge, http.StatusUnsupportedMediaType, http.StatusUnprocessableEntity,
	}
	require.Contains(t, refusalStatuses, response.StatusCode, "input %.100q got %s", input, response.Body)
}

func TestEveryOperation_InvalidParameter_IsRefused(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasParameters, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		for _, parameter := range operation.Parameters {
			for _, value := range append(listInvalidScalars(parameter.Value.Schema.Value), "\xff") {
				path := buildPath(operation, map[string]any{parameter.Value.Name: value})
				request := client.NewRequest(t, operation.Method, path, buildValidBody(t, operation))
				requireInputRefused(t, client.Send(t, request), path)
			}
		}
	})
}

func TestEveryOperation_JSONOutsideSchema_ReturnsValidationFailed(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasJSONBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		for _, value := range listInvalidValues(operation.BodySchema(contract.MediaTypeJSON)) {
			content, err := json.Marshal(value)
			require.NoError(t, err)
			response := sendBody(t, client, operation, json.RawMessage(content))
			require.Contains(t, string(response.Body), `"validation_failed"`, "input %.500s", content)
		}
	})
}

func TestEveryOperation_MalformedJSON_Returns400(t *testing.T) {
	t.Parallel()
	contents := []string{"", "{", "{} {}", "{\"text\": \"\xff\"}", `{"count": 1e999}`, strings.Repeat("[", 20_000)}
	runForEachOperation(t, hasJSONBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		for _, content := range contents {
			response := sendBody(t, client, operation, apitest.RawBody{ContentType: contract.MediaTypeJSON, Content: []byte(content)})
			apitest.RequireProblem(t, response, http.StatusBadRequest, "malformed_request")
		}
	})
}

func TestEveryOperation_InvalidOrMissingFormField_IsRefused(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasMultipartBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		schema := operation.BodySchema(contract.MediaTypeMultipart)
		for name, property := range schema.Properties {
			fields := buildValidObject(schema)
			for _, value := range append(listInvalidScalars(property.Value), "\xff") {
				fields[name] = value
				requireInputRefused(t, sendBody(t, client, operation, encodeMultipart(t, schema, fields)), fields)
			}
			delete(fields, name)
			requireInputRefused(t, sendBody(t, client, operation, encodeMultipart(t, schema, fields)), fields)
		}
	})
}

func TestEveryOperation_MalformedMultipart_IsRefused(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasMultipartBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		schema := operation.BodySchema(contract.MediaTypeMultipart)
		valid := encodeMultipart(t, schema, buildValidObject(schema))
		for name, body := range map[string]apitest.RawBody{
			"no boundary": {ContentType: contract.MediaTypeMultipart, Content: valid.Content},
			"empty":       {ContentType: valid.ContentType},
			"truncated":   {ContentType: valid.ContentType, Content: valid.Content[:bytes.LastIndex(valid.Content, []byte("\r\n--"))]},
		} {
			requireInputRefused(t, sendBody(t, client, operation, body), name)
		}
	})
}

func TestEveryOperation_WrongMediaType_Returns415(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		response := sendBody(t, client, operation, apitest.RawBody{ContentType: "text/plain", Content: []byte("{}")})
		apitest.RequireProblem(t, response, http.StatusUnsupportedMediaType, "unsupported_media_type")
	})
}

func TestEveryOperation_OversizedBody_Returns413WithoutReadingIt(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, isAnyOperation, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		apitest.RequireProblem(t, declareBody(t, client, operation, 11<<20), http.StatusRequestEntityTooLarge, "body_too_large")
	})
}

func TestEveryOperation_OversizedJSONWithoutLength_Returns413(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, hasJSONBody, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		request := client.NewRequest(t, operation.Method, buildPath(operation, nil), buildText(129<<10))
		request.ContentLength = -1
		apitest.RequireProblem(t, client.Send(t, request), http.StatusRequestEntityTooLarge, "body_too_large")
	})
}

func TestEveryOperation_MalformedQuery_Returns400(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, isAnyOperation, func(t *testing.T, client *apitest.Client, operation contract.Operation) {
		for _, suffix := range []string{"&extra=%00", "&extra=%ff", "&extra=%zz"} {
			request := client.NewRequest(t, operation.Method, buildPath(operation, nil)+suffix, buildValidBody(t, operation))
			apitest.RequireProblem(t, client.Send(t, request), http.StatusBadRequest, "malformed_request")
		}
	})
}
