package content

import (
	"context"
	"fmt"
	"path"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/problem"
)

// MediaKind is what a stored file holds.
type MediaKind string

// Photos and videos have a thumbnail; a document has none.
const (
	MediaPhoto    MediaKind = "photo"
	MediaVideo    MediaKind = "video"
	MediaDocument MediaKind = "document"
)

// Media is a stored file. Its bytes never change: a replacement has a new ID.
type Media struct {
	ID          uuid.UUID
	ThumbnailID *uuid.UUID
	Kind        MediaKind
	Mime        string
	FileName    string
	SizeBytes   int64
	Caption     string
}

// mediaColumns is in the order of Media's fields.
const mediaColumns = `id, thumbnail_id, kind, mime, file_name, size_bytes, caption`

// GetCaptionField returns the field name under which a refusal of Caption is reported.
func (m Media) GetCaptionField() string {
	return "caption-" + m.ID.String()
}

// getBlobKey takes the ID or the ThumbnailID of a Media.
func getBlobKey(fileID uuid.UUID) string {
	name := fileID.String()
	return path.Join("media", name[:2], name)
}

// FindMedia returns the files with these ids, in that order. It omits unknown and expired ones.
func (s *Service) FindMedia(ctx context.Context, ids []uuid.UUID) ([]Media, error) {
	return queryRows[Media](ctx, s.pool, `
		SELECT `+mediaColumns+` FROM media
		WHERE id = ANY (@ids) AND (expires_at IS NULL OR expires_at > @now)
		ORDER BY array_position(@ids, id)`,
		pgx.NamedArgs{"ids": ids, "now": s.clock.Now()})
}

// replaceMedia makes entry.Media the entry's files, and marks its other files as expired.
func replaceMedia(ctx context.Context, tx pgx.Tx, kind Kind, entry Entry, now time.Time) error {
	ids, captions := make([]uuid.UUID, len(entry.Media)), make([]string, len(entry.Media))
	for index, media := range entry.Media {
		ids[index], captions[index] = media.ID, media.Caption
	}
	args := pgx.NamedArgs{"owner_id": entry.ID, "ids": ids, "captions": captions, "now": now}

	_, err := tx.Exec(ctx, `
		UPDATE media SET `+kind.ownerColumn+` = NULL, expires_at = @now
		WHERE `+kind.ownerColumn+` = @owner_id AND id <> ALL (@ids)`, args)
	if err != nil {
		return fmt.Errorf("detach media from %s %s: %w", kind.Name, entry.ID, err)
	}
	result, err := tx.Exec(ctx, `
		UPDATE media
		SET `+kind.ownerColumn+` = @owner_id, expires_at = NULL, position = chosen.position, caption = chosen.caption
		FROM unnest(@ids::uuid[], @captions::text[]) WITH ORDINALITY AS chosen (id, caption, position)
		WHERE media.id = chosen.id AND (`+kind.ownerColumn+` = @owner_id OR expires_at > @now)`, args)
	if err != nil {
		return fmt.Errorf("attach media to %s %s: %w", kind.Name, entry.ID, err)
	}
	if result.RowsAffected() != int64(len(ids)) {
		return problem.NewFieldError("media", FieldFileExpired)
	}
	return nil
}
