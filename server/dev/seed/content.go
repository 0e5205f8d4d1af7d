package seed

import (
	"context"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"otklik/server/dev/seed/illustration"
	"otklik/server/internal/content"
)

//go:embed content
var contentFiles embed.FS

// entryRecord holds the fields that every record in content/*.json has.
type entryRecord struct {
	Title string
	// Status is empty for a published entry.
	Status content.Status
}

func seedContent(ctx context.Context, env environment) error {
	return errors.Join(
		loadContentRecords(ctx, env, "news.json", saveNewsRecord),
		loadContentRecords(ctx, env, "stories.json", saveStoryRecord),
		seedDocuments(ctx, env),
	)
}

// loadContentRecords saves the records of a file in parallel, since drawing their pictures takes most of the time.
func loadContentRecords[T any](ctx context.Context, env environment, fileName string,
	saveRecord func(ctx context.Context, env environment, record T, index int) error,
) error {
	records, err := readContentRecords[T](fileName)
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(2 * runtime.GOMAXPROCS(0))
	for index, record := range records {
		group.Go(func() error {
			if err := saveRecord(ctx, env, record, index); err != nil {
				return fmt.Errorf("save record %d of %s: %w", index, fileName, err)
			}
			return nil
		})
	}
	return group.Wait()
}

func readContentRecords[T any](fileName string) ([]T, error) {
	var records []T
	data, err := contentFiles.ReadFile("content/" + fileName)
	if err == nil {
		err = json.Unmarshal(data, &records)
	}
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", fileName, err)
	}
	return records, nil
}

// toEntry returns an entry that was published age before now, unless the record has another status.
func (r entryRecord) toEntry(now time.Time, age time.Duration) content.Entry {
	entry := content.Entry{ID: uuid.New(), Title: r.Title, IsPublished: r.Status != content.StatusDraft}
	if r.Status == content.StatusScheduled {
		entry.PublishedAt = new(now.Truncate(time.Hour).AddDate(0, 0, 3))
	} else if entry.IsPublished {
		entry.PublishedAt = new(now.Add(-age))
	}
	return entry
}

func storeIllustration(ctx context.Context, env environment, scene string, variant int, format illustration.Format) (content.Media, error) {
	picture, err := illustration.RenderScene(scene, variant, format)
	if err != nil {
		return content.Media{}, err
	}
	return env.Services.Content.StorePhoto(ctx, scene+".jpg", picture)
}
