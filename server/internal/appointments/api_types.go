package appointments

import (
	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
)

func (s *Service) toAPIAppointment(appointment *Appointment) openapi.Appointment {
	return openapi.Appointment{
		ID: appointment.ID, UserID: appointment.UserID.UUID, OfficeID: appointment.OfficeID,
		Office:    offices.ToAPIOffice(appointment.Office, appointment.OfficeAcceptsBookings),
		SlotStart: appointment.SlotStart, CancellableUntil: appointment.getCancellableUntil(),
		Reason: appointment.Reason, VisitorName: optional.OmitZero(appointment.VisitorName),
		Status: appointment.Status, CancellationReason: optional.OmitZero(appointment.CancellationReason),
		CanCancel: appointment.canVisitorCancel(s.clock.Now()), CreatedAt: appointment.CreatedAt,
	}
}
