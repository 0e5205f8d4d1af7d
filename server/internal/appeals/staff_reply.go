package appeals

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
	"otklik/server/internal/staff"
)

// MaxReplyLength is the limit of a reply's text, in code points.
const MaxReplyLength = 20000

// ReplyInput is an answer, or the reason for a rejection or a redirection.
type ReplyInput struct {
	Text string
	// AttachmentID is a file from StageReplyFile, or uuid.Nil.
	AttachmentID uuid.UUID
}

// StageReplyFile stores a file for a reply that member is preparing. Nobody else can read it
// until a reply names it, and it is deleted like any unbound upload if none does.
func (s *Service) StageReplyFile(
	ctx context.Context, member staff.Member, appealID uuid.UUID, fileName string, content io.Reader,
) (Attachment, error) {
	if _, err := s.getStaffAppeal(ctx, s.pool, member, appealID); err != nil {
		return Attachment{}, err
	}
	attachment, spooled, err := spoolUpload(Upload{ID: uuid.New(), AppealID: appealID, FileName: fileName, Content: content})
	if err != nil {
		return Attachment{}, err
	}
	defer spooled.Close()
	if err := s.writeBlob(ctx, attachment, spooled); err != nil {
		return Attachment{}, err
	}
	return attachment, insertAttachment(ctx, s.pool,
		attachmentRow{Attachment: attachment, role: roleUnbound, staffID: &member.ID, createdAt: s.clock.Now()})
}

// GetStagedReplyFile returns a file that member has staged, or ErrAttachmentMissing.
func (s *Service) GetStagedReplyFile(ctx context.Context, member staff.Member, appealID, id uuid.UUID) (Attachment, error) {
	return findStagedFile(ctx, s.pool,
		selectAttachmentsSQL+`WHERE appeal_id = $1 AND id = $2 AND staff_id = $3`, appealID, id, member.ID)
}

// AnswerAppeal closes an appeal in review with an answer.
func (s *Service) AnswerAppeal(ctx context.Context, member staff.Member, ref Ref, reply ReplyInput) error {
	return s.runAction(ctx, member, ref, ActionAnswer, func(c *change) error {
		return c.saveReply(ctx, member, reply)
	})
}

// RejectAppeal closes an appeal in review with the reason why it is not considered.
func (s *Service) RejectAppeal(ctx context.Context, member staff.Member, ref Ref, reply ReplyInput) error {
	return s.runAction(ctx, member, ref, ActionReject, func(c *change) error {
		return c.saveReply(ctx, member, reply)
	})
}

// RetractReply hides an answer or a rejection from the applicant, and returns the appeal to review.
func (s *Service) RetractReply(ctx context.Context, member staff.Member, ref Ref, reason string) error {
	return s.runAction(ctx, member, ref, ActionRetract, func(c *change) error {
		c.event.Kind, c.event.Note = EventReplyRetracted, text.NormalizeMultiline(reason)
		var validator text.Validator
		validator.CheckText("reason", c.event.Note, 1, MaxReasonLength)
		if err := validator.Err(); err != nil {
			return err
		}
		_, err := c.tx.Exec(ctx, `UPDATE appeal_events SET is_retracted = true WHERE appeal_id = $1 AND status = ANY ($2)`,
			ref.ID, replyStatuses)
		if err != nil {
			return err
		}
		c.appeal.ReplyOfficeID = nil
		return c.save(ctx)
	})
}

func (c *change) saveReply(ctx context.Context, member staff.Member, reply ReplyInput) error {
	c.event.Note = text.NormalizeMultiline(reply.Text)
	var validator text.Validator
	validator.CheckText("text", c.event.Note, 1, MaxReplyLength)
	if err := validator.Err(); err != nil {
		return err
	}
	if reply.AttachmentID != uuid.Nil {
		attachment, err := findStagedFile(ctx, c.tx, `
			UPDATE attachments SET role = 'reply', staff_id = NULL
			WHERE appeal_id = $1 AND id = $2 AND staff_id = $3
			RETURNING `+attachmentColumns, c.appeal.ID, reply.AttachmentID, member.ID)
		if err != nil {
			return err
		}
		c.event.Attachment = &attachment
	}
	c.appeal.ReplyOfficeID = &member.OfficeID
	return c.save(ctx)
}

func findStagedFile(ctx context.Context, db database.Querier, sql string, args ...any) (Attachment, error) {
	attachment, err := database.FindRow[Attachment](ctx, db, sql, args...)
	if errors.Is(err, problem.ErrNotFound) {
		return Attachment{}, ErrAttachmentMissing
	}
	return attachment, err
}
