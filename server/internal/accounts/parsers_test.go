package accounts

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/text"
)

func FuzzNormalizeDisplayName_AcceptedName_IsStableAndOneLine(f *testing.F) {
	for _, seed := range []string{" Знаток  права ", "a\u202eb", "\u200b\u200b", "a\nb"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, typedName string) {
		name, err := normalizeDisplayName(typedName)
		// The contract refuses unstorable text first.
		if err != nil || !text.IsStorable(typedName) {
			return
		}
		require.NotRegexp(t, "[\r\n\u2028\u202e]", name)
		repeated, err := normalizeDisplayName(name)
		require.NoError(t, err)
		require.Equal(t, name, repeated)
	})
}
