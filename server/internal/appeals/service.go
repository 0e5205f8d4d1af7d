// Package appeals files, tracks and answers appeals, for both the applicant and the officer.
//
// Row locks are taken in the order user, appeal, attachment.
package appeals

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/storage"
)

// Service holds the rules and the SQL of appeals. A method that takes a user's id or a
// staff.Member returns problem.ErrNotFound for an appeal that they may not read.
type Service struct {
	pool     *pgxpool.Pool
	bucket   *storage.Bucket
	clock    clock.Clock
	settings config.Appeals
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, bucket *storage.Bucket, clock clock.Clock, settings config.Appeals) *Service {
	return &Service{pool: pool, bucket: bucket, clock: clock, settings: settings}
}
