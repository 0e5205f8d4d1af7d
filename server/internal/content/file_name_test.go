package content

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestNormalizeFileName_TypedName_EndsInTheExtensionOfItsType(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, extension, expected string }{
		{"Жалоба №1 (копия).PDF", ".pdf", "Жалоба №1 (копия).pdf"},
		{"Приказ от 01.02.2026", ".pdf", "Приказ от 01.02.2026.pdf"},
		{"Визит: вопросы/ответы.docx", ".docx", "Визит вопросы ответы.docx"},
		{"снимок.png", ".jpg", "снимок.jpg"},
		{"..", ".pdf", "file.pdf"},
	} {
		require.Equal(t, testCase.expected, normalizeFileName(testCase.name, testCase.extension))
	}
}

func FuzzNormalizeFileName_AnyName_IsValidFileName(f *testing.F) {
	f.Add("a\x00/b\xFF.pdf")
	f.Add(strings.Repeat("я", 300))
	f.Add(strings.Repeat("📄", 300))
	f.Fuzz(func(t *testing.T, name string) {
		normalized := normalizeFileName(name, ".pdf")
		require.True(t, utf8.ValidString(normalized))
		require.LessOrEqual(t, len(normalized), 255)
		require.Regexp(t, `^[^./\\\x00][^/\\\x00]*\.pdf$`, normalized)
	})
}
