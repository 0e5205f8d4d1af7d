// Package offices keeps the directory of prosecutors' offices and other government bodies:
// their tree, weekly booking schedules and the national holidays.
package offices

import (
	"github.com/google/uuid"

	"otklik/server/internal/openapi"
)

// The default length of a visit, and the range in which an office can set another.
const (
	DefaultSlotMinutes = 30
	MinSlotMinutes     = 5
	MaxSlotMinutes     = 480
)

// Office is a prosecutor's office or another government body.
type Office struct {
	ID   uuid.UUID
	Code string
	// ParentID is the parent as entered. The view office_tree has the effective parent.
	ParentID *uuid.UUID
	Name     string
	Kind     openapi.OfficeKind
	Level    openapi.OfficeLevel
	Region   string
	Address  string
	Lat      float64
	Lng      float64
	// TimeZone is an IANA name; LoadTimeZone resolves it.
	TimeZone string
	// Phones are kept as a directory prints them, extensions included.
	Phones      []string
	Email       string
	Hours       string
	SlotMinutes int
	// IsActive is false for a closed office, which takes no new appeals or bookings.
	IsActive bool
}
