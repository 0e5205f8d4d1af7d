package access_test

import (
	"net/http"
	"slices"
)

type caller string

// The records that a row prepares belong to owner, and to the office of officer.
const (
	guest        caller = "guest"
	owner        caller = "owner"
	otherUser    caller = "another citizen"
	officer      caller = "officer"
	otherOfficer caller = "officer of another office"
	editor       caller = "editor"
	admin        caller = "admin"
)

var (
	users   = []caller{owner, otherUser}
	members = []caller{officer, otherOfficer, editor, admin}
	callers = slices.Concat([]caller{guest}, users, members)
)

// policy returns the status that a caller must get. A redirect to the sign-in page counts as 401.
type policy func(caller) int

// withStatus returns p with another status for the callers in exceptions.
func (p policy) withStatus(status int, exceptions ...caller) policy {
	return func(caller caller) int {
		if slices.Contains(exceptions, caller) {
			return status
		}
		return p(caller)
	}
}

func allowEveryone(status int) policy {
	return func(caller) int { return status }
}

func allowUsers(status int) policy {
	return allowEveryone(http.StatusUnauthorized).withStatus(status, users...)
}

func allowOwner(status int) policy {
	return allowUsers(http.StatusNotFound).withStatus(status, owner)
}

func allowMembers(status int, allowed ...caller) policy {
	return allowEveryone(http.StatusUnauthorized).withStatus(http.StatusForbidden, members...).withStatus(status, allowed...)
}

// allowOwnOfficer is for a record of one office.
func allowOwnOfficer(status int) policy {
	return allowMembers(status, officer).withStatus(http.StatusNotFound, otherOfficer)
}
