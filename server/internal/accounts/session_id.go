package accounts

import (
	"context"

	"github.com/google/uuid"
)

// GetSessionID returns the session of an operation that requires a token.
func GetSessionID(ctx context.Context) uuid.UUID {
	return getSession(ctx).id
}
