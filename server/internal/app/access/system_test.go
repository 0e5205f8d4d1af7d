package access_test

var systemRows = []row{
	{"GET /healthz", allowEveryone(200), nil},
	{"GET /readyz", allowEveryone(200), nil},
	{"GET /api/v1/ping", allowEveryone(204), nil},
	{"GET /api/v1/operator", allowEveryone(200), nil},
	{"GET /api/v1/topics", allowEveryone(200), nil},
	{"GET /api/v1/offices", allowEveryone(200), nil},
}
