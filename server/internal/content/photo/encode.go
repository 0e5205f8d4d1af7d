package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
)

// The longest edge of each size, in pixels. A thumbnail fills a phone's card at twice its density.
const (
	MaxFullEdge      = 2048
	MaxThumbnailEdge = 720
)

const (
	fullQuality      = 85
	thumbnailQuality = 78
)

// Encoded holds one picture as two JPEG files.
type Encoded struct {
	Full      []byte
	Thumbnail []byte
}

// Encode returns picture in both sizes. Only pixels are written, so no metadata survives.
// A small picture is not enlarged.
func Encode(picture image.Image) (Encoded, error) {
	picture = shrinkToFit(picture, MaxFullEdge)
	full, err := encodeJPEG(picture, fullQuality)
	if err != nil {
		return Encoded{}, err
	}
	thumbnail, err := encodeJPEG(shrinkToFit(picture, MaxThumbnailEdge), thumbnailQuality)
	return Encoded{Full: full, Thumbnail: thumbnail}, err
}

func shrinkToFit(picture image.Image, maxEdge int) image.Image {
	size := picture.Bounds().Size()
	longEdge := max(size.X, size.Y)
	if longEdge <= maxEdge {
		return picture
	}
	width, height := max(1, size.X*maxEdge/longEdge), max(1, size.Y*maxEdge/longEdge)
	return imaging.Resize(picture, width, height, imaging.CatmullRom)
}

func encodeJPEG(picture image.Image, quality int) ([]byte, error) {
	// image/jpeg reads any type but its own few through an allocating call per pixel.
	pixels := image.NewRGBA(image.Rectangle{Max: picture.Bounds().Size()})
	draw.Draw(pixels, pixels.Bounds(), imaging.Clone(picture), image.Point{}, draw.Src)

	var output bytes.Buffer
	if err := jpeg.Encode(&output, pixels, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode %v image as JPEG: %w", pixels.Bounds().Size(), err)
	}
	return output.Bytes(), nil
}
