package seed

import (
	"bytes"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/dev/seed/illustration"
	"otklik/server/internal/content"
)

type newsRecord struct {
	entryRecord
	Region     string
	Paragraphs []string
	Scenes     []string
	// Video names a file in content/.
	Video string
}

type storyRecord struct {
	entryRecord
	Slides []struct{ Scene, Caption string }
}

// videoPosterScene is the scene with which the video opens.
const videoPosterScene = "paperwork"

func saveNewsRecord(ctx context.Context, env environment, record newsRecord, index int) error {
	age := getNewsAge(env.Now, index)
	item := content.NewsItem{
		Entry: record.toEntry(env.Now, age), Region: record.Region, Body: strings.Join(record.Paragraphs, "\n\n"),
	}
	for sceneIndex, scene := range record.Scenes {
		media, err := storeIllustration(ctx, env, scene, index+100*sceneIndex, illustration.Landscape)
		if err != nil {
			return err
		}
		item.Media = append(item.Media, media)
	}
	if record.Video != "" {
		media, err := storeSeedVideo(ctx, env, record.Video)
		if err != nil {
			return err
		}
		item.Media = append(item.Media, media)
	}
	return env.Services.Content.SaveNewsItem(ctx, uuid.Nil, item)
}

// getNewsAge spreads the items three to a day, within Moscow office hours on past days.
func getNewsAge(now time.Time, index int) time.Duration {
	const itemsPerDay = 3
	age := time.Duration(20+index%itemsPerDay*170+index*13%50) * time.Minute
	if index < itemsPerDay {
		return age
	}
	endOfWorkday := now.Truncate(24*time.Hour).AddDate(0, 0, -index/itemsPerDay).Add(15 * time.Hour)
	return now.Sub(endOfWorkday) + age
}

func storeSeedVideo(ctx context.Context, env environment, fileName string) (content.Media, error) {
	video, err := contentFiles.ReadFile("content/" + fileName)
	if err != nil {
		return content.Media{}, err
	}
	poster, err := illustration.RenderScene(videoPosterScene, 1, illustration.Landscape)
	if err != nil {
		return content.Media{}, err
	}
	return env.Services.Content.StoreVideo(ctx, fileName, bytes.NewReader(video), poster)
}

func saveStoryRecord(ctx context.Context, env environment, record storyRecord, index int) error {
	story := content.Story{Entry: record.toEntry(env.Now, time.Duration(1+19*index)*time.Hour)}
	for slideIndex, slide := range record.Slides {
		media, err := storeIllustration(ctx, env, slide.Scene, 2+3*index+slideIndex, illustration.Portrait)
		if err != nil {
			return err
		}
		media.Caption = slide.Caption
		story.Media = append(story.Media, media)
	}
	return env.Services.Content.SaveStory(ctx, uuid.Nil, story)
}
