package video

import (
	"fmt"
	"io"
	"net/http"
	"slices"

	"otklik/server/internal/platform/problem"
)

// ErrUnsupportedCodec refuses a file that would play without a picture on a phone.
var ErrUnsupportedCodec = problem.New(http.StatusUnprocessableEntity, "video_codec_unsupported")

// playableCodecs are H.264, HEVC and MPEG-4 Visual. iOS does not play HEVC that is tagged "hev1".
var playableCodecs = []string{"avc1", "hvc1", "mp4v"}

// sampleDescriptionPath leads to the boxes whose types name a track's codec.
var sampleDescriptionPath = []string{"moov", "trak", "mdia", "minf", "stbl", "stsd"}

// sampleDescriptionHeaderBytes is the version, flags and entry count that precede the children of "stsd".
const sampleDescriptionHeaderBytes = 8

// CheckCodec returns ErrUnsupportedCodec unless a video track plays on both iOS and Android.
func CheckCodec(file io.ReaderAt, sizeBytes int64) error {
	isPlayable, err := hasPlayableCodec(file, box{end: sizeBytes}, sampleDescriptionPath)
	if err == nil && !isPlayable {
		return fmt.Errorf("no track has a codec in %v: %w", playableCodecs, ErrUnsupportedCodec)
	}
	return err
}

// hasPlayableCodec descends from parent into containerPath, one element a level.
func hasPlayableCodec(file io.ReaderAt, parent box, containerPath []string) (bool, error) {
	if len(containerPath) == 0 {
		entries, err := readBoxes(file, parent.payloadStart+sampleDescriptionHeaderBytes, parent.end)
		return slices.ContainsFunc(entries, func(entry box) bool { return slices.Contains(playableCodecs, entry.boxType) }), err
	}
	children, err := readBoxes(file, parent.payloadStart, parent.end)
	if err != nil {
		return false, err
	}
	for _, child := range children {
		if child.boxType != containerPath[0] {
			continue
		}
		if isPlayable, err := hasPlayableCodec(file, child, containerPath[1:]); isPlayable || err != nil {
			return isPlayable, err
		}
	}
	return false, nil
}
