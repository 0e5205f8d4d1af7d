package appeals

import (
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
)

const (
	maxFormAttachmentCount  = 5
	maxAddedAttachmentCount = 15
	// dueSoonDays is the number of days before DueDate from which an appeal is due soon.
	dueSoonDays = 5
)

// Appeal is a stored appeal.
type Appeal struct {
	Content
	Deadline
	ID             uuid.UUID
	RegistrationNo string
	// UserID is nil once the account is deleted.
	UserID             *uuid.UUID
	Status             Status
	Version            int
	OfficeName         string
	TimeZone           string
	AssigneeID         *uuid.UUID
	AssigneeName       string
	ReplyOfficeID      *uuid.UUID
	HasUnreadAdditions bool
	RedirectedFromID   *uuid.UUID
	RedirectedToID     *uuid.UUID
	CreatedAt          time.Time
	UpdatedAt          time.Time

	// Attachments are the applicant's files, those of the form first.
	Attachments []Attachment `db:"-"`
	// Reply is the event that answered, rejected or redirected the appeal, unless it was retracted.
	Reply *Event `db:"-"`
	// EscalationOfficeID is the office above responsibleOfficeID or, at the top, the federal office
	// itself. Both are uuid.Nil while no escalation is allowed.
	EscalationOfficeID  uuid.UUID `db:"-"`
	responsibleOfficeID uuid.UUID

	location *time.Location
	// today is the date in the office's time zone at which the appeal was read.
	today time.Time
}

// IsArchived reports whether the account was deleted. An open archived appeal is answered by post.
func (a *Appeal) IsArchived() bool {
	return a.UserID == nil
}

// IsOverdue reports whether the appeal is open and its last day has ended.
func (a *Appeal) IsOverdue() bool {
	return a.Status.IsOpen() && a.DueDate.Before(a.today)
}

// IsRegistrationOverdue reports whether the appeal is still unregistered after the last day for that.
func (a *Appeal) IsRegistrationOverdue() bool {
	return a.Status == StatusSubmitted && a.RegistrationDueDate.Before(a.today)
}

// IsDueSoon reports whether the appeal is open and its last day is near but has not ended.
func (a *Appeal) IsDueSoon() bool {
	return a.Status.IsOpen() && !a.IsOverdue() && !a.DueDate.After(a.today.AddDate(0, 0, dueSoonDays))
}

func (a *Appeal) setCurrentTime(now time.Time) (err error) {
	if a.location, err = offices.LoadTimeZone(a.TimeZone); err != nil {
		return err
	}
	a.today = clock.GetDate(now.In(a.location))
	return nil
}

func (a *Appeal) isOwnedBy(userID uuid.UUID) bool {
	return a.UserID != nil && *a.UserID == userID
}

func (a *Appeal) isAssignedTo(memberID uuid.UUID) bool {
	return a.AssigneeID != nil && *a.AssigneeID == memberID
}

func (a *Appeal) getRemainingAttachmentCount() int {
	if !a.Status.IsOpen() {
		return 0
	}
	limit := maxFormAttachmentCount
	if a.Status != StatusSubmitted {
		limit += maxAddedAttachmentCount
	}
	return max(0, limit-len(a.Attachments))
}

// getNextStatus returns the status after action, or the reason why action is not allowed now.
func (a *Appeal) getNextStatus(action Action) (Status, error) {
	next, isAllowed := transitions[a.Status][action]
	if !isAllowed {
		return "", ErrTransitionNotAllowed.WithDetail("action %s is not allowed in status %s", action, a.Status)
	}
	if action == ActionExtend && (a.IsExtended() || a.IsOverdue()) {
		return "", ErrExtensionNotAllowed
	}
	return next, nil
}
