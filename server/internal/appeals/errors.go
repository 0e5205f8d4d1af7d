package appeals

import (
	"net/http"

	"otklik/server/internal/platform/problem"
)

// The refusals of an applicant's request.
var (
	ErrAppealClosed           = problem.New(http.StatusConflict, "appeal_closed")
	ErrAttachmentMissing      = problem.New(http.StatusUnprocessableEntity, "attachment_missing")
	ErrAttachmentLimitReached = problem.New(http.StatusUnprocessableEntity, "attachment_limit_reached")
	ErrMessageLimitReached    = problem.New(http.StatusUnprocessableEntity, "message_limit_reached")
	ErrOfficeUnavailable      = problem.New(http.StatusUnprocessableEntity, "office_unavailable")
	ErrTopicUnavailable       = problem.New(http.StatusUnprocessableEntity, "topic_unavailable")
	ErrConsentVersionUnknown  = problem.New(http.StatusUnprocessableEntity, "consent_version_unknown")
	ErrEscalationNotAllowed   = problem.New(http.StatusUnprocessableEntity, "escalation_not_allowed")
	ErrAppealQuotaExceeded    = problem.New(http.StatusTooManyRequests, "appeal_quota_exceeded")
	ErrUploadQuotaExceeded    = problem.New(http.StatusTooManyRequests, "upload_quota_exceeded")
)

// The refusals of an officer's action.
var (
	// ErrAppealChanged means that another officer or the applicant acted first.
	ErrAppealChanged        = problem.New(http.StatusConflict, "appeal_changed")
	ErrTransitionNotAllowed = problem.New(http.StatusConflict, "transition_not_allowed")
	ErrExtensionNotAllowed  = problem.New(http.StatusUnprocessableEntity, "extension_not_allowed")
	ErrAssigneeNotAllowed   = problem.New(http.StatusUnprocessableEntity, "assignee_not_allowed")
	ErrRedirectNotAllowed   = problem.New(http.StatusUnprocessableEntity, "redirect_not_allowed")
)
