// Package quiz keeps the question sets, scores attempts and ranks the players.
package quiz

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/problem"
)

var (
	// ErrSetChanged refuses an answer to a question that has since been edited.
	ErrSetChanged = problem.New(http.StatusConflict, "quiz_set_changed")
	// ErrSetHasResults refuses the deletion of a set that counts towards a player's total.
	ErrSetHasResults = problem.New(http.StatusConflict, "quiz_set_has_results")
)

// Service holds the rules and the SQL of the quiz.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
