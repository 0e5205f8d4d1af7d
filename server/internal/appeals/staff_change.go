package appeals

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
	"otklik/server/internal/staff"
)

// MaxReasonLength is the limit, in code points, of the reason for an extension or a retraction.
const MaxReasonLength = 2000

// Ref names the state of an appeal that an officer's action was based on.
type Ref struct {
	ID      uuid.UUID
	Version int
}

// change is an officer's action in progress. The appeal is locked and has its next status.
type change struct {
	tx       pgx.Tx
	appeal   *Appeal
	event    *Event
	holidays calendar
}

func (c *change) save(ctx context.Context) error {
	return saveChange(ctx, c.tx, c.appeal, c.event)
}

// runAction calls apply if the appeal is still at ref.Version and the transition is allowed.
func (s *Service) runAction(ctx context.Context, member staff.Member, ref Ref, action Action, apply func(*change) error) error {
	return s.runAsOfficer(ctx, member, ref.ID, string(action), func(tx pgx.Tx, appeal *Appeal) error {
		if appeal.Version != ref.Version {
			return ErrAppealChanged
		}
		holidays, err := loadCalendar(ctx, tx)
		if err != nil {
			return err
		}
		// A closed appeal that is reopened has missed the holiday changes since it was closed.
		appeal.calculateDueDates(holidays)
		if appeal.Status, err = appeal.getNextStatus(action); err != nil {
			return err
		}
		event := &Event{
			ID: uuid.New(), Kind: EventStatusChanged,
			AuthorName: member.Name, OfficeName: member.OfficeName, At: s.clock.Now(),
		}
		return apply(&change{tx: tx, appeal: appeal, event: event, holidays: holidays})
	})
}

// RegisterAppeal registers a submitted appeal, which starts the period for the answer.
func (s *Service) RegisterAppeal(ctx context.Context, member staff.Member, ref Ref) error {
	return s.runAction(ctx, member, ref, ActionRegister, func(c *change) error {
		c.appeal.RegisteredOn = &c.appeal.today
		c.appeal.calculateDueDates(c.holidays)
		return c.save(ctx)
	})
}

// StartReview takes a registered appeal into review, and assigns it to member.
func (s *Service) StartReview(ctx context.Context, member staff.Member, ref Ref) error {
	return s.runAction(ctx, member, ref, ActionReview, func(c *change) error {
		c.appeal.AssigneeID = &member.ID
		return c.save(ctx)
	})
}

// ExtendDeadline moves the due date by days. It is allowed once, before the due date has passed.
func (s *Service) ExtendDeadline(ctx context.Context, member staff.Member, ref Ref, days int, reason string) error {
	return s.runAction(ctx, member, ref, ActionExtend, func(c *change) error {
		c.event.Kind, c.event.Note = EventExtended, text.NormalizeMultiline(reason)
		var validator text.Validator
		validator.CheckText("reason", c.event.Note, 1, MaxReasonLength)
		if days < 1 || days > int(s.settings.MaxExtensionDays) {
			validator.AddError("days", problem.FieldOutOfRange)
		}
		if err := validator.Err(); err != nil {
			return err
		}
		c.appeal.ExtendedUntil = new(c.appeal.DueDate.AddDate(0, 0, days))
		c.appeal.calculateDueDates(c.holidays)
		c.event.DueDate = &c.appeal.DueDate
		return c.save(ctx)
	})
}
