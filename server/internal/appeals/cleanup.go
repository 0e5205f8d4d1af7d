package appeals

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/database"
)

const (
	unboundUploadLifetime = 7 * 24 * time.Hour
	cleanupBatchSize      = 200
)

// releaseBlobsSQL hands the blobs of the CTE deleted_files to deleteOrphanBlobs. $1 is the time.
const releaseBlobsSQL = `
	INSERT INTO orphan_blob_candidates (blob_key, delete_after)
	SELECT DISTINCT blob_key, $1::timestamptz FROM deleted_files
	ON CONFLICT (blob_key) DO UPDATE SET delete_after = excluded.delete_after`

// DeleteExpiredData deletes uploads that were never bound, archived appeals past the retention
// period, and then the blobs that no row refers to. Replicas can run it at the same time.
func (s *Service) DeleteExpiredData(ctx context.Context) error {
	for _, deleteBatch := range []func(context.Context, time.Time) (int, error){
		s.deleteUnboundUploads, s.deleteArchivedAppeals, s.deleteOrphanBlobs,
	} {
		for rowCount := cleanupBatchSize; rowCount == cleanupBatchSize; {
			var err error
			if rowCount, err = deleteBatch(ctx, s.clock.Now()); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) deleteUnboundUploads(ctx context.Context, now time.Time) (rowCount int, err error) {
	err = s.pool.QueryRow(ctx, `
		WITH expired AS (
			SELECT appeal_id, id FROM attachments WHERE role = 'unbound' AND created_at <= $2
			LIMIT $3 FOR UPDATE SKIP LOCKED
		), deleted_files AS (
			DELETE FROM attachments WHERE (appeal_id, id) IN (SELECT * FROM expired) RETURNING blob_key
		), released AS (`+releaseBlobsSQL+`)
		SELECT count(*) FROM deleted_files`,
		now, now.Add(-unboundUploadLifetime), cleanupBatchSize).Scan(&rowCount)
	if err != nil {
		return 0, fmt.Errorf("delete unbound uploads: %w", err)
	}
	return rowCount, nil
}

func (s *Service) deleteArchivedAppeals(ctx context.Context, now time.Time) (rowCount int, err error) {
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `
			WITH expired AS (
				SELECT id FROM appeals WHERE user_id IS NULL AND closed_at <= $2 LIMIT $3 FOR UPDATE SKIP LOCKED
			), deleted_files AS (
				DELETE FROM attachments WHERE appeal_id IN (SELECT id FROM expired) RETURNING blob_key
			), released AS (`+releaseBlobsSQL+`)
			DELETE FROM appeals WHERE id IN (SELECT id FROM expired) RETURNING id::text, registration_no`,
			now, now.AddDate(-int(s.settings.RetentionYears), 0, 0), cleanupBatchSize)
		entries, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (audit.Entry, error) {
			entry := audit.Entry{At: now, Action: "appeal.delete"}
			err := row.Scan(&entry.TargetID, &entry.TargetLabel)
			return entry, err
		})
		if err != nil {
			return err
		}
		rowCount = len(entries)
		for _, entry := range entries {
			if err := audit.Record(ctx, tx, entry); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return 0, fmt.Errorf("delete archived appeals: %w", err)
	}
	return rowCount, nil
}

// deleteOrphanBlobs commits only after the bucket has deleted the blobs, so a failure is retried.
func (s *Service) deleteOrphanBlobs(ctx context.Context, now time.Time) (rowCount int, err error) {
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `
			WITH due AS (
				SELECT blob_key FROM orphan_blob_candidates WHERE delete_after <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED
			)
			DELETE FROM orphan_blob_candidates c WHERE blob_key IN (SELECT blob_key FROM due)
			RETURNING blob_key, EXISTS (SELECT FROM attachments WHERE blob_key = c.blob_key)`, now, cleanupBatchSize)
		var blobKey string
		var isReferenced bool
		_, err := pgx.ForEachRow(rows, []any{&blobKey, &isReferenced}, func() error {
			rowCount++
			if isReferenced {
				return nil
			}
			return s.bucket.Delete(ctx, blobKey)
		})
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("delete orphan blobs: %w", err)
	}
	return rowCount, nil
}
