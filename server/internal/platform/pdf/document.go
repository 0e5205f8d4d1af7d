// Package pdf lays out plain text as an A4 document with an embedded Cyrillic font.
package pdf

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"

	"otklik/server/internal/platform/fonts"
)

const fontFamily = "GolosText"

// Lengths are in millimetres.
const (
	pageMargin   = 20
	footerOffset = 14
	labelWidth   = 42
	blockGap     = 1.5
	sectionGap   = 6
	// minSectionHeight keeps a heading on the same page as its first lines.
	minSectionHeight = 30
)

type textStyle struct {
	// fontStyle is "B" for the semibold weight.
	fontStyle        string
	sizePoints       float64
	lineHeight       float64
	red, green, blue int
}

var (
	titleStyle   = textStyle{"B", 20, 10, 0x17, 0x6B, 0x87}
	headingStyle = textStyle{"B", 12, 8, 0x0F, 0x17, 0x2A}
	bodyStyle    = textStyle{"", 10.5, 5.5, 0x0F, 0x17, 0x2A}
	labelStyle   = textStyle{"", 10.5, 5.5, 0x47, 0x55, 0x69}
	captionStyle = textStyle{"", 8.5, 4.5, 0x47, 0x55, 0x69}
)

// Document is a PDF in progress. Encode reports the error of any earlier method.
type Document struct {
	pdf  *fpdf.Fpdf
	font *sfnt.Font
}

// NewDocument starts a document that has title on its first page and in each page's footer.
func NewDocument(title, language string) (*Document, error) {
	regular, regularErr := fonts.Files.ReadFile("GolosText_400Regular.ttf")
	semibold, semiboldErr := fonts.Files.ReadFile("GolosText_600SemiBold.ttf")
	font, parseErr := sfnt.Parse(regular)
	if err := errors.Join(regularErr, semiboldErr, parseErr); err != nil {
		return nil, fmt.Errorf("load PDF fonts: %w", err)
	}
	d := &Document{pdf: fpdf.New("P", "mm", "A4", ""), font: font}
	d.pdf.AddUTF8FontFromBytes(fontFamily, "", regular)
	d.pdf.AddUTF8FontFromBytes(fontFamily, "B", semibold)
	d.pdf.SetTitle(title, true)
	d.pdf.SetLang(language)
	d.pdf.SetMargins(pageMargin, pageMargin, pageMargin)
	d.pdf.SetAutoPageBreak(true, pageMargin)
	d.pdf.SetCellMargin(0)
	d.pdf.SetDrawColor(0xCB, 0xD5, 0xE1)
	d.pdf.SetFooterFunc(func() { d.writeFooter(title) })
	d.pdf.AddPage()
	d.writeText(titleStyle, title)
	return d, nil
}

// AddHeading starts a section.
func (d *Document) AddHeading(text string) {
	pageWidth, pageHeight := d.pdf.GetPageSize()
	d.pdf.Ln(sectionGap)
	if d.pdf.GetY()+minSectionHeight > pageHeight-pageMargin {
		d.pdf.AddPage()
	}
	d.writeText(headingStyle, text)
	d.pdf.Line(pageMargin, d.pdf.GetY(), pageWidth-pageMargin, d.pdf.GetY())
	d.pdf.Ln(blockGap)
}

// AddField adds a label with its value beside it. It adds nothing for an empty value.
func (d *Document) AddField(label, value string) {
	if value == "" {
		return
	}
	d.pdf.Ln(blockGap)
	d.setStyle(labelStyle)
	d.pdf.Cell(labelWidth, labelStyle.lineHeight, d.toPrintable(label))
	d.writeText(bodyStyle, value)
}

// AddParagraph adds text, which keeps its line breaks and can span pages.
func (d *Document) AddParagraph(text string) {
	d.pdf.Ln(blockGap)
	d.writeText(bodyStyle, text)
}

// AddCaption adds small text directly under the previous block.
func (d *Document) AddCaption(text string) {
	d.writeText(captionStyle, text)
}

// Encode finishes the document and returns its bytes.
func (d *Document) Encode() ([]byte, error) {
	var output bytes.Buffer
	if err := d.pdf.Output(&output); err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return output.Bytes(), nil
}

func (d *Document) writeFooter(title string) {
	d.pdf.SetY(-footerOffset)
	d.setStyle(captionStyle)
	d.pdf.Cell(labelWidth, captionStyle.lineHeight, d.toPrintable(title))
	d.pdf.CellFormat(0, captionStyle.lineHeight, strconv.Itoa(d.pdf.PageNo()), "", 0, "R", false, 0, "")
}

func (d *Document) writeText(style textStyle, text string) {
	d.setStyle(style)
	d.pdf.MultiCell(0, style.lineHeight, d.toPrintable(text), "", "L", false)
}

func (d *Document) setStyle(style textStyle) {
	d.pdf.SetFont(fontFamily, style.fontStyle, style.sizePoints)
	d.pdf.SetTextColor(style.red, style.green, style.blue)
}
