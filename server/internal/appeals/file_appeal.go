package appeals

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// FileAppeal stores an appeal with its files, first event and notification in one transaction.
// For a repeat it returns the stored appeal, and isCreated is false.
func (s *Service) FileAppeal(ctx context.Context, submission Submission) (appeal *Appeal, isCreated bool, err error) {
	if err := submission.normalize(); err != nil {
		return nil, false, err
	}
	contentHash, err := submission.calculateHash()
	if err != nil {
		return nil, false, err
	}
	now := s.clock.Now()
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		state, err := lockFilingState(ctx, tx, &submission, contentHash, now)
		switch {
		case err != nil:
			return err
		case state.IsRepeat:
			appeal, err = getAppeal(ctx, tx, submission.ID, now)
			return err
		case state.IsIDTaken:
			return problem.ErrIdempotencyConflict
		}
		if appeal, err = buildAppeal(ctx, tx, &submission, state, now); err != nil {
			return err
		}
		if appeal.Attachments, err = bindAttachments(ctx, tx, &submission); err != nil {
			return err
		}
		isCreated = true
		return s.insertAppeal(ctx, tx, appeal, contentHash, newCalendar(state.Holidays))
	})
	if err != nil {
		return nil, false, fmt.Errorf("file appeal %s: %w", submission.ID, err)
	}
	return appeal, isCreated, nil
}

// buildAppeal checks the rules that depend on stored data, and resolves the recipient.
func buildAppeal(ctx context.Context, tx pgx.Tx, submission *Submission, state *filingState, now time.Time) (*Appeal, error) {
	if err := state.checkSubmission(submission); err != nil {
		return nil, err
	}
	appeal := &Appeal{
		ID: submission.ID, UserID: &submission.UserID, Content: submission.Content,
		OfficeName: state.OfficeName, TimeZone: state.TimeZone, CreatedAt: now,
	}
	appeal.OfficeID = state.OfficeID.UUID
	appeal.ConsentVersion = cmp.Or(submission.ConsentVersion, state.LatestConsentVersion)
	if appeal.EscalatesID == nil {
		return appeal, nil
	}
	return appeal, applyEscalation(ctx, tx, appeal)
}

// bindAttachments locks the uploads, so that the cleanup job cannot delete them.
func bindAttachments(ctx context.Context, tx pgx.Tx, submission *Submission) ([]Attachment, error) {
	if len(submission.AttachmentIDs) == 0 {
		return nil, nil
	}
	attachments, err := queryAttachments(ctx, tx, `
		WITH bound AS (
			UPDATE attachments SET role = 'applicant', user_id = NULL, position = array_position($3, id)
			WHERE appeal_id = $1 AND user_id = $2 AND id = ANY ($3)
			RETURNING *
		)
		SELECT `+attachmentColumns+` FROM bound ORDER BY position`,
		submission.ID, submission.UserID, submission.AttachmentIDs)
	if err != nil {
		return nil, err
	}
	if len(attachments) != len(submission.AttachmentIDs) {
		return nil, ErrAttachmentMissing.WithDetail(
			"%d of %d attachmentIds are uploaded", len(attachments), len(submission.AttachmentIDs))
	}
	return attachments, nil
}
