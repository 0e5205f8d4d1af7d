package quizpages

import (
	"fmt"
	"strconv"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/quiz"
)

type leaderboardPage struct {
	Players []quiz.Player
	Pager   web.Pager
}

func (p *pages) showLeaderboard(request *web.Request) error {
	players, hasMore, err := p.quiz.ListPlayers(request.Context(), request.GetPage())
	if err != nil {
		return err
	}
	return request.Render("leaderboard.html", leaderboardPage{Players: players, Pager: request.NewPager(hasMore)})
}

func (p *pages) resetDisplayName(request *web.Request) error {
	playerNo, err := strconv.ParseInt(request.Gin.Param("playerNo"), 10, 64)
	if err != nil {
		return problem.ErrNotFound
	}
	displayName, err := p.quiz.ResetDisplayName(request.Context(), request.Member.ID, playerNo)
	if err != nil {
		return err
	}
	pagePath := fmt.Sprintf("%s?page=%d", leaderboardPath, request.GetPage().Number)
	return request.RedirectWithFlash(pagePath, "leaderboard.nameReset", "Name", displayName)
}
