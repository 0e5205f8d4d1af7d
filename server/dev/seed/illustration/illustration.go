// Package illustration draws the flat editorial pictures of the seed data.
package illustration

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"math/rand/v2"

	"golang.org/x/image/vector"

	"otklik/server/internal/content/photo"
)

// Format is a picture's size in pixels, and where its scene stands in it.
type Format struct {
	width, height, groundY    float64
	sceneScale, thumbnailZoom float64
}

// Landscape suits a news photo. Portrait suits a story slide, and leaves room for its caption
// and for the sides that a tall phone crops.
var (
	Landscape = Format{width: 960, height: 540, groundY: 430, sceneScale: 1, thumbnailZoom: 0.75}
	Portrait  = Format{width: 648, height: 1152, groundY: 740, sceneScale: 0.84, thumbnailZoom: 0.375}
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

// RenderScene returns the named scene. The variant decides its palette, direction and details,
// and the same arguments give the same picture.
func RenderScene(name string, variant int, format Format) (photo.Encoded, error) {
	drawScene, isKnown := scenes[name]
	if !isKnown {
		return photo.Encoded{}, fmt.Errorf("render scene: unknown name %q", name)
	}
	// Drawing the thumbnail is several times faster than resampling it, and every start loads the seed data.
	full, fullErr := renderJPEG(drawScene, variant, format, 1)
	thumbnail, thumbnailErr := renderJPEG(drawScene, variant, format, format.thumbnailZoom)
	return photo.Encoded{Full: full, Thumbnail: thumbnail}, errors.Join(fullErr, thumbnailErr)
}

func renderJPEG(drawScene func(canvas), variant int, format Format, zoom float64) ([]byte, error) {
	root := canvas{
		palette:    palettes[variant%len(palettes)],
		pixels:     image.NewRGBA(image.Rect(0, 0, int(format.width*zoom), int(format.height*zoom))),
		rasterizer: &vector.Rasterizer{},
		random:     rand.New(rand.NewPCG(uint64(max(variant, 0)), 0)),
		originX:    format.width * zoom / 2,
		originY:    format.groundY * zoom,
		scaleX:     format.sceneScale * zoom,
		scaleY:     format.sceneScale * zoom,
	}
	if variant%2 == 1 {
		root = root.moveTo(0, 0, -1)
	}
	drawScene(root)
	var output bytes.Buffer
	err := jpeg.Encode(&output, root.pixels, &jpeg.Options{Quality: 88})
	return output.Bytes(), err
}
