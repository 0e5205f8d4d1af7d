package problem

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"os"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// The errors that features share.
var (
	ErrMalformedRequest     = New(http.StatusBadRequest, "malformed_request")
	ErrUnauthorized         = New(http.StatusUnauthorized, "unauthorized")
	ErrForbidden            = New(http.StatusForbidden, "forbidden")
	ErrNotFound             = New(http.StatusNotFound, "not_found")
	ErrMethodNotAllowed     = New(http.StatusMethodNotAllowed, "method_not_allowed")
	ErrRequestTimeout       = New(http.StatusRequestTimeout, "request_timeout")
	ErrIdempotencyConflict  = New(http.StatusConflict, "idempotency_conflict")
	ErrEditConflict         = New(http.StatusConflict, "edit_conflict")
	ErrBodyTooLarge         = New(http.StatusRequestEntityTooLarge, "body_too_large")
	ErrUnsupportedMediaType = New(http.StatusUnsupportedMediaType, "unsupported_media_type")
	ErrValidationFailed     = New(http.StatusUnprocessableEntity, "validation_failed")
	ErrRateLimited          = New(http.StatusTooManyRequests, "rate_limited")
	ErrInternal             = New(http.StatusInternalServerError, "internal_error")
	ErrUnavailable          = New(http.StatusServiceUnavailable, "service_unavailable")
)

// FromError returns the Error in err's chain. Without one, it returns ErrUnavailable
// for a timeout or an unreachable dependency, and otherwise ErrInternal.
func FromError(err error) *Error {
	if errors.Is(err, context.Canceled) {
		// The client disconnected, which is not a server error.
		return ErrRequestTimeout
	}
	if known, ok := errors.AsType[*Error](err); ok {
		return known
	}
	if isOutage(err) {
		return ErrUnavailable
	}
	return ErrInternal
}

// isOutage reports whether err is a timeout, or a connection that failed, was cut or was ended by PostgreSQL.
func isOutage(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	pgErr, isPgError := errors.AsType[*pgconn.PgError](err)
	return isNetworkError || isConnectError || (isPgError && pgerrcode.IsOperatorIntervention(pgErr.Code)) ||
		errors.Is(err, context.DeadlineExceeded) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// FromBodyError classifies a failure to read or parse a request body.
func FromBodyError(err error) *Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return ErrBodyTooLarge.WithDetail("body exceeds the limit of %d bytes", tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return ErrRequestTimeout
	}
	return ErrMalformedRequest
}
