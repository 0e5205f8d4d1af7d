package access_test

import "github.com/google/uuid"

var sendUnknownID = sendFixed(request{parameters: []any{uuid.New()}})

// unimplementedRows are the operations of app.missingOperations. A feature that implements
// one replaces its row with one in its own file.
var unimplementedRows = []row{
	{"DELETE /api/v1/me", allowUsers(500), nil},
	{"GET /api/v1/me/export", allowUsers(500), nil},

	{"GET /api/v1/offices/:id/slots", allowEveryone(500), sendUnknownID},
	{"GET /api/v1/appointments", allowUsers(500), nil},
	{"POST /api/v1/appointments", allowUsers(422), sendFixed(request{body: struct{}{}})},
	{"GET /api/v1/appointments/:id", allowUsers(500), sendUnknownID},
	{"DELETE /api/v1/appointments/:id", allowUsers(500), sendUnknownID},
}
