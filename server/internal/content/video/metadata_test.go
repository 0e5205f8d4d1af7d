package video_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/content/contenttest"
	"otklik/server/internal/content/video"
)

// memoryFile panics on a write outside its length.
type memoryFile []byte

func (f memoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(f).ReadAt(buffer, offset)
}

func (f memoryFile) WriteAt(buffer []byte, offset int64) (int, error) {
	return copy(slices.Clip(f)[offset:offset+int64(len(buffer))], buffer), nil
}

func eraseMetadata(data []byte) error {
	return video.EraseMetadata(memoryFile(data), int64(len(data)))
}

func TestEraseMetadata_LocationInMovieAndTrack_IsErased(t *testing.T) {
	t.Parallel()
	data := contenttest.BuildMP4()

	require.NoError(t, eraseMetadata(data))

	require.NotContains(t, string(data), contenttest.Location)
}

func TestEraseMetadata_Samples_KeepTheirOffset(t *testing.T) {
	t.Parallel()
	data := contenttest.BuildMP4()
	expectedOffset := bytes.Index(data, []byte("mdatsamples"))

	require.NoError(t, eraseMetadata(data))

	require.Equal(t, expectedOffset, bytes.Index(data, []byte("mdatsamples")))
}

func TestEraseMetadata_BoxWith64BitSize_IsSkipped(t *testing.T) {
	t.Parallel()
	data := slices.Concat([]byte("\x00\x00\x00\x01mdat\x00\x00\x00\x00\x00\x00\x00\x13abc"), contenttest.BuildMP4())

	require.NoError(t, eraseMetadata(data))

	require.NotContains(t, string(data), contenttest.Location)
}

func TestEraseMetadata_TruncatedFile_IsRefused(t *testing.T) {
	t.Parallel()
	data := contenttest.BuildMP4()

	require.ErrorIs(t, eraseMetadata(data[:len(data)-1]), video.ErrUnreadable)
}

func TestEraseMetadata_NoMovieBox_IsRefused(t *testing.T) {
	t.Parallel()

	require.ErrorIs(t, eraseMetadata(contenttest.BuildBox("ftyp", []byte("isom"))), video.ErrUnreadable)
}

func FuzzEraseMetadata_AcceptedFile_IsIdempotent(f *testing.F) {
	f.Add(contenttest.BuildMP4())
	f.Add([]byte("\x00\x00\x00\x00moov\x00\x00\x00\x01udta"))
	f.Fuzz(func(t *testing.T, input []byte) {
		data := slices.Clone(input)
		if err := eraseMetadata(data); err != nil {
			require.ErrorIs(t, err, video.ErrUnreadable)
			return
		}
		erasedOnce := slices.Clone(data)
		require.NoError(t, eraseMetadata(data))
		require.Equal(t, erasedOnce, data)
	})
}
