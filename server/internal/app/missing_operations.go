package app

import "otklik/server/internal/openapi"

// missingOperations satisfies the operations that no feature implements. Its methods are
// embedded one level deeper than a feature's, which therefore win. Calling one is a 500.
type missingOperations struct {
	openapi.StrictServerInterface
}
