package content

import (
	"slices"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// The field codes of this package.
const (
	FieldTooManyFiles   = "too_many_files"
	FieldFileRequired   = "file_required"
	FieldFileExpired    = "file_expired"
	FieldSamplesOnly    = "samples_only"
	FieldDuplicateTitle = "duplicate_title"
)

// MaxCaptionLength is the longest caption of a story slide, in code points.
const MaxCaptionLength = 200

// A publication year outside this range is a typing error.
const (
	minPublicationYear = 1990
	maxPublicationYear = 2100
)

// validateEntry checks the shared fields. A draft needs only a title.
func validateEntry(kind Kind, entry Entry) *text.Validator {
	validator := &text.Validator{}
	validator.CheckText("title", text.CollapseSpaces(entry.Title), 1, kind.MaxTitleLength)
	if at := entry.PublishedAt; at != nil && (at.Year() < minPublicationYear || at.Year() > maxPublicationYear) {
		validator.AddError("publishedAt", problem.FieldOutOfRange)
	}
	hasWrongKind := func(media Media) bool { return !slices.Contains(kind.mediaKinds, media.Kind) }
	switch {
	case len(entry.Media) == 0 && entry.IsPublished:
		validator.AddError("media", FieldFileRequired)
	case len(entry.Media) > kind.MaxMediaCount:
		validator.AddError("media", FieldTooManyFiles)
	case slices.ContainsFunc(entry.Media, hasWrongKind):
		validator.AddError("media", problem.FieldInvalid)
	}
	for _, media := range entry.Media {
		validator.CheckText(media.GetCaptionField(), media.Caption, 0, MaxCaptionLength)
	}
	return validator
}
