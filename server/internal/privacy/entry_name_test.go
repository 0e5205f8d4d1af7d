package privacy

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzBuildEntryName_AnyStem_IsValidFileName(f *testing.F) {
	for _, stem := range []string{"", "..", "../../etc/passwd", `C:\scan`, "CON", `что? "где" <когда>`, "a" + strings.Repeat("я", 250)} {
		f.Add(stem)
	}
	f.Fuzz(func(t *testing.T, stem string) {
		name := buildEntryName(1, stem+".pdf")

		require.Regexp(t, `^01 [^<>:"/\\|?*\x00-\x1f]*\.pdf$`, name)
		require.True(t, utf8.ValidString(name))
		require.LessOrEqual(t, len(name), 255)
	})
}
