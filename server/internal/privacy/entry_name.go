package privacy

import (
	"fmt"
	"path"
	"strings"
	"unicode"
)

// maxStemBytes keeps a name within the 255 bytes of a file system, and its path within Windows' 260 characters.
const maxStemBytes = 120

// buildEntryName returns a name that any file system accepts. fileName must have a short extension.
// The number tells equal names apart, and keeps a name from being reserved, like CON.pdf, or hidden.
func buildEntryName(number int, fileName string) string {
	safeName := strings.Map(func(character rune) rune {
		if strings.ContainsRune(`<>:"/\|?*`, character) || unicode.IsControl(character) {
			return '_'
		}
		return character
	}, fileName)
	extension := path.Ext(safeName)
	stem := strings.TrimSuffix(safeName, extension)
	stem = strings.ToValidUTF8(stem[:min(len(stem), maxStemBytes)], "")
	return fmt.Sprintf("%02d %s%s", number, stem, extension)
}
