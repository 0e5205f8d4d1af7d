package upload

import (
	"archive/zip"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
)

// Content types that features pass to Spool.
const (
	TypePDF  = "application/pdf"
	TypeJPEG = "image/jpeg"
	TypePNG  = "image/png"
	TypeDOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
	TypeMP4  = "video/mp4"
)

const (
	typeHTML    = "text/html"
	typeZIP     = "application/zip"
	prefixBytes = 4 << 10
)

func detectContentType(content io.ReaderAt, sizeBytes int64) (string, error) {
	prefix, err := io.ReadAll(io.NewSectionReader(content, 0, prefixBytes))
	if err != nil {
		return "", fmt.Errorf("detect content type: %w", err)
	}
	// mimetype accepts a PDF signature after other text, also inside an HTML page.
	if strings.HasPrefix(http.DetectContentType(prefix), typeHTML) {
		return typeHTML, nil
	}
	detected := mimetype.Detect(prefix)
	if !isZIP(detected) {
		return detected.String(), nil
	}
	// mimetype reads only the first entries, so it takes some DOCX files for plain ZIP.
	if hasDOCXEntries(content, sizeBytes) {
		return TypeDOCX, nil
	}
	return typeZIP, nil
}

func isZIP(detected *mimetype.MIME) bool {
	return detected != nil && (detected.Is(typeZIP) || isZIP(detected.Parent()))
}

func hasDOCXEntries(content io.ReaderAt, sizeBytes int64) bool {
	archive, err := zip.NewReader(content, sizeBytes)
	if err != nil {
		return false
	}
	isManifest := func(entry *zip.File) bool { return entry.Name == "[Content_Types].xml" }
	isWordPart := func(entry *zip.File) bool { return strings.HasPrefix(entry.Name, "word/") }
	return slices.ContainsFunc(archive.File, isManifest) && slices.ContainsFunc(archive.File, isWordPart)
}
