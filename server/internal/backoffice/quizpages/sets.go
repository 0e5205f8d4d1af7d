package quizpages

import (
	"errors"
	"strconv"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/quiz"
)

type setsPage struct {
	Sets  []*quiz.Set
	Pager web.Pager
}

func (p *pages) showSets(request *web.Request) error {
	sets, hasMore, err := p.quiz.ListSets(request.Context(), request.GetPage())
	if err != nil {
		return err
	}
	return request.Render("sets.html", setsPage{Sets: sets, Pager: request.NewPager(hasMore)})
}

// showNewSet chooses the id, so that a form that is sent twice creates one set.
func showNewSet(request *web.Request) error {
	request.Form.Set("version", "0")
	return renderSetForm(request, &quiz.Set{ID: uuid.New()})
}

func (p *pages) showSet(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	stored, err := p.quiz.GetSet(request.Context(), id)
	if err != nil {
		return err
	}
	fillForm(request.Form, stored)
	return renderSetForm(request, stored)
}

func (p *pages) saveSet(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	set := readSet(request.Form, id)
	if request.Form.HasErrors() {
		return p.showRefusedSet(request, id, nil)
	}
	err = p.quiz.SaveSet(request.Context(), request.Member.ID, set)
	switch {
	case request.Form.AddProblem(err):
		return p.showRefusedSet(request, id, err)
	case err != nil:
		return err
	case set.IsPublished:
		return request.RedirectWithFlash(setsPath, "content.saved.published")
	default:
		return request.RedirectWithFlash(getSetPath(id), "content.saved.draft")
	}
}

// showRefusedSet shows what was typed. After a conflict, the next save replaces the other change.
func (p *pages) showRefusedSet(request *web.Request, id uuid.UUID, refusal error) error {
	stored, err := p.quiz.GetSet(request.Context(), id)
	if errors.Is(err, problem.ErrNotFound) {
		return renderSetForm(request, &quiz.Set{ID: id})
	}
	if err != nil {
		return err
	}
	if errors.Is(refusal, problem.ErrEditConflict) {
		request.Form.Set("version", strconv.Itoa(stored.Version))
	}
	return renderSetForm(request, stored)
}

func (p *pages) deleteSet(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	err = p.quiz.DeleteSet(request.Context(), request.Member.ID, id)
	if errors.Is(err, quiz.ErrSetHasResults) {
		return request.RedirectWithError(getSetPath(id), "quiz.hasResults")
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(setsPath, "quiz.deleted")
}

func getSetPath(id uuid.UUID) string {
	return setsPath + "/" + id.String()
}
