package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/contract"
)

// Response is a fully read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// RequireStatus fails the test, and shows the body, unless response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "body: %.500s", response.Body)
}

// DecodeJSON requires expectedStatus, and returns the decoded body.
func DecodeJSON[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireProblem requires a problem with expectedStatus and expectedCode, and returns it.
func RequireProblem(t testing.TB, response Response, expectedStatus int, expectedCode string) openapi.Problem {
	t.Helper()
	body := DecodeJSON[openapi.Problem](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code)
	return body
}

// RequireFieldError requires a 422 validation_failed that lists field with expectedCode.
func RequireFieldError(t testing.TB, response Response, field, expectedCode string) {
	t.Helper()
	body := RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
	require.NotNil(t, body.Errors)
	require.Contains(t, *body.Errors, openapi.FieldError{Field: field, Code: expectedCode})
}

// SendInParallel calls send from count goroutines, and returns the responses by index.
func SendInParallel(count int, send func(index int) Response) []Response {
	responses := make([]Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status code.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.StatusCode]++
	}
	return counts
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in the contract", request.Method, request.URL.Path)

	isSuccess := response.StatusCode < http.StatusMultipleChoices
	if isSuccess {
		require.NotNil(t, route.Operation.Responses.Status(response.StatusCode),
			"status %d is not declared for %s", response.StatusCode, route.Operation.OperationID)
	}
	contentType := response.Header.Get("Content-Type")
	if isSuccess && len(response.Body) > 0 && !strings.Contains(contentType, "json") {
		// kin-openapi has no decoders for files, so only the media type is checked.
		require.NotNil(t, route.Operation.Responses.Status(response.StatusCode).Value.Content.Get(contentType),
			"content type %q is not declared for %s", contentType, route.Operation.OperationID)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)),
		"the response of %s breaks the contract", route.Operation.OperationID)
}
