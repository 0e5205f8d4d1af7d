package appeals

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// MaxAttachmentBytes is the size limit of one file.
const MaxAttachmentBytes = 10 * 1024 * 1024

type attachmentRole string

const (
	roleUnbound   attachmentRole = "unbound"
	roleApplicant attachmentRole = "applicant"
)

const (
	attachmentColumns    = `id, appeal_id, file_name, mime, size_bytes, sha256, blob_key`
	selectAttachmentsSQL = `SELECT ` + attachmentColumns + ` FROM attachments `
)

// Attachment is a file of an appeal or of a reply. The JSON names are its columns' names.
type Attachment struct {
	ID        uuid.UUID `json:"id"`
	AppealID  uuid.UUID `json:"appeal_id"`
	FileName  string    `json:"file_name"`
	Mime      string    `json:"mime"`
	SizeBytes int64     `json:"size_bytes"`
	// SHA256 is in hexadecimal.
	SHA256  string `json:"sha256"`
	BlobKey string `json:"blob_key"`
}

// attachmentRow is an Attachment with the columns that only an insert sets.
type attachmentRow struct {
	Attachment
	role      attachmentRole
	userID    *uuid.UUID
	staffID   *uuid.UUID
	position  int
	createdAt time.Time
}

// OpenAttachment returns a file of one of the user's appeals, or of its current reply.
// The caller closes the content.
func (s *Service) OpenAttachment(ctx context.Context, userID, appealID, id uuid.UUID) (Attachment, io.ReadCloser, error) {
	attachment, err := database.FindRow[Attachment](ctx, s.pool, selectAttachmentsSQL+`
		WHERE appeal_id = $1 AND id = $2
		  AND EXISTS (SELECT FROM appeals WHERE id = $1 AND user_id = $3)
		  AND (role = 'applicant' OR EXISTS (
		      SELECT FROM appeal_events WHERE appeal_id = $1 AND attachment_id = $2 AND NOT is_retracted))`,
		appealID, id, userID)
	if err != nil {
		return Attachment{}, nil, err
	}
	content, err := s.bucket.Open(ctx, attachment.BlobKey)
	return attachment, content, err
}

func queryAttachments(ctx context.Context, db database.Querier, sql string, args ...any) ([]Attachment, error) {
	rows, _ := db.Query(ctx, sql, args...)
	attachments, err := pgx.CollectRows(rows, pgx.RowToStructByName[Attachment])
	if err != nil {
		return nil, fmt.Errorf("query attachments: %w", err)
	}
	return attachments, nil
}

func insertAttachment(ctx context.Context, db database.Querier, row attachmentRow) error {
	_, err := db.Exec(ctx, `
		INSERT INTO attachments (`+attachmentColumns+`, role, user_id, staff_id, position, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
		row.ID, row.AppealID, row.FileName, row.Mime, row.SizeBytes, row.SHA256, row.BlobKey,
		row.role, row.userID, row.staffID, row.position, row.createdAt)
	if database.IsUniqueViolation(err) {
		err = problem.ErrIdempotencyConflict
	}
	if err != nil {
		return fmt.Errorf("insert attachment %s: %w", row.ID, err)
	}
	return nil
}
