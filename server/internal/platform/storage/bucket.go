// Package storage keeps files in a directory or an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"path"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.
	"gocloud.dev/gcerrors"

	"otklik/server/internal/platform/problem"
)

// ErrNotFound means that no blob has the key.
var ErrNotFound = errors.New("blob not found")

// Bucket stores blobs by key.
type Bucket struct {
	blobs *blob.Bucket
	// directory is the root of a file:// bucket, and empty for any other.
	directory string
}

// OpenBucket opens a file:// or s3:// URL. It creates a missing directory.
func OpenBucket(ctx context.Context, storageURL string) (*Bucket, error) {
	parsed, err := url.Parse(storageURL)
	if err != nil {
		return nil, fmt.Errorf("setting STORAGE_URL is invalid: %w", err)
	}
	bucket := &Bucket{}
	switch {
	case parsed.Scheme == "s3":
		bucket.blobs, err = blob.OpenBucket(ctx, storageURL)
	case parsed.Scheme == "file" && parsed.Host == "" && parsed.Path != "":
		bucket.directory = parsed.Path
		// Without NoTempDir, the rename fails when the temporary directory is on another mount.
		bucket.blobs, err = fileblob.OpenBucket(parsed.Path, &fileblob.Options{
			CreateDir: true, DirFileMode: 0o700, NoTempDir: true, Metadata: fileblob.MetadataDontWrite,
		})
	default:
		err = errors.New("expected file:///ABSOLUTE/PATH or s3://BUCKET")
	}
	if err != nil {
		return nil, fmt.Errorf("setting STORAGE_URL is invalid: %w", err)
	}
	return bucket, nil
}

// GenerateKey returns a random key under prefix. Its middle segment keeps directories small.
func GenerateKey(prefix string) string {
	name := uuid.NewString()
	return path.Join(prefix, name[:3], name)
}

// Write stores content under key. The blob is durable when Write returns nil,
// and a failed write publishes no partial blob.
func (b *Bucket) Write(ctx context.Context, key, contentType string, content io.Reader) error {
	err := b.copyContent(ctx, key, contentType, content)
	if err == nil && b.directory != "" {
		err = syncBlob(b.directory, key)
	}
	if err != nil {
		return fmt.Errorf("write blob %s: %w: %w", key, problem.ErrUnavailable, err)
	}
	return nil
}

// copyContent avoids blob.Bucket.Upload, which publishes a partial file when content fails.
func (b *Bucket) copyContent(ctx context.Context, key, contentType string, content io.Reader) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	writer, err := b.blobs.NewWriter(ctx, key, &blob.WriterOptions{ContentType: contentType})
	if err != nil {
		return err
	}
	// The struct hides writer.ReadFrom, which takes 1 MiB for each transfer; io.Copy takes 32 KiB.
	if _, err := io.Copy(struct{ io.Writer }{writer}, content); err != nil {
		// After cancel, Close discards the blob and reports only the cancellation.
		cancel()
		_ = writer.Close()
		return err
	}
	return writer.Close()
}

// Open returns the blob's content, or ErrNotFound. A read after Seek fetches only that range.
func (b *Bucket) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	reader, err := b.blobs.NewReader(ctx, key, &blob.ReaderOptions{BeforeRead: disableChecksumLog})
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, fmt.Errorf("open blob %s: %w", key, ErrNotFound)
	}
	if err != nil {
		return nil, fmt.Errorf("open blob %s: %w: %w", key, problem.ErrUnavailable, err)
	}
	// The struct hides reader.WriteTo, which holds 1 MiB for as long as a client is slow.
	return struct{ io.ReadSeekCloser }{reader}, nil
}

// disableChecksumLog stops the S3 client from writing a plain-text line to the JSON log for each
// response without a checksum header.
func disableChecksumLog(asDriverType func(any) bool) error {
	var options *[]func(*s3.Options)
	if asDriverType(&options) {
		*options = append(*options, func(client *s3.Options) { client.DisableLogOutputChecksumValidationSkipped = true })
	}
	return nil
}

// Delete removes the blob. A missing blob is not an error.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	if err := b.blobs.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return fmt.Errorf("delete blob %s: %w", key, err)
	}
	return nil
}

// Close releases the bucket's resources.
func (b *Bucket) Close() error {
	return b.blobs.Close()
}
