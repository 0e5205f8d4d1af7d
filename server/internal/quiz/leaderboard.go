package quiz

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/audit"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
)

const (
	leaderboardSize = 50

	actionResetName audit.Action = "player.resetName"

	rankOrderSQL = `ORDER BY score DESC, duration_sec, player_no`
	// rankSQL is the position, in rankOrderSQL, of the row t of quiz_totals.
	rankSQL = `1 + (SELECT coalesce(sum(player_count), 0) FROM quiz_score_counts WHERE score > t.score)
		+ (SELECT count(*) FROM quiz_totals WHERE score = t.score AND (duration_sec, player_no) < (t.duration_sec, t.player_no))`
)

// Player is a row of the leaderboard, as an editor sees it.
type Player struct {
	PlayerNo    int64
	Rank        int
	DisplayName string
	Score       int
}

// getLeaderboard returns the top players and the user's own entry. One statement reads both,
// so they agree. userID is uuid.Nil for a guest.
func (s *Service) getLeaderboard(ctx context.Context, userID uuid.UUID) (openapi.Leaderboard, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH entries AS (
			(SELECT *, row_number() OVER (`+rankOrderSQL+`) AS rank FROM quiz_totals `+rankOrderSQL+`
			 LIMIT `+strconv.Itoa(leaderboardSize)+`)
			UNION
			SELECT *, `+rankSQL+` FROM quiz_totals t WHERE user_id = $1
		)
		SELECT rank, display_name, score, duration_sec, user_id = $1 AS is_current_user
		FROM entries JOIN users ON users.id = user_id ORDER BY rank`, userID)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByName[openapi.LeaderboardEntry])
	if err != nil {
		return openapi.Leaderboard{}, fmt.Errorf("read leaderboard: %w", err)
	}
	leaderboard := openapi.Leaderboard{Items: entries[:min(len(entries), leaderboardSize)]}
	for _, entry := range entries {
		if entry.IsCurrentUser {
			leaderboard.Me = &entry
		}
	}
	return leaderboard, nil
}

// ListPlayers returns a page of all players, by rank.
func (s *Service) ListPlayers(ctx context.Context, page paging.Page) (players []Player, hasMore bool, err error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT player_no, $2 + row_number() OVER (`+rankOrderSQL+`) AS rank, display_name, score
		FROM (SELECT * FROM quiz_totals `+rankOrderSQL+` LIMIT $1 OFFSET $2) t
		JOIN users ON users.id = user_id ORDER BY rank`, page.Limit(), page.Offset())
	players, err = pgx.CollectRows(rows, pgx.RowToStructByName[Player])
	if err != nil {
		return nil, false, fmt.Errorf("list players: %w", err)
	}
	players, hasMore = paging.TrimRows(players, page)
	return players, hasMore, nil
}

// ResetDisplayName gives the player a generated display name, and returns it.
func (s *Service) ResetDisplayName(ctx context.Context, staffID uuid.UUID, playerNo int64) (displayName string, err error) {
	err = database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `SELECT user_id FROM quiz_totals WHERE player_no = $1`, playerNo).Scan(&userID)
		if errors.Is(err, pgx.ErrNoRows) {
			err = problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("read player %d: %w", playerNo, err)
		}
		if displayName, err = accounts.ResetDisplayName(ctx, tx, userID); err != nil {
			return err
		}
		target := strconv.FormatInt(playerNo, 10)
		return audit.Record(ctx, tx, audit.Entry{
			At: s.clock.Now(), StaffID: staffID, Action: actionResetName, TargetID: target, TargetLabel: target,
		})
	})
	return displayName, err
}
