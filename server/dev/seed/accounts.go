package seed

import (
	"context"

	"github.com/google/uuid"
)

// UserEmail is the test login of the app.
const UserEmail = "citizen@example.org"

func seedAccounts(ctx context.Context, env environment) error {
	env.Clock.SetTime(env.Now.AddDate(-1, 0, 0))
	_, err := ensureUser(ctx, env, UserEmail)
	return err
}

// ensureUser returns the id of email's account, which it creates if it is missing.
func ensureUser(ctx context.Context, env environment, email string) (uuid.UUID, error) {
	session, err := env.Services.Accounts.CreateSession(ctx, email, nil)
	return session.User.ID, err
}
