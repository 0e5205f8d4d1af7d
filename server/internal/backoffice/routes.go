// Package backoffice serves the staff pages under /admin. Each feature's pages are a
// subpackage, built on the kit in package web.
package backoffice

import (
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/accounts"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice/appealpages"
	"otklik/server/internal/backoffice/appointmentpages"
	"otklik/server/internal/backoffice/auditpages"
	"otklik/server/internal/backoffice/contentpages"
	"otklik/server/internal/backoffice/holidaypages"
	"otklik/server/internal/backoffice/officepages"
	"otklik/server/internal/backoffice/officepicker"
	"otklik/server/internal/backoffice/operatorpages"
	"otklik/server/internal/backoffice/quizpages"
	"otklik/server/internal/backoffice/setuppages"
	"otklik/server/internal/backoffice/signinpages"
	"otklik/server/internal/backoffice/staffpages"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/operator"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/quiz"
	"otklik/server/internal/staff"
)

// Dependencies is what the staff pages use. The services are those of the API.
type Dependencies struct {
	Settings     config.Application
	Pool         *pgxpool.Pool
	Clock        clock.Clock
	Accounts     *accounts.Service
	Staff        *staff.Service
	Operator     *operator.Service
	Appeals      *appeals.Service
	Appointments *appointments.Service
	Content      *content.Service
	Quiz         *quiz.Service
}

// RegisterRoutes adds every staff page to router. The sidebar lists them in this order.
func RegisterRoutes(router *gin.Engine, deps Dependencies) error {
	site, err := web.NewSite(router, deps.Staff, deps.Settings)
	if err != nil {
		return err
	}
	picker := officepicker.NewPicker(deps.Pool)

	signinpages.Register(site, deps.Accounts, deps.Staff)
	contentpages.Register(site, deps.Content, deps.Pool, deps.Clock)
	quizpages.Register(site, deps.Quiz)
	appealpages.Register(site, deps.Appeals, deps.Operator, deps.Staff, picker)
	appointmentpages.Register(site, deps.Appointments, deps.Pool, deps.Clock)
	setuppages.Register(site, deps.Pool, deps.Clock, deps.Staff, deps.Operator)
	staffpages.Register(site, deps.Staff, picker)
	officepages.Register(site, deps.Pool, deps.Clock, picker)
	holidaypages.Register(site, deps.Pool, deps.Clock, deps.Appeals)
	operatorpages.Register(site, deps.Operator, picker)
	auditpages.Register(site, deps.Pool, deps.Staff)
	return nil
}
