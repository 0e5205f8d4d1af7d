// Package quiztest creates quiz sets and results for tests.
package quiztest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/quiz"
)

// CorrectIndex is the right option of each question that CreateSet writes.
const CorrectIndex = 1

// CreateSet stores a published set, after applying changes to it.
func CreateSet(t testing.TB, server *apitest.Server, changes ...func(*quiz.Set)) *quiz.Set {
	t.Helper()
	set := &quiz.Set{ID: uuid.New(), Title: "Трудовые права", Description: "Зарплата и отпуск", IsPublished: true}
	for index := range set.Questions {
		set.Questions[index] = quiz.Question{
			Text:         fmt.Sprintf("Вопрос %d", index+1),
			Options:      []string{"Нет", "Да", "Иногда"},
			CorrectIndex: CorrectIndex,
			Explanation:  fmt.Sprintf("Пояснение %d", index+1),
		}
	}
	for _, change := range changes {
		change(set)
	}
	SaveSet(t, server, set)
	return set
}

// SaveSet stores set and advances its Version.
func SaveSet(t testing.TB, server *apitest.Server, set *quiz.Set) {
	t.Helper()
	require.NoError(t, server.Services.Quiz.SaveSet(t.Context(), uuid.Nil, set))
	set.Version++
}

// NewAttempt answers the first correctCount questions rightly and the others wrongly.
func NewAttempt(setID uuid.UUID, correctCount, remainingSec int) openapi.QuizAttempt {
	attempt := openapi.QuizAttempt{SetID: setID}
	for index := range quiz.QuestionCount {
		selectedIndex := 0
		if index < correctCount {
			selectedIndex = CorrectIndex
		}
		attempt.Answers = append(attempt.Answers, openapi.QuizAnswer{SelectedIndex: &selectedIndex, RemainingSec: remainingSec})
	}
	return attempt
}

// SubmitAttempt requires attempt to be accepted, and returns its result.
func SubmitAttempt(t testing.TB, client *apitest.Client, attempt openapi.QuizAttempt) openapi.QuizResult {
	t.Helper()
	return apitest.DecodeJSON[openapi.QuizResult](t, client.Post(t, "/quiz/results", attempt), http.StatusOK)
}

// GetLeaderboard returns the leaderboard as client sees it.
func GetLeaderboard(t testing.TB, client *apitest.Client) openapi.Leaderboard {
	t.Helper()
	return apitest.DecodeJSON[openapi.Leaderboard](t, client.Get(t, "/quiz/leaderboard"), http.StatusOK)
}
