package text_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/text"
)

func TestFoldForSearch_CaseYoAndSpaces_FoldAlike(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{"Зелёный Бор", " ЗЕЛЕНЫЙ\u00a0 бор\n", "зеле\u0308ныи\u0306 бор"} {
		require.Equal(t, "зеленый бор", text.FoldForSearch(typed))
	}
}

func TestIsStorable_NULOrInvalidUTF8_ReturnsFalse(t *testing.T) {
	t.Parallel()
	require.True(t, text.IsStorable("Текст 🙂\n"))
	require.False(t, text.IsStorable("a\x00b"))
	require.False(t, text.IsStorable("a\xffb"))
}
