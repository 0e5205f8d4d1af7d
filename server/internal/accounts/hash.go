package accounts

import (
	"strings"

	"golang.org/x/crypto/blake2b"
)

// computeHash returns a keyed hash of parts, which must hold no NUL.
// Without SECRET_KEY, a copy of the database cannot be searched for a code or an address.
func (s *Service) computeHash(parts ...string) []byte {
	hash, err := blake2b.New256(s.hashKey)
	if err != nil {
		// New256 refuses only a key over 64 bytes, and a derived key has 32.
		panic(err)
	}
	hash.Write([]byte(strings.Join(parts, "\x00")))
	return hash.Sum(nil)
}
