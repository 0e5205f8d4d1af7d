package app

import (
	"github.com/gin-gonic/gin"

	"otklik/server/internal/accounts"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice"
	"otklik/server/internal/content"
	"otklik/server/internal/content/sharepage"
	"otklik/server/internal/inspections"
	"otklik/server/internal/notifications"
	"otklik/server/internal/offices"
	"otklik/server/internal/operator"
	"otklik/server/internal/privacy"
	"otklik/server/internal/quiz"
	"otklik/server/internal/staff"
)

// Services holds each feature's rules. The API, the back office, jobs and seed data share them.
type Services struct {
	Accounts      *accounts.Service
	Offices       *offices.Directory
	Inspections   *inspections.Service
	Operator      *operator.Service
	Notifications *notifications.Service
	Appeals       *appeals.Service
	Appointments  *appointments.Service
	Staff         *staff.Service
	Content       *content.Service
	Quiz          *quiz.Service
	Privacy       *privacy.Service
}

// NewServices builds the services, each after those that it uses.
func NewServices(deps Dependencies) Services {
	var services Services
	services.Accounts = accounts.NewService(deps.Pool, deps.Clock, deps.Mailer, deps.Settings)
	services.Operator = operator.NewService(deps.Pool, deps.Clock)
	services.Notifications = notifications.NewService(deps.Pool, deps.Clock, deps.Mailer, deps.Logger)
	services.Appeals = appeals.NewService(deps.Pool, deps.Bucket, deps.Clock, deps.Settings.Appeals)
	services.Appointments = appointments.NewService(deps.Pool, deps.Clock)
	services.Staff = staff.NewService(deps.Pool, deps.Clock)
	services.Content = content.NewService(deps.Pool, deps.Bucket, deps.Clock, string(deps.Settings.PublicURL))
	services.Quiz = quiz.NewService(deps.Pool, deps.Clock)
	services.Offices = offices.NewDirectory(deps.Pool)
	services.Inspections = inspections.NewService(deps.Pool, deps.Clock)
	services.Privacy = privacy.NewService(
		deps.Pool, deps.Clock, services.Appeals, services.Appointments, services.Inspections, services.Quiz)
	return services
}

// apiHandlers implements the generated interface, with one embedded handler per feature.
type apiHandlers struct {
	systemHandler
	*accounts.AccountsHandler
	*offices.OfficesHandler
	*inspections.InspectionsHandler
	*operator.OperatorHandler
	*notifications.NotificationsHandler
	*appeals.AppealsHandler
	*appointments.AppointmentsHandler
	*content.ContentHandler
	*quiz.QuizHandler
	*privacy.PrivacyHandler
}

func newAPIHandlers(services Services) apiHandlers {
	var handlers apiHandlers
	handlers.AccountsHandler = accounts.NewHandler(services.Accounts)
	handlers.OperatorHandler = operator.NewHandler(services.Operator)
	handlers.NotificationsHandler = notifications.NewHandler(services.Notifications)
	handlers.AppealsHandler = appeals.NewHandler(services.Appeals)
	handlers.AppointmentsHandler = appointments.NewHandler(services.Appointments)
	handlers.ContentHandler = content.NewHandler(services.Content)
	handlers.QuizHandler = quiz.NewHandler(services.Quiz)
	handlers.OfficesHandler = offices.NewHandler(services.Offices)
	handlers.InspectionsHandler = inspections.NewHandler(services.Inspections)
	handlers.PrivacyHandler = privacy.NewHandler(services.Privacy)
	return handlers
}

// registerPages adds the routes that are outside the OpenAPI file.
// Each one sets its own httpx.LimitRequest.
func registerPages(router *gin.Engine, deps Dependencies, services Services) error {
	sharepage.Register(router, services.Content)
	return backoffice.RegisterRoutes(router, backoffice.Dependencies{
		Settings:     deps.Settings,
		Pool:         deps.Pool,
		Clock:        deps.Clock,
		Accounts:     services.Accounts,
		Staff:        services.Staff,
		Operator:     services.Operator,
		Appeals:      services.Appeals,
		Appointments: services.Appointments,
		Content:      services.Content,
		Quiz:         services.Quiz,
	})
}

func listJobs(services Services) []job {
	return []job{
		{"delete-expired-codes", "*/10 * * * *", services.Accounts.DeleteExpiredCodes},
		{"delete-expired-sessions", "@daily", services.Accounts.DeleteExpiredSessions},
		{"delete-expired-appeal-data", "17 * * * *", services.Appeals.DeleteExpiredData},
		{"recalculate-due-dates", "*/15 * * * *", services.Appeals.RecalculateDueDates},
		{"send-appointment-reminders", "* * * * *", services.Appointments.SendReminders},
		{"delete-expired-staff-sessions", "@hourly", services.Staff.DeleteExpiredSessions},
		{"delete-expired-media", "* * * * *", services.Content.DeleteExpiredMedia},
	}
}

func listWorkers(services Services) []worker {
	return []worker{
		{"send-queued-mail", services.Notifications.SendQueuedMail},
		{"listen-for-invalidations", services.Notifications.ListenForInvalidations},
		{"watch-stream-sessions", services.Notifications.WatchSessions},
	}
}
