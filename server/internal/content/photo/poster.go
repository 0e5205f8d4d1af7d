package photo

import (
	"image"
	"image/color"
	"image/draw"
)

// DrawDefaultPoster returns the thumbnail of a video that came without a poster frame: a film
// strip in the product's colours. It has no play symbol, because players draw their own.
func DrawDefaultPoster() image.Image {
	const (
		width, height = 720, 405
		bandHeight    = 64
		holePitch     = 60
	)
	stripColor := image.NewUniform(color.RGBA{0x0B, 0x13, 0x2B, 0xFF})
	frameColor := image.NewUniform(color.RGBA{0x17, 0x6B, 0x87, 0xFF})
	holeColor := image.NewUniform(color.RGBA{0xF0, 0xF9, 0xFF, 0xFF})

	poster := image.NewRGBA(image.Rect(0, 0, width, height))
	fillRectangle := func(area image.Rectangle, fill image.Image) {
		draw.Draw(poster, area, fill, image.Point{}, draw.Src)
	}
	fillRectangle(poster.Bounds(), stripColor)
	frame := image.Rect(128, bandHeight, width-128, height-bandHeight)
	for _, offset := range []int{-480, 0, 480} {
		fillRectangle(frame.Add(image.Pt(offset, 0)), frameColor)
	}
	for x := 0; x < width; x += holePitch {
		hole := image.Rect(x+15, 21, x+45, 43)
		fillRectangle(hole, holeColor)
		fillRectangle(hole.Add(image.Pt(0, height-bandHeight)), holeColor)
	}
	return poster
}
