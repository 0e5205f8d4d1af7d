package appointments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/text"
	"otklik/server/internal/staff"
)

const (
	actionView       audit.Action = "appointment.view"
	actionAttendance audit.Action = "appointment.attendance"
	actionCancel     audit.Action = "appointment.cancel"
	actionKeep       audit.Action = "appointment.keep"
)

// ViewAppointment returns an appointment that the member manages, and records the view.
func (s *Service) ViewAppointment(ctx context.Context, member staff.Member, id uuid.UUID) (viewed *Appointment, err error) {
	err = s.runAsOfficer(ctx, member, id, actionView, func(_ pgx.Tx, appointment *Appointment, _ time.Time) error {
		viewed = appointment
		return nil
	})
	return viewed, err
}

// RecordAttendance marks an appointment as attended or missed.
func (s *Service) RecordAttendance(ctx context.Context, member staff.Member, id uuid.UUID, status openapi.AppointmentStatus) error {
	return s.runAsOfficer(ctx, member, id, actionAttendance, func(tx pgx.Tx, appointment *Appointment, now time.Time) error {
		if !appointment.CanRecordAttendance(status, now) {
			return ErrChangeNotAllowed
		}
		appointment.Status = status
		return updateAppointment(ctx, tx, appointment)
	})
}

// CancelByOffice cancels an appointment and notifies the visitor, who reads reason in the app.
func (s *Service) CancelByOffice(ctx context.Context, member staff.Member, id uuid.UUID, reason string) error {
	return s.runAsOfficer(ctx, member, id, actionCancel, func(tx pgx.Tx, appointment *Appointment, now time.Time) error {
		if !appointment.CanOfficeCancel(now) {
			return ErrChangeNotAllowed
		}
		var validator text.Validator
		validator.CheckText("reason", reason, 1, maxReasonLength)
		if err := validator.Err(); err != nil {
			return err
		}
		appointment.CancellationReason = text.NormalizeMultiline(reason)
		return storeCancellation(ctx, tx, appointment, now)
	})
}

// KeepAppointment accepts an appointment's current conflict. A different conflict lists it again.
func (s *Service) KeepAppointment(ctx context.Context, member staff.Member, id uuid.UUID) error {
	return s.runAsOfficer(ctx, member, id, actionKeep, func(tx pgx.Tx, appointment *Appointment, now time.Time) error {
		if !appointment.CanOfficeCancel(now) {
			return ErrChangeNotAllowed
		}
		table, err := loadTimetable(ctx, tx, appointment.OfficeID, now)
		if err != nil {
			return err
		}
		appointment.AcceptedConflict = table.findConflict(appointment)
		return updateAppointment(ctx, tx, appointment)
	})
}

// runAsOfficer locks an appointment that the member manages, runs operation and records action,
// all in one transaction.
func (s *Service) runAsOfficer(
	ctx context.Context, member staff.Member, id uuid.UUID, action audit.Action, operation func(pgx.Tx, *Appointment, time.Time) error,
) error {
	now := s.clock.Now()
	err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		appointment, err := findAppointment(ctx, tx, `WHERE a.id = $1 FOR NO KEY UPDATE`, id)
		if err != nil {
			return err
		}
		if err := checkOfficeAccess(ctx, tx, member, appointment.OfficeID); err != nil {
			return err
		}
		if err := operation(tx, appointment, now); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			At: now, StaffID: member.ID, Action: action, TargetID: id.String(), TargetLabel: appointment.Office.Code,
		})
	})
	if err != nil {
		return fmt.Errorf("run %s on %s: %w", action, id, err)
	}
	return nil
}
