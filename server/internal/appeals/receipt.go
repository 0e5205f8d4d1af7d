package appeals

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/accounts"
	"otklik/server/internal/notifications"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/pdf"
)

// receipt lays out one appeal as a PDF document.
type receipt struct {
	document *pdf.Document
	appeal   *Appeal
	language openapi.Language
	labels   *receiptLabels
}

// CreateReceipt renders one of the user's appeals. A nil language selects the account's.
func (s *Service) CreateReceipt(
	ctx context.Context, userID, id uuid.UUID, language *openapi.Language,
) (fileName string, content []byte, err error) {
	appeal, err := s.GetAppeal(ctx, userID, id)
	if err != nil {
		return "", nil, err
	}
	messages, err := queryEvents(ctx, s.pool, `e.appeal_id = $1 AND e.kind = $2`, id, EventMessageAdded)
	if err != nil {
		return "", nil, err
	}
	user, err := accounts.GetUser(ctx, s.pool, userID)
	if err != nil {
		return "", nil, err
	}
	language = cmp.Or(language, &user.Language)
	labels := receiptLabelsByLanguage[*language]
	title := fmt.Sprintf(labels.titleFormat, appeal.RegistrationNo)
	document, err := pdf.NewDocument(title, string(*language))
	if err != nil {
		return "", nil, err
	}
	layout := receipt{document: document, appeal: appeal, language: *language, labels: labels}
	layout.addSummary(s.clock.Now())
	layout.addContent()
	layout.addMessages(messages)
	if appeal.Reply != nil {
		layout.addReply(appeal.Reply)
	}
	if appeal.RedirectedToID != nil {
		linked, err := s.GetAppeal(ctx, userID, *appeal.RedirectedToID)
		if err != nil {
			return "", nil, err
		}
		layout.addRedirection(linked)
	}
	content, err = document.Encode()
	return fmt.Sprintf(labels.fileNameFormat, appeal.RegistrationNo), content, err
}

func (r receipt) addSummary(now time.Time) {
	document, appeal, labels := r.document, r.appeal, r.labels
	document.AddCaption(fmt.Sprintf(labels.captionFormat, r.formatInstant(now)))
	document.AddHeading(labels.summary)
	document.AddField(labels.submittedAt, r.formatInstant(appeal.CreatedAt))
	document.AddField(labels.recipient, appeal.OfficeName)
	document.AddField(labels.status, notifications.GetStatusLabel(string(r.language), string(appeal.Status)))
	if appeal.RegisteredOn != nil {
		document.AddField(labels.registeredOn, appeal.RegisteredOn.Format(labels.dateLayout))
	}
	if appeal.Status.IsOpen() {
		document.AddField(labels.dueDate, appeal.DueDate.Format(labels.dateLayout))
	}
	document.AddField(labels.applicant, appeal.GetFullName())
	document.AddField(labels.postalAddress, appeal.PostalAddress)
	document.AddField(labels.email, appeal.Email)
	document.AddField(labels.phone, appeal.Phone)
	document.AddField(labels.companyName, appeal.CompanyName)
	document.AddField(labels.taxID, appeal.TaxID)
	document.AddField(labels.inspectionRegistryNo, appeal.InspectionRegistryNo)
	document.AddField(labels.linkOrLocation, appeal.LinkOrLocation)
}

func (r receipt) addContent() {
	r.document.AddHeading(r.labels.text)
	r.document.AddParagraph(r.appeal.Text)
	if len(r.appeal.Attachments) > 0 {
		r.document.AddHeading(r.labels.files)
	}
	for _, attachment := range r.appeal.Attachments {
		r.addFile(attachment)
	}
}

func (r receipt) addMessages(messages []Event) {
	if len(messages) > 0 {
		r.document.AddHeading(r.labels.messages)
	}
	for _, message := range messages {
		r.document.AddParagraph(message.Note)
		r.document.AddCaption(r.formatInstant(message.At))
	}
}

func (r receipt) addReply(reply *Event) {
	r.document.AddHeading(r.labels.reply)
	r.document.AddField(r.labels.replyOffice, reply.OfficeName)
	r.document.AddField(r.labels.replyAuthor, reply.AuthorName)
	r.document.AddField(r.labels.repliedAt, r.formatInstant(reply.At))
	r.document.AddParagraph(reply.Note)
	if reply.Attachment != nil {
		r.addFile(*reply.Attachment)
	}
}

func (r receipt) addRedirection(linked *Appeal) {
	r.document.AddHeading(r.labels.redirection)
	r.document.AddField(r.labels.recipient, linked.OfficeName)
	r.document.AddField(r.labels.newRegistrationNo, linked.RegistrationNo)
}

func (r receipt) addFile(attachment Attachment) {
	r.document.AddParagraph(attachment.FileName)
	r.document.AddCaption("SHA-256: " + attachment.SHA256)
}

func (r receipt) formatInstant(instant time.Time) string {
	return instant.In(r.appeal.location).Format(r.labels.dateLayout + ", 15:04 (UTC-07:00)")
}
