package appeals

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const maxUnboundUploadCount = 100

// Upload is an incoming file. ID is its idempotency key.
type Upload struct {
	ID       uuid.UUID
	AppealID uuid.UUID
	FileName string
	Content  io.Reader
}

// uploadTarget says what an accepted upload does.
type uploadTarget struct {
	// stored is the file of an identical earlier request, or nil.
	stored *Attachment
	// appeal is nil while the appeal has not been filed.
	appeal *Appeal
}

// UploadAttachment stores a file for an appeal that the user will file, or attaches it to their
// open appeal. For a repeat it returns the stored file, and isCreated is false.
// It holds no database connection while it reads the content or writes the blob.
func (s *Service) UploadAttachment(
	ctx context.Context, userID uuid.UUID, incoming Upload,
) (attachment Attachment, isCreated bool, err error) {
	attachment, content, err := spoolUpload(incoming)
	if err != nil {
		return Attachment{}, false, err
	}
	defer content.Close()

	// Checked first without locks, so that a repeat or a refusal writes no blob.
	target, err := s.checkUpload(ctx, s.pool, userID, attachment)
	if err == nil && target.stored == nil {
		target, err = s.storeUpload(ctx, userID, attachment, content)
	}
	if err != nil {
		return Attachment{}, false, fmt.Errorf("upload attachment %s: %w", incoming.ID, err)
	}
	if target.stored != nil {
		return *target.stored, false, nil
	}
	return attachment, true, nil
}

func (s *Service) storeUpload(
	ctx context.Context, userID uuid.UUID, attachment Attachment, content io.Reader,
) (target uploadTarget, err error) {
	if err := s.writeBlob(ctx, attachment, content); err != nil {
		return target, err
	}
	err = s.runAsApplicant(ctx, userID, attachment.AppealID, func(tx pgx.Tx) (err error) {
		if target, err = s.checkUpload(ctx, tx, userID, attachment); err != nil || target.stored != nil {
			return err
		}
		if target.appeal != nil {
			return s.addAttachment(ctx, tx, target.appeal, attachment)
		}
		return insertAttachment(ctx, tx,
			attachmentRow{Attachment: attachment, role: roleUnbound, userID: &userID, createdAt: s.clock.Now()})
	})
	if err == nil && target.stored != nil {
		// A parallel repeat committed first. If this fails, DeleteExpiredData removes the duplicate.
		_ = s.bucket.Delete(ctx, attachment.BlobKey)
	}
	return target, err
}

func (s *Service) addAttachment(ctx context.Context, tx pgx.Tx, appeal *Appeal, attachment Attachment) error {
	now := s.clock.Now()
	row := attachmentRow{Attachment: attachment, role: roleApplicant, position: len(appeal.Attachments) + 1, createdAt: now}
	if err := insertAttachment(ctx, tx, row); err != nil {
		return err
	}
	appeal.HasUnreadAdditions = true
	return saveChange(ctx, tx, appeal, &Event{ID: uuid.New(), Kind: EventAttachmentAdded, Attachment: &attachment, At: now})
}

// checkUpload recognises a repeat before it applies any limit.
func (s *Service) checkUpload(ctx context.Context, db database.Querier, userID uuid.UUID, attachment Attachment) (uploadTarget, error) {
	appeal, err := getAppeal(ctx, db, attachment.AppealID, s.clock.Now())
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return uploadTarget{}, err
	}
	if appeal != nil && !appeal.isOwnedBy(userID) {
		return uploadTarget{}, problem.ErrNotFound
	}
	stored, err := queryAttachments(ctx, db, selectAttachmentsSQL+`
		WHERE appeal_id = $1 AND id = $2
		  AND (user_id = $3 OR role = 'applicant' AND EXISTS (SELECT FROM appeals WHERE id = $1 AND user_id = $3))`,
		attachment.AppealID, attachment.ID, userID)
	switch {
	case err != nil:
		return uploadTarget{}, err
	case len(stored) > 0 && stored[0].SHA256 == attachment.SHA256:
		return uploadTarget{stored: &stored[0]}, nil
	case len(stored) > 0:
		return uploadTarget{}, problem.ErrIdempotencyConflict
	case appeal == nil:
		return uploadTarget{}, checkUploadQuota(ctx, db, userID)
	case !appeal.Status.IsOpen():
		return uploadTarget{}, ErrAppealClosed
	case appeal.getRemainingAttachmentCount() == 0:
		return uploadTarget{}, ErrAttachmentLimitReached.WithDetail("the appeal already has %d files", len(appeal.Attachments))
	}
	return uploadTarget{appeal: appeal}, nil
}

func checkUploadQuota(ctx context.Context, db database.Querier, userID uuid.UUID) error {
	var unboundCount int
	if err := db.QueryRow(ctx, `SELECT count(*) FROM attachments WHERE user_id = $1`, userID).Scan(&unboundCount); err != nil {
		return fmt.Errorf("count unbound uploads: %w", err)
	}
	if unboundCount >= maxUnboundUploadCount {
		return ErrUploadQuotaExceeded.WithDetail("an account can hold %d files that belong to no appeal", maxUnboundUploadCount)
	}
	return nil
}
