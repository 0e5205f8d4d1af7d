package contentpages

import (
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
)

const categoriesPath = "/admin/categories"

type categoryPages struct {
	service *content.Service
}

type collectionView struct {
	Collection content.Collection
	Nodes      []content.CategoryNode
}

type categoryFormView struct {
	Form *web.Form
	// StoredID is empty while the category is new.
	StoredID      string
	ParentChoices []web.Choice
}

func (p categoryPages) registerRoutes(section *web.Section) {
	section.AddNavigation(web.NavigationEntry{Path: categoriesPath, Label: "content.category.list", Icon: "folder"})
	section.GET(categoriesPath, p.showList)
	section.GET(categoriesPath+"/new", p.showNewForm)
	section.POST(categoriesPath+"/new", p.submitForm)
	section.GET(categoriesPath+"/:id", p.showEditForm)
	section.POST(categoriesPath+"/:id", p.submitForm)
	section.POST(categoriesPath+"/:id/delete", p.deleteCategory)
}

func (p categoryPages) showList(request *web.Request) error {
	nodes, err := p.service.ListCategories(request.Context())
	if err != nil {
		return err
	}
	var views []collectionView
	for _, collection := range content.Collections {
		isInOtherCollection := func(node content.CategoryNode) bool { return node.Collection != collection }
		views = append(views, collectionView{Collection: collection, Nodes: slices.DeleteFunc(slices.Clone(nodes), isInOtherCollection)})
	}
	return request.Render("categories.html", views)
}

func (p categoryPages) showNewForm(request *web.Request) error {
	category := content.Category{ID: uuid.New(), Collection: readCollection(request.Form)}
	request.Form.Set("newId", category.ID.String())
	return p.renderForm(request, category)
}

func (p categoryPages) showEditForm(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	category, err := p.service.GetCategory(request.Context(), id)
	if err != nil {
		return err
	}
	request.Form.Set("title", category.Title)
	if category.ParentID != nil {
		request.Form.Set("parentId", category.ParentID.String())
	}
	return p.renderForm(request, category)
}

func (p categoryPages) submitForm(request *web.Request) error {
	id, err := getSubmittedID(request)
	if err != nil {
		return err
	}
	form := request.Form
	category := content.Category{
		ID: id, Collection: readCollection(form), Title: form.RequireText("title", content.MaxCategoryTitleLength),
	}
	if form.Get("parentId") != "" {
		category.ParentID = new(form.GetID("parentId"))
	}
	if form.HasErrors() {
		return p.renderForm(request, category)
	}
	err = p.service.SaveCategory(request.Context(), request.Member.ID, category)
	if form.AddProblem(err) {
		return p.renderForm(request, category)
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(categoriesPath, "common.saved")
}

func (p categoryPages) deleteCategory(request *web.Request) error {
	id, err := request.GetPathID("id")
	if err != nil {
		return err
	}
	err = p.service.DeleteCategory(request.Context(), request.Member.ID, id)
	if errors.Is(err, content.ErrCategoryNotEmpty) {
		return request.RedirectWithError(categoriesPath+"/"+id.String(), "problem.category_not_empty")
	}
	if err != nil {
		return err
	}
	return request.RedirectWithFlash(categoriesPath, "content.category.deleted")
}

func (p categoryPages) renderForm(request *web.Request, category content.Category) error {
	nodes, err := p.service.ListCategories(request.Context())
	if err != nil {
		return err
	}
	parents := slices.DeleteFunc(nodes, func(node content.CategoryNode) bool { return !node.CanContain(category) })
	request.Form.Set("collection", string(category.Collection))
	return request.Render("category.html", categoryFormView{
		Form: request.Form, StoredID: request.Gin.Param("id"), ParentChoices: buildCategoryChoices(request, parents),
	})
}

func readCollection(form *web.Form) content.Collection {
	if form.Get("collection") == string(content.CollectionSamples) {
		return content.CollectionSamples
	}
	return content.CollectionLibrary
}

// buildCategoryChoices labels each category with its full path, such as "Library › Guides › Housing".
func buildCategoryChoices(request *web.Request, nodes []content.CategoryNode) []web.Choice {
	choices := make([]web.Choice, len(nodes))
	for index, node := range nodes {
		titles := []string{request.Translate("content.collection." + string(node.Collection))}
		for _, category := range node.Path {
			titles = append(titles, category.Title)
		}
		choices[index] = web.Choice{Value: node.ID.String(), Label: strings.Join(titles, " › ")}
	}
	return choices
}
