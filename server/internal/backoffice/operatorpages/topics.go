package operatorpages

import (
	"strconv"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/operator"
	"otklik/server/internal/platform/problem"
)

// defaultTopicPosition puts a new topic before "other".
const defaultTopicPosition = 50

type topicPage struct {
	Form  *web.Form
	IsNew bool
}

func (p *pages) showTopics(request *web.Request) error {
	topics, err := p.operator.ListTopics(request.Context())
	if err != nil {
		return err
	}
	return request.Render("topics.html", topics)
}

func showNewTopicForm(request *web.Request) error {
	fillTopicForm(request.Form, operator.Topic{Position: defaultTopicPosition, IsActive: true})
	return request.Render("topic.html", topicPage{Form: request.Form, IsNew: true})
}

func (p *pages) showTopicForm(request *web.Request) error {
	topic, err := p.getTopic(request)
	if err != nil {
		return err
	}
	fillTopicForm(request.Form, topic)
	return request.Render("topic.html", topicPage{Form: request.Form})
}

func (p *pages) createTopic(request *web.Request) error {
	return p.saveTopic(request, uuid.NewString(), topicPage{Form: request.Form, IsNew: true})
}

func (p *pages) updateTopic(request *web.Request) error {
	topic, err := p.getTopic(request)
	if err != nil {
		return err
	}
	return p.saveTopic(request, topic.ID, topicPage{Form: request.Form})
}

func (p *pages) saveTopic(request *web.Request, id string, page topicPage) error {
	form := request.Form
	position, err := strconv.Atoi(form.Get("position"))
	if err != nil {
		form.AddError("position", "fieldError.invalid")
		return request.Render("topic.html", page)
	}
	err = p.operator.SaveTopic(request.Context(), request.Member.ID, operator.Topic{
		ID: id, Title: readLocalizedText(form, "title"), Position: position, IsActive: form.IsChecked("isActive"),
	})
	if form.AddFieldProblem("isActive", err) {
		return request.Render("topic.html", page)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(topicsPath, "common.saved")
}

func (p *pages) getTopic(request *web.Request) (operator.Topic, error) {
	topics, err := p.operator.ListTopics(request.Context())
	if err != nil {
		return operator.Topic{}, err
	}
	for _, topic := range topics {
		if topic.ID == request.Gin.Param("id") {
			return topic, nil
		}
	}
	return operator.Topic{}, problem.ErrNotFound
}

func fillTopicForm(form *web.Form, topic operator.Topic) {
	fillLocalizedText(form, "title", topic.Title)
	form.Set("position", strconv.Itoa(topic.Position))
	form.SetChecked("isActive", topic.IsActive)
}
