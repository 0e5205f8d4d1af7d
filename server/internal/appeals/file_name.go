package appeals

import (
	"path"
	"slices"
	"strings"
	"unicode"

	"otklik/server/internal/platform/text"
	"otklik/server/internal/platform/upload"
)

const maxFileNameLength = 255

var (
	allowedTypes     = []string{upload.TypePDF, upload.TypeJPEG, upload.TypePNG, upload.TypeDOCX}
	extensionsByType = map[string][]string{
		upload.TypePDF:  {".pdf"},
		upload.TypeJPEG: {".jpg", ".jpeg"},
		upload.TypePNG:  {".png"},
		upload.TypeDOCX: {".docx"},
	}
)

// GetDownloadName returns FileName, followed by the content's extension if it has another.
// A recipient's computer chooses the program by the extension, not by the content.
func (a Attachment) GetDownloadName() string {
	extensions := extensionsByType[a.Mime]
	if slices.Contains(extensions, strings.ToLower(path.Ext(a.FileName))) {
		return a.FileName
	}
	return a.FileName + extensions[0]
}

// normalizeFileName replaces the characters that would make name a path or disguise its extension.
func normalizeFileName(name string) (string, error) {
	var validator text.Validator
	validator.CheckText("fileName", name, 1, maxFileNameLength)
	return strings.Map(func(character rune) rune {
		if character == '/' || character == '\\' || unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return '_'
		}
		return character
	}, strings.TrimSpace(name)), validator.Err()
}
