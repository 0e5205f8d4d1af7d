package content

import (
	"slices"
	"unicode/utf8"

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

// fieldErrors collects every refused field, so that a form shows them all at once.
type fieldErrors []problem.FieldError

func (f *fieldErrors) addError(field, code string) {
	*f = append(*f, problem.FieldError{Field: field, Code: code})
}

func (f *fieldErrors) checkText(field, value string, isRequired bool, maxLength int) {
	switch {
	case !text.IsStorable(value):
		f.addError(field, problem.FieldInvalid)
	case value == "" && isRequired:
		f.addError(field, problem.FieldRequired)
	case utf8.RuneCountInString(value) > maxLength:
		f.addError(field, problem.FieldTooLong)
	}
}

func (f *fieldErrors) toError() error {
	if len(*f) == 0 {
		return nil
	}
	return problem.ErrValidationFailed.WithFields(*f...)
}

// validateEntry checks the shared fields. A draft needs only a title.
func validateEntry(kind Kind, entry Entry) fieldErrors {
	var refusals fieldErrors
	refusals.checkText("title", text.CollapseSpaces(entry.Title), true, kind.MaxTitleLength)
	if at := entry.PublishedAt; at != nil && (at.Year() < minPublicationYear || at.Year() > maxPublicationYear) {
		refusals.addError("publishedAt", problem.FieldOutOfRange)
	}
	hasWrongKind := func(media Media) bool { return !slices.Contains(kind.mediaKinds, media.Kind) }
	switch {
	case len(entry.Media) == 0 && entry.IsPublished:
		refusals.addError("media", FieldFileRequired)
	case len(entry.Media) > kind.MaxMediaCount:
		refusals.addError("media", FieldTooManyFiles)
	case slices.ContainsFunc(entry.Media, hasWrongKind):
		refusals.addError("media", problem.FieldInvalid)
	}
	for _, media := range entry.Media {
		refusals.checkText(media.GetCaptionField(), media.Caption, false, MaxCaptionLength)
	}
	return refusals
}
