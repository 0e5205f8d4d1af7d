package accounts

import (
	"crypto/rand"
	"encoding/binary"
	"fmt"
	"time"

	"otklik/server/internal/platform/text"
)

const (
	codeLifetime    = 10 * time.Minute
	resendDelay     = time.Minute
	maxCodeAttempts = 5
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

// generateDigits returns six random digits. With 64 bits, the modulo bias is below 1e-13.
func generateDigits() string {
	var random [8]byte
	rand.Read(random[:])
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(random[:])%1_000_000)
}

func (s *Service) hashCode(owner codeOwner, code string) []byte {
	return s.computeHash("code", string(owner.audience), owner.email, code)
}
