package photo

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

// The layout of EXIF data, which is a TIFF file.
const (
	tiffHeaderBytes  = 8
	entryCountBytes  = 2
	entryBytes       = 12
	entryValueOffset = 8
	orientationTag   = 0x0112
)

var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

func applyOrientation(picture image.Image, exifData []byte) image.Image {
	if transform, isKnown := transformsByOrientation[readOrientation(exifData)]; isKnown {
		return transform(picture)
	}
	return picture
}

// readOrientation returns 0 when exifData has no orientation. It reads that one tag, because
// imaging's parser rejects all tags when any is malformed, as cameras and photo editors leave them.
func readOrientation(exifData []byte) uint16 {
	data := bytes.TrimPrefix(exifData, []byte("Exif\x00\x00"))
	if len(data) < tiffHeaderBytes {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(data, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directory := data[min(int64(byteOrder.Uint32(data[4:])), int64(len(data))):]
	if len(directory) < entryCountBytes {
		return 0
	}
	entries := directory[entryCountBytes:]
	for index := range min(int(byteOrder.Uint16(directory)), len(entries)/entryBytes) {
		if entry := entries[index*entryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[entryValueOffset:])
		}
	}
	return 0
}
