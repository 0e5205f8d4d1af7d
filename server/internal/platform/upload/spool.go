// Package upload receives a file with constant memory, and detects its type from its content.
package upload

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"slices"
	"strings"

	"otklik/server/internal/platform/problem"
)

// The reasons for which Spool refuses a file.
var (
	ErrFileTooLarge        = problem.New(http.StatusRequestEntityTooLarge, "file_too_large")
	ErrUnsupportedFileType = problem.New(http.StatusUnsupportedMediaType, "unsupported_file_type")
)

// File is an upload in a temporary file, positioned at its start. Close deletes it.
type File struct {
	*os.File
	SizeBytes   int64
	SHA256      []byte
	ContentType string
}

// Spool copies source to a temporary file. It refuses content over maxBytes,
// and content, empty included, that is none of allowedTypes.
func Spool(source io.Reader, maxBytes int64, allowedTypes ...string) (*File, error) {
	temporary, err := os.CreateTemp("", "otklik-upload-")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	file := &File{File: temporary}
	// Unlinked while open, so that a killed process leaves nothing on disk.
	err = os.Remove(temporary.Name())
	if err == nil {
		err = file.copyContent(source, maxBytes)
	}
	if err == nil {
		err = file.checkContentType(allowedTypes)
	}
	if err != nil {
		return nil, errors.Join(err, temporary.Close())
	}
	return file, nil
}

func (f *File) copyContent(source io.Reader, maxBytes int64) error {
	hash := sha256.New()
	sizeBytes, err := io.Copy(io.MultiWriter(f.File, hash), io.LimitReader(source, maxBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write spool file: %w", err)
	}
	if err != nil {
		return problem.FromBodyError(err)
	}
	if sizeBytes > maxBytes {
		// The request's body limit bounds this read.
		remainingBytes, err := io.Copy(io.Discard, source)
		if err != nil {
			return ErrFileTooLarge.WithDetail("file exceeds the limit of %d bytes", maxBytes)
		}
		return ErrFileTooLarge.WithDetail("file size %d exceeds the limit of %d bytes", sizeBytes+remainingBytes, maxBytes)
	}
	f.SizeBytes, f.SHA256 = sizeBytes, hash.Sum(nil)
	_, err = f.Seek(0, io.SeekStart)
	return err
}

func (f *File) checkContentType(allowedTypes []string) error {
	contentType, err := detectContentType(f.File, f.SizeBytes)
	if err != nil {
		return err
	}
	if !slices.Contains(allowedTypes, contentType) {
		return ErrUnsupportedFileType.WithDetail("file content is none of the allowed types: %s", strings.Join(allowedTypes, ", "))
	}
	f.ContentType = contentType
	return nil
}
