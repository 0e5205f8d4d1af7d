package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const minSecretKeyBytes = 32

// Origin is an http or https URL with no path and no trailing slash.
type Origin string

// UnmarshalText implements encoding.TextUnmarshaler.
func (o *Origin) UnmarshalText(text []byte) error {
	origin := strings.TrimSuffix(string(text), "/")
	parsed, err := url.Parse(origin)
	if err != nil || parsed.Host == "" || (origin != "https://"+parsed.Host && origin != "http://"+parsed.Host) {
		return fmt.Errorf("%q is not an origin such as https://otklik.example.org", text)
	}
	*o = Origin(origin)
	return nil
}

// SecretKey is the root key, from which each use derives its own.
type SecretKey string

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *SecretKey) UnmarshalText(text []byte) error {
	if len(text) < minSecretKeyBytes {
		return fmt.Errorf("length %d is below the minimum of %d bytes", len(text), minSecretKeyBytes)
	}
	*k = SecretKey(text)
	return nil
}

// DeriveKey returns a 32-byte key that is independent of the key of any other purpose.
func (k *SecretKey) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(*k))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

// Networks is a list of IP addresses and CIDR ranges.
type Networks []string

// UnmarshalText implements encoding.TextUnmarshaler for a comma-separated list.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		_, addressErr := netip.ParseAddr(entry)
		_, prefixErr := netip.ParsePrefix(entry)
		if addressErr != nil && prefixErr != nil {
			return fmt.Errorf("%q is not an IP address or a CIDR range", entry)
		}
		*n = append(*n, entry)
	}
	return nil
}

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// UnmarshalText implements encoding.TextUnmarshaler.
func (m *TLSMode) UnmarshalText(text []byte) error {
	modes := []TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}
	if !slices.Contains(modes, TLSMode(text)) {
		return fmt.Errorf("%q is not one of %v", text, modes)
	}
	*m = TLSMode(text)
	return nil
}

// MailAddress is an RFC 5322 address with an optional display name.
type MailAddress string

// UnmarshalText implements encoding.TextUnmarshaler.
func (a *MailAddress) UnmarshalText(text []byte) error {
	if _, err := mail.ParseAddress(string(text)); err != nil {
		return fmt.Errorf("parse %q: %w", text, err)
	}
	*a = MailAddress(text)
	return nil
}
