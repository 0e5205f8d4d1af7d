package photo_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"strings"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/content/contenttest"
	"otklik/server/internal/content/photo"
)

func processPhoto(t *testing.T, data []byte) photo.Encoded {
	t.Helper()
	picture, err := photo.Decode(data)
	require.NoError(t, err)
	encoded, err := photo.Encode(picture)
	require.NoError(t, err)
	return encoded
}

func decodeJPEG(t *testing.T, data []byte) image.Image {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return picture
}

func isWhite(pixel color.Color) bool {
	red, green, blue, _ := pixel.RGBA()
	return min(red, green, blue) > 0xE000
}

func buildTransparentPNG(t *testing.T) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, png.Encode(&output, image.NewNRGBA(image.Rect(0, 0, 8, 8))))
	return output.Bytes()
}

func TestProcessPhoto_EachOrientation_IsTurnedUpright(t *testing.T) {
	t.Parallel()
	whiteCornerByOrientation := map[byte]image.Point{
		1: {2, 2}, 2: {61, 2}, 3: {61, 29}, 4: {2, 29}, 5: {2, 2}, 6: {29, 2}, 7: {29, 61}, 8: {2, 61},
	}
	for orientation, corner := range whiteCornerByOrientation {
		encoded := processPhoto(t, contenttest.AddEXIF(contenttest.BuildJPEG(t, 64, 32), orientation))

		picture := decodeJPEG(t, encoded.Full)
		require.Equal(t, orientation >= 5, picture.Bounds().Dy() == 64, "orientation %d", orientation)
		require.True(t, isWhite(picture.At(corner.X, corner.Y)), "orientation %d", orientation)
	}
}

func TestProcessPhoto_WithEXIF_KeepsNoMetadata(t *testing.T) {
	t.Parallel()

	encoded := processPhoto(t, contenttest.AddEXIF(contenttest.BuildJPEG(t, 64, 32), 1))

	for _, file := range [][]byte{encoded.Full, encoded.Thumbnail} {
		require.NotContains(t, string(file), "Exif")
		require.NotContains(t, string(file), contenttest.Location)
	}
}

func TestProcessPhoto_MalformedEXIF_IsAccepted(t *testing.T) {
	t.Parallel()
	data := bytes.Replace(contenttest.AddEXIF(contenttest.BuildJPEG(t, 64, 32), 1), []byte("MM\x00\x2A"), []byte("????"), 1)

	encoded := processPhoto(t, data)

	require.Equal(t, image.Pt(64, 32), decodeJPEG(t, encoded.Full).Bounds().Size())
}

func TestProcessPhoto_OrientationBesideMalformedEXIF_IsApplied(t *testing.T) {
	t.Parallel()
	const (
		header      = "Exif\x00\x00II\x2A\x00\x08\x00\x00\x00"
		orientation = "\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00"
		zero        = "\x00\x00\x00\x00"
		pastEnd     = "\xFF\xFF\x00\x00"
	)
	for name, directory := range map[string]string{
		"empty text tag":             "\x02\x00" + "\x0E\x01\x02\x00" + zero + zero + orientation + zero,
		"GPS directory past the end": "\x02\x00" + orientation + "\x25\x88\x04\x00\x01\x00\x00\x00" + pastEnd + zero,
		"thumbnail past the end":     "\x01\x00" + orientation + pastEnd,
		"entry count past the end":   "\xFF\x00" + orientation,
	} {
		data := contenttest.AddSegment(contenttest.BuildJPEG(t, 64, 32), contenttest.MarkerEXIF, []byte(header+directory))

		require.Equal(t, image.Pt(32, 64), decodeJPEG(t, processPhoto(t, data).Full).Bounds().Size(), name)
	}
}

func TestProcessPhoto_LargePictureWithProfile_IsConvertedToSRGB(t *testing.T) {
	t.Parallel()
	var redPicture bytes.Buffer
	require.NoError(t, jpeg.Encode(&redPicture, imaging.New(3200, 16, color.RGBA{R: 0xFF, A: 0xFF}), nil))
	profile := strings.NewReplacer("rXYZ", "bXYZ", "bXYZ", "rXYZ").Replace(string(icc.Srgb_xyz_profile_data))
	data := contenttest.AddSegment(redPicture.Bytes(), contenttest.MarkerICC, []byte("ICC_PROFILE\x00\x01\x01"+profile))

	red, _, blue, _ := decodeJPEG(t, processPhoto(t, data).Full).At(4, 4).RGBA()

	require.Greater(t, blue, red)
}

func TestProcessPhoto_LargePicture_ShrinksBothSizesInProportion(t *testing.T) {
	t.Parallel()

	encoded := processPhoto(t, contenttest.BuildJPEG(t, 3200, 200))

	require.Equal(t, image.Pt(2048, 128), decodeJPEG(t, encoded.Full).Bounds().Size())
	require.Equal(t, image.Pt(720, 45), decodeJPEG(t, encoded.Thumbnail).Bounds().Size())
}

func TestProcessPhoto_TransparentPNG_GetsWhiteBackground(t *testing.T) {
	t.Parallel()

	encoded := processPhoto(t, buildTransparentPNG(t))

	require.True(t, isWhite(decodeJPEG(t, encoded.Full).At(4, 4)))
}
