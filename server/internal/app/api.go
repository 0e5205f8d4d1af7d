package app

import (
	"fmt"
	"net/http"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/contract"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

const (
	// maxJSONBytes holds the longest appeal with every character escaped as a surrogate pair.
	maxJSONBytes = 128 << 10
	// maxMultipartBytes holds a 10 MiB file and its fields.
	maxMultipartBytes  = 10<<20 + 64<<10
	minCompressedBytes = 256
)

var compressResponse = gzip.Gzip(gzip.DefaultCompression, gzip.WithMinLength(minCompressedBytes))

// registerAPI gives each operation the middleware that its description in the contract calls for.
func registerAPI(router *gin.Engine, services Services) error {
	operations, err := contract.ListOperations()
	if err != nil {
		return err
	}
	handlers := collectGeneratedHandlers(newAPIHandlers(services))
	for _, operation := range operations {
		handler, ok := handlers[operation.Method+" "+operation.RoutePath()]
		if !ok {
			return fmt.Errorf("operation %s has no generated handler: run `go generate ./...`", operation.OperationID)
		}
		// Authentication precedes validation, so the body of an unauthenticated request is never read.
		route := router.Group("", selectLimits(operation))
		route.Use(selectAccessMiddleware(operation, services.Accounts)...)
		route.Handle(operation.Method, operation.RoutePath(), operation.ValidateRequest, handler)
	}
	return nil
}

func selectLimits(operation contract.Operation) gin.HandlerFunc {
	if operation.BodySchema(contract.MediaTypeMultipart) != nil {
		return httpx.LimitRequest(maxMultipartBytes, httpx.UploadTimeout)
	}
	switch operation.ResponseMediaType() {
	case contract.MediaTypeJSON, contract.MediaTypeEventStream, "":
		return httpx.LimitRequest(maxJSONBytes, httpx.DefaultTimeout)
	default:
		return httpx.LimitRequest(maxJSONBytes, httpx.DownloadTimeout)
	}
}

func selectAccessMiddleware(operation contract.Operation, sessions *accounts.Service) []gin.HandlerFunc {
	switch {
	case operation.Access == contract.AccessPrivate:
		return []gin.HandlerFunc{sessions.RequireSession}
	case operation.Access == contract.AccessOptional:
		return []gin.HandlerFunc{sessions.AllowSession}
	case operation.Method == http.MethodGet && operation.ResponseMediaType() == contract.MediaTypeJSON:
		// A panic that unwinds through the gzip middleware would send an empty 200.
		return []gin.HandlerFunc{compressResponse, httpx.AddETag, httpx.RecoverPanics}
	default:
		return nil
	}
}

// collectGeneratedHandlers returns the handlers by "METHOD path". The generated code can only
// register all routes alike, so it gets a router of its own.
func collectGeneratedHandlers(implementation openapi.StrictServerInterface) map[string]gin.HandlerFunc {
	strictHandler := openapi.NewStrictHandlerWithOptions(implementation,
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, err error) { httpx.WriteProblem(c, problem.FromBodyError(err)) },
			HandlerErrorFunc:         httpx.WriteProblem,
			ResponseErrorHandlerFunc: httpx.WriteProblem,
		})
	router := gin.New()
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		BaseURL:      contract.BasePath,
		ErrorHandler: func(c *gin.Context, _ error, _ int) { httpx.WriteProblem(c, problem.ErrMalformedRequest) },
	})
	handlers := map[string]gin.HandlerFunc{}
	for _, route := range router.Routes() {
		handlers[route.Method+" "+route.Path] = route.HandlerFunc
	}
	return handlers
}

// copyContext gives the handler a read-only copy. Gin reuses the original for the next request,
// while a dial that pgx or the S3 client started can still be reading its values.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
