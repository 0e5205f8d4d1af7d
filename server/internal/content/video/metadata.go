// Package video checks the codec of MP4 and QuickTime files and erases their metadata,
// where a phone records its location.
package video

import (
	"encoding/binary"
	"fmt"
	"io"
	"net/http"
	"slices"

	"otklik/server/internal/platform/problem"
)

// ErrUnreadable refuses a file that is truncated or has no movie header.
var ErrUnreadable = problem.New(http.StatusUnprocessableEntity, "video_unreadable")

// File is edited in place.
type File interface {
	io.ReaderAt
	io.WriterAt
}

// box is one unit of the container format. Its fields are offsets in the file.
type box struct {
	boxType                  string
	start, payloadStart, end int64
}

const (
	headerBytes      = 8
	largeHeaderBytes = 16
	typeOffset       = 4
	// maxBoxCount bounds the work on one level. A fragmented hour of video has about 10,000 boxes.
	maxBoxCount = 100_000
)

// EraseMetadata turns each metadata box into zeroed free space. The file keeps
// its size, so the offsets of its samples stay valid.
func EraseMetadata(file File, sizeBytes int64) error {
	boxes, err := readBoxes(file, 0, sizeBytes)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(boxes, func(candidate box) bool { return candidate.boxType == "moov" }) {
		return fmt.Errorf("no moov box: %w", ErrUnreadable)
	}
	return eraseMetadataBoxes(file, boxes, []string{"moov", "trak"})
}

// eraseMetadataBoxes also descends into containerPath, one element a level.
func eraseMetadataBoxes(file File, boxes []box, containerPath []string) error {
	for _, current := range boxes {
		if slices.Contains([]string{"udta", "meta", "uuid"}, current.boxType) {
			if err := eraseBox(file, current); err != nil {
				return fmt.Errorf("erase %s box at offset %d: %w", current.boxType, current.start, err)
			}
		}
		if len(containerPath) > 0 && current.boxType == containerPath[0] {
			children, err := readBoxes(file, current.payloadStart, current.end)
			if err != nil {
				return err
			}
			if err := eraseMetadataBoxes(file, children, containerPath[1:]); err != nil {
				return err
			}
		}
	}
	return nil
}

func eraseBox(file File, target box) error {
	zeros := make([]byte, min(target.end-target.payloadStart, 64<<10))
	for offset := target.payloadStart; offset < target.end; offset += int64(len(zeros)) {
		if _, err := file.WriteAt(zeros[:min(int64(len(zeros)), target.end-offset)], offset); err != nil {
			return err
		}
	}
	_, err := file.WriteAt([]byte("free"), target.start+typeOffset)
	return err
}

// readBoxes lists the boxes between two offsets. QuickTime may end a list with padding shorter than a header.
func readBoxes(file io.ReaderAt, start, end int64) ([]box, error) {
	var boxes []box
	for end-start >= headerBytes {
		header := make([]byte, largeHeaderBytes)
		if _, err := file.ReadAt(header[:min(largeHeaderBytes, end-start)], start); err != nil {
			return nil, fmt.Errorf("read box header at offset %d: %w", start, err)
		}
		size, payloadStart := int64(binary.BigEndian.Uint32(header)), start+headerBytes
		switch size {
		case 0:
			size = end - start
		case 1:
			size = int64(binary.BigEndian.Uint32(header[8:]))<<32 | int64(binary.BigEndian.Uint32(header[12:]))
			payloadStart = start + largeHeaderBytes
		}
		if size < payloadStart-start || size > end-start || len(boxes) == maxBoxCount {
			return nil, fmt.Errorf("box %d at offset %d has size %d: %w", len(boxes), start, size, ErrUnreadable)
		}
		boxes = append(boxes, box{
			boxType: string(header[typeOffset:headerBytes]), start: start, payloadStart: payloadStart, end: start + size,
		})
		start += size
	}
	return boxes, nil
}
