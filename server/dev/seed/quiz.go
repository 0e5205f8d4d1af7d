package seed

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
	"otklik/server/internal/quiz"
)

const playerCount = 64

// playerNames are the display names of the first players. The others keep their generated ones.
var playerNames = []string{
	"Знаток кодексов", "Мария К.", "Студент юрфака", "Северянин", "Алексей из Твери", "Буква закона", "Ольга Викторовна", "Тимур",
	"Внимательный покупатель", "Дарья", "Кадровик со стажем", "Айгуль", "Сосед сверху", "Фемида", "Николай П.", "Читаю мелкий шрифт",
}

func seedQuiz(ctx context.Context, env environment) error {
	sets, err := readContentRecords[*quiz.Set]("quiz.json")
	if err != nil {
		return err
	}
	for index, set := range sets {
		set.ID = uuid.New()
		env.Clock.SetTime(env.Now.AddDate(0, 0, index-len(sets)))
		if err := env.Services.Quiz.SaveSet(ctx, uuid.Nil, set); err != nil {
			return err
		}
	}
	random := rand.New(rand.NewPCG(1, 2))
	for index := range playerCount {
		userID, err := playSets(ctx, env, random, fmt.Sprintf("player%d@example.org", index+1), sets[:2+random.IntN(len(sets)-1)])
		if err == nil && index < len(playerNames) {
			_, err = env.Pool.Exec(ctx, `UPDATE users SET display_name = $2 WHERE id = $1`, userID, playerNames[index])
		}
		if err != nil {
			return err
		}
	}
	// One set leaves the test login below the top 50.
	_, err = playSets(ctx, env, random, UserEmail, sets[len(sets)-1:])
	return err
}

// playSets submits mostly right answers to each of sets as email's account, and returns its id.
func playSets(ctx context.Context, env environment, random *rand.Rand, email string, sets []*quiz.Set) (uuid.UUID, error) {
	userID, err := ensureUser(ctx, env, email)
	if err != nil {
		return uuid.Nil, err
	}
	for _, set := range sets {
		attempt := openapi.QuizAttempt{SetID: set.ID}
		for _, question := range set.Questions {
			selectedIndex := question.CorrectIndex
			if random.IntN(3) == 0 {
				selectedIndex = random.IntN(len(question.Options))
			}
			attempt.Answers = append(attempt.Answers, openapi.QuizAnswer{SelectedIndex: &selectedIndex, RemainingSec: 5 + random.IntN(22)})
		}
		if _, err := env.Services.Quiz.SubmitAttempt(ctx, userID, attempt); err != nil {
			return uuid.Nil, err
		}
	}
	return userID, nil
}
