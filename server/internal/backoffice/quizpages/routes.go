// Package quizpages lets an editor write quiz sets and reset the display names on the leaderboard.
package quizpages

import (
	"embed"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/quiz"
	"otklik/server/internal/staff"
)

const (
	setsPath        = "/admin/quiz"
	leaderboardPath = "/admin/leaderboard"
)

//go:embed all:templates messages
var files embed.FS

type pages struct {
	quiz *quiz.Service
}

// Register adds the pages to site.
func Register(site *web.Site, quizService *quiz.Service) {
	p := &pages{quiz: quizService}
	section := site.AddSection(files, staff.RoleEditor)
	section.AddNavigation(web.NavigationEntry{Path: setsPath, Label: "quiz.title", Icon: "quiz"})
	section.GET(setsPath, p.showSets)
	section.GET(setsPath+"/new", showNewSet)
	section.GET(setsPath+"/:id", p.showSet)
	section.POST(setsPath+"/:id", p.saveSet)
	section.POST(setsPath+"/:id/delete", p.deleteSet)

	section.AddNavigation(web.NavigationEntry{Path: leaderboardPath, Label: "leaderboard.title", Icon: "people"})
	section.GET(leaderboardPath, p.showLeaderboard)
	section.POST(leaderboardPath+"/:playerNo/reset-name", p.resetDisplayName)
}
