package contenttest

import (
	"bytes"
	"io/fs"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/content"
	"otklik/server/internal/content/photo"
)

// StorePhoto stores a photo whose two sizes have the contents "full size" and "thumbnail".
func StorePhoto(t testing.TB, server *apitest.Server) content.Media {
	t.Helper()
	picture := photo.Encoded{Full: []byte("full size"), Thumbnail: []byte("thumbnail")}
	media, err := server.Services.Content.StorePhoto(t.Context(), "photo.jpg", picture)
	require.NoError(t, err)
	return media
}

// CreateNewsItem saves a published item with one photo, after applying changes to it.
func CreateNewsItem(t testing.TB, server *apitest.Server, changes ...func(*content.NewsItem)) content.NewsItem {
	t.Helper()
	item := applyChanges(content.NewsItem{Entry: newEntry(StorePhoto(t, server)), Body: "Текст новости."}, changes)
	require.NoError(t, server.Services.Content.SaveNewsItem(t.Context(), uuid.Nil, item))
	stored, err := server.Services.Content.GetNewsItem(t.Context(), item.ID)
	require.NoError(t, err)
	return stored
}

// CreateStory saves a published story with one slide, after applying changes to it.
func CreateStory(t testing.TB, server *apitest.Server, changes ...func(*content.Story)) content.Story {
	t.Helper()
	story := applyChanges(content.Story{Entry: newEntry(StorePhoto(t, server))}, changes)
	require.NoError(t, server.Services.Content.SaveStory(t.Context(), uuid.Nil, story))
	stored, err := server.Services.Content.GetStory(t.Context(), story.ID)
	require.NoError(t, err)
	return stored
}

// CreateCategory saves a category with a unique title. parentID is nil at the top level.
func CreateCategory(t testing.TB, server *apitest.Server, collection content.Collection, parentID *uuid.UUID) content.Category {
	t.Helper()
	category := content.Category{ID: uuid.New(), Collection: collection, ParentID: parentID, Title: "Раздел " + uuid.NewString()}
	require.NoError(t, server.Services.Content.SaveCategory(t.Context(), uuid.Nil, category))
	return category
}

// CreateDocument saves a published PDF document in category, after applying changes to it.
func CreateDocument(t testing.TB, server *apitest.Server, category content.Category, changes ...func(*content.Document)) content.Document {
	t.Helper()
	file, err := server.Services.Content.StoreDocumentFile(t.Context(), "Памятка.pdf", bytes.NewReader(PDF))
	require.NoError(t, err)
	document := applyChanges(content.Document{Entry: newEntry(file), CategoryID: category.ID}, changes)
	require.NoError(t, server.Services.Content.SaveDocument(t.Context(), uuid.Nil, document))
	stored, err := server.Services.Content.GetDocument(t.Context(), document.ID)
	require.NoError(t, err)
	return stored
}

// CountBlobs returns the number of media files and thumbnails in the server's bucket.
func CountBlobs(t testing.TB, server *apitest.Server) int {
	t.Helper()
	paths, err := fs.Glob(os.DirFS(server.StorageDirectory), "media/*/*")
	require.NoError(t, err)
	return len(paths)
}

func newEntry(media content.Media) content.Entry {
	return content.Entry{ID: uuid.New(), Title: "Заголовок", IsPublished: true, Media: []content.Media{media}}
}

func applyChanges[T any](value T, changes []func(*T)) T {
	for _, change := range changes {
		change(&value)
	}
	return value
}
