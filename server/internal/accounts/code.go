package accounts

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"otklik/server/internal/platform/text"
)

const (
	codeLifetime    = 10 * time.Minute
	resendDelay     = time.Minute
	maxCodeAttempts = 5
	codeValueCount  = 1_000_000
)

// Audience separates the app's codes from the back office's: neither opens the other.
type Audience string

// The values of Audience.
const (
	AudienceUser  Audience = "user"
	AudienceStaff Audience = "staff"
)

// codeOwner is the key of a sign-in code.
type codeOwner struct {
	audience Audience
	email    string
}

func newCodeOwner(audience Audience, typedEmail string) (codeOwner, error) {
	email, err := text.NormalizeEmail(typedEmail)
	if err != nil {
		return codeOwner{}, errInvalidEmail
	}
	return codeOwner{audience: audience, email: email}, nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashCode(owner codeOwner, code string) []byte {
	return s.computeHash("code", string(owner.audience), owner.email, code)
}
