package appeals

import (
	"context"
	"encoding/hex"
	"fmt"
	"io"
	"time"

	"otklik/server/internal/platform/storage"
	"otklik/server/internal/platform/upload"
)

// orphanGracePeriod far exceeds the time between a blob's write and its row's commit.
const orphanGracePeriod = 24 * time.Hour

// spoolUpload checks incoming and copies it to a temporary file, which the caller closes.
// Each attempt gets a new blob key, so a retry cannot damage a stored file.
func spoolUpload(incoming Upload) (Attachment, io.ReadCloser, error) {
	fileName, err := normalizeFileName(incoming.FileName)
	if err != nil {
		return Attachment{}, nil, err
	}
	file, err := upload.Spool(incoming.Content, MaxAttachmentBytes, allowedTypes...)
	if err != nil {
		return Attachment{}, nil, err
	}
	return Attachment{
		ID:        incoming.ID,
		AppealID:  incoming.AppealID,
		FileName:  fileName,
		Mime:      file.ContentType,
		SizeBytes: file.SizeBytes,
		SHA256:    hex.EncodeToString(file.SHA256),
		BlobKey:   storage.GenerateKey("attachments"),
	}, file, nil
}

// writeBlob records the key first, so that the blob is deleted if its row never commits.
func (s *Service) writeBlob(ctx context.Context, attachment Attachment, content io.Reader) error {
	_, err := s.pool.Exec(ctx, `INSERT INTO orphan_blob_candidates (blob_key, delete_after) VALUES ($1, $2)`,
		attachment.BlobKey, s.clock.Now().Add(orphanGracePeriod))
	if err != nil {
		return fmt.Errorf("record blob key %s: %w", attachment.BlobKey, err)
	}
	return s.bucket.Write(ctx, attachment.BlobKey, attachment.Mime, content)
}
