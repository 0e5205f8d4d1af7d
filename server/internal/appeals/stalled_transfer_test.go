package appeals_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
)

func TestUploadAttachment_Stalled_HoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	var uploads errgroup.Group
	writers := make([]io.Closer, 2*f.Pool.Config().MaxConns)
	for index := range writers {
		reader, writer := io.Pipe()
		writers[index] = writer
		uploads.Go(func() error {
			incoming := appeals.Upload{ID: uuid.New(), AppealID: uuid.New(), FileName: "scan.pdf", Content: reader}
			_, _, err := f.service.UploadAttachment(t.Context(), f.client.User.ID, incoming)
			return err
		})
		// A pipe's write returns once the service has read it and waits for more.
		_, err := writer.Write([]byte("%PDF-1.4\n"))
		require.NoError(t, err)
	}

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", f.newRequest()), http.StatusCreated)

	for _, writer := range writers {
		require.NoError(t, writer.Close())
	}
	require.NoError(t, uploads.Wait())
}

func TestDownloadAttachment_Stalled_HoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	// The file exceeds the sockets' buffers, so the server blocks on a client that does not read.
	file := appealstest.NewPDF("scan.pdf")
	file.Content = append(file.Content, make([]byte, appeals.MaxAttachmentBytes-len(file.Content))...)
	fileURL := f.fileAppeal(t, file).Attachments[0].FileURL
	for range 2 * f.Pool.Config().MaxConns {
		f.client.OpenStream(t, fileURL)
	}

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", f.newRequest()), http.StatusCreated)
}
