package illustration

func drawClock(c canvas) {
	c.fillCircle(ink, 0, 0, 50)
	c.fillCircle(white, 0, 0, 42)
	c.strokeLine(ink, 6, 0, 28, 0, 0, 19, -11)
	c.fillCircle(coral, 0, 0, 6)
}

func drawCross(c canvas, fill rgb) {
	c.fillRounded(fill, -21, -7, 42, 14, 3)
	c.fillRounded(fill, -7, -21, 14, 42, 3)
}

func drawCheckMark(c canvas, fill rgb) {
	// A check mark reads one way only, so it undoes the scene's mirroring.
	c.scaleX = c.scaleY
	c.fillCircle(fill, 0, 0, 40)
	c.strokeLine(white, 10, -17, 0, -5, -13, 18, 13)
}

func drawTextLines(c canvas, width float64, lineCount int) {
	for index := range lineCount {
		y := -26 * float64(index)
		c.strokeLine(silver, 9, 0, y, width*c.pickNumber(0.65, 1), y)
	}
}

func drawSheet(c canvas) {
	c.fillRounded(white, 0, 0, 210, 280, 10)
	c.strokeLine(teal, 14, 32, 236, 120, 236)
	drawTextLines(c.moveTo(30, 196, 1), 150, 5)
	c.strokeLine(teal, 4, 32, 36, 46, 58, 52, 34, 66, 50, 74, 38, 100, 44)
}

func drawPaperwork(c canvas) {
	drawStudio(c)
	c.fillRounded(c.accent, -100, -4, 250, 330, 18)
	drawSheet(c.moveTo(-80, 18, 1))
	c.fillRounded(ink, -25, 296, 100, 42, 12)
	c.strokeLine(ink, 22, 200, 80, 272, 10)
	c.fillCircle(ink, 160, 122, 72)
	c.fillCircle(azure.mixWith(white, 0.75), 160, 122, 58)
	drawCheckMark(c.moveTo(160, 122, 0.95), green)
	drawPerson(c.moveTo(-220, -12, 2.05))
}

func drawScales(c canvas) {
	drawStudio(c)
	c.fillRounded(ink, -100, -6, 200, 22, 10)
	c.fillDome(ink, 0, 14, 62, 34)
	c.strokeLine(ink, 16, 0, 30, 0, 330)
	tilt := c.pickNumber(-20, 20)
	c.strokeLine(ink, 12, -180, 290-tilt, 180, 290+tilt)
	for _, side := range []float64{-1, 1} {
		pan := c.moveTo(side*180, 130+side*tilt, 1)
		pan.strokeLine(ink, 4, -70, 0, 0, 160, 70, 0)
		pan.fillDome(amber, 0, 0, 82, -48)
		pan.strokeLine(amber.getTint(), 9, -82, 0, 82, 0)
		pan.fillCircle(amber, 0, 160, 12)
	}
	c.fillCircle(c.accent, 0, 290, 24)
}

func drawWallet(c canvas) {
	drawStudio(c)
	c.fillPolygon(green, -200, 150, -20, 120, 10, 260, -170, 296)
	c.fillPolygon(green.getTint(), -140, 130, 50, 150, 36, 272, -152, 250)
	c.fillCircle(green, -54, 212, 30)
	c.fillRounded(brown, -250, -4, 330, 204, 26)
	c.fillRounded(brown.getShade(), -10, 66, 104, 66, 22)
	c.fillCircle(amber, 24, 99, 13)
	for stack, coinCount := range []int{4, 8, 6} {
		for coin := range coinCount {
			x, y := 60+float64(stack)*78+c.pickNumber(-4, 4), -12+float64(coin)*19
			c.fillRounded(amber.getShade(), x, y, 72, 19, 7)
			c.fillRounded(amber, x, y+5, 72, 14, 7)
		}
	}
	drawCheckMark(c.moveTo(180, 245, 1.1), green)
}

func drawPhone(c canvas) {
	drawStudio(c)
	c.fillRounded(ink, -90, -4, 196, 364, 30)
	c.fillRounded(white, -79, 8, 174, 340, 21)
	c.fillRounded(ink, -20, 326, 56, 12, 6)
	for index, fill := range []rgb{azure, amber, coral} {
		y := 244 - float64(index)*76
		c.fillRounded(0xEEF3F8, -66, y, 148, 64, 12)
		c.fillCircle(fill, -40, y+32, 15)
		drawTextLines(c.moveTo(-12, y+42, 0.8), 96, 2)
	}
	c.fillRounded(teal, -66, 32, 148, 40, 14)
	shield := c.moveTo(180, 120, 1)
	shield.fillDome(c.accent, 0, 1, 88, -124)
	shield.fillPolygon(c.accent, -88, 0, 88, 0, 88, 76, 0, 112, -88, 76)
	drawCheckMark(shield.moveTo(0, 4, 1.3), c.accent.getShade())
	drawPerson(c.moveTo(-215, -12, 2.05))
}

func drawMedicine(c canvas) {
	drawStudio(c)
	c.strokeLine(ink, 16, -160, 200, -160, 252, -50, 252, -50, 200)
	c.fillRounded(coral, -260, -4, 310, 216, 26)
	c.fillCircle(white, -105, 104, 66)
	drawCross(c.moveTo(-105, 104, 2), green)
	c.fillRounded(amber.mixWith(brown, 0.35), 84, -4, 130, 186, 22)
	c.fillRounded(ink, 96, 178, 106, 38, 8)
	c.fillRectangle(white, 84, 40, 130, 92)
	drawTextLines(c.moveTo(106, 110, 0.95), 90, 3)
	c.strokeLine(white, 34, 226, 2, 286, 26)
	c.strokeLine(azure, 34, 226, 2, 246, 10)
}

func drawCalendar(c canvas) {
	drawStudio(c)
	c.fillRounded(c.accent, -130, 200, 330, 110, 22)
	c.fillRounded(white, -130, -4, 330, 230, 22)
	c.fillRectangle(white, -130, 190, 330, 50)
	for _, x := range []float64{-60, 130} {
		c.strokeLine(ink, 16, x, 286, x, 330)
	}
	for day := range 20 {
		c.fillRounded(0xE2E8F0, -102+float64(day%5)*57, 22+float64(day/5)*51, 44, 38, 8)
	}
	drawCheckMark(c.moveTo(34, 143, 0.8), green)
	drawClock(c.moveTo(220, 60, 1.4))
	drawPerson(c.moveTo(-240, -12, 2.05))
}

func drawBooks(c canvas) {
	drawStudio(c)
	for index, fill := range []rgb{ink, coral, amber, green} {
		x, y := -260+c.pickNumber(-16, 16), -4+float64(index)*52
		c.fillRounded(fill, x, y, 270, 52, 12)
		c.fillRounded(cream, x+30, y+10, 240, 32, 4)
		c.strokeLine(silver, 3, x+60, y+26, x+250, y+26)
	}
	c.fillRounded(ink, -180, 204, 110, 50, 10)
	c.fillPolygon(ink.mixWith(slate, 0.4), -235, 262, -125, 228, -15, 262, -125, 296)
	c.strokeLine(amber, 5, -125, 262, -44, 252, -44, 218)
	for index, fill := range []rgb{plum, azure, coral} {
		x, height := 60+float64(index)*68, c.pickNumber(230, 310)
		c.fillRounded(fill, x, -4, 64, height, 9)
		c.fillRectangle(cream, x, height-50, 64, 10)
		c.fillRounded(fill.getTint(), x+20, 50, 24, 100, 6)
	}
}

func drawLetter(c canvas) {
	drawStudio(c)
	c.fillPolygon(amber.getShade(), -180, 0, 180, 0, 180, 200, 0, 320, -180, 200)
	drawSheet(c.moveTo(-131, 0, 1.25))
	c.fillPolygon(amber, -180, -4, 180, -4, 180, 200, 0, 84, -180, 200)
	c.fillPolygon(amber.mixWith(white, 0.25), -180, -4, 180, -4, 0, 122)
	drawCheckMark(c.moveTo(150, 310, 1.15), green)
	for index, length := range []float64{70, 110, 50} {
		y := 70 + float64(index)*40
		c.strokeLine(c.accent, 10, -220-length, y, -220, y)
	}
}
