package text_test

import (
	"maps"
	netmail "net/mail"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"otklik/server/internal/platform/text"
)

var normalizedEmails = map[string]string{
	" Ivan.Petrov@Example.org ":  "ivan.petrov@example.org",
	"\u00a0ivan@example.org\n":   "ivan@example.org",
	"ivan@ПРИМЕР.рф":             "ivan@пример.рф",
	"ivan@xn--e1afmkfd.xn--p1ai": "ivan@пример.рф",
	"Андреи\u0306@пример.рф":     "андрей@пример.рф",
	"ivan+appeals@example.org":   "ivan+appeals@example.org",
	"o'brien@mail.example.org":   "o'brien@mail.example.org",
}

var invalidEmails = []string{
	"", "ivan", "ivan@", "@example.org", "ivan@example", "ivan@example.org.", "ivan@example..org",
	"ivan@-example.org", "ivan@192.0.2.1", "ivan..petrov@example.org", "ivan petrov@example.org",
	"a@example.org, b@example.org", "Ivan <ivan@example.org>", `"ivan"@example.org`,
	"ivan@example.org\r\nBcc: other@example.org", "iv\x00an@example.org", "ivan@ex\xffample.org",
	strings.Repeat("a", 65) + "@example.org", "ivan@" + strings.Repeat("a", 64) + ".org",
}

func TestNormalizeEmail_TypedAddress_ReturnsOneSpelling(t *testing.T) {
	t.Parallel()
	for typed, expected := range normalizedEmails {
		normalized, err := text.NormalizeEmail(typed)
		require.NoError(t, err, typed)
		require.Equal(t, expected, normalized)
	}
}

func TestNormalizeEmail_NotOneBareAddress_Fails(t *testing.T) {
	t.Parallel()
	for _, typed := range invalidEmails {
		_, err := text.NormalizeEmail(typed)
		require.ErrorIs(t, err, text.ErrInvalidEmail, typed)
	}
}

func TestNormalizeEmail_UpperCasePunycode_ReturnsOriginal(t *testing.T) {
	t.Parallel()
	addresses := rapid.StringMatching(`[a-z0-9+_]{1,20}@([a-z]{1,12}|[а-яё]{1,12})\.(ru|рф|org)`)
	for seed := range 200 {
		address := addresses.Example(seed)
		encoded, err := text.EncodeEmailDomain(address)
		require.NoError(t, err)

		normalized, err := text.NormalizeEmail(strings.ToUpper(encoded))

		require.NoError(t, err)
		require.Equal(t, address, normalized)
	}
}

func FuzzNormalizeEmail_AcceptedAddress_IsStableAndDeliverable(f *testing.F) {
	for _, typed := range slices.AppendSeq(slices.Clone(invalidEmails), maps.Keys(normalizedEmails)) {
		f.Add(typed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		normalized, err := text.NormalizeEmail(typed)
		if err != nil {
			return
		}
		repeated, err := text.NormalizeEmail(normalized)
		require.NoError(t, err)
		require.Equal(t, normalized, repeated)
		encoded, err := text.EncodeEmailDomain(normalized)
		require.NoError(t, err)
		parsed, err := netmail.ParseAddress(encoded)
		require.NoError(t, err)
		require.Equal(t, encoded, parsed.Address)
	})
}
