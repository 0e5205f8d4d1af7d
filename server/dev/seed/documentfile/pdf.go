// Package documentfile writes the PDF and DOCX files of the seed data.
package documentfile

import (
	"bytes"
	"fmt"
	"strings"

	"codeberg.org/go-pdf/fpdf"

	"otklik/server/internal/platform/fonts"
)

// headingPrefix marks a paragraph that is a section heading.
const headingPrefix = "# "

const disclaimer = "Вымышленный документ для демонстрации приложения «Отклик». Не является юридической консультацией."

// BuildPDF returns an A5 document, which is legible at the width of a phone.
func BuildPDF(title string, paragraphs []string) ([]byte, error) {
	document := fpdf.New("P", "mm", "A5", "")
	for style, fileName := range map[string]string{"": "GolosText_400Regular.ttf", "B": "GolosText_600SemiBold.ttf"} {
		font, err := fonts.Files.ReadFile(fileName)
		if err != nil {
			return nil, fmt.Errorf("read font %s: %w", fileName, err)
		}
		document.AddUTF8FontFromBytes("Golos", style, font)
	}
	writeParagraph := func(paragraph, style string, size float64) {
		document.SetFont("Golos", style, size)
		document.MultiCell(0, size*0.52, paragraph, "", "L", false)
		document.Ln(3)
	}
	document.SetTitle(title, true)
	document.SetMargins(14, 16, 14)
	document.SetFooterFunc(func() {
		document.SetY(-16)
		document.SetTextColor(0x64, 0x74, 0x8B)
		writeParagraph(disclaimer, "", 8)
	})
	document.AddPage()
	document.SetTextColor(0x17, 0x6B, 0x87)
	writeParagraph(title, "B", 20)
	document.SetTextColor(0x0F, 0x17, 0x2A)
	for _, paragraph := range paragraphs {
		if heading, isHeading := strings.CutPrefix(paragraph, headingPrefix); isHeading {
			document.Ln(3)
			writeParagraph(heading, "B", 14)
		} else {
			writeParagraph(paragraph, "", 12)
		}
	}
	var output bytes.Buffer
	if err := document.Output(&output); err != nil {
		return nil, fmt.Errorf("write PDF %q: %w", title, err)
	}
	return output.Bytes(), nil
}
