package storage_test

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/storage"
)

func openBucket(t *testing.T, directory string) *storage.Bucket {
	t.Helper()
	bucket, err := storage.OpenBucket(t.Context(), "file://"+directory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, bucket.Close()) })
	return bucket
}

func TestOpen_AfterSeek_ReadsRange(t *testing.T) {
	t.Parallel()
	bucket := openBucket(t, filepath.Join(t.TempDir(), "missing"))
	key := storage.GenerateKey("media")
	require.NoError(t, bucket.Write(t.Context(), key, "text/plain", strings.NewReader("0123456789")))
	reader, err := bucket.Open(t.Context(), key)
	require.NoError(t, err)
	defer reader.Close()

	_, err = reader.Seek(7, io.SeekStart)
	require.NoError(t, err)
	content, err := io.ReadAll(reader)

	require.NoError(t, err)
	require.Equal(t, "789", string(content))
}

func TestWrite_SourceFails_LeavesNoFile(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	source := io.MultiReader(bytes.NewReader(make([]byte, 100_000)), iotest.ErrReader(io.ErrUnexpectedEOF))

	err := openBucket(t, directory).Write(t.Context(), "partial", "text/plain", source)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestDelete_Repeated_SucceedsAndBlobIsGone(t *testing.T) {
	t.Parallel()
	bucket := openBucket(t, t.TempDir())
	require.NoError(t, bucket.Write(t.Context(), "key", "text/plain", strings.NewReader("content")))

	require.NoError(t, bucket.Delete(t.Context(), "key"))
	require.NoError(t, bucket.Delete(t.Context(), "key"))

	_, err := bucket.Open(t.Context(), "key")
	require.ErrorIs(t, err, storage.ErrNotFound)
}

func TestOpenBucket_UnsupportedURL_NamesSetting(t *testing.T) {
	t.Parallel()
	for _, storageURL := range []string{"/var/lib/otklik", "file://relative/path", "mem://"} {
		_, err := storage.OpenBucket(t.Context(), storageURL)
		require.ErrorContains(t, err, "STORAGE_URL")
	}
}
