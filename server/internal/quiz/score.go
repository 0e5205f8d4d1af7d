package quiz

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
)

const (
	questionDurationSec    = 30
	pointsPerCorrectAnswer = 10
	secondsPerBonusPoint   = 3
)

// scoreAnswers returns the result without its rank and time. The contract has already
// checked the number of answers and the range of their values.
func (s *Set) scoreAnswers(answers []openapi.QuizAnswer) (openapi.QuizResult, error) {
	var questionIDs [QuestionCount]uuid.UUID
	for index := range questionIDs {
		questionIDs[index] = s.deriveQuestionID(index)
	}
	var isAnswered [QuestionCount]bool
	result := openapi.QuizResult{SetID: s.ID}
	for answerIndex, answer := range answers {
		index := answerIndex
		if answer.QuestionID != nil {
			index = slices.Index(questionIDs[:], *answer.QuestionID)
		}
		switch {
		case index < 0:
			return result, ErrSetChanged
		case isAnswered[index]:
			return result, problem.NewFieldError(fmt.Sprintf("answers.%d.questionId", answerIndex), problem.FieldInvalid)
		case answer.SelectedIndex != nil && *answer.SelectedIndex >= len(s.Questions[index].Options):
			return result, problem.NewFieldError(fmt.Sprintf("answers.%d.selectedIndex", answerIndex), problem.FieldOutOfRange)
		}
		isAnswered[index] = true
		addAnswer(&result, questionIDs[index], s.Questions[index], answer)
	}
	result.Score = result.CorrectCount*pointsPerCorrectAnswer + result.TimeBonus
	return result, nil
}

func addAnswer(result *openapi.QuizResult, questionID uuid.UUID, question Question, answer openapi.QuizAnswer) {
	isCorrect := answer.SelectedIndex != nil && *answer.SelectedIndex == question.CorrectIndex
	if isCorrect {
		result.CorrectCount++
		result.TimeBonus += answer.RemainingSec / secondsPerBonusPoint
	}
	result.DurationSec += questionDurationSec - answer.RemainingSec
	result.Review = append(result.Review, openapi.QuizReviewItem{
		QuestionID: questionID, CorrectIndex: question.CorrectIndex, IsCorrect: isCorrect, Explanation: question.Explanation,
	})
}
