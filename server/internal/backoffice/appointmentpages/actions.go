package appointmentpages

import (
	"cmp"
	"errors"

	"otklik/server/internal/appointments"
	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/openapi"
)

type cancellationPage struct {
	Form        *web.Form
	Appointment *appointments.Appointment
	ReturnURL   string
}

func (p *pages) recordAttendance(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	status := openapi.AppointmentStatus(request.Form.Get("status"))
	return finishAction(request, p.appointments.RecordAttendance(request.Context(), request.Member, id, status), "common.saved")
}

func (p *pages) keepAppointment(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	return finishAction(request, p.appointments.KeepAppointment(request.Context(), request.Member, id), "appointments.kept")
}

func (p *pages) showCancellation(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	appointment, err := p.appointments.ViewAppointment(request.Context(), request.Member, id)
	if err != nil {
		return err
	}
	return request.Render("cancellation.html", cancellationPage{
		Form: request.Form, Appointment: appointment, ReturnURL: getReturnURL(request),
	})
}

func (p *pages) cancelAppointment(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	err = p.appointments.CancelByOffice(request.Context(), request.Member, id, request.Form.Get("reason"))
	if request.Form.AddProblem(err) {
		return p.showCancellation(request)
	}
	return finishAction(request, err, "appointments.cancelled")
}

// finishAction returns to the list from which the action was taken, with its outcome.
func finishAction(request *web.Request, err error, successMessageID string) error {
	if errors.Is(err, appointments.ErrChangeNotAllowed) {
		return request.RedirectWithError(getReturnURL(request), "problem.appointment_change_not_allowed")
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(getReturnURL(request), successMessageID)
}

func getReturnURL(request *web.Request) string {
	return web.ResolveLocalURL(cmp.Or(request.Form.Get("returnUrl"), visitorsPath))
}
