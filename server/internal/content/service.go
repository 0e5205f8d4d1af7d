// Package content publishes news, stories and documents, with their photos, videos and files.
package content

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/storage"
)

// Service holds the rules and SQL that the API and the editor's pages share.
type Service struct {
	pool      *pgxpool.Pool
	bucket    *storage.Bucket
	clock     clock.Clock
	publicURL string
	// decodeLock admits one photo at a time: a large one takes hundreds of megabytes.
	decodeLock *semaphore.Weighted
}

// NewService returns a Service that keeps its files in bucket. Share links start with publicURL.
func NewService(pool *pgxpool.Pool, bucket *storage.Bucket, clock clock.Clock, publicURL string) *Service {
	return &Service{pool: pool, bucket: bucket, clock: clock, publicURL: publicURL, decodeLock: semaphore.NewWeighted(1)}
}

// GetAbsoluteURL returns the address at which the public reaches path.
func (s *Service) GetAbsoluteURL(path string) string {
	return s.publicURL + path
}
