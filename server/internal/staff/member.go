// Package staff manages back-office accounts and their sessions.
package staff

import (
	"github.com/google/uuid"
)

// Role decides which back-office pages a member can open.
type Role string

// An officer handles appeals and visits, an editor content, and an admin the set-up.
const (
	RoleAdmin   Role = "admin"
	RoleEditor  Role = "editor"
	RoleOfficer Role = "officer"
)

// Roles lists every valid Role.
var Roles = []Role{RoleOfficer, RoleEditor, RoleAdmin}

// Member is a staff account.
type Member struct {
	ID    uuid.UUID
	Email string
	// Name is shown to citizens as a reply's author. It can be empty.
	Name string
	Role Role
	// OfficeID, OfficeName and TimeZone are zero values unless Role is RoleOfficer.
	OfficeID   uuid.UUID
	OfficeName string
	TimeZone   string
	IsActive   bool
}

// GetDisplayName returns the name, or the address of a member with no name. It is for
// staff pages only: citizens never see a member's address.
func (m Member) GetDisplayName() string {
	if m.Name == "" {
		return m.Email
	}
	return m.Name
}
