package illustration

import "math"

// A backdrop spans x from -sceneEdge to sceneEdge and y from -sceneEdge to twice that,
// which covers both formats. The ground is at y = 0.
const sceneEdge = 520.0

func drawSky(c canvas) {
	for y := 0.0; y < 2*sceneEdge; y += 4 {
		c.fillRectangle(c.horizon.mixWith(c.sky, min(1, y/480)), -sceneEdge, y, 2*sceneEdge, 4)
	}
	sunX, sunY := c.pickNumber(240, 390), c.pickNumber(270, 340)
	c.fillCircle(c.horizon.mixWith(c.sky, sunY/480).mixWith(c.sun, 0.3), sunX, sunY, 66)
	c.fillCircle(c.sun, sunX, sunY, 44)
	for _, position := range [][2]float64{{-370, 320}, {-70, 365}, {-190, 560}, {170, 680}} {
		cloud := c.moveTo(position[0]+c.pickNumber(-50, 50), position[1], c.pickNumber(0.6, 1.1))
		fill := c.sky.mixWith(c.horizon, 0.8).mixWith(white, 0.25)
		cloud.fillRounded(fill, -80, 0, 170, 28, 14)
		cloud.fillDome(fill, -22, 20, 36, 36)
		cloud.fillDome(fill, 30, 20, 28, 24)
	}
}

func drawHills(c canvas, fill rgb, height float64) {
	phase, period := c.pickNumber(0, 6), c.pickNumber(110, 170)
	outline := []float64{sceneEdge, -2, -sceneEdge, -2}
	for x := -sceneEdge; x <= sceneEdge; x += 10 {
		outline = append(outline, x, height*(1+0.3*math.Sin(x/period+phase)+0.1*math.Sin(x/61+2*phase)))
	}
	c.fillPolygon(fill, outline...)
}

func drawCountryside(c canvas) {
	drawSky(c)
	drawHills(c, c.hills.mixWith(c.horizon, 0.35), 150)
	drawHills(c, c.hills.mixWith(c.ground, 0.45), 70)
	c.fillRectangle(c.ground, -sceneEdge, -sceneEdge, 2*sceneEdge, sceneEdge)
	for range 26 {
		x, y := c.pickNumber(-480, 440), c.pickNumber(-380, -20)
		c.strokeLine(c.ground.mixWith(c.foliage, 0.16), 6, x, y, x+c.pickNumber(20, 70), y)
	}
	for _, x := range []float64{-455, -400, 395, 450} {
		drawFir(c.moveTo(x, -6, c.pickNumber(0.7, 1.15)))
	}
}

func drawStreet(c canvas) {
	drawSky(c)
	for layer, fill := range []rgb{c.hills.mixWith(c.horizon, 0.5), c.hills} {
		for x := -sceneEdge; x < sceneEdge; x += c.pickNumber(55, 95) {
			c.fillRectangle(fill, x, 0, c.pickNumber(50, 80), c.pickNumber(110, 240)-70*float64(layer))
		}
	}
	c.fillRectangle(c.ground, -sceneEdge, -sceneEdge, 2*sceneEdge, sceneEdge)
	c.fillRectangle(silver.mixWith(c.horizon, 0.5), -sceneEdge, -62, 2*sceneEdge, 62)
	c.fillRectangle(silver.mixWith(c.hills, 0.5).getShade(), -sceneEdge, -68, 2*sceneEdge, 6)
	for _, x := range []float64{-440, -365, 410} {
		drawTree(c.moveTo(x, -4, c.pickNumber(0.75, 1.15)))
	}
}

// drawStudio is the backdrop of a still life.
func drawStudio(c canvas) {
	light := c.backdrop.mixWith(white, 0.3)
	c.fillRectangle(c.backdrop, -sceneEdge, 0, 2*sceneEdge, 2*sceneEdge)
	c.fillCircle(light, c.pickNumber(-50, 50), 150, 235)
	for index := range 20 {
		c.fillCircle(c.backdrop.mixWith(c.accent, 0.4), -420+float64(index%5)*20, 290+float64(index/5)*20, 3.5)
	}
	for _, ring := range [][3]float64{{370, 320, 34}, {-190, 560, 46}, {210, 650, 24}} {
		c.fillCircle(c.backdrop.mixWith(white, 0.6), ring[0], ring[1], ring[2])
		c.fillCircle(c.backdrop, ring[0], ring[1], ring[2]-9)
	}
	floor := c.backdrop.mixWith(ink, 0.1)
	c.fillRectangle(floor, -sceneEdge, -sceneEdge, 2*sceneEdge, sceneEdge+10)
	c.fillEllipse(floor.mixWith(ink, 0.1), 0, -6, 300, 14)
	drawPottedPlant(c.moveTo(385, -8, c.pickNumber(0.9, 1.15)))
}

func drawTree(c canvas) {
	c.fillCircle(c.foliage.getShade(), 22, 88, 36)
	c.fillCircle(c.foliage, -18, 92, 40)
	c.fillCircle(c.foliage, 4, 128, 38)
	c.fillCircle(c.foliage.mixWith(white, 0.16), -8, 134, 20)
	c.strokeLine(brown.getShade(), 8, 0, 2, 0, 96)
	c.strokeLine(brown.getShade(), 5, 0, 62, 20, 86)
}

func drawFir(c canvas) {
	c.fillRectangle(brown.getShade(), -6, 0, 12, 30)
	for tier := 0.0; tier < 3; tier++ {
		halfWidth, y := 52-tier*12, 22+tier*42
		c.fillPolygon(c.foliage, -halfWidth, y, halfWidth, y, 0, y+78)
		c.fillPolygon(c.foliage.getShade(), 0, y, halfWidth, y, 0, y+78)
	}
}

func drawPottedPlant(c canvas) {
	for index, tip := range [][2]float64{{-44, 122}, {42, 132}, {-16, 168}, {18, 104}} {
		leaf := green.mixWith(teal, float64(index%2)*0.5).getShade()
		c.strokeLine(leaf, 4, 0, 50, tip[0], tip[1])
		c.strokeLine(leaf, 28, tip[0]*0.7, 50+(tip[1]-50)*0.7, tip[0], tip[1])
	}
	c.fillPolygon(cream, -25, 0, 25, 0, 34, 58, -34, 58)
	c.fillRounded(c.accent, -38, 50, 76, 14, 5)
}

func drawRiver(c canvas) {
	c.fillRectangle(c.water, -sceneEdge, -sceneEdge, 2*sceneEdge, sceneEdge-14)
	for range 40 {
		x, y := c.pickNumber(-480, 440), c.pickNumber(-340, -26)
		c.strokeLine(c.water.mixWith(white, 0.3), 4, x, y, x+c.pickNumber(20, 80), y)
	}
}
