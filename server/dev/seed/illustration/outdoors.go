package illustration

func drawWheels(c canvas, radius float64, axles ...float64) {
	for _, x := range axles {
		c.fillCircle(ink, x, radius, radius)
		c.fillCircle(silver, x, radius, radius*0.5)
		c.fillCircle(slate, x, radius, radius*0.18)
	}
}

func drawCottage(c canvas, wall rgb) {
	c.fillRectangle(coral.getShade(), 38, 130, 20, 56)
	c.fillPolygon(wall, -90, 0, 90, 0, 90, 110, 0, 186, -90, 110)
	for y := 18.0; y < 112; y += 18 {
		c.fillRectangle(wall.mixWith(brown, 0.22), -90, y, 180, 2)
	}
	c.strokeLine(c.pickColor(coral, teal, brown), 15, -104, 102, 0, 190, 104, 102)
	for _, x := range []float64{-62, 18} {
		c.fillPolygon(white, x-4, 34, x+48, 34, x+48, 88, x+22, 102, x-4, 88)
		c.fillRectangle(c.window, x+2, 40, 40, 44)
		c.fillRectangle(white, x+20, 40, 4, 44)
	}
	c.fillCircle(white, 0, 136, 16)
	c.fillCircle(c.window, 0, 136, 11)
}

func drawVillage(c canvas) {
	drawCountryside(c)
	drawCottage(c.moveTo(-255, -2, 0.85), c.wall.mixWith(azure, 0.5))
	drawCottage(c.moveTo(260, -2, 0.8), c.wall.mixWith(green, 0.4))
	drawTree(c.moveTo(150, -2, 1.2))
	drawCottage(c.moveTo(-10, -14, 1.35), c.wall.mixWith(amber, 0.5))
	c.fillRectangle(brown, -350, -32, 430, 6)
	for x := -350.0; x < 80; x += 22 {
		c.fillPolygon(brown.getTint(), x, -52, x+13, -52, x+13, -6, x+6.5, 3, x, -6)
	}
	drawPerson(c.moveTo(170, -76, -1.1))
}

func drawForest(c canvas) {
	drawCountryside(c)
	distant := c
	distant.foliage = c.foliage.mixWith(c.hills, 0.55)
	for x := -380.0; x < 400; x += 48 {
		drawFir(distant.moveTo(x, 0, c.pickNumber(0.6, 1)))
	}
	drawRiver(c)
	for _, x := range []float64{-330, -235, -140, 290} {
		drawFir(c.moveTo(x, -10, c.pickNumber(1.2, 1.9)))
	}
	drawPerson(c.moveTo(70, -80, 0.8))
	c.fillPolygon(coral, -20, -46, 180, -40, 146, -84, 6, -84)
	c.strokeLine(cream, 6, -20, -46, 180, -40)
	c.strokeLine(ink, 2, 98, -10, 200, 50, 214, -66)
}

func drawBridge(c canvas) {
	drawCountryside(c)
	drawRiver(c)
	for _, x := range []float64{-210, 210} {
		for offset := 40.0; offset <= 200; offset += 40 {
			c.strokeLine(cream, 3, x-offset, 84, x, 180+offset/2, x+offset, 84)
		}
		c.fillPolygon(coral, x-16, -30, x+16, -30, x+8, 304, x-8, 304)
		c.fillRounded(silver, x-32, -42, 64, 22, 6)
	}
	drawBus(c.moveTo(-60, 86, 0.28))
	c.fillRectangle(slate, -sceneEdge, 68, 2*sceneEdge, 18)
	c.fillRectangle(amber, -6, -24, 20, 34)
	c.fillRounded(white, -56, -52, 110, 42, 8)
	drawWindows(c.moveTo(-44, -36, 0.48), 5, 1)
	c.fillPolygon(ink, -100, -46, 116, -42, 84, -80, -84, -80)
}

func drawBus(c canvas) {
	body := c.pickColor(amber, coral, azure)
	c.fillRounded(body, 0, 26, 440, 160, 24)
	c.fillRectangle(white, 0, 74, 440, 12)
	for x := 20.0; x < 400; x += 68 {
		c.fillRounded(ink.mixWith(azure, 0.3), x, 100, 60, 64, 8)
		c.strokeLine(ink.mixWith(azure, 0.55), 6, x+16, 122, x+36, 150)
	}
	c.fillRounded(ink.mixWith(azure, 0.2), 224, 36, 60, 128, 8)
	c.fillRectangle(body, 252, 36, 3, 128)
	c.fillRounded(cream, 422, 50, 18, 14, 5)
	drawWheels(c, 32, 96, 356)
}

func drawBusStop(c canvas) {
	drawStreet(c)
	c.fillRectangle(slate, -sceneEdge, -130, 2*sceneEdge, 106)
	for x := -sceneEdge; x < sceneEdge; x += 110 {
		c.fillRectangle(cream, x, -88, 60, 6)
	}
	c.fillRectangle(azure.mixWith(c.horizon, 0.65), 180, 20, 160, 130)
	c.strokeLine(ink, 6, 180, -8, 180, 150, 340, 150, 340, -8)
	c.fillRounded(teal, 164, 148, 192, 16, 8)
	drawPerson(c.moveTo(230, -16, -1))
	drawPerson(c.moveTo(296, -16, -0.7))
	drawBus(c.moveTo(-320, -62, 1))
}

func drawField(c canvas) {
	drawCountryside(c)
	for _, x := range []float64{190, 290} {
		c.fillCircle(amber, x, 28, 44)
		c.fillCircle(amber.getShade(), x, 28, 28)
		c.fillCircle(amber, x+3, 28, 21)
	}
	tractor, body := c.moveTo(-250, -60, 1.25), c.pickColor(coral, teal)
	tractor.strokeLine(ink, 8, 200, 110, 200, 168)
	tractor.fillRounded(body, 20, 46, 240, 76, 16)
	tractor.fillPolygon(body, 22, 110, 152, 110, 136, 206, 34, 206)
	tractor.fillPolygon(azure.getTint(), 38, 126, 136, 126, 125, 194, 46, 194)
	tractor.fillRounded(cream, 22, 202, 128, 12, 6)
	tractor.fillCircle(amber, 250, 100, 8)
	drawWheels(tractor, 58, 62)
	drawWheels(tractor, 36, 218)
}

func drawPlayground(c canvas) {
	drawStreet(c)
	c.fillEllipse(amber.getTint(), 0, -34, 340, 30)
	c.strokeLine(teal, 10, -300, -30, -262, 190, -90, 190, -52, -30)
	c.strokeLine(ink, 3, -204, 186, -204, 30, -148, 30, -148, 186)
	c.strokeLine(coral, 10, -210, 30, -142, 30)
	drawPerson(c.moveTo(-178, 35, 0.75))
	for y := 0.0; y < 110; y += 26 {
		c.strokeLine(cream, 6, 50, y, 130, y)
	}
	c.strokeLine(brown, 9, 50, -30, 50, 200, 130, 200, 130, -30)
	c.fillPolygon(coral, 28, 196, 152, 196, 90, 270)
	c.fillRounded(azure, 44, 104, 92, 44, 6)
	c.strokeLine(amber, 18, 138, 116, 160, 108, 268, -14, 312, -22)
	drawPerson(c.moveTo(-10, -56, 0.8))
	c.fillCircle(coral, 52, -44, 15)
}
