// Package contenttest builds files and entries for tests of the content feature.
package contenttest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Location is the metadata that AddEXIF and BuildMP4 embed.
const Location = "+55.7500+037.6100"

// PDF is detected as a PDF file.
var PDF = []byte("%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n")

// BuildJPEG returns a black picture whose top left quarter is white.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(picture, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, picture, nil))
	return output.Bytes()
}

// The markers of JPEG segments.
const (
	MarkerEXIF = 0xE1
	MarkerICC  = 0xE2
)

// AddSegment returns a JPEG file whose first segment holds payload.
func AddSegment(jpegFile []byte, marker byte, payload []byte) []byte {
	size := binary.BigEndian.AppendUint64(nil, uint64(len(payload))+2)[6:]
	return slices.Concat(jpegFile[:2], []byte{0xFF, marker}, size, payload, jpegFile[2:])
}

// AddEXIF returns a JPEG file with an EXIF segment that holds orientation and Location.
func AddEXIF(jpegFile []byte, orientation byte) []byte {
	const header = "Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08"
	directory := [...]byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	return AddSegment(jpegFile, MarkerEXIF, slices.Concat([]byte(header), directory[:], []byte(Location)))
}

// BuildBox returns one box of an MP4 file.
func BuildBox(boxType string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	size := binary.BigEndian.AppendUint64(nil, uint64(len(payload))+8)[4:]
	return slices.Concat(size, []byte(boxType), payload)
}

// BuildMP4 returns a container with Location in its metadata. Its H.264 track has no playable sample.
func BuildMP4() []byte {
	descriptions := BuildBox("stsd", []byte{0, 0, 0, 0, 0, 0, 0, 1}, BuildBox("avc1"))
	return slices.Concat(
		BuildBox("ftyp", []byte("isom\x00\x00\x02\x00isommp41")),
		BuildBox("moov",
			BuildBox("trak",
				BuildBox("meta", []byte(Location)),
				BuildBox("mdia", BuildBox("minf", BuildBox("stbl", descriptions)))),
			BuildBox("udta", BuildBox("\xA9xyz", []byte(Location)))),
		BuildBox("mdat", []byte("samples")))
}
