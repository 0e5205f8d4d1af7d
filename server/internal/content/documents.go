package content

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// MaxAppealTextLength equals the limit on an appeal's text, in code points.
const MaxAppealTextLength = 4000

// Document is a file in the library or the samples. Its one Media element is the file.
type Document struct {
	Entry
	CategoryID uuid.UUID
	// AppealText is the text with which a sample starts an appeal. It can be empty.
	AppealText string
	// Collection and CategoryTitle come from the category, and SaveDocument ignores them.
	Collection    Collection
	CategoryTitle string
}

var selectDocumentsSQL = `
	SELECT ` + KindDocument.getEntryColumns() + `, category_id, appeal_text, collection, category.title AS category_title
	FROM documents entry JOIN document_categories category ON category.id = category_id `

// GetDocument returns a document in any status.
func (s *Service) GetDocument(ctx context.Context, id uuid.UUID) (Document, error) {
	return database.FindRow[Document](ctx, s.pool, selectDocumentsSQL+`WHERE entry.id = $1`, id)
}

func (s *Service) getPublishedDocument(ctx context.Context, id uuid.UUID) (Document, error) {
	document, err := s.GetDocument(ctx, id)
	if err == nil && document.GetStatus(s.clock.Now()) != StatusPublished {
		return Document{}, fmt.Errorf("document %s is not published: %w", id, problem.ErrNotFound)
	}
	return document, err
}

// listPublishedDocuments orders by title. An empty collection means both.
func (s *Service) listPublishedDocuments(ctx context.Context, collection Collection) ([]Document, error) {
	return queryRows[Document](ctx, s.pool,
		selectDocumentsSQL+`WHERE `+isPublicSQL+` AND @collection::text IN ('', collection) ORDER BY search_text, entry.id`,
		pgx.NamedArgs{"now": s.clock.Now(), "collection": collection})
}

// SaveDocument creates or replaces the document with document.ID.
func (s *Service) SaveDocument(ctx context.Context, staffID uuid.UUID, document Document) error {
	document.AppealText = strings.TrimSpace(document.AppealText)
	if err := s.validateDocument(ctx, document); err != nil {
		return err
	}
	err := s.saveEntry(ctx, staffID, entryChange{
		kind:  KindDocument,
		entry: document.Entry,
		upsertSQL: `
			INSERT INTO documents (id, title, search_text, category_id, appeal_text, is_published, published_at, updated_at)
			VALUES (@id, @title, @search_text, @category_id, @appeal_text, @is_published, @published_at, @now)
			ON CONFLICT (id) DO UPDATE
			SET version = documents.version + 1, title = @title, search_text = @search_text, category_id = @category_id,
				appeal_text = @appeal_text, is_published = @is_published, published_at = @published_at, updated_at = @now
			WHERE documents.version = @version`,
		extraArgs: pgx.NamedArgs{"category_id": document.CategoryID, "appeal_text": document.AppealText},
	})
	if database.IsConstraintViolation(err, "documents_category_id_fkey") {
		return problem.NewFieldError("categoryId", problem.FieldRequired)
	}
	return err
}

func (s *Service) validateDocument(ctx context.Context, document Document) error {
	validator := validateEntry(KindDocument, document.Entry)
	validator.CheckText("appealText", document.AppealText, 0, MaxAppealTextLength)
	category, err := s.GetCategory(ctx, document.CategoryID)
	switch {
	case errors.Is(err, problem.ErrNotFound):
		validator.AddError("categoryId", problem.FieldRequired)
	case err != nil:
		return err
	case document.AppealText != "" && category.Collection != CollectionSamples:
		validator.AddError("appealText", FieldSamplesOnly)
	}
	return validator.Err()
}
