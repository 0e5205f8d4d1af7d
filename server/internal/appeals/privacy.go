package appeals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
)

// ExportedAppeal is an appeal as its applicant sees it, for the account's export.
type ExportedAppeal struct {
	Appeal openapi.Appeal        `json:"appeal"`
	Events []openapi.AppealEvent `json:"events"`
	// Files are the applicant's files and then the reply's file. OpenAttachment reads each.
	Files []Attachment `json:"-"`
	// Location is the time zone of the recipient office.
	Location *time.Location `json:"-"`
}

// ExportUserAppeals returns all of the user's appeals, oldest first.
func (s *Service) ExportUserAppeals(ctx context.Context, userID uuid.UUID) ([]ExportedAppeal, error) {
	appeals, err := queryAppeals(ctx, s.pool, s.clock.Now(), `WHERE a.user_id = $1 ORDER BY a.created_at, a.serial_no`, userID)
	if err != nil {
		return nil, err
	}
	if err := loadDetails(ctx, s.pool, appeals); err != nil {
		return nil, err
	}
	events, err := queryApplicantEvents(ctx, s.pool, `e.appeal_id IN (SELECT id FROM appeals WHERE user_id = $1)`, userID)
	if err != nil {
		return nil, err
	}
	eventsByAppeal := map[uuid.UUID][]openapi.AppealEvent{}
	for _, event := range events {
		eventsByAppeal[event.AppealID] = append(eventsByAppeal[event.AppealID], toAPIEvent(event))
	}
	exported := make([]ExportedAppeal, len(appeals))
	for index, appeal := range appeals {
		files := appeal.Attachments
		if appeal.Reply != nil && appeal.Reply.Attachment != nil {
			files = append(files, *appeal.Reply.Attachment)
		}
		exported[index] = ExportedAppeal{Appeal: toAPIAppeal(appeal), Events: eventsByAppeal[appeal.ID], Files: files, Location: appeal.location}
	}
	return exported, nil
}

// ArchiveUserAppeals detaches the user's appeals from the account and deletes their unbound
// uploads. Open appeals stay in their office's queue, to be answered by post.
// Call it before tx deletes the user's row or locks it FOR UPDATE: an officer's change locks
// an appeal first and then refers to that row.
func (s *Service) ArchiveUserAppeals(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	batch := &pgx.Batch{}
	accounts.QueueUserLock(batch, userID)
	batch.Queue(`UPDATE appeals SET user_id = NULL, content_hash = NULL, version = version + 1 WHERE user_id = $1`, userID)
	batch.Queue(`WITH deleted_files AS (DELETE FROM attachments WHERE user_id = $2 RETURNING blob_key)`+releaseBlobsSQL,
		s.clock.Now(), userID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("archive appeals: %w", err)
	}
	return nil
}
