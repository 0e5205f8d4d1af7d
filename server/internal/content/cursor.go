package content

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/platform/problem"
)

// feedPosition is the sort key of a news item in the feed.
type feedPosition struct {
	publishedAt time.Time
	id          uuid.UUID
}

func formatCursor(position feedPosition) string {
	return fmt.Sprintf("%d_%s", position.publishedAt.UnixMicro(), position.id)
}

func parseCursor(cursor string) (feedPosition, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || microseconds < 0 {
		return feedPosition{}, problem.NewFieldError("cursor", problem.FieldInvalid)
	}
	return feedPosition{publishedAt: time.UnixMicro(microseconds).UTC(), id: id}, nil
}
