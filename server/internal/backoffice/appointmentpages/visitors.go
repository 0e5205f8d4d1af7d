package appointmentpages

import (
	"time"

	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/openapi"
)

var attendanceStatuses = []openapi.AppointmentStatus{openapi.AppointmentStatusAttended, openapi.AppointmentStatusMissed}

type visitorsPage struct {
	Form               *web.Form
	Now, Date          time.Time
	Visitors           []*appointments.Appointment
	Summary            appointments.Summary
	AttendanceStatuses []openapi.AppointmentStatus
}

func (p *pages) showVisitors(request *web.Request) (err error) {
	form := request.Form
	if form.Get("date") == "" {
		form.Set("date", p.getToday(request).Format(time.DateOnly))
	}
	page := visitorsPage{Form: form, Now: p.clock.Now(), Date: form.RequireDate("date"), AttendanceStatuses: attendanceStatuses}
	if form.HasErrors() {
		page.Date = p.getToday(request)
	}
	if page.Visitors, err = p.appointments.ListVisitors(request.Context(), request.Member, page.Date); err != nil {
		return err
	}
	if page.Summary, err = p.appointments.GetSummary(request.Context(), request.Member); err != nil {
		return err
	}
	return request.Render("visitors.html", page)
}

func (p *pages) showConflicts(request *web.Request) error {
	conflicts, err := p.appointments.ListConflicts(request.Context(), request.Member)
	if err != nil {
		return err
	}
	return request.Render("conflicts.html", conflicts)
}
