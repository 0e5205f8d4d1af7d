package content

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/content/photo"
	"otklik/server/internal/content/video"
	"otklik/server/internal/platform/upload"
)

// The size limit of each kind of upload.
const (
	MaxPhotoBytes    int64 = 25 << 20
	MaxVideoBytes    int64 = 200 << 20
	MaxDocumentBytes int64 = 50 << 20
)

const (
	// unsavedMediaLifetime is how long an upload waits for its form to be saved.
	unsavedMediaLifetime = 24 * time.Hour

	typeQuickTime = "video/quicktime"
	// typeM4V is an MP4 file with the brand that Apple's video editors write.
	typeM4V = "video/x-m4v"
)

var extensionsByType = map[string]string{
	upload.TypeJPEG: ".jpg", upload.TypeMP4: ".mp4", typeQuickTime: ".mov", upload.TypePDF: ".pdf", upload.TypeDOCX: ".docx",
}

// ProcessPhoto reads an uploaded JPEG or PNG picture for StorePhoto or StoreVideo.
func (s *Service) ProcessPhoto(ctx context.Context, source io.Reader) (photo.Encoded, error) {
	file, err := upload.Spool(source, MaxPhotoBytes, upload.TypeJPEG, upload.TypePNG)
	if err != nil {
		return photo.Encoded{}, err
	}
	defer file.Close()
	if err := s.decodeLock.Acquire(ctx, 1); err != nil {
		return photo.Encoded{}, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer s.decodeLock.Release(1)

	data, err := io.ReadAll(file)
	if err != nil {
		return photo.Encoded{}, fmt.Errorf("read spooled photo: %w", err)
	}
	picture, err := photo.Decode(data)
	if err != nil {
		return photo.Encoded{}, err
	}
	return photo.Encode(picture)
}

// StorePhoto stores a picture. Like every upload, it is deleted unless an entry is saved with it within a day.
func (s *Service) StorePhoto(ctx context.Context, fileName string, picture photo.Encoded) (Media, error) {
	media := Media{Kind: MediaPhoto, Mime: upload.TypeJPEG, FileName: fileName, SizeBytes: int64(len(picture.Full))}
	return s.storeMedia(ctx, media, bytes.NewReader(picture.Full), picture.Thumbnail)
}

// StoreVideo stores an MP4 or QuickTime file without its metadata. Its thumbnail is that of poster.
func (s *Service) StoreVideo(ctx context.Context, fileName string, source io.Reader, poster photo.Encoded) (Media, error) {
	file, err := upload.Spool(source, MaxVideoBytes, upload.TypeMP4, typeM4V, typeQuickTime)
	if err != nil {
		return Media{}, err
	}
	defer file.Close()
	if err := video.EraseMetadata(file, file.SizeBytes); err != nil {
		return Media{}, err
	}
	if err := video.CheckCodec(file, file.SizeBytes); err != nil {
		return Media{}, err
	}
	if file.ContentType == typeM4V {
		file.ContentType = upload.TypeMP4
	}
	media := Media{Kind: MediaVideo, Mime: file.ContentType, FileName: fileName, SizeBytes: file.SizeBytes}
	return s.storeMedia(ctx, media, file, poster.Thumbnail)
}

// StoreDocumentFile stores a PDF or DOCX file byte for byte.
func (s *Service) StoreDocumentFile(ctx context.Context, fileName string, source io.Reader) (Media, error) {
	file, err := upload.Spool(source, MaxDocumentBytes, upload.TypePDF, upload.TypeDOCX)
	if err != nil {
		return Media{}, err
	}
	defer file.Close()
	media := Media{Kind: MediaDocument, Mime: file.ContentType, FileName: fileName, SizeBytes: file.SizeBytes}
	return s.storeMedia(ctx, media, file, nil)
}

// storeMedia inserts the row first, so that DeleteExpiredMedia finds the blobs of an interrupted call.
func (s *Service) storeMedia(ctx context.Context, media Media, source io.Reader, thumbnail []byte) (Media, error) {
	media.ID = uuid.New()
	media.FileName = normalizeFileName(media.FileName, extensionsByType[media.Mime])
	if thumbnail != nil {
		media.ThumbnailID = new(uuid.New())
	}
	_, err := s.pool.Exec(ctx, `
		INSERT INTO media (id, thumbnail_id, kind, mime, file_name, size_bytes, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		media.ID, media.ThumbnailID, media.Kind, media.Mime, media.FileName, media.SizeBytes,
		s.clock.Now().Add(unsavedMediaLifetime))
	if err != nil {
		return Media{}, fmt.Errorf("insert media %s: %w", media.ID, err)
	}
	if thumbnail != nil {
		if err := s.bucket.Write(ctx, getBlobKey(*media.ThumbnailID), upload.TypeJPEG, bytes.NewReader(thumbnail)); err != nil {
			return Media{}, err
		}
	}
	return media, s.bucket.Write(ctx, getBlobKey(media.ID), media.Mime, source)
}
