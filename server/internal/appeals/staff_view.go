package appeals

import (
	"context"
	"io"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

var officerActions = []Action{
	ActionRegister, ActionReview, ActionAnswer, ActionReject, ActionRedirect, ActionReassign, ActionExtend, ActionRetract,
}

// StaffView is an appeal as an officer sees it. Its events include retracted replies in full.
type StaffView struct {
	Appeal *Appeal
	Events []Event
	Links  Links
	// Actions are those that an officer can take now.
	Actions []Action
	// MaxExtensionDays is the upper limit of ExtendDeadline's days.
	MaxExtensionDays int
}

// Allows reports whether an officer can take action now.
func (v StaffView) Allows(action Action) bool {
	return slices.Contains(v.Actions, action)
}

// ViewAppeal returns an appeal and records the view. It clears the mark on unread additions,
// unless the appeal is assigned to another officer.
func (s *Service) ViewAppeal(ctx context.Context, member staff.Member, id uuid.UUID) (StaffView, error) {
	return s.readStaffView(ctx, member, id, "view")
}

// PrintAppeal is ViewAppeal with the audit action "appeal.print".
func (s *Service) PrintAppeal(ctx context.Context, member staff.Member, id uuid.UUID) (StaffView, error) {
	return s.readStaffView(ctx, member, id, "print")
}

func (s *Service) readStaffView(ctx context.Context, member staff.Member, id uuid.UUID, verb string) (StaffView, error) {
	view := StaffView{MaxExtensionDays: int(s.settings.MaxExtensionDays)}
	err := s.runAsOfficer(ctx, member, id, verb, func(tx pgx.Tx, appeal *Appeal) (err error) {
		view.Appeal = appeal
		if view.Events, err = queryEvents(ctx, tx, `e.appeal_id = $1`, id); err != nil {
			return err
		}
		if view.Links, err = s.loadLinks(ctx, tx, member, appeal); err != nil {
			return err
		}
		if appeal.HasUnreadAdditions && (appeal.AssigneeID == nil || appeal.isAssignedTo(member.ID)) {
			_, err = tx.Exec(ctx, `UPDATE appeals SET has_unread_additions = false WHERE id = $1`, id)
		}
		return err
	})
	if err != nil {
		return StaffView{}, err
	}
	for _, action := range officerActions {
		if _, err := view.Appeal.getNextStatus(action); err == nil {
			view.Actions = append(view.Actions, action)
		}
	}
	return view, nil
}

// OpenStaffAttachment returns a file of an appeal or of its replies, or one that the member has
// staged, and records the download. The caller closes the content.
func (s *Service) OpenStaffAttachment(
	ctx context.Context, member staff.Member, appealID, id uuid.UUID,
) (attachment Attachment, content io.ReadCloser, err error) {
	err = s.runAsOfficer(ctx, member, appealID, "download", func(tx pgx.Tx, _ *Appeal) (err error) {
		attachment, err = database.FindRow[Attachment](ctx, tx, selectAttachmentsSQL+`
			WHERE appeal_id = $1 AND id = $2 AND (role <> 'unbound' OR staff_id = $3)`, appealID, id, member.ID)
		return err
	})
	if err != nil {
		return Attachment{}, nil, err
	}
	content, err = s.bucket.Open(ctx, attachment.BlobKey)
	return attachment, content, err
}
