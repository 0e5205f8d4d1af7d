package video_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/content/contenttest"
	"otklik/server/internal/content/video"
	"otklik/server/internal/platform/problem"
)

func checkCodec(codec string) error {
	data := bytes.Replace(contenttest.BuildMP4(), []byte("avc1"), []byte(codec), 1)
	return video.CheckCodec(bytes.NewReader(data), int64(len(data)))
}

func TestCheckCodec_PhoneCameraCodec_IsAccepted(t *testing.T) {
	t.Parallel()
	for _, codec := range []string{"avc1", "hvc1"} {
		require.NoError(t, checkCodec(codec), codec)
	}
}

func TestCheckCodec_ProResOrAudioOnly_IsRefused(t *testing.T) {
	t.Parallel()
	for _, codec := range []string{"apcn", "mp4a"} {
		require.ErrorIs(t, checkCodec(codec), video.ErrUnsupportedCodec, codec)
	}
}

func FuzzCheckCodec_AnyFile_CausesNoServerError(f *testing.F) {
	f.Add(contenttest.BuildMP4())
	f.Add(contenttest.BuildBox("moov", contenttest.BuildBox("trak")))
	f.Fuzz(func(t *testing.T, data []byte) {
		if err := video.CheckCodec(bytes.NewReader(data), int64(len(data))); err != nil {
			require.Less(t, problem.FromError(err).Status, http.StatusInternalServerError)
		}
	})
}
