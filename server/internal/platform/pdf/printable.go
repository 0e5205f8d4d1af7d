package pdf

import (
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

var layoutReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n", "\t", "    ")

// toPrintable writes a character that the font lacks, such as an emoji, as its code point:
// "[U+1F64F]". The font would print an empty box, which loses the character.
func (d *Document) toPrintable(text string) string {
	var result strings.Builder
	var buffer sfnt.Buffer
	for _, character := range norm.NFC.String(layoutReplacer.Replace(text)) {
		glyphIndex, err := d.font.GlyphIndex(&buffer, character)
		switch {
		case character == '\n' || (err == nil && glyphIndex != 0):
			result.WriteRune(character)
		case unicode.IsSpace(character):
			result.WriteByte(' ')
		case !unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			fmt.Fprintf(&result, "[%U]", character)
		}
	}
	return result.String()
}
