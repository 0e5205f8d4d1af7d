package access_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/paging"
	"otklik/server/internal/quiz/quiztest"
)

var quizRows = []row{
	{"GET /api/v1/quiz/sets", allowEveryone(200), nil},
	{"GET /api/v1/quiz/sets/:id", allowEveryone(200), omitBody(prepareQuizSet)},
	{"POST /api/v1/quiz/results", allowEveryone(200), prepareQuizAttempt},
	{"GET /api/v1/quiz/leaderboard", allowEveryone(200), nil},
	{"GET /admin/quiz", allowMembers(200, editor), nil},
	{"GET /admin/quiz/new", allowMembers(200, editor), nil},
	{"GET /admin/quiz/:id", allowMembers(200, editor), omitBody(prepareQuizSet)},
	{"POST /admin/quiz/:id", allowMembers(303, editor), prepareQuizSet},
	{"POST /admin/quiz/:id/delete", allowMembers(303, editor), prepareQuizSet},
	{"GET /admin/leaderboard", allowMembers(200, editor), nil},
	{"POST /admin/leaderboard/:playerNo/reset-name", allowMembers(303, editor), preparePlayer},
}

func prepareQuizSet(t *testing.T, f *fixture) request {
	return request{parameters: []any{quiztest.CreateSet(t, f.server).ID}, body: url.Values{"title": {"Жильё"}, "version": {"1"}}}
}

func prepareQuizAttempt(t *testing.T, f *fixture) request {
	return request{body: quiztest.NewAttempt(quiztest.CreateSet(t, f.server).ID, 7, 0)}
}

func preparePlayer(t *testing.T, f *fixture) request {
	quiztest.SubmitAttempt(t, f.owner, quiztest.NewAttempt(quiztest.CreateSet(t, f.server).ID, 7, 0))
	players, _, err := f.server.Services.Quiz.ListPlayers(t.Context(), paging.NewPage(nil, nil))
	require.NoError(t, err)
	return request{parameters: []any{players[0].PlayerNo}}
}
