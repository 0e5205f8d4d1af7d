package text

import (
	"errors"
	"regexp"
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

// The limits of RFC 5321.
const (
	maxLocalPartBytes = 64
	maxAddressBytes   = 254
)

// ErrInvalidEmail means that the text is not exactly one bare e-mail address.
var ErrInvalidEmail = errors.New("invalid e-mail address")

const atomPattern = "[\\pL\\pN!#$%&'*+/=?^_`{|}~-]+"

var (
	localPartPattern = regexp.MustCompile(`^` + atomPattern + `(\.` + atomPattern + `)*$`)
	// The top-level domain starts with a letter, which excludes IP addresses.
	asciiDomainPattern = regexp.MustCompile(`^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)
	domainProfile      = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true))
)

// NormalizeEmail returns the one spelling of a mailbox: trimmed, in lower case,
// and with its domain in Unicode.
func NormalizeEmail(address string) (string, error) {
	encoded, err := EncodeEmailDomain(norm.NFC.String(strings.ToLower(strings.TrimSpace(address))))
	if err != nil {
		return "", err
	}
	localPart, asciiDomain, _ := strings.Cut(encoded, "@")
	domain, err := domainProfile.ToUnicode(asciiDomain)
	if err != nil {
		return "", ErrInvalidEmail
	}
	return localPart + "@" + domain, nil
}

// EncodeEmailDomain validates address and returns it with its domain in punycode, as SMTP needs.
func EncodeEmailDomain(address string) (string, error) {
	localPart, domain, _ := strings.Cut(address, "@")
	if !IsStorable(address) || len(localPart) > maxLocalPartBytes || !localPartPattern.MatchString(localPart) {
		return "", ErrInvalidEmail
	}
	asciiDomain, err := domainProfile.ToASCII(domain)
	encoded := localPart + "@" + asciiDomain
	if err != nil || len(encoded) > maxAddressBytes || !asciiDomainPattern.MatchString(asciiDomain) {
		return "", ErrInvalidEmail
	}
	return encoded, nil
}
