package appointmentpages

import (
	"cmp"
	"time"

	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
)

var attendanceStatuses = []openapi.AppointmentStatus{openapi.AppointmentStatusAttended, openapi.AppointmentStatusMissed}

type visitorsPage struct {
	Form               *web.Form
	Office             offices.Office
	IsOwnOffice        bool
	Now, Date          time.Time
	Visitors           []*appointments.Appointment
	Summary            appointments.Summary
	UnstaffedOffices   []appointments.UnstaffedOffice
	AttendanceStatuses []openapi.AppointmentStatus
}

type conflictsPage struct {
	Office    offices.Office
	Conflicts []appointments.ConflictingAppointment
}

func (p *pages) showVisitors(request *web.Request) error {
	ctx, form, member := request.Context(), request.Form, request.Member
	office, err := p.getSelectedOffice(request)
	if err != nil {
		return err
	}
	location, err := offices.LoadTimeZone(office.TimeZone)
	if err != nil {
		return err
	}
	page := visitorsPage{
		Form: form, Office: office, IsOwnOffice: office.ID == member.OfficeID,
		Now: p.clock.Now(), Date: readDate(form, p.getToday(location)), AttendanceStatuses: attendanceStatuses,
	}
	if page.Visitors, err = p.appointments.ListVisitors(ctx, member, office.ID, page.Date); err != nil {
		return err
	}
	if page.Summary, err = p.appointments.GetSummary(ctx, office.ID); err != nil {
		return err
	}
	if page.UnstaffedOffices, err = p.appointments.ListUnstaffedOffices(ctx, member); err != nil {
		return err
	}
	return request.Render("visitors.html", page)
}

func (p *pages) showConflicts(request *web.Request) error {
	office, err := p.getSelectedOffice(request)
	if err != nil {
		return err
	}
	conflicts, err := p.appointments.ListConflicts(request.Context(), request.Member, office.ID)
	if err != nil {
		return err
	}
	return request.Render("conflicts.html", conflictsPage{Office: office, Conflicts: conflicts})
}

// getSelectedOffice returns the office of the "office" parameter, by default the member's own.
func (p *pages) getSelectedOffice(request *web.Request) (offices.Office, error) {
	officeID := cmp.Or(request.Form.GetID("office"), request.Member.OfficeID)
	return p.appointments.GetManagedOffice(request.Context(), request.Member, officeID)
}

// readDate returns today if the "date" parameter is absent or invalid.
func readDate(form *web.Form, today time.Time) time.Time {
	if form.Get("date") == "" {
		form.Set("date", today.Format(time.DateOnly))
	}
	if date := form.RequireDate("date"); !form.HasErrors() {
		return date
	}
	return today
}
