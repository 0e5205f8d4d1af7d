package appeals

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// RedirectAppeal closes an appeal in review and opens a linked one at officeID, with its own
// number and deadline and with the applicant's files and messages.
func (s *Service) RedirectAppeal(
	ctx context.Context, member staff.Member, ref Ref, officeID uuid.UUID, reply ReplyInput,
) (linkedID uuid.UUID, err error) {
	linkedID = uuid.New()
	err = s.runAction(ctx, member, ref, ActionRedirect, func(c *change) error {
		office, err := s.getRedirectTarget(ctx, c.tx, c.appeal, officeID)
		if err != nil {
			return err
		}
		if err := c.saveReply(ctx, member, reply); err != nil {
			return err
		}
		linked := &Appeal{
			ID: linkedID, UserID: c.appeal.UserID, Content: c.appeal.Content,
			RedirectedFromID: &ref.ID, TimeZone: office.TimeZone, CreatedAt: c.event.At,
		}
		linked.OfficeID = office.ID
		if err := s.insertAppeal(ctx, c.tx, linked, nil, c.holidays); err != nil {
			return err
		}
		return copyFilesAndMessages(ctx, c.tx, linked)
	})
	if err != nil {
		return uuid.Nil, err
	}
	return linkedID, nil
}

// CheckRedirectTarget returns the error with which RedirectAppeal would refuse officeID.
func (s *Service) CheckRedirectTarget(ctx context.Context, appeal *Appeal, officeID uuid.UUID) error {
	_, err := s.getRedirectTarget(ctx, s.pool, appeal, officeID)
	return err
}

func (s *Service) getRedirectTarget(ctx context.Context, db database.Querier, appeal *Appeal, officeID uuid.UUID) (offices.Office, error) {
	office, err := offices.GetOffice(ctx, db, officeID)
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return office, err
	}
	if !office.IsActive {
		return office, ErrOfficeUnavailable
	}
	if officeID == appeal.OfficeID {
		return office, ErrRedirectNotAllowed
	}
	if appeal.EscalatesID == nil {
		return office, nil
	}
	original, err := getAppeal(ctx, db, *appeal.EscalatesID, s.clock.Now())
	if err == nil && original.isHandledBy(officeID) {
		return office, ErrRedirectNotAllowed
	}
	return office, err
}

func copyFilesAndMessages(ctx context.Context, tx pgx.Tx, linked *Appeal) error {
	_, err := tx.Exec(ctx, `
		WITH files AS (
			INSERT INTO attachments (appeal_id, id, role, position, file_name, mime, size_bytes, sha256, blob_key, created_at)
			SELECT $1, id, role, position, file_name, mime, size_bytes, sha256, blob_key, created_at
			FROM attachments WHERE appeal_id = $2 AND role = 'applicant'
		)
		INSERT INTO appeal_events (appeal_id, kind, status, note, at)
		SELECT $1, kind, $3, note, $4 FROM appeal_events WHERE appeal_id = $2 AND kind = 'messageAdded' ORDER BY position`,
		linked.ID, linked.RedirectedFromID, linked.Status, linked.CreatedAt)
	if err != nil {
		return fmt.Errorf("copy files and messages to appeal %s: %w", linked.ID, err)
	}
	return nil
}
