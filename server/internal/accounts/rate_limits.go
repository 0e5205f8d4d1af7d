package accounts

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

const (
	ipLimitWindow = 10 * time.Minute
	// One IPv6 subscriber controls a whole /64.
	ipv6SubscriberBits = 64
)

// rateLimit allows maxCount requests in a window that opens with the first one.
type rateLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

// addressLimits bound both the mail to one address and the guesses at its codes.
// A successful sign-in resets them.
var addressLimits = []rateLimit{
	{name: "address per day", maxCount: 30, window: 24 * time.Hour},
	{name: "address per hour", maxCount: 10, window: time.Hour},
}

func (s *Service) consumeLimit(ctx context.Context, db database.Querier, limit rateLimit, keyHash []byte) error {
	now := s.clock.Now()
	var requestCount int
	var windowEndsAt time.Time
	err := db.QueryRow(ctx, `
		INSERT INTO rate_limits AS stored (key_hash, request_count, window_ends_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.window_ends_at > $2 THEN stored.request_count + 1 ELSE 1 END,
			window_ends_at = CASE WHEN stored.window_ends_at > $2 THEN stored.window_ends_at ELSE $3 END
		RETURNING request_count, window_ends_at`,
		keyHash, now, now.Add(limit.window)).Scan(&requestCount, &windowEndsAt)
	if err != nil {
		return fmt.Errorf("count request against limit %q: %w", limit.name, err)
	}
	if requestCount > limit.maxCount {
		return problem.ErrRateLimited.WithRetryAfter(windowEndsAt.Sub(now))
	}
	return nil
}

func (s *Service) consumeIPLimit(ctx context.Context, clientIP string) error {
	subscriber := clientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		subscriber = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return s.consumeLimit(ctx, s.pool, s.ipLimit, s.computeHash(s.ipLimit.name, subscriber))
}

func (s *Service) consumeAddressLimits(ctx context.Context, db database.Querier, owner codeOwner) error {
	for index, keyHash := range s.listAddressLimitKeys(owner) {
		if err := s.consumeLimit(ctx, db, addressLimits[index], keyHash); err != nil {
			return err
		}
	}
	return nil
}

// listAddressLimitKeys returns owner's key for each of addressLimits, in the same order.
func (s *Service) listAddressLimitKeys(owner codeOwner) [][]byte {
	keyHashes := make([][]byte, len(addressLimits))
	for index, limit := range addressLimits {
		keyHashes[index] = s.computeHash(limit.name, string(owner.audience), owner.email)
	}
	return keyHashes
}
