package accounts

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))

// signToken names the session's row. The row decides expiry, so the token has no exp claim.
func (s *Service) signToken(sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenKey, nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
