package web

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-contrib/sessions"
	"github.com/gin-contrib/sessions/cookie"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/config"
	"otklik/server/internal/staff"
)

const (
	sessionCookieName = "otklik_staff"

	sessionIDKey  = "sessionId"
	flashKey      = "flash"
	errorFlashKey = "errorFlash"
)

// createSessionMiddleware returns the middleware of a signed, encrypted cookie that ends
// with the browser session. The staff_sessions row that it names decides its validity.
func createSessionMiddleware(secretKey config.SecretKey, usesHTTPS bool) gin.HandlerFunc {
	store := cookie.NewStore(secretKey.DeriveKey("staff cookie signature"), secretKey.DeriveKey("staff cookie encryption"))
	store.Options(sessions.Options{Path: HomePath, HttpOnly: true, Secure: usesHTTPS, SameSite: http.SameSiteLaxMode})
	return sessions.Sessions(sessionCookieName, store)
}

// StartSession signs in the member whose address is email, which the caller has verified.
func (r *Request) StartSession(email string) error {
	sessionID, err := r.section.site.staff.CreateSession(r.Context(), email)
	if err != nil {
		return err
	}
	r.getCookie().Set(sessionIDKey, sessionID.String())
	return r.loadMember()
}

// EndSession signs the member out.
func (r *Request) EndSession() error {
	sessionID := r.getSessionID()
	r.getCookie().Clear()
	return r.section.site.staff.DeleteSession(r.Context(), sessionID)
}

// loadMember sets Member and Location if the cookie names a valid session.
func (r *Request) loadMember() error {
	sessionID := r.getSessionID()
	if sessionID == uuid.Nil {
		return nil
	}
	member, err := r.section.site.staff.RefreshSession(r.Context(), sessionID)
	if errors.Is(err, staff.ErrSessionExpired) {
		return nil
	}
	if err != nil {
		return err
	}
	if member.TimeZone != "" {
		location, err := offices.LoadTimeZone(member.TimeZone)
		if err != nil {
			return err
		}
		r.Location = location
	}
	r.Member = member
	return nil
}

// getSessionID returns uuid.Nil if the cookie names no session.
func (r *Request) getSessionID() uuid.UUID {
	text, _ := r.getCookie().Get(sessionIDKey).(string)
	return parseOptionalID(text)
}

func (r *Request) getCookie() sessions.Session {
	return sessions.Default(r.Gin)
}

func (r *Request) saveCookie() error {
	if err := r.getCookie().Save(); err != nil {
		return fmt.Errorf("save staff cookie: %w", err)
	}
	return nil
}
