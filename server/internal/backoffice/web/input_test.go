package web

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/text"
)

func FuzzResolveLocalURL_AnyTarget_StaysInBackOffice(f *testing.F) {
	for _, seed := range []string{
		"", "/admin/staff?role=admin", "//other.example/admin", "https://other.example",
		`/admin/..\..\x`, "/admin/%2e%2e/x", "/administrator",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, target string) {
		resolved := ResolveLocalURL(target)

		require.Regexp(t, `^/admin(/[^\\?#]*)?($|[?#])`, resolved)
		require.NotRegexp(t, `^[^?#]*/\.\.($|[/?#])`, resolved)
	})
}

func FuzzCleanText_AnyText_IsStorableAndTrimmed(f *testing.F) {
	for _, seed := range []string{" текст\r\n", "a\x00b", "\xff\x00 "} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		cleaned := cleanText(typed)

		require.True(t, text.IsStorable(cleaned))
		require.Equal(t, strings.TrimSpace(cleaned), cleaned)
	})
}
