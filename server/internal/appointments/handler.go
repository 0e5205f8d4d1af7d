package appointments

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/slicesx"
)

// AppointmentsHandler implements the API operations of this package.
type AppointmentsHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *AppointmentsHandler {
	return &AppointmentsHandler{service: service}
}

// ListSlots implements GET /offices/{id}/slots.
func (h *AppointmentsHandler) ListSlots(
	ctx context.Context, request openapi.ListSlotsRequestObject,
) (openapi.ListSlotsResponseObject, error) {
	var date *time.Time
	if request.Params.Date != nil {
		date = &request.Params.Date.Time
	}
	slots, err := h.service.ListFreeSlots(ctx, request.ID, date)
	if err != nil {
		return nil, err
	}
	items := slicesx.MapItems(slots.Starts, func(start time.Time) openapi.Slot { return openapi.Slot{SlotStart: start} })
	return openapi.ListSlots200JSONResponse{
		Items: items, FirstDate: types.Date{Time: slots.FirstDate}, LastDate: types.Date{Time: slots.LastDate},
	}, nil
}

// BookAppointment implements POST /appointments.
func (h *AppointmentsHandler) BookAppointment(
	ctx context.Context, request openapi.BookAppointmentRequestObject,
) (openapi.BookAppointmentResponseObject, error) {
	body := request.Body
	appointment, isCreated, err := h.service.BookAppointment(ctx, Booking{
		ID: body.ID, UserID: accounts.GetUserID(ctx), OfficeID: body.OfficeID, SlotStart: body.SlotStart,
		Reason: body.Reason, VisitorName: optional.GetOrZero(body.VisitorName),
	})
	if err != nil {
		return nil, err
	}
	if isCreated {
		return openapi.BookAppointment201JSONResponse(h.service.toAPIAppointment(appointment)), nil
	}
	return openapi.BookAppointment200JSONResponse(h.service.toAPIAppointment(appointment)), nil
}

// ListAppointments implements GET /appointments.
func (h *AppointmentsHandler) ListAppointments(
	ctx context.Context, request openapi.ListAppointmentsRequestObject,
) (openapi.ListAppointmentsResponseObject, error) {
	page := paging.NewPage(request.Params.Page, request.Params.Size)
	appointments, hasMore, err := h.service.ListAppointments(ctx, accounts.GetUserID(ctx), page)
	if err != nil {
		return nil, err
	}
	items := slicesx.MapItems(appointments, h.service.toAPIAppointment)
	return openapi.ListAppointments200JSONResponse{Items: items, Page: page.Number, HasMore: hasMore}, nil
}

// GetAppointment implements GET /appointments/{id}.
func (h *AppointmentsHandler) GetAppointment(
	ctx context.Context, request openapi.GetAppointmentRequestObject,
) (openapi.GetAppointmentResponseObject, error) {
	appointment, err := h.service.GetAppointment(ctx, accounts.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAppointment200JSONResponse(h.service.toAPIAppointment(appointment)), nil
}

// CancelAppointment implements DELETE /appointments/{id}.
func (h *AppointmentsHandler) CancelAppointment(
	ctx context.Context, request openapi.CancelAppointmentRequestObject,
) (openapi.CancelAppointmentResponseObject, error) {
	if err := h.service.CancelAppointment(ctx, accounts.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.CancelAppointment204Response{}, nil
}
