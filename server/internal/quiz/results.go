package quiz

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
)

// BestResult is a user's best result in one set.
type BestResult struct {
	SetID       uuid.UUID `json:"setId"`
	SetTitle    string    `json:"setTitle"`
	Score       int       `json:"score"`
	DurationSec int       `json:"durationSec"`
	At          time.Time `json:"at"`
}

// SubmitAttempt scores attempt, and stores it if it is the user's best in its set. A repeat
// changes nothing. userID is uuid.Nil for a guest, of whom nothing is stored.
func (s *Service) SubmitAttempt(ctx context.Context, userID uuid.UUID, attempt openapi.QuizAttempt) (openapi.QuizResult, error) {
	set, err := s.getPublishedSet(ctx, attempt.SetID)
	if err != nil {
		return openapi.QuizResult{}, err
	}
	result, err := set.scoreAnswers(attempt.Answers)
	if err != nil {
		return openapi.QuizResult{}, err
	}
	result.At = s.clock.Now()
	if userID == uuid.Nil {
		return result, nil
	}
	if err := s.storeBestResult(ctx, userID, result); err != nil {
		return openapi.QuizResult{}, err
	}
	// The rank is read after the commit, which releases the rows of quiz_score_counts.
	err = s.pool.QueryRow(ctx, `
		SELECT (SELECT score FROM quiz_results WHERE user_id = $1 AND set_id = $2),
		       (SELECT `+rankSQL+` FROM quiz_totals t WHERE user_id = $1)`,
		userID, set.ID).Scan(&result.BestScore, &result.Rank)
	if err != nil {
		return openapi.QuizResult{}, fmt.Errorf("read quiz rank: %w", err)
	}
	return result, nil
}

// storeBestResult sends one batch, which PostgreSQL runs as one transaction. The user's lock
// makes parallel submissions sum each other's results.
func (s *Service) storeBestResult(ctx context.Context, userID uuid.UUID, result openapi.QuizResult) error {
	batch := &pgx.Batch{}
	accounts.QueueUserLock(batch, userID)
	batch.Queue(`
		INSERT INTO quiz_results AS stored (user_id, set_id, score, duration_sec, at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (user_id, set_id) DO UPDATE SET score = $3, duration_sec = $4, at = $5
		WHERE $3 > stored.score OR ($3 = stored.score AND $4 < stored.duration_sec)`,
		userID, result.SetID, result.Score, result.DurationSec, result.At)
	batch.Queue(`
		INSERT INTO quiz_totals AS stored (user_id, score, duration_sec)
		SELECT user_id, sum(score), sum(duration_sec) FROM quiz_results WHERE user_id = $1 GROUP BY user_id
		ON CONFLICT (user_id) DO UPDATE SET score = excluded.score, duration_sec = excluded.duration_sec
		WHERE (stored.score, stored.duration_sec) <> (excluded.score, excluded.duration_sec)`, userID)
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store result of quiz set %s: %w", result.SetID, err)
	}
	return nil
}

// ListBestResults returns the user's best result in each set, oldest first.
func (s *Service) ListBestResults(ctx context.Context, userID uuid.UUID) ([]BestResult, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT r.set_id, s.title AS set_title, r.score, r.duration_sec, r.at
		FROM quiz_results r JOIN quiz_sets s ON s.id = r.set_id WHERE r.user_id = $1 ORDER BY r.at, r.set_id`, userID)
	results, err := pgx.CollectRows(rows, pgx.RowToStructByName[BestResult])
	if err != nil {
		return nil, fmt.Errorf("list quiz results: %w", err)
	}
	return results, nil
}
