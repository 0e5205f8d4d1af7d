package illustration

// drawPerson draws an adult, about 130 units tall, who faces right.
func drawPerson(c canvas) {
	skin := c.pickColor(0xF6C9A8, 0xEDB48E, 0xD9A077)
	hair := c.pickColor(ink, 0x5B3A29, 0xB5651D, 0x3B2F3F)
	coat := c.pickColor(coral, amber, green, plum, azure, 0xEE8FA2)
	hasDress := c.random.IntN(2) == 0

	for _, footX := range []float64{-9, 9} {
		c.strokeLine(0x2B3A67, 10, footX*0.6, 60, footX, 7)
		c.strokeLine(ink, 6, footX-2, 3, footX+8, 3)
	}
	c.strokeLine(coat.getShade(), 8, -11, 96, -19, 76, -18, 62)
	c.fillCircle(skin, -18, 57, 4.5)
	if hasDress {
		c.fillRounded(hair, -13, 98, 22, 30, 9)
		c.fillPolygon(coat, -13, 76, 13, 76, 20, 38, -20, 38)
	}
	c.strokeLine(skin.mixWith(brown, 0.2), 7, 0, 102, 0, 110)
	c.fillRounded(coat, -14, 54, 28, 50, 10)
	c.strokeLine(coat, 8, 10, 96, 22, 79, 34, 88)
	c.fillCircle(skin, 38, 91, 4.5)
	c.fillCircle(hair, -1, 120, 12)
	c.fillCircle(skin, 2, 116, 10)
	c.fillDome(hair, 1, 120, 12, 11)
}

func drawFamily(c canvas) {
	drawPerson(c.moveTo(-52, 0, 1))
	drawPerson(c.moveTo(56, 0, -0.95))
	drawPerson(c.moveTo(0, -4, 0.58))
}

func drawFamilyAtHome(c canvas) {
	drawCountryside(c)
	drawCottage(c.moveTo(170, -4, 1.25), c.wall)
	drawTree(c.moveTo(-310, -4, 1.3))
	drawFamily(c.moveTo(-120, -70, 1.9))
}

func drawReception(c canvas) {
	drawStudio(c)
	drawPerson(c.moveTo(150, 0, -2.1))
	c.fillRectangle(cream, -30, -4, 290, 116)
	c.fillRectangle(c.accent, -30, 34, 290, 16)
	c.fillRounded(ink, -44, 108, 318, 14, 6)
	c.fillPolygon(slate, 0, 122, 70, 122, 58, 176, -14, 176)
	c.fillCircle(white, 28, 150, 6)
	drawPerson(c.moveTo(-190, -12, 2.15))
	drawSpeechBubble(c.moveTo(-130, 285, 1), white, slate)
	drawSpeechBubble(c.moveTo(120, 300, -0.8), c.accent, white)
}

func drawLecture(c canvas) {
	drawStudio(c)
	c.strokeLine(slate, 8, -10, 0, 20, 120, 160, 120, 190, 0)
	c.fillRounded(ink, -90, 104, 360, 236, 14)
	c.fillRounded(white, -80, 114, 340, 216, 8)
	for index, fill := range []rgb{azure, teal, amber, coral} {
		c.fillRounded(fill, -50+float64(index)*44, 136, 30, 50+float64(index)*28+c.pickNumber(0, 24), 5)
	}
	c.fillCircle(teal, 190, 262, 42)
	c.fillPolygon(amber, appendArc([]float64{190, 262}, 190, 262, 43, 43, 0, 110)...)
	drawTextLines(c.moveTo(148, 192, 0.8), 105, 3)
	drawPerson(c.moveTo(-200, -12, 2.2))
}

func drawSpeechBubble(c canvas, fill, dotFill rgb) {
	c.fillRounded(fill, 0, 14, 116, 60, 22)
	c.fillPolygon(fill, 18, 18, 48, 18, 8, -6)
	for x := 34.0; x < 90; x += 24 {
		c.fillCircle(dotFill, x, 44, 6)
	}
}
