// Package photo turns an uploaded picture into an upright JPEG and a thumbnail, without metadata.
package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"net/http"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"otklik/server/internal/platform/problem"
)

// MaxPixelCount admits a 64-megapixel camera and bounds the memory that decoding takes.
const MaxPixelCount = 65_000_000

// The reasons for which Decode refuses a file.
var (
	ErrUnreadable    = problem.New(http.StatusUnprocessableEntity, "photo_unreadable")
	ErrTooManyPixels = problem.New(http.StatusUnprocessableEntity, "too_many_pixels")
)

// WebP is absent because its decoder reads lossy files with the wrong luma range, which turns white grey.
var supportedFormats = []string{"jpeg", "png", "apng"}

// Decode returns the picture in data for Encode: upright, opaque and in sRGB. It checks the
// dimensions in the header first, since a small file can declare a huge picture.
func Decode(data []byte) (image.Image, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(supportedFormats, format) || header.Width < 1 || header.Height < 1 {
		return nil, fmt.Errorf("read image header of format %q: %w", format, ErrUnreadable)
	}
	if header.Width > MaxPixelCount/header.Height {
		return nil, fmt.Errorf("decode %dx%d image: %w", header.Width, header.Height, ErrTooManyPixels)
	}
	// An animation is decoded frame by frame, which the pixel limit would not bound.
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil || metadata.HasFrames {
		return nil, fmt.Errorf("read %s metadata: %w", format, ErrUnreadable)
	}

	picture, err := imaging.Decode(bytes.NewReader(data),
		// The default also runs ImageMagick on whatever Go cannot decode.
		imaging.Backends(imaging.GO_IMAGE),
		imaging.Background(color.White),
		imaging.AutoOrientation(false),
		imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
	if err != nil {
		return nil, fmt.Errorf("decode %s image: %w: %w", format, ErrUnreadable, err)
	}
	// The colour conversion is the slowest step per pixel, so it follows the shrinking.
	// Shrinking turns CMYK into RGB, to which a CMYK profile does not apply.
	if picture.ColorModel() != color.CMYKModel {
		picture = shrinkToFit(picture, MaxFullEdge)
	}
	return applyOrientation(convertToSRGB(picture, metadata), metadata.ExifData()), nil
}

// convertToSRGB ignores a profile that is malformed or is for another colour model, as browsers do.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	profile, err := metadata.ICCProfile()
	if err != nil || profile == nil {
		return picture
	}
	const useBlackPointCompensation = true
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, useBlackPointCompensation, picture)
	if err != nil {
		return picture
	}
	return converted
}
