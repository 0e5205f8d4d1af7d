package content

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/text"
)

// Collection is one of the two document trees.
type Collection string

// The library holds reference material, and the samples hold forms to fill in.
const (
	CollectionLibrary Collection = "library"
	CollectionSamples Collection = "samples"
)

// Collections lists every valid Collection.
var Collections = []Collection{CollectionLibrary, CollectionSamples}

// Category is a node of a collection's tree.
type Category struct {
	ID         uuid.UUID
	Collection Collection
	// ParentID is nil at the top level.
	ParentID *uuid.UUID
	Title    string
}

// CategoryNode is a category with its position in the tree.
type CategoryNode struct {
	Category
	// Path runs from the top level down to the category itself.
	Path []Category
}

// CanContain reports whether the node may be child's parent: it is in the same
// collection, and is neither child nor one of its descendants.
func (n CategoryNode) CanContain(child Category) bool {
	isChild := func(category Category) bool { return category.ID == child.ID }
	return n.Collection == child.Collection && !slices.ContainsFunc(n.Path, isChild)
}

// getParentKey returns a comparable form of ParentID: uuid.Nil at the top level.
func (c Category) getParentKey() uuid.UUID {
	return optional.GetOrZero(c.ParentID)
}

const selectCategoriesSQL = `SELECT id, collection, parent_id, title FROM document_categories `

// GetCategory returns one category, or problem.ErrNotFound.
func (s *Service) GetCategory(ctx context.Context, id uuid.UUID) (Category, error) {
	return database.FindRow[Category](ctx, s.pool, selectCategoriesSQL+`WHERE id = $1`, id)
}

// ListCategories returns both trees depth first, with siblings ordered by title.
func (s *Service) ListCategories(ctx context.Context) ([]CategoryNode, error) {
	return listCategories(ctx, s.pool)
}

func listCategories(ctx context.Context, db database.Querier) ([]CategoryNode, error) {
	categories, err := queryRows[Category](ctx, db, selectCategoriesSQL, nil)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(categories, func(a, b Category) int {
		return cmp.Or(
			cmp.Compare(a.Collection, b.Collection),
			cmp.Compare(text.FoldForSearch(a.Title), text.FoldForSearch(b.Title)))
	})
	childrenByParent := map[uuid.UUID][]Category{}
	for _, category := range categories {
		childrenByParent[category.getParentKey()] = append(childrenByParent[category.getParentKey()], category)
	}
	return appendDescendants(nil, CategoryNode{}, childrenByParent), nil
}

func appendDescendants(nodes []CategoryNode, parent CategoryNode, childrenByParent map[uuid.UUID][]Category) []CategoryNode {
	for _, child := range childrenByParent[parent.ID] {
		node := CategoryNode{Category: child, Path: append(slices.Clone(parent.Path), child)}
		nodes = appendDescendants(append(nodes, node), node, childrenByParent)
	}
	return nodes
}

// removeEmptyCategories keeps the nodes that hold one of documents, directly or in a descendant.
func removeEmptyCategories(nodes []CategoryNode, documents []Document) []CategoryNode {
	hasDocuments := map[uuid.UUID]bool{}
	for _, document := range documents {
		hasDocuments[document.CategoryID] = true
	}
	// In reverse depth-first order, each child comes before its parent.
	for _, node := range slices.Backward(nodes) {
		if hasDocuments[node.ID] {
			hasDocuments[node.getParentKey()] = true
		}
	}
	return slices.DeleteFunc(nodes, func(node CategoryNode) bool { return !hasDocuments[node.ID] })
}
