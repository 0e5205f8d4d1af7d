package upload

import (
	"archive/zip"
	"fmt"
	"io"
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

	typeZIP = "application/zip"
)

func detectContentType(content io.ReaderAt, sizeBytes int64) (string, error) {
	detected, err := mimetype.DetectReader(io.NewSectionReader(content, 0, sizeBytes))
	if err != nil {
		return "", fmt.Errorf("detect content type: %w", err)
	}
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
