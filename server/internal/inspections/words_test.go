package inspections

import (
	"html"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestExtractNameWords_AnyRespelling_GivesSameWords(t *testing.T) {
	t.Parallel()
	respellings := []func(string) string{
		strings.ToUpper,
		strings.NewReplacer("е", "ё").Replace,
		strings.NewReplacer("о", "o", "р", "p", "Н", "H").Replace,
		func(name string) string { return "«" + name + "»" },
		func(name string) string { return html.EscapeString(`"` + name + `"`) },
		func(name string) string { return "ООО " + name },
		func(name string) string { return name + ", публичное акционерное общество" },
	}
	rapid.Check(t, func(t *rapid.T) {
		// No legal form has a word that starts with "ж".
		words := rapid.SliceOfNDistinct(rapid.StringMatching(`ж[а-я]{1,9}`), 1, 5, rapid.ID).Draw(t, "words")
		name := strings.Join(rapid.Permutation(words).Draw(t, "order"), " ")
		for _, respell := range rapid.SliceOfN(rapid.SampledFrom(respellings), 0, 6).Draw(t, "respellings") {
			name = respell(name)
		}

		require.ElementsMatch(t, words, extractNameWords(name), name)
	})
}

func TestDecodeEntities_AmpersandOutsideEntity_IsKept(t *testing.T) {
	t.Parallel()
	require.Equal(t, `"A&REGION" & «Б»`, decodeEntities(`&amp;quot;A&REGION&#34; &amp; &LAQUO;Б&raquo;`))
}

// FuzzParseQuery_AnyText_ReturnsAlphanumericWords checks that no typed text can leave the quotes of a tsquery term.
func FuzzParseQuery_AnyText_ReturnsAlphanumericWords(f *testing.F) {
	for _, seed := range []string{"ООО «Заря-2»", `a' & b:* \`, "&#39;&#92;&#0;", "ИНН 0000 000 018", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		for _, word := range parseQuery(typed).nameWords {
			require.Regexp(t, `^[\pL\p{Nd}]{1,64}$`, word)
		}
	})
}
