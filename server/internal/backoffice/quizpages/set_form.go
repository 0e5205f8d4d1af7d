package quizpages

import (
	"math"
	"strconv"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/quiz"
)

type setPage struct {
	Form *web.Form
	// Stored has only its ID until the set is first saved.
	Stored    *quiz.Set
	Questions []questionView
	// OptionChoices are indexed like a question's options.
	OptionChoices []web.Choice
}

type questionView struct {
	Number int
	Fields quiz.QuestionFields
}

func renderSetForm(request *web.Request, stored *quiz.Set) error {
	page := setPage{Form: request.Form, Stored: stored}
	for index := range quiz.QuestionCount {
		page.Questions = append(page.Questions, questionView{Number: index + 1, Fields: quiz.GetQuestionFields(index)})
	}
	for index := range quiz.MaxOptionCount {
		value := strconv.Itoa(index)
		page.OptionChoices = append(page.OptionChoices, web.Choice{Value: value, Label: request.Translate("quiz.option." + value)})
	}
	return request.Render("set.html", page)
}

func fillForm(form *web.Form, set *quiz.Set) {
	form.Set("version", strconv.Itoa(set.Version))
	form.Set("title", set.Title)
	form.Set("description", set.Description)
	for index, question := range set.Questions {
		fields := quiz.GetQuestionFields(index)
		form.Set(fields.Text, question.Text)
		form.Set(fields.CorrectIndex, strconv.Itoa(question.CorrectIndex))
		form.Set(fields.Explanation, question.Explanation)
		for optionIndex, option := range question.Options {
			form.Set(fields.Options[optionIndex], option)
		}
	}
}

func readSet(form *web.Form, id uuid.UUID) *quiz.Set {
	set := &quiz.Set{
		ID:          id,
		Version:     form.RequireInt("version", 0, math.MaxInt32),
		Title:       form.GetText("title", quiz.MaxTitleLength),
		Description: form.GetText("description", quiz.MaxDescriptionLength),
		IsPublished: form.Get("intent") == "publish",
	}
	for index := range set.Questions {
		set.Questions[index] = readQuestion(form, quiz.GetQuestionFields(index))
	}
	return set
}

// readQuestion drops the empty options that follow the last filled one.
func readQuestion(form *web.Form, fields quiz.QuestionFields) quiz.Question {
	var options []string
	optionCount := quiz.MinOptionCount
	for index, name := range fields.Options {
		options = append(options, form.GetText(name, quiz.MaxOptionLength))
		if options[index] != "" {
			optionCount = max(optionCount, index+1)
		}
	}
	correctIndex, err := strconv.Atoi(form.Get(fields.CorrectIndex))
	if err != nil {
		correctIndex = -1
	}
	return quiz.Question{
		Text:         form.GetText(fields.Text, quiz.MaxQuestionLength),
		Options:      options[:optionCount],
		CorrectIndex: correctIndex,
		Explanation:  form.GetText(fields.Explanation, quiz.MaxExplanationLength),
	}
}
