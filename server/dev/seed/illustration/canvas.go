package illustration

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"

	"golang.org/x/image/vector"
)

// rgb is an opaque colour, written 0xRRGGBB.
type rgb uint32

// mixWith returns the colour that lies the given fraction of the way to other.
func (c rgb) mixWith(other rgb, fraction float64) rgb {
	var mixed rgb
	for shift := 0; shift <= 16; shift += 8 {
		from, to := float64(c>>shift&0xFF), float64(other>>shift&0xFF)
		mixed |= rgb(from+(to-from)*fraction) << shift
	}
	return mixed
}

func (c rgb) getShade() rgb { return c.mixWith(ink, 0.18) }
func (c rgb) getTint() rgb  { return c.mixWith(white, 0.45) }

func (c rgb) toImage() image.Image {
	return image.NewUniform(color.RGBA{uint8(c >> 16 & 0xFF), uint8(c >> 8 & 0xFF), uint8(c & 0xFF), 0xFF})
}

// canvas draws flat shapes in local coordinates, whose y axis points up.
type canvas struct {
	palette
	pixels           *image.RGBA
	rasterizer       *vector.Rasterizer
	random           *rand.Rand
	originX, originY float64
	scaleX, scaleY   float64
}

// moveTo returns a canvas with its origin at (x, y) and its units multiplied by scale.
// A negative scale also mirrors it from left to right.
func (c canvas) moveTo(x, y, scale float64) canvas {
	c.originX, c.originY = c.toPixels(x, y)
	c.scaleX *= scale
	c.scaleY *= math.Abs(scale)
	return c
}

func (c canvas) toPixels(x, y float64) (float64, float64) {
	return c.originX + x*c.scaleX, c.originY - y*c.scaleY
}

func (c canvas) pickNumber(low, high float64) float64 {
	return low + c.random.Float64()*(high-low)
}

func (c canvas) pickColor(colors ...rgb) rgb {
	return colors[c.random.IntN(len(colors))]
}

// fillPolygon takes its vertices as x, y pairs.
func (c canvas) fillPolygon(fill rgb, coordinates ...float64) {
	var bounds image.Rectangle
	for index := 0; index < len(coordinates); index += 2 {
		x, y := c.toPixels(coordinates[index], coordinates[index+1])
		bounds = bounds.Union(image.Rect(int(x)-1, int(y)-1, int(x)+1, int(y)+1))
	}
	bounds = bounds.Intersect(c.pixels.Bounds())
	if bounds.Empty() {
		return
	}
	c.rasterizer.Reset(bounds.Dx(), bounds.Dy())
	addVertex := c.rasterizer.MoveTo
	for index := 0; index < len(coordinates); index += 2 {
		x, y := c.toPixels(coordinates[index], coordinates[index+1])
		addVertex(float32(x)-float32(bounds.Min.X), float32(y)-float32(bounds.Min.Y))
		addVertex = c.rasterizer.LineTo
	}
	c.rasterizer.ClosePath()
	c.rasterizer.Draw(c.pixels, bounds, fill.toImage(), image.Point{})
}

func (c canvas) fillRectangle(fill rgb, x, y, width, height float64) {
	left, bottom := c.toPixels(x, y)
	right, top := c.toPixels(x+width, y+height)
	area := image.Rect(int(math.Round(left)), int(math.Round(top)), int(math.Round(right)), int(math.Round(bottom)))
	draw.Draw(c.pixels, area, fill.toImage(), image.Point{}, draw.Src)
}

func (c canvas) fillRounded(fill rgb, x, y, width, height, radius float64) {
	left, right, bottom, top := x+radius, x+width-radius, y+radius, y+height-radius
	outline := appendArc(nil, right, top, radius, radius, 0, 90)
	outline = appendArc(outline, left, top, radius, radius, 90, 180)
	outline = appendArc(outline, left, bottom, radius, radius, 180, 270)
	c.fillPolygon(fill, appendArc(outline, right, bottom, radius, radius, 270, 360)...)
}

func (c canvas) fillEllipse(fill rgb, x, y, radiusX, radiusY float64) {
	c.fillPolygon(fill, appendArc(nil, x, y, radiusX, radiusY, 0, 360)...)
}

func (c canvas) fillCircle(fill rgb, x, y, radius float64) {
	c.fillEllipse(fill, x, y, radius, radius)
}

// fillDome fills the upper half of an ellipse, or the lower half when radiusY is negative.
func (c canvas) fillDome(fill rgb, x, y, radiusX, radiusY float64) {
	c.fillPolygon(fill, appendArc(nil, x, y, radiusX, radiusY, 0, 180)...)
}

// strokeLine joins x, y pairs with segments that have round ends.
func (c canvas) strokeLine(fill rgb, width float64, coordinates ...float64) {
	for index := 0; index+3 < len(coordinates); index += 2 {
		fromX, fromY, toX, toY := coordinates[index], coordinates[index+1], coordinates[index+2], coordinates[index+3]
		degrees := math.Atan2(toY-fromY, toX-fromX) * 180 / math.Pi
		outline := appendArc(nil, toX, toY, width/2, width/2, degrees-90, degrees+90)
		c.fillPolygon(fill, appendArc(outline, fromX, fromY, width/2, width/2, degrees+90, degrees+270)...)
	}
}

func appendArc(coordinates []float64, x, y, radiusX, radiusY, fromDegrees, toDegrees float64) []float64 {
	stepCount := math.Ceil((toDegrees - fromDegrees) / 5)
	for step := 0.0; step <= stepCount; step++ {
		sin, cos := math.Sincos((fromDegrees + (toDegrees-fromDegrees)*step/stepCount) * math.Pi / 180)
		coordinates = append(coordinates, x+radiusX*cos, y+radiusY*sin)
	}
	return coordinates
}
