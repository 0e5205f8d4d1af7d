package web

import (
	"slices"
	"strings"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

// NavigationEntry is a link in the sidebar.
type NavigationEntry struct {
	Path string
	// Label is a message id.
	Label string
	// Icon is the id of a symbol in static/icons.svg.
	Icon  string
	roles []staff.Role
}

// AddNavigation shows entry to the section's roles. Entries appear in the order in which
// they were added, and a role's first entry is its start page.
func (s *Section) AddNavigation(entry NavigationEntry) {
	entry.roles = s.roles
	s.site.navigation = append(s.site.navigation, entry)
}

func (s *Site) listNavigation(role staff.Role) []NavigationEntry {
	return slices.DeleteFunc(slices.Clone(s.navigation), func(entry NavigationEntry) bool {
		return !slices.Contains(entry.roles, role)
	})
}

func (s *Site) redirectToFirstEntry(request *Request) error {
	entries := s.listNavigation(request.Member.Role)
	if len(entries) == 0 {
		return problem.ErrNotFound
	}
	return request.Redirect(entries[0].Path)
}

// findCurrentEntryPath returns the longest entry path that contains requestPath.
func findCurrentEntryPath(entries []NavigationEntry, requestPath string) string {
	currentPath := ""
	for _, entry := range entries {
		if strings.HasPrefix(requestPath+"/", entry.Path+"/") && len(entry.Path) > len(currentPath) {
			currentPath = entry.Path
		}
	}
	return currentPath
}
