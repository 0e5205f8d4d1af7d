package appeals

import (
	"fmt"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/contract"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/slicesx"
)

func toSubmission(userID uuid.UUID, request *openapi.AppealRequest) Submission {
	return Submission{
		ID:            request.ID,
		UserID:        userID,
		AttachmentIDs: optional.GetOrZero(request.AttachmentIds),
		HasConsent:    request.Consent,
		Content: Content{
			Type:                 request.Type,
			OfficeID:             optional.GetOrZero(request.RecipientOfficeID),
			Topic:                request.Topic,
			Surname:              request.Surname,
			GivenName:            request.GivenName,
			Patronymic:           optional.GetOrZero(request.Patronymic),
			Email:                request.Email,
			Phone:                optional.GetOrZero(request.Phone),
			PostalAddress:        request.PostalAddress,
			CompanyName:          optional.GetOrZero(request.CompanyName),
			TaxID:                optional.GetOrZero(request.TaxID),
			InspectionRegistryNo: optional.GetOrZero(request.InspectionRegistryNo),
			LinkOrLocation:       optional.GetOrZero(request.LinkOrLocation),
			Text:                 request.Text,
			ConsentVersion:       optional.GetOrZero(request.ConsentVersion),
			EscalatesID:          request.EscalatesAppealID,
		},
	}
}

// toAPIAppeal converts an appeal that is not archived.
func toAPIAppeal(a *Appeal) openapi.Appeal {
	result := openapi.Appeal{
		ID:                       a.ID,
		UserID:                   *a.UserID,
		Type:                     a.Type,
		Status:                   openapi.AppealStatus(a.Status),
		RegistrationNo:           a.RegistrationNo,
		RecipientOfficeID:        a.OfficeID,
		RecipientOfficeName:      a.OfficeName,
		Topic:                    a.Topic,
		Surname:                  a.Surname,
		GivenName:                a.GivenName,
		Patronymic:               optional.OmitZero(a.Patronymic),
		Email:                    a.Email,
		Phone:                    optional.OmitZero(a.Phone),
		PostalAddress:            a.PostalAddress,
		CompanyName:              optional.OmitZero(a.CompanyName),
		TaxID:                    optional.OmitZero(a.TaxID),
		InspectionRegistryNo:     optional.OmitZero(a.InspectionRegistryNo),
		LinkOrLocation:           optional.OmitZero(a.LinkOrLocation),
		Text:                     a.Text,
		AttachmentIds:            slicesx.MapItems(a.Attachments, func(attachment Attachment) uuid.UUID { return attachment.ID }),
		Attachments:              slicesx.MapItems(a.Attachments, toAPIAttachment),
		RemainingAttachmentCount: a.getRemainingAttachmentCount(),
		Consent:                  true,
		ConsentVersion:           a.ConsentVersion,
		DueDate:                  openapitypes.Date{Time: a.DueDate},
		IsOverdue:                a.IsOverdue(),
		IsExtended:               a.IsExtended(),
		RedirectedToAppealID:     a.RedirectedToID,
		RedirectedFromAppealID:   a.RedirectedFromID,
		EscalatesAppealID:        a.EscalatesID,
		CreatedAt:                a.CreatedAt,
		UpdatedAt:                a.UpdatedAt,
	}
	if a.canEscalate() {
		result.EscalationOfficeID = &a.EscalationOfficeID
	}
	if reply := a.Reply; reply != nil {
		result.Reply = &openapi.AppealReply{
			Text: reply.Note, OfficeName: reply.OfficeName, AuthorName: reply.AuthorName, At: reply.At,
			Attachment: toAPIEvent(*reply).Attachment,
		}
	}
	return result
}

func toAPIEvent(event Event) openapi.AppealEvent {
	result := openapi.AppealEvent{
		ID:          event.ID,
		AppealID:    event.AppealID,
		Kind:        openapi.AppealEventKind(event.Kind),
		Status:      openapi.AppealStatus(event.Status),
		Note:        optional.OmitZero(event.Note),
		IsRetracted: event.IsRetracted,
		At:          event.At,
	}
	if event.Attachment != nil {
		result.Attachment = new(toAPIAttachment(*event.Attachment))
		result.FileURL = &result.Attachment.FileURL
	}
	if event.DueDate != nil {
		result.DueDate = &openapitypes.Date{Time: *event.DueDate}
	}
	return result
}

func toAPIAttachment(attachment Attachment) openapi.Attachment {
	return openapi.Attachment{
		ID:        attachment.ID,
		AppealID:  attachment.AppealID,
		FileName:  attachment.FileName,
		Mime:      attachment.Mime,
		SizeBytes: int(attachment.SizeBytes),
		Sha256:    attachment.SHA256,
		FileURL:   fmt.Sprintf("%s/appeals/%s/attachments/%s", contract.BasePath, attachment.AppealID, attachment.ID),
	}
}
