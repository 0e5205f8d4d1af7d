package upload_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"io"
	"net/http"
	"os"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/upload"
)

const maxBytes = 64 << 10

var allowedTypes = []string{upload.TypePDF, upload.TypeJPEG, upload.TypePNG, upload.TypeDOCX}

func buildPDF(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, "%PDF-1.7\n")
	return content
}

// buildZIP pads each entry, so that only the first lies in the prefix that mimetype reads.
func buildZIP(t testing.TB, entryNames ...string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, name := range entryNames {
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store})
		require.NoError(t, err)
		_, err = entry.Write(make([]byte, 8<<10))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func spoolContent(t *testing.T, content []byte) (*upload.File, error) {
	t.Helper()
	file, err := upload.Spool(bytes.NewReader(content), maxBytes, allowedTypes...)
	if err == nil {
		t.Cleanup(func() { require.NoError(t, file.Close()) })
	}
	return file, err
}

func TestSpool_AllowedContent_DetectsType(t *testing.T) {
	t.Parallel()
	for expectedType, content := range map[string][]byte{
		upload.TypePDF:  buildPDF(100),
		upload.TypeJPEG: []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00"),
		upload.TypePNG:  []byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0dIHDR"),
		upload.TypeDOCX: buildZIP(t, "docProps/thumbnail.jpeg", "word/document.xml", "[Content_Types].xml"),
	} {
		file, err := spoolContent(t, content)
		require.NoError(t, err, expectedType)
		require.Equal(t, expectedType, file.ContentType)
	}
}

func TestSpool_OtherContent_IsRefused(t *testing.T) {
	t.Parallel()
	for name, content := range map[string][]byte{
		"empty":          nil,
		"HTML":           []byte("<!doctype html><p>%PDF-1.7</p>"),
		"DOC":            []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"),
		"ZIP":            buildZIP(t, "word/document.xml"),
		"XLSX":           buildZIP(t, "[Content_Types].xml", "xl/workbook.xml"),
		"truncated DOCX": buildZIP(t, "word/document.xml", "[Content_Types].xml")[:10_000],
	} {
		_, err := spoolContent(t, content)
		require.ErrorIs(t, err, upload.ErrUnsupportedFileType, name)
	}
}

func TestSpool_ExactlyAtLimit_Succeeds(t *testing.T) {
	t.Parallel()
	file, err := spoolContent(t, buildPDF(maxBytes))

	require.NoError(t, err)
	require.EqualValues(t, maxBytes, file.SizeBytes)
}

func TestSpool_OneByteOverLimit_NamesBothSizes(t *testing.T) {
	t.Parallel()
	_, err := spoolContent(t, buildPDF(maxBytes+1))

	require.ErrorIs(t, err, upload.ErrFileTooLarge)
	require.Equal(t, "file size 65537 exceeds the limit of 65536 bytes", problem.FromError(err).Detail)
}

func TestSpool_SourceTimesOut_ReturnsRequestTimeout(t *testing.T) {
	t.Parallel()
	_, err := upload.Spool(iotest.ErrReader(os.ErrDeadlineExceeded), maxBytes, allowedTypes...)

	require.ErrorIs(t, err, problem.ErrRequestTimeout)
}

func TestSpool_OpenFile_HasNoNameOnDisk(t *testing.T) {
	t.Parallel()
	file, err := spoolContent(t, buildPDF(100))

	require.NoError(t, err)
	require.NoFileExists(t, file.Name())
}

func FuzzSpool_AnyContent_IsRefusedOrKeptIntact(f *testing.F) {
	f.Add(buildPDF(100))
	f.Add(buildZIP(f, "[Content_Types].xml", "word/document.xml"))
	f.Add([]byte("PK\x03\x04"))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := spoolContent(t, content)
		if err != nil {
			require.Less(t, problem.FromError(err).Status, http.StatusInternalServerError)
			return
		}
		spooled, err := io.ReadAll(file)
		require.NoError(t, err)
		require.Equal(t, content, spooled)
		require.Equal(t, sha256.Sum256(content), [sha256.Size]byte(file.SHA256))
	})
}
