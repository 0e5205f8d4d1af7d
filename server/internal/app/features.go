package app

import (
	"github.com/gin-gonic/gin"

	"otklik/server/internal/accounts"
)

// Services holds each feature's rules. The API, the back office, jobs and seed data share them.
type Services struct {
	Accounts *accounts.Service
}

// NewServices builds the services, each after those that it uses.
func NewServices(deps Dependencies) Services {
	var services Services
	services.Accounts = accounts.NewService(deps.Pool, deps.Clock, deps.Mailer, deps.Settings)
	return services
}

// apiHandlers implements the generated interface, with one embedded handler per feature.
type apiHandlers struct {
	missingOperations
	systemHandler
	*accounts.AccountsHandler
}

func newAPIHandlers(services Services) apiHandlers {
	var handlers apiHandlers
	handlers.AccountsHandler = accounts.NewHandler(services.Accounts)
	return handlers
}

// registerPages adds the routes that are outside the OpenAPI file.
// Each one sets its own httpx.LimitRequest.
func registerPages(router *gin.Engine, deps Dependencies, services Services) error {
	return nil
}

func listJobs(services Services) []job {
	return []job{
		{"delete-expired-codes", "*/10 * * * *", services.Accounts.DeleteExpiredCodes},
		{"delete-expired-sessions", "@daily", services.Accounts.DeleteExpiredSessions},
	}
}

func listWorkers(services Services) []worker {
	return []worker{}
}
