package contentpages

import (
	"cmp"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"otklik/server/internal/backoffice/web"
	"otklik/server/internal/content"
	"otklik/server/internal/platform/problem"
)

// readKeptMedia returns the files that the form lists and does not remove, in the order typed.
func readKeptMedia(request *web.Request, service *content.Service) ([]content.Media, error) {
	ids := readMediaOrder(request.Form)
	media, err := service.FindMedia(request.Context(), ids)
	if len(media) < len(ids) {
		request.Form.AddProblem(problem.NewFieldError("media", content.FieldFileExpired))
	}
	for index := range media {
		media[index].Caption = request.Form.GetText(media[index].GetCaptionField(), content.MaxCaptionLength)
	}
	return media, err
}

func readMediaOrder(form *web.Form) []uuid.UUID {
	var ids []uuid.UUID
	positions := map[uuid.UUID]int{}
	// Of two files with one position, the file that was moved there takes it.
	moveDirections := map[uuid.UUID]int{}
	for index, idText := range form.Values["mediaId"] {
		id, err := uuid.Parse(idText)
		if err != nil || form.IsChecked("remove-"+idText) {
			continue
		}
		position, err := strconv.Atoi(form.Get("position-" + idText))
		if err != nil {
			position = index + 1
		}
		ids = append(ids, id)
		positions[id], moveDirections[id] = position, cmp.Compare(position, index+1)
	}
	slices.SortStableFunc(ids, func(a, b uuid.UUID) int {
		return cmp.Or(cmp.Compare(positions[a], positions[b]), cmp.Compare(moveDirections[a], moveDirections[b]))
	})
	return ids
}

// storePhotos appends the accepted files of the field "photos" to media.
func storePhotos(request *web.Request, service *content.Service, media []content.Media) ([]content.Media, error) {
	for _, file := range request.Form.GetFiles("photos") {
		picture, err := service.ProcessPhoto(request.Context(), file.Content)
		if addFileRefusal(request, "photos", file, err) {
			continue
		}
		if err != nil {
			return nil, err
		}
		stored, err := service.StorePhoto(request.Context(), file.Name, picture)
		if err != nil {
			return nil, err
		}
		media = append(media, stored)
	}
	return media, nil
}

// addFileRefusal shows err beside the field, with the file's name, and reports whether it is a refusal.
func addFileRefusal(request *web.Request, field string, file *web.File, err error) bool {
	if err == nil {
		return false
	}
	messageID := "problem." + problem.FromError(err).Code
	if !request.HasMessage(messageID) {
		return false
	}
	request.Form.AppendError(field, "content.fileRefused", "Name", file.Name, "Reason", request.Translate(messageID))
	return true
}
