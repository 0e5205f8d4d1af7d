package privacy

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"otklik/server/internal/appeals"
	"otklik/server/internal/notifications"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/pdf"
	"otklik/server/internal/quiz"
)

// summary lays out an account's records as a PDF document, which any phone can open.
type summary struct {
	document *pdf.Document
	language string
	labels   *exportLabels
}

func createSummary(data *accountData, labels *exportLabels) ([]byte, error) {
	language := string(data.Profile.Language)
	document, err := pdf.NewDocument(labels.title, language)
	if err != nil {
		return nil, err
	}
	document.AddCaption(fmt.Sprintf(labels.captionFormat, data.ExportedAt.UTC().Format(labels.dateLayout)))
	layout := summary{document: document, language: language, labels: labels}
	layout.addProfile(data.Profile)
	for _, appeal := range data.Appeals {
		layout.addAppeal(appeal)
	}
	layout.addAppointments(data.Appointments)
	layout.addQuizResults(data.QuizResults)
	layout.addSubscriptions(data.Subscriptions)
	return document.Encode()
}

func (s summary) addProfile(user openapi.User) {
	s.document.AddHeading(s.labels.profile)
	s.document.AddField(s.labels.email, user.Email)
	s.document.AddField(s.labels.displayName, user.DisplayName)
	s.document.AddField(s.labels.createdAt, user.CreatedAt.UTC().Format(s.labels.dateLayout))
}

func (s summary) addAppeal(exported appeals.ExportedAppeal) {
	s.document.AddHeading(fmt.Sprintf(s.labels.appealFormat, exported.Appeal.RegistrationNo))
	s.document.AddField(s.labels.recipient, exported.Appeal.RecipientOfficeName)
	s.document.AddField(s.labels.appealText, exported.Appeal.Text)
	for _, event := range exported.Events {
		title := cmp.Or(s.labels.eventKinds[event.Kind], notifications.GetStatusLabel(s.language, string(event.Status)))
		s.addLines(event.At.In(exported.Location).Format(s.labels.dateLayout),
			title, optional.GetOrZero(event.Note), optional.GetOrZero(event.Attachment).FileName)
	}
}

func (s summary) addAppointments(appointments []openapi.Appointment) {
	if len(appointments) > 0 {
		s.document.AddHeading(s.labels.appointments)
	}
	for _, appointment := range appointments {
		s.addLines(appointment.SlotStart.Format(s.labels.dateLayout),
			appointment.SlotStart.Format("15:04, ")+appointment.Office.Name, s.labels.appointmentStatuses[appointment.Status],
			optional.GetOrZero(appointment.CancellationReason), optional.GetOrZero(appointment.VisitorName), appointment.Reason)
	}
}

func (s summary) addQuizResults(results []quiz.BestResult) {
	if len(results) > 0 {
		s.document.AddHeading(s.labels.quizResults)
	}
	for _, result := range results {
		s.addLines(result.At.UTC().Format(s.labels.dateLayout),
			fmt.Sprintf(s.labels.quizResultFormat, result.SetTitle, result.Score, result.DurationSec))
	}
}

func (s summary) addSubscriptions(subscriptions []openapi.Subscription) {
	if len(subscriptions) > 0 {
		s.document.AddHeading(s.labels.subscriptions)
	}
	for _, subscription := range subscriptions {
		s.addLines(subscription.CreatedAt.UTC().Format(s.labels.dateLayout), subscription.TaxID, optional.GetOrZero(subscription.SubjectName))
	}
}

// addLines adds the lines that are not empty beside label.
func (s summary) addLines(label string, lines ...string) {
	s.document.AddField(label, strings.Join(slices.DeleteFunc(lines, func(line string) bool { return line == "" }), "\n"))
}
