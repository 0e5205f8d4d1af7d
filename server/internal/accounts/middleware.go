package accounts

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"otklik/server/internal/platform/httpx"
	"otklik/server/internal/platform/problem"
)

// sessionKey is a Gin key, which is a string so that gin.Context.Value finds it.
const sessionKey = "accounts.session"

// RequireSession is middleware that refuses a request without a valid bearer token.
func (s *Service) RequireSession(c *gin.Context) {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		httpx.WriteProblem(c, problem.ErrUnauthorized)
		return
	}
	current, err := s.authenticateToken(c.Request.Context(), token)
	if err != nil {
		httpx.WriteProblem(c, err)
		return
	}
	c.Set(sessionKey, current)
}

// AllowSession is middleware that admits a guest, and refuses a token that is no longer valid.
func (s *Service) AllowSession(c *gin.Context) {
	if c.GetHeader("Authorization") != "" {
		s.RequireSession(c)
	}
}

// GetUserID returns the signed-in user of an operation that requires a token.
func GetUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).userID
}

// FindUserID returns the signed-in user of an operation whose token is optional.
func FindUserID(ctx context.Context) (userID uuid.UUID, isSignedIn bool) {
	current, isSignedIn := ctx.Value(sessionKey).(session)
	return current.userID, isSignedIn
}

// GetSessionID returns the session of an operation that requires a token.
func GetSessionID(ctx context.Context) uuid.UUID {
	return getSession(ctx).id
}

func getSession(ctx context.Context) session {
	current, ok := ctx.Value(sessionKey).(session)
	if !ok {
		panic("accounts: the operation does not require a token")
	}
	return current
}
