package illustration

// drawWindows draws a grid whose cells are 40 units wide and 48 high.
func drawWindows(c canvas, columnCount, rowCount int) {
	for index := range columnCount * rowCount {
		x, y := float64(index%columnCount)*40, float64(index/columnCount)*48
		c.fillRectangle(c.pickColor(c.window, c.window, c.window.getTint()), x, y, 24, 30)
		c.fillRectangle(white, x-2, y-3, 28, 3)
	}
}

func drawEntrance(c canvas, canopy rgb) {
	c.fillRectangle(ink.mixWith(c.window, 0.3), -26, 0, 52, 58)
	c.fillRectangle(c.wall, -1, 0, 2, 58)
	c.fillRounded(canopy, -40, 56, 80, 11, 4)
}

func drawCourthouse(c canvas) {
	drawStreet(c)
	c.fillRectangle(c.wall.mixWith(amber, 0.3), -290, 0, 580, 160)
	c.fillRectangle(teal, -298, 160, 596, 14)
	drawWindows(c.moveTo(-268, 38, 1.1), 2, 2)
	drawWindows(c.moveTo(198, 38, 1.1), 2, 2)
	c.fillRectangle(c.wall.getShade(), -160, 0, 320, 200)
	drawEntrance(c.moveTo(0, 24, 0.9), c.wall.getShade())
	for _, x := range []float64{-144, -94, -44, 44, 94, 144} {
		c.fillRectangle(cream, x-11, 24, 22, 170)
		c.fillRectangle(white, x-16, 180, 32, 12)
		c.fillRectangle(white, x-16, 24, 32, 10)
	}
	c.fillPolygon(teal, -196, 212, 196, 212, 0, 306)
	c.fillPolygon(cream, -156, 218, 156, 218, 0, 290)
	c.fillRectangle(white, -178, 192, 356, 22)
	drawClock(c.moveTo(0, 248, 0.45))
	c.fillRectangle(silver, -178, 12, 356, 12)
	c.fillRectangle(silver.getShade(), -196, 0, 392, 12)
	drawPerson(c.moveTo(-240, -44, 0.95))
	drawPerson(c.moveTo(250, -48, -1))
}

func drawApartments(c canvas) {
	drawStreet(c)
	for index, fill := range []rgb{c.wall.mixWith(coral, 0.5), c.wall, c.wall.mixWith(azure, 0.45)} {
		floorCount := 3 + index%2 + c.random.IntN(2)
		block, height := c.moveTo(-290+float64(index)*196, 0, 1), 92+float64(floorCount)*48
		block.fillRectangle(fill, 0, 0, 176, height)
		block.fillRectangle(fill.getShade(), 176, 0, 14, height)
		block.fillRectangle(slate, -5, height, 200, 10)
		drawWindows(block.moveTo(16, 88, 1), 4, floorCount)
		drawEntrance(block.moveTo(88, 0, 0.95), teal)
	}
	drawFamily(c.moveTo(c.pickNumber(-120, 120), -50, 0.85))
}

func drawSchool(c canvas) {
	drawStreet(c)
	c.fillRectangle(c.wall, -290, 0, 580, 170)
	c.fillPolygon(coral, -306, 168, 306, 168, 270, 210, -270, 210)
	c.fillPolygon(amber, -80, 0, 80, 0, 80, 240, 0, 296, -80, 240)
	c.strokeLine(coral.getShade(), 14, -92, 234, 0, 300, 92, 234)
	drawClock(c.moveTo(0, 218, 0.7))
	drawWindows(c.moveTo(-268, 40, 1.15), 4, 2)
	drawWindows(c.moveTo(102, 40, 1.15), 4, 2)
	drawWindows(c.moveTo(-52, 122, 1), 3, 1)
	drawEntrance(c.moveTo(0, 0, 1.3), coral)
	for _, x := range []float64{-230, -160, 130, 205} {
		drawPerson(c.moveTo(x, -52, c.pickNumber(0.65, 0.85)))
	}
}

func drawHospital(c canvas) {
	drawStreet(c)
	c.fillRectangle(c.wall.mixWith(azure, 0.25), -290, 0, 520, 180)
	c.fillRectangle(teal, -296, 180, 532, 10)
	c.fillRectangle(c.wall.getTint(), -130, 0, 200, 290)
	c.fillRectangle(teal, -136, 290, 212, 10)
	drawWindows(c.moveTo(-262, 34, 1), 3, 3)
	drawWindows(c.moveTo(98, 34, 1), 3, 3)
	drawWindows(c.moveTo(-102, 108, 1), 4, 2)
	c.fillCircle(green, -30, 240, 34)
	drawCross(c.moveTo(-30, 240, 1), white)
	drawEntrance(c.moveTo(-30, 0, 1.2), green)
	van := c.moveTo(130, -52, 1)
	van.fillPolygon(white, 0, 16, 200, 16, 200, 58, 166, 104, 0, 104)
	van.fillPolygon(teal, 136, 62, 186, 62, 162, 94, 136, 94)
	van.fillRectangle(coral, 0, 40, 200, 10)
	van.fillDome(azure, 140, 104, 11, 13)
	drawCross(van.moveTo(62, 76, 0.75), coral)
	drawWheels(van, 18, 44, 156)
}

func drawShop(c canvas) {
	drawStreet(c)
	for index, awning := range []rgb{c.accent, c.pickColor(azure, 0xEE8FA2)} {
		shop := c.moveTo(-300+float64(index)*318, 0, 1-0.08*float64(index))
		shop.fillRectangle(c.wall.mixWith(awning, 0.15), 0, 0, 300, 280)
		shop.fillRectangle(awning.getShade(), -8, 276, 316, 14)
		drawWindows(shop.moveTo(30, 214, 1.3), 5, 1)
		shop.fillRectangle(c.window.getTint(), 22, 34, 170, 110)
		shop.fillRectangle(teal.getShade(), 214, 0, 64, 140)
		for x := 44.0; x < 180; x += 32 {
			shop.fillDome(c.pickColor(amber, coral, brown), x, 40, 14, 20)
			shop.fillCircle(c.pickColor(green, coral, cream), x, 91, 10)
		}
		shop.fillRectangle(white, 22, 76, 170, 5)
		shop.fillRectangle(white, 18, 32, 178, 8)
		for stripe := range 9 {
			fill, x := []rgb{awning, white}[stripe%2], -3+float64(stripe)*34
			shop.fillDome(fill, x+17, 143, 17, -16)
			shop.fillRectangle(fill, x, 142, 34, 44)
		}
	}
	drawPerson(c.moveTo(-50, -50, 1.15))
	drawPerson(c.moveTo(55, -50, -1.1))
}

func drawConstructionSite(c canvas) {
	drawStreet(c)
	c.fillRectangle(c.wall.mixWith(coral, 0.45), -280, 0, 300, 124)
	drawWindows(c.moveTo(-262, 24, 1), 7, 2)
	for x := -280.0; x <= 20; x += 72.5 {
		c.fillRectangle(slate, x, 124, 10, 112)
	}
	for y := 120.0; y < 230; y += 50 {
		c.fillRectangle(cream, -288, y, 316, 9)
	}
	for y := 0.0; y < 320; y += 40 {
		c.strokeLine(amber.getShade(), 4, 160, y, 194, y+20, 160, y+40)
	}
	c.strokeLine(amber, 7, 160, 0, 160, 330, 177, 385, 194, 330, 194, 0)
	c.strokeLine(slate, 3, 290, 335, 177, 385, -110, 335, -110, 285, -150, 266, -70, 266, -110, 285)
	c.strokeLine(amber, 14, -170, 330, 300, 330)
	c.fillRectangle(slate, 250, 296, 46, 30)
	c.fillRounded(coral, 126, 282, 44, 40, 6)
	c.fillRectangle(coral, -170, 254, 120, 13)
	for panel := range 10 {
		c.fillRectangle([]rgb{teal, white}[panel%2], 40+float64(panel)*30, -4, 30, 56)
	}
	drawPerson(c.moveTo(-40, -50, 0.9))
}

func drawFactory(c canvas) {
	drawCountryside(c)
	for index, x := range []float64{130, 210} {
		height := 290 - float64(index)*44
		for puff := 3.0; puff >= 0; puff-- {
			c.fillCircle(white.mixWith(c.sky, 0.12*puff), x+14-puff*32, height+20+puff*19, 15+puff*6)
		}
		c.fillRectangle(cream, x, 0, 40, height)
		c.fillRectangle(coral, x, height-26, 40, 26)
		c.fillRectangle(coral, x, height-78, 40, 26)
	}
	for x := -290.0; x < 60; x += 120 {
		c.fillPolygon(teal, x, 138, x+120, 138, x+120, 206)
	}
	c.fillRectangle(c.wall.mixWith(coral, 0.55), -290, -4, 360, 144)
	drawWindows(c.moveTo(-266, 66, 1.4), 6, 1)
	c.fillRectangle(c.wall, 70, -4, 220, 110)
	drawEntrance(c.moveTo(180, -4, 1.2), teal)
	drawPerson(c.moveTo(-150, -70, 1.05))
	drawPerson(c.moveTo(-50, -70, -1.05))
}
