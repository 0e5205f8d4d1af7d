package access_test

// unimplementedRows are the operations of app.missingOperations. A feature that implements
// one replaces its row with one in its own file.
var unimplementedRows = []row{
	{"DELETE /api/v1/me", allowUsers(500), nil},
	{"GET /api/v1/me/export", allowUsers(500), nil},
}
