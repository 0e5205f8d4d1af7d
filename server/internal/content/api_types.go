package content

import (
	"github.com/google/uuid"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/contract"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/slicesx"
)

// GetMediaPath returns the public path of a file or thumbnail.
func GetMediaPath(fileID uuid.UUID) string {
	return contract.BasePath + "/media/" + fileID.String()
}

// GetSharePath returns the path of a news item's public page.
func GetSharePath(newsID uuid.UUID) string {
	return "/news/" + newsID.String()
}

func (h *ContentHandler) toAPINewsItem(item NewsItem) openapi.NewsItem {
	return openapi.NewsItem{
		ID:          item.ID,
		Title:       item.Title,
		Body:        item.Body,
		PublishedAt: *item.PublishedAt,
		Region:      optional.OmitZero(item.Region),
		CoverURL:    GetMediaPath(*item.Media[0].ThumbnailID),
		Media:       slicesx.MapItems(item.Media, toAPIMediaItem),
		ShareURL:    h.service.GetAbsoluteURL(GetSharePath(item.ID)),
	}
}

func toAPIMediaItem(media Media) openapi.MediaItem {
	return openapi.MediaItem{
		ID:       media.ID,
		Kind:     openapi.MediaKind(media.Kind),
		Mime:     media.Mime,
		URL:      GetMediaPath(media.ID),
		ThumbURL: GetMediaPath(*media.ThumbnailID),
	}
}

func toAPIStory(story Story) openapi.Story {
	return openapi.Story{
		ID:          story.ID,
		Title:       story.Title,
		ThumbURL:    GetMediaPath(*story.Media[0].ThumbnailID),
		PublishedAt: *story.PublishedAt,
		Slides: slicesx.MapItems(story.Media, func(media Media) openapi.StorySlide {
			return openapi.StorySlide{ImageURL: GetMediaPath(media.ID), Caption: media.Caption}
		}),
	}
}

func toAPIDocument(document Document) openapi.Document {
	file := document.Media[0]
	return openapi.Document{
		ID:         document.ID,
		Collection: openapi.DocumentCollection(document.Collection),
		CategoryID: document.CategoryID,
		Category:   document.CategoryTitle,
		Title:      document.Title,
		FileName:   file.FileName,
		FileURL:    GetMediaPath(file.ID),
		Mime:       file.Mime,
		SizeBytes:  int(file.SizeBytes),
		AppealText: optional.OmitZero(document.AppealText),
		UpdatedAt:  document.UpdatedAt,
	}
}

func toAPICategory(node CategoryNode) openapi.DocumentCategory {
	return openapi.DocumentCategory{
		ID:         node.ID,
		Collection: openapi.DocumentCollection(node.Collection),
		ParentID:   node.ParentID,
		Title:      node.Title,
	}
}
