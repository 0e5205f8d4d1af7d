package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/appointments"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
)

const (
	userFullName = "Рябинина Анна Сергеевна"
	// The test login's nearest visit is this far ahead, which is too late to cancel.
	nearVisitDelay = 12 * time.Hour
	// The Moscow office closes on the day of this visit, which leaves it outside the schedule.
	conflictDayOffset = 16
)

var (
	// visitorDayOffsets are the days, from today, on which other citizens visit the Moscow office.
	visitorDayOffsets = []int{-1, 0, 0, 0, 0, 1, 1, 4, 4, 7, conflictDayOffset, conflictDayOffset}
	visitReasons      = []string{
		"Работодатель не выдаёт трудовую книжку и расчёт после увольнения.",
		"Управляющая компания второй месяц не устраняет протечку кровли.",
		"Отказ в льготном лекарстве для ребёнка. Принесу выписки и рецепт.",
		"Хочу ознакомиться с материалами проверки по моему обращению.",
		"Приставы не взыскивают алименты с прошлой весны.",
	}
)

// visit is a booking of the first free slot from dayOffset days after today.
type visit struct {
	email, name, officeCode, reason string
	dayOffset                       int
}

func seedAppointments(ctx context.Context, env environment) error {
	for _, seedVisits := range []func(context.Context, environment) error{seedOfficeVisitors, seedUserVisits, seedNearVisit} {
		if err := seedVisits(ctx, env); err != nil {
			return err
		}
	}
	return markNotificationsDelivered(ctx, env)
}

func seedOfficeVisitors(ctx context.Context, env environment) (err error) {
	var last *appointments.Appointment
	for index, dayOffset := range visitorDayOffsets {
		last, err = bookVisit(ctx, env, visit{
			email: fmt.Sprintf("applicant%d@example.org", index+1), name: strings.Join(queueApplicants[index][:], " "),
			officeCode: "R77", reason: visitReasons[index%len(visitReasons)], dayOffset: dayOffset,
		})
		if err != nil {
			return err
		}
	}
	lunchBreak := offices.DailyBreak{Start: 14 * time.Hour, End: 15 * time.Hour}
	if err := offices.SetDailyBreak(ctx, env.Pool, last.OfficeID, lunchBreak); err != nil {
		return err
	}
	closedDay := offices.ClosedDay{Date: clock.GetDate(last.SlotStart), Reason: "Ремонт в приёмной"}
	return offices.SaveClosedDay(ctx, env.Pool, last.OfficeID, closedDay)
}

// seedUserVisits sets the outcomes in SQL, because the district offices have no officer.
func seedUserVisits(ctx context.Context, env environment) error {
	for index, record := range []struct {
		officeCode, status, cancellationReason string
		dayOffset                              int
	}{
		{"D7701", "attended", "", -60},
		{"D7701", "cancelled", "Прокурор участвует в судебном заседании. Пожалуйста, выберите другой день.", -25},
		{"F00", "booked", "", 6},
	} {
		appointment, err := bookVisit(ctx, env, visit{UserEmail, userFullName, record.officeCode, visitReasons[index], record.dayOffset})
		if err != nil {
			return err
		}
		_, err = env.Pool.Exec(ctx, `UPDATE appointments SET status = $2, cancellation_reason = $3 WHERE id = $1`,
			appointment.ID, record.status, record.cancellationReason)
		if err != nil {
			return err
		}
	}
	return nil
}

// seedNearVisit inserts its row directly: at night or on a holiday, no office has such a slot.
func seedNearVisit(ctx context.Context, env environment) error {
	slotStart := env.Now.Add(nearVisitDelay).Round(30 * time.Minute)
	_, err := env.Pool.Exec(ctx, `
		INSERT INTO appointments (id, user_id, office_id, slot_start, slot_end, reason, visitor_name, created_at)
		SELECT gen_random_uuid(), u.id, o.id, $1, $2, $3, $4, $5 FROM users u, offices o WHERE u.email = $6 AND o.code = 'D7701'`,
		slotStart, slotStart.Add(30*time.Minute), visitReasons[3], userFullName, env.Now.AddDate(0, 0, -5), UserEmail)
	return err
}

func bookVisit(ctx context.Context, env environment, visit visit) (*appointments.Appointment, error) {
	env.Clock.SetTime(env.Now.AddDate(0, 0, min(visit.dayOffset, 0)-2))
	userID, err := ensureUser(ctx, env, visit.email)
	if err != nil {
		return nil, err
	}
	office, err := offices.GetOfficeByCode(ctx, env.Pool, visit.officeCode)
	if err != nil {
		return nil, err
	}
	slots, err := env.Services.Appointments.ListFreeSlots(ctx, office.ID, nil)
	if err != nil {
		return nil, err
	}
	for _, start := range slots.Starts {
		if !clock.GetDate(start).Before(clock.GetDate(env.Now.In(start.Location())).AddDate(0, 0, visit.dayOffset)) {
			appointment, _, err := env.Services.Appointments.BookAppointment(ctx, appointments.Booking{
				ID: uuid.New(), UserID: userID, OfficeID: office.ID, SlotStart: start, Reason: visit.reason, VisitorName: visit.name,
			})
			return appointment, err
		}
	}
	return nil, fmt.Errorf("office %s has no free slot from day %d", visit.officeCode, visit.dayOffset)
}
