package appeals

import "slices"

// Status is the stage that an appeal has reached.
type Status string

// The first three statuses are open; the others are closed.
const (
	StatusSubmitted  Status = "submitted"
	StatusRegistered Status = "registered"
	StatusInReview   Status = "inReview"
	StatusAnswered   Status = "answered"
	StatusRedirected Status = "redirected"
	StatusRejected   Status = "rejected"
	StatusWithdrawn  Status = "withdrawn"
)

var (
	openStatuses = []Status{StatusSubmitted, StatusRegistered, StatusInReview}
	// replyStatuses are reached with a text from an officer.
	replyStatuses = []Status{StatusAnswered, StatusRedirected, StatusRejected}
)

// Statuses lists every valid Status.
var Statuses = slices.Concat(openStatuses, replyStatuses, []Status{StatusWithdrawn})

// IsOpen reports whether the appeal still waits for a reply.
func (s Status) IsOpen() bool {
	return slices.Contains(openStatuses, s)
}

// Action is a change that an officer, or for ActionWithdraw the applicant, makes to an appeal.
type Action string

// The audit action of an officer's change is "appeal." followed by the value.
const (
	ActionRegister Action = "register"
	ActionReview   Action = "review"
	ActionReassign Action = "reassign"
	ActionExtend   Action = "extend"
	ActionAnswer   Action = "answer"
	ActionReject   Action = "reject"
	ActionRedirect Action = "redirect"
	ActionRetract  Action = "retract"
	ActionWithdraw Action = "withdraw"
)

// transitions gives the status after each allowed action. Any other pair is refused.
var transitions = map[Status]map[Action]Status{
	StatusSubmitted: {
		ActionRegister: StatusRegistered,
		ActionWithdraw: StatusWithdrawn,
	},
	StatusRegistered: {
		ActionReview:   StatusInReview,
		ActionExtend:   StatusRegistered,
		ActionWithdraw: StatusWithdrawn,
	},
	StatusInReview: {
		ActionReassign: StatusInReview,
		ActionExtend:   StatusInReview,
		ActionAnswer:   StatusAnswered,
		ActionReject:   StatusRejected,
		ActionRedirect: StatusRedirected,
		ActionWithdraw: StatusWithdrawn,
	},
	StatusAnswered: {ActionRetract: StatusInReview},
	StatusRejected: {ActionRetract: StatusInReview},
}
