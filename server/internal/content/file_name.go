package content

import (
	"path"
	"strings"

	"otklik/server/internal/platform/text"
	"otklik/server/internal/platform/upload"
)

// maxFileStemBytes keeps a name within the 255 bytes that a phone's file system allows.
const maxFileStemBytes = 240

// normalizeFileName returns a name that a phone can save. It ends in extension,
// because the phone chooses a viewer by it.
func normalizeFileName(name, extension string) string {
	if strings.EqualFold(path.Ext(name), extension) || extension == extensionsByType[upload.TypeJPEG] {
		name = strings.TrimSuffix(name, path.Ext(name))
	}
	name = strings.Map(func(character rune) rune {
		if character < ' ' || strings.ContainsRune(`\/:*?"<>|`, character) {
			return ' '
		}
		return character
	}, name)
	stem := strings.Trim(text.CollapseSpaces(name), ". ")
	if stem == "" {
		return "file" + extension
	}
	return strings.ToValidUTF8(stem[:min(len(stem), maxFileStemBytes)], "") + extension
}
