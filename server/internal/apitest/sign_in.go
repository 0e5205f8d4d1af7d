package apitest

import (
	"cmp"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/text"
)

var codePattern = regexp.MustCompile(`^[0-9]{6}\b`)

// SignInUser signs in a new user.
func (s *Server) SignInUser(t testing.TB) *Client {
	t.Helper()
	return s.SignInWithEmail(t, uuid.NewString()+"@example.org")
}

// SignInWithEmail starts a session through the API and SMTP. It leaves the mailbox empty.
func (s *Server) SignInWithEmail(t testing.TB, email string) *Client {
	t.Helper()
	guest := s.NewGuestClient()
	RequireStatus(t, guest.Post(t, "/auth/code", openapi.SignInCodeRequest{Email: email}), http.StatusAccepted)
	response := guest.Post(t, "/auth/verify", openapi.SignInVerification{Email: email, Code: s.TakeSignInCode(t, email)})
	session := DecodeJSON[openapi.Session](t, response, http.StatusOK)
	return &Client{Token: session.Token, User: session.User, server: s}
}

// TakeSignInCode returns the newest code that was mailed to email, and empties that mailbox.
func (s *Server) TakeSignInCode(t testing.TB, email string) string {
	t.Helper()
	recipient, err := text.NormalizeEmail(email)
	require.NoError(t, err)
	var code string
	for _, message := range s.SMTP.ListMessages(recipient) {
		code = cmp.Or(codePattern.FindString(message.Subject), code)
	}
	require.NotEmpty(t, code, "no sign-in code was mailed to %s", recipient)
	s.SMTP.DeleteMessages(recipient)
	return code
}
