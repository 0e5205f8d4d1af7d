package content

import (
	"time"

	"github.com/google/uuid"
)

// Kind describes one of the three things that an editor publishes.
type Kind struct {
	// Name is the target type in audit records.
	Name           string
	MaxTitleLength int
	MaxMediaCount  int
	table          string
	// ownerColumn is the column of the media table that refers to table.
	ownerColumn string
	mediaKinds  []MediaKind
	// groupSQL selects EntrySummary.Group.
	groupSQL string
}

// The kinds of entry.
var (
	KindNews = Kind{
		Name: "news", MaxTitleLength: 200, MaxMediaCount: 20,
		table: "news", ownerColumn: "news_id", mediaKinds: []MediaKind{MediaPhoto, MediaVideo},
		groupSQL: `region`,
	}
	KindStory = Kind{
		Name: "story", MaxTitleLength: 40, MaxMediaCount: 10,
		table: "stories", ownerColumn: "story_id", mediaKinds: []MediaKind{MediaPhoto},
		groupSQL: `''`,
	}
	KindDocument = Kind{
		Name: "document", MaxTitleLength: 300, MaxMediaCount: 1,
		table: "documents", ownerColumn: "document_id", mediaKinds: []MediaKind{MediaDocument},
		groupSQL: `(SELECT title FROM document_categories WHERE id = category_id)`,
	}
)

// Status is an entry's publication state at some instant.
type Status string

// Only a StatusPublished entry and its media are public.
const (
	StatusDraft     Status = "draft"
	StatusScheduled Status = "scheduled"
	StatusPublished Status = "published"
)

// Entry holds the fields that news items, stories and documents share.
type Entry struct {
	ID uuid.UUID
	// Version is the stored version that a change is based on, and 0 for a new entry.
	Version     int
	Title       string
	IsPublished bool
	// PublishedAt is when the entry becomes public. Publishing it with nil means at once.
	PublishedAt *time.Time
	UpdatedAt   time.Time
	// Media is in display order. A published entry has at least one element.
	Media []Media
}

// GetStatus returns the state at the instant now.
func (e Entry) GetStatus(now time.Time) Status {
	switch {
	case !e.IsPublished:
		return StatusDraft
	case e.PublishedAt != nil && e.PublishedAt.After(now):
		return StatusScheduled
	default:
		return StatusPublished
	}
}

// isPublicSQL is the SQL form of StatusPublished, for a table aliased as entry.
const isPublicSQL = `entry.is_published AND entry.published_at <= @now`

// getEntryColumns returns the select list of an Entry, for k's table aliased as entry.
func (k Kind) getEntryColumns() string {
	return `entry.id, entry.version, entry.title, entry.is_published, entry.published_at, entry.updated_at,
		array(SELECT ROW(` + mediaColumns + `) FROM media
			WHERE ` + k.ownerColumn + ` = entry.id ORDER BY position) AS media`
}
