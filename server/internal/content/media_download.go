package content

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/upload"
)

// MediaFile is an open file or thumbnail. SendResponse closes it.
type MediaFile struct {
	fileID  uuid.UUID
	media   Media
	content io.ReadSeekCloser
}

const hasPublicOwnerSQL = `(
	EXISTS (SELECT FROM news entry WHERE entry.id = news_id AND ` + isPublicSQL + `) OR
	EXISTS (SELECT FROM stories entry WHERE entry.id = story_id AND ` + isPublicSQL + `) OR
	EXISTS (SELECT FROM documents entry WHERE entry.id = document_id AND ` + isPublicSQL + `))`

// OpenMedia opens a file or thumbnail for an editor, whether or not it is published.
func (s *Service) OpenMedia(ctx context.Context, fileID uuid.UUID) (*MediaFile, error) {
	return s.openMediaWhere(ctx, fileID, `(expires_at IS NULL OR expires_at > @now)`)
}

// openPublicMedia opens a file or thumbnail of a published entry.
func (s *Service) openPublicMedia(ctx context.Context, fileID uuid.UUID) (*MediaFile, error) {
	return s.openMediaWhere(ctx, fileID, hasPublicOwnerSQL)
}

func (s *Service) openMediaWhere(ctx context.Context, fileID uuid.UUID, condition string) (*MediaFile, error) {
	media, err := database.FindRow[Media](ctx, s.pool,
		`SELECT `+mediaColumns+` FROM media WHERE (id = @id OR thumbnail_id = @id) AND `+condition,
		pgx.NamedArgs{"id": fileID, "now": s.clock.Now()})
	if err != nil {
		return nil, err
	}
	content, err := s.bucket.Open(ctx, getBlobKey(fileID))
	if err != nil {
		return nil, err
	}
	return &MediaFile{fileID: fileID, media: media, content: content}, nil
}

// SendResponse sends the file, honouring Range and the conditional headers, and closes it.
// When it returns an error, it has written nothing.
func (f *MediaFile) SendResponse(writer http.ResponseWriter, request *http.Request) error {
	defer f.content.Close()
	header := writer.Header()
	switch {
	case f.media.Kind == MediaDocument:
		httpx.SetDownloadHeaders(header, f.media.FileName, f.media.Mime)
	case f.fileID == f.media.ID:
		header.Set("Content-Type", f.media.Mime)
	default:
		header.Set("Content-Type", upload.TypeJPEG)
	}
	header.Set("ETag", `"`+f.fileID.String()+`"`)
	interceptor := &errorInterceptor{ResponseWriter: writer}
	http.ServeContent(interceptor, request, "", time.Time{}, f.content)
	switch interceptor.errorStatus {
	case 0:
		return nil
	case http.StatusRequestedRangeNotSatisfiable:
		return problem.New(interceptor.errorStatus, "range_not_satisfiable")
	case http.StatusPreconditionFailed:
		return problem.New(interceptor.errorStatus, "precondition_failed")
	default:
		return fmt.Errorf("serve media %s: status %d", f.fileID, interceptor.errorStatus)
	}
}

// errorInterceptor drops the plain-text errors of http.ServeContent, so that they can be sent as problems.
type errorInterceptor struct {
	http.ResponseWriter
	errorStatus int
}

func (w *errorInterceptor) WriteHeader(status int) {
	if status >= http.StatusBadRequest {
		w.errorStatus = status
		return
	}
	w.ResponseWriter.WriteHeader(status)
}

func (w *errorInterceptor) Write(content []byte) (int, error) {
	if w.errorStatus != 0 {
		return len(content), nil
	}
	return w.ResponseWriter.Write(content)
}
