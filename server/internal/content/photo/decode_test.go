package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"testing"

	"github.com/kovidgoyal/imaging/apng"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/content/contenttest"
	"otklik/server/internal/content/photo"
)

func TestDecode_HeaderOverPixelLimit_IsRefusedWithoutDecoding(t *testing.T) {
	t.Parallel()
	data := buildTransparentPNG(t)
	binary.BigEndian.PutUint32(data[16:], 20_000)
	binary.BigEndian.PutUint32(data[20:], 20_000)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))

	_, err := photo.Decode(data)

	require.ErrorIs(t, err, photo.ErrTooManyPixels)
}

func TestDecode_AnimatedPNG_IsRefused(t *testing.T) {
	t.Parallel()
	frame := apng.Frame{Image: image.NewNRGBA(image.Rect(0, 0, 8, 8))}
	var data bytes.Buffer
	require.NoError(t, apng.Encode(&data, apng.APNG{Frames: []apng.Frame{frame, frame}}))

	_, err := photo.Decode(data.Bytes())

	require.ErrorIs(t, err, photo.ErrUnreadable)
}

func TestDecode_TruncatedAtAnyLength_IsRefused(t *testing.T) {
	t.Parallel()
	data := contenttest.AddEXIF(contenttest.BuildJPEG(t, 64, 32), 6)
	for length := range len(data) - 8 {
		_, err := photo.Decode(data[:length])

		require.ErrorIs(t, err, photo.ErrUnreadable, "length %d", length)
	}
}

func FuzzDecode_AnyEXIF_IsAccepted(f *testing.F) {
	picture := contenttest.BuildJPEG(f, 8, 8)
	for _, exifData := range []string{"", "II", "MM\x00\x2A\xFF\xFF\xFF\xFF", "MM\x00\x2A\x00\x00\x00\x08\x00\x01\x01\x12"} {
		f.Add(exifData)
	}
	f.Fuzz(func(t *testing.T, exifData string) {
		payload := "Exif\x00\x00" + exifData[:min(len(exifData), 1024)]

		_, err := photo.Decode(contenttest.AddSegment(picture, contenttest.MarkerEXIF, []byte(payload)))

		require.NoError(t, err)
	})
}
