package pdf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/pdf"
	"otklik/server/internal/platform/pdf/pdftest"
)

func printParagraph(t *testing.T, text string) string {
	t.Helper()
	document, err := pdf.NewDocument("Title", "en")
	require.NoError(t, err)
	document.AddParagraph(text)
	content, err := document.Encode()
	require.NoError(t, err)
	return pdftest.ExtractText(t, content)
}

func TestAddParagraph_MarkupAndRegionalLetters_PrintsAsTyped(t *testing.T) {
	t.Parallel()
	const text = `=<b>срочно</b> & "важно" (№ 1, 500 ₽) \ {nb} Хәсәнов`

	require.Contains(t, printParagraph(t, text), text)
}

func TestAddParagraph_Emoji_PrintsCodePoint(t *testing.T) {
	t.Parallel()

	require.Contains(t, printParagraph(t, "Помогите 🙏❤️!"), "Помогите [U+1F64F][U+2764]!")
}

func TestAddParagraph_OneWordOverSeveralPages_PrintsEveryLetter(t *testing.T) {
	t.Parallel()

	require.Equal(t, 8000, strings.Count(printParagraph(t, strings.Repeat("щ", 8000)), "щ"))
}

func FuzzAddParagraph_AnyText_EncodesDocument(f *testing.F) {
	for _, seed := range []string{"", "\n\n", "а\tб\r\nв", "\x00\xff\ufeff\u202e", "и\u0306 中文"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.Contains(t, printParagraph(t, text), "Title")
	})
}
