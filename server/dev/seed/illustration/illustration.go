// Package illustration draws the flat editorial pictures of the seed data.
package illustration

import (
	"fmt"
	"image"
	"math/rand/v2"

	"golang.org/x/image/vector"
)

// Format is a picture's size in pixels, and where its scene stands in it.
type Format struct {
	width, height  int
	groundY, scale float64
}

// Landscape suits a news photo. Portrait suits a story slide, and leaves room for its caption.
var (
	Landscape = Format{width: 960, height: 540, groundY: 430, scale: 1}
	Portrait  = Format{width: 630, height: 1120, groundY: 770, scale: 0.98}
)

var scenes = map[string]func(canvas){
	"apartments":   drawApartments,
	"books":        drawBooks,
	"bridge":       drawBridge,
	"bus":          drawBusStop,
	"calendar":     drawCalendar,
	"construction": drawConstructionSite,
	"courthouse":   drawCourthouse,
	"factory":      drawFactory,
	"family":       drawFamilyAtHome,
	"field":        drawField,
	"forest":       drawForest,
	"hospital":     drawHospital,
	"lecture":      drawLecture,
	"letter":       drawLetter,
	"medicine":     drawMedicine,
	"paperwork":    drawPaperwork,
	"phone":        drawPhone,
	"playground":   drawPlayground,
	"reception":    drawReception,
	"scales":       drawScales,
	"school":       drawSchool,
	"shop":         drawShop,
	"village":      drawVillage,
	"wallet":       drawWallet,
}

// DrawScene returns the named scene. The variant decides its palette, direction and details,
// and the same arguments give the same picture.
func DrawScene(name string, variant int, format Format) (image.Image, error) {
	drawShapes, isKnown := scenes[name]
	if !isKnown {
		return nil, fmt.Errorf("draw scene: unknown name %q", name)
	}
	root := canvas{
		palette:    palettes[variant%len(palettes)],
		pixels:     image.NewRGBA(image.Rect(0, 0, format.width, format.height)),
		rasterizer: &vector.Rasterizer{},
		random:     rand.New(rand.NewPCG(uint64(max(variant, 0)), 0)),
		originX:    float64(format.width) / 2,
		originY:    format.groundY,
		scaleX:     format.scale,
		scaleY:     format.scale,
	}
	if variant%2 == 1 {
		root = root.moveTo(0, 0, -1)
	}
	drawShapes(root)
	return root.pixels, nil
}
