package seed

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"otklik/server/dev/seed/documentfile"
	"otklik/server/internal/content"
)

type documentRecord struct {
	entryRecord
	Collection content.Collection
	// CategoryPath holds the category titles, from the top level down.
	CategoryPath []string
	// Format is a key of documentBuilders.
	Format string
	// Paragraphs of a sample are also its appeal text.
	Paragraphs []string
}

var documentBuilders = map[string]func(title string, paragraphs []string) ([]byte, error){
	"pdf": documentfile.BuildPDF, "docx": documentfile.BuildDOCX,
}

// A sample's file wraps its appeal text in these lines.
var (
	sampleHeader = []string{"Кому: [наименование прокуратуры]", "От: [фамилия, имя, отчество], [адрес для ответа]"}
	sampleFooter = []string{"Приложения: [перечень документов]", "Дата: ______________   Подпись: ______________"}
)

// seedDocuments runs in sequence, because it sets the clock to give each document its own date.
func seedDocuments(ctx context.Context, env environment) error {
	records, err := readContentRecords[documentRecord]("documents.json")
	if err != nil {
		return err
	}
	categoryIDs := map[string]uuid.UUID{}
	for index, record := range records {
		env.Clock.SetTime(env.Now.AddDate(0, 0, -2-index*37%150))
		categoryID, err := ensureCategoryPath(ctx, env, record, categoryIDs)
		if err == nil {
			err = saveDocumentRecord(ctx, env, record, categoryID)
		}
		if err != nil {
			return fmt.Errorf("save document %q: %w", record.Title, err)
		}
	}
	return nil
}

// ensureCategoryPath creates the categories of record that idsByPath lacks, and returns the id of the last.
func ensureCategoryPath(ctx context.Context, env environment, record documentRecord, idsByPath map[string]uuid.UUID) (uuid.UUID, error) {
	var parentID *uuid.UUID
	var path string
	for depth, title := range record.CategoryPath {
		path = fmt.Sprint(record.Collection, record.CategoryPath[:depth+1])
		if _, exists := idsByPath[path]; !exists {
			idsByPath[path] = uuid.New()
			category := content.Category{ID: idsByPath[path], Collection: record.Collection, ParentID: parentID, Title: title}
			if err := env.Services.Content.SaveCategory(ctx, uuid.Nil, category); err != nil {
				return uuid.Nil, err
			}
		}
		parentID = new(idsByPath[path])
	}
	return idsByPath[path], nil
}

func saveDocumentRecord(ctx context.Context, env environment, record documentRecord, categoryID uuid.UUID) error {
	document := content.Document{Entry: record.toEntry(env.Clock.Now(), 0), CategoryID: categoryID}
	paragraphs := record.Paragraphs
	if record.Collection == content.CollectionSamples {
		document.AppealText = strings.Join(paragraphs, "\n\n")
		paragraphs = slices.Concat(sampleHeader, paragraphs, sampleFooter)
	}
	file, err := documentBuilders[record.Format](record.Title, paragraphs)
	if err != nil {
		return err
	}
	media, err := env.Services.Content.StoreDocumentFile(ctx, record.Title+"."+record.Format, bytes.NewReader(file))
	if err != nil {
		return err
	}
	document.Media = []content.Media{media}
	return env.Services.Content.SaveDocument(ctx, uuid.Nil, document)
}
