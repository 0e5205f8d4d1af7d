package content

import (
	"context"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
)

const expiredMediaBatchSize = 50

// DeleteExpiredMedia deletes the files that were removed from an entry or never saved with one.
func (s *Service) DeleteExpiredMedia(ctx context.Context) error {
	for {
		deletedCount, err := s.deleteExpiredMediaBatch(ctx)
		if err != nil || deletedCount < expiredMediaBatchSize {
			return err
		}
	}
}

// deleteExpiredMediaBatch commits only after the blobs are gone, so the next run repeats a failed one.
func (s *Service) deleteExpiredMediaBatch(ctx context.Context) (deletedCount int, err error) {
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		expired, err := queryRows[Media](ctx, tx, `
			DELETE FROM media
			WHERE id = ANY (array(SELECT id FROM media WHERE expires_at <= @now LIMIT @limit FOR UPDATE SKIP LOCKED))
			RETURNING `+mediaColumns,
			pgx.NamedArgs{"now": s.clock.Now(), "limit": expiredMediaBatchSize})
		if err != nil {
			return err
		}
		deletedCount = len(expired)
		for _, media := range expired {
			if err := s.deleteBlobs(ctx, media); err != nil {
				return err
			}
		}
		return nil
	})
	return deletedCount, err
}

func (s *Service) deleteBlobs(ctx context.Context, media Media) error {
	if media.ThumbnailID != nil {
		if err := s.bucket.Delete(ctx, getBlobKey(*media.ThumbnailID)); err != nil {
			return err
		}
	}
	return s.bucket.Delete(ctx, getBlobKey(media.ID))
}
