package illustration

const (
	white  rgb = 0xFFFFFF
	cream  rgb = 0xFFF6E5
	ink    rgb = 0x1C2541
	slate  rgb = 0x55657F
	silver rgb = 0xCBD5E1
	teal   rgb = 0x176B87
	azure  rgb = 0x4FB3E8
	coral  rgb = 0xE8604C
	amber  rgb = 0xF7B733
	green  rgb = 0x2FA37A
	brown  rgb = 0x8A5A3C
	plum   rgb = 0x7A5BA6
)

// palette is the light of one picture: a season or a time of day.
type palette struct {
	sky, horizon, sun, hills, ground, foliage, water, wall, window rgb
	// backdrop and accent colour a still life.
	backdrop, accent rgb
}

var palettes = []palette{
	{ // A summer noon.
		sky: 0x7CC4EE, horizon: 0xE3F4FB, sun: 0xFFF3C4, hills: 0x9CCBD0, ground: 0x86C17C, foliage: 0x2E8B62,
		water: 0x3E9FD1, wall: 0xFFF1DA, window: 0x3D7EA6, backdrop: 0xD5ECF7, accent: coral,
	},
	{ // A sunset.
		sky: 0xEE8572, horizon: 0xFFDDA1, sun: 0xFFF4D6, hills: 0xCF8189, ground: 0x75597F, foliage: 0x4B4672,
		water: 0x8D6FA8, wall: 0xFFE7CF, window: 0x6B4F7D, backdrop: 0xFFE0C7, accent: teal,
	},
	{ // A winter day.
		sky: 0x9DBBE3, horizon: 0xF3EEF5, sun: 0xFFFBEA, hills: 0xB4C6E4, ground: 0xF4F8FD, foliage: 0x2F6F7A,
		water: 0x7FB2DA, wall: 0xF6D6A8, window: 0x44689A, backdrop: 0x2A7F99, accent: amber,
	},
	{ // An autumn afternoon.
		sky: 0x8FCFCB, horizon: 0xFDF2D0, sun: 0xFFFFFF, hills: 0xDCC48E, ground: 0xDDA550, foliage: 0xD2622F,
		water: 0x3F9BA5, wall: 0xFFF8EC, window: 0x35707E, backdrop: 0xD7F0E0, accent: plum,
	},
	{ // A night.
		sky: 0x182552, horizon: 0x5468AC, sun: 0xF5F0D8, hills: 0x33437F, ground: 0x7083BD, foliage: 0x1F4F66,
		water: 0x2B4A8C, wall: 0xAEB9E3, window: 0xFFD873, backdrop: 0xE4DEF7, accent: green,
	},
	{ // A spring dawn.
		sky: 0xB5AEE8, horizon: 0xFFE3DC, sun: 0xFFFAF0, hills: 0xB9B2DD, ground: 0x8CCBAE, foliage: 0x3A8F86,
		water: 0x7C9FDC, wall: 0xFFF4EE, window: 0x6672B5, backdrop: 0xFCE9AE, accent: teal,
	},
	{ // An evening.
		sky: 0x2C7A99, horizon: 0xF8D9A8, sun: 0xFFE9B0, hills: 0x6C9DA6, ground: 0x4A8F7E, foliage: 0x1E5C5A,
		water: 0x2C7A99, wall: 0xFBE3C0, window: 0x2B5F78, backdrop: 0x46589B, accent: coral,
	},
}
