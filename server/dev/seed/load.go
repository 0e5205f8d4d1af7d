package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/app"
	"otklik/server/internal/platform/clock/clocktest"
)

// Login is an account that the seed data creates.
type Login struct {
	Email       string
	Description string
}

type step struct {
	name string
	run  func(ctx context.Context, env environment) error
}

// environment is what a step works with.
type environment struct {
	Pool     *pgxpool.Pool
	Services app.Services
	// Now is the real time at which loading started.
	Now time.Time
	// Clock drives Services. Each step finds it at Now, and may set it to date records in the past.
	Clock *clocktest.Fake
}

// LoadSeedData runs the steps that have not yet run on deps.Pool's database.
func LoadSeedData(ctx context.Context, deps app.Dependencies) error {
	now := deps.Clock.Now()
	seedClock := clocktest.NewFake(now)
	deps.Clock = seedClock
	env := environment{Pool: deps.Pool, Services: app.NewServices(deps), Now: now, Clock: seedClock}

	if _, err := env.Pool.Exec(ctx, `CREATE TABLE IF NOT EXISTS dev_seed_steps (name text PRIMARY KEY)`); err != nil {
		return fmt.Errorf("create table dev_seed_steps: %w", err)
	}
	for _, step := range steps {
		if err := ctx.Err(); err != nil {
			return err
		}
		// A step is not one transaction, so Ctrl-C must not interrupt it.
		if err := runStep(context.WithoutCancel(ctx), env, step); err != nil {
			return fmt.Errorf("load seed data %q: %w", step.name, err)
		}
	}
	return nil
}

func runStep(ctx context.Context, env environment, step step) error {
	var hasRun bool
	err := env.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM dev_seed_steps WHERE name = $1)`, step.name).Scan(&hasRun)
	if err != nil || hasRun {
		return err
	}
	env.Clock.SetTime(env.Now)
	if err := step.run(ctx, env); err != nil {
		return err
	}
	_, err = env.Pool.Exec(ctx, `INSERT INTO dev_seed_steps (name) VALUES ($1)`, step.name)
	return err
}
