package content

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// MaxCategoryTitleLength is in code points.
const MaxCategoryTitleLength = 100

// ErrCategoryNotEmpty refuses the deletion of a category that has documents or subcategories.
var ErrCategoryNotEmpty = problem.New(http.StatusConflict, "category_not_empty")

// SaveCategory creates, renames or moves the category with category.ID. A category stays in its collection.
func (s *Service) SaveCategory(ctx context.Context, staffID uuid.UUID, category Category) error {
	category.Title = text.CollapseSpaces(category.Title)
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		// Two moves that are each valid could form a cycle if they ran in parallel.
		if _, err := tx.Exec(ctx, `LOCK TABLE document_categories IN SHARE ROW EXCLUSIVE MODE`); err != nil {
			return fmt.Errorf("lock categories: %w", err)
		}
		nodes, err := listCategories(ctx, tx)
		if err != nil {
			return err
		}
		if err := validateCategory(category, nodes); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO document_categories (id, collection, parent_id, title) VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO UPDATE SET parent_id = $3, title = $4`,
			category.ID, category.Collection, category.ParentID, category.Title)
		if err != nil {
			return fmt.Errorf("save category %s: %w", category.ID, err)
		}
		action := audit.Action("category.create")
		if slices.ContainsFunc(nodes, func(node CategoryNode) bool { return node.ID == category.ID }) {
			action = "category.update"
		}
		return s.recordCategoryChange(ctx, tx, staffID, action, category)
	})
}

func validateCategory(category Category, nodes []CategoryNode) error {
	isStoredInOtherCollection := func(node CategoryNode) bool {
		return node.ID == category.ID && node.Collection != category.Collection
	}
	isValidParent := func(node CategoryNode) bool {
		return node.ID == category.getParentKey() && node.CanContain(category)
	}
	isDuplicate := func(node CategoryNode) bool {
		return node.ID != category.ID && node.Collection == category.Collection &&
			node.getParentKey() == category.getParentKey() && text.FoldForSearch(node.Title) == text.FoldForSearch(category.Title)
	}

	var validator text.Validator
	validator.CheckText("title", category.Title, 1, MaxCategoryTitleLength)
	if slices.ContainsFunc(nodes, isDuplicate) {
		validator.AddError("title", FieldDuplicateTitle)
	}
	if !slices.Contains(Collections, category.Collection) || slices.ContainsFunc(nodes, isStoredInOtherCollection) {
		validator.AddError("collection", problem.FieldInvalid)
	}
	if category.ParentID != nil && !slices.ContainsFunc(nodes, isValidParent) {
		validator.AddError("parentId", problem.FieldInvalid)
	}
	return validator.Err()
}

// DeleteCategory deletes an empty category, and returns ErrCategoryNotEmpty for any other.
func (s *Service) DeleteCategory(ctx context.Context, staffID, id uuid.UUID) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		category, err := database.FindRow[Category](ctx, tx,
			`DELETE FROM document_categories WHERE id = $1 RETURNING id, collection, parent_id, title`, id)
		if database.IsForeignKeyViolation(err) {
			return fmt.Errorf("delete category %s: %w", id, ErrCategoryNotEmpty)
		}
		if err != nil {
			return err
		}
		return s.recordCategoryChange(ctx, tx, staffID, "category.delete", category)
	})
}

func (s *Service) recordCategoryChange(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, action audit.Action, category Category) error {
	return audit.Record(ctx, tx, audit.Entry{
		At: s.clock.Now(), StaffID: staffID, Action: action, TargetID: category.ID.String(), TargetLabel: category.Title,
	})
}
