package documentfile

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"fmt"
	"html"
	"io"
	"strings"
)

const contentTypesXML = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/word/document.xml"
 ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>`

const relationshipsXML = `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
<Relationship Id="rId1" Target="word/document.xml"
 Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument"/>
</Relationships>`

// BuildDOCX returns a Word document.
func BuildDOCX(title string, paragraphs []string) ([]byte, error) {
	var body strings.Builder
	body.WriteString(`<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>`)
	body.WriteString(formatParagraph(title, `<w:b/><w:sz w:val="34"/>`))
	for _, paragraph := range paragraphs {
		if heading, isHeading := strings.CutPrefix(paragraph, headingPrefix); isHeading {
			body.WriteString(formatParagraph(heading, `<w:b/><w:sz w:val="28"/>`))
		} else {
			body.WriteString(formatParagraph(paragraph, `<w:sz w:val="24"/>`))
		}
	}
	body.WriteString(formatParagraph(disclaimer, `<w:color w:val="64748B"/><w:sz w:val="16"/>`))
	body.WriteString(`</w:body></w:document>`)

	var output bytes.Buffer
	archive := zip.NewWriter(&output)
	for _, part := range []struct{ name, content string }{
		{"[Content_Types].xml", contentTypesXML}, {"_rels/.rels", relationshipsXML}, {"word/document.xml", body.String()},
	} {
		entry, err := archive.Create(part.name)
		if err == nil {
			_, err = io.WriteString(entry, xml.Header+part.content)
		}
		if err != nil {
			return nil, fmt.Errorf("write DOCX part %s: %w", part.name, err)
		}
	}
	if err := archive.Close(); err != nil {
		return nil, fmt.Errorf("write DOCX %q: %w", title, err)
	}
	return output.Bytes(), nil
}

func formatParagraph(paragraph, runPropertiesXML string) string {
	return `<w:p><w:pPr><w:spacing w:after="200"/></w:pPr><w:r><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>` +
		runPropertiesXML + `</w:rPr><w:t>` + html.EscapeString(paragraph) + `</w:t></w:r></w:p>`
}
