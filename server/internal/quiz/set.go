package quiz

import (
	"fmt"

	"github.com/google/uuid"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// The shape of a set.
const (
	QuestionCount  = 10
	MinOptionCount = 2
	MaxOptionCount = 4
)

// Limits in code points. A question and its options must be readable within questionDurationSec.
const (
	MaxTitleLength       = 100
	MaxDescriptionLength = 300
	MaxQuestionLength    = 300
	MaxOptionLength      = 120
	MaxExplanationLength = 1000
)

// Set is a list of questions. Those of an unpublished set can be incomplete.
type Set struct {
	ID uuid.UUID
	// Version is the stored version that a change is based on, and 0 for a new set.
	Version     int
	Title       string
	Description string
	Questions   [QuestionCount]Question
	IsPublished bool
}

// Question is a multiple-choice question with its answer.
type Question struct {
	Text    string   `json:"text"`
	Options []string `json:"options"`
	// CorrectIndex is negative until the editor has chosen an option.
	CorrectIndex int    `json:"correctIndex"`
	Explanation  string `json:"explanation"`
}

// QuestionFields are the names under which SaveSet reports the errors of one question.
type QuestionFields struct {
	Text         string
	Options      [MaxOptionCount]string
	CorrectIndex string
	Explanation  string
}

// GetQuestionFields returns the field names of the question at index.
func GetQuestionFields(index int) QuestionFields {
	prefix := fmt.Sprintf("question-%d-", index)
	fields := QuestionFields{Text: prefix + "text", CorrectIndex: prefix + "correctIndex", Explanation: prefix + "explanation"}
	for optionIndex := range fields.Options {
		fields.Options[optionIndex] = fmt.Sprintf("%soption-%d", prefix, optionIndex)
	}
	return fields
}

// deriveQuestionID hashes what a player sees of the question at index. An edit of that
// changes the id, so an answer is never scored against options that the player did not see.
func (s *Set) deriveQuestionID(index int) uuid.UUID {
	question := s.Questions[index]
	return uuid.NewSHA1(s.ID, fmt.Appendf(nil, "%d %+q %+q", index, question.Text, question.Options))
}

func (s *Set) validateFields() error {
	var validator text.Validator
	validator.CheckText("title", s.Title, 1, MaxTitleLength)
	validator.CheckText("description", s.Description, 0, MaxDescriptionLength)
	for index, question := range s.Questions {
		question.validateFields(&validator, GetQuestionFields(index), s.IsPublished)
	}
	return validator.Err()
}

func (q Question) validateFields(validator *text.Validator, fields QuestionFields, isPublished bool) {
	if len(q.Options) < MinOptionCount || len(q.Options) > MaxOptionCount {
		validator.AddError(fields.Options[0], problem.FieldOutOfRange)
		return
	}
	minLength := 0
	if isPublished {
		minLength = 1
	}
	validator.CheckText(fields.Text, q.Text, minLength, MaxQuestionLength)
	validator.CheckText(fields.Explanation, q.Explanation, minLength, MaxExplanationLength)
	for index, option := range q.Options {
		validator.CheckText(fields.Options[index], option, minLength, MaxOptionLength)
	}
	if isPublished && (q.CorrectIndex < 0 || q.CorrectIndex >= len(q.Options)) {
		validator.AddError(fields.CorrectIndex, "option_required")
	}
}
