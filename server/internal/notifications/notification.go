// Package notifications stores one row per notification and delivers it three ways: in the
// app's list, by e-mail from a queue, and as an invalidation event on the user's streams.
package notifications

import (
	"time"

	"github.com/google/uuid"
)

// Kind says what happened.
type Kind string

// The values of the API's NotificationKind.
const (
	KindAppealStatusChanged  Kind = "appealStatusChanged"
	KindAppealExtended       Kind = "appealExtended"
	KindAppealReplyRetracted Kind = "appealReplyRetracted"
	KindAppointmentBooked    Kind = "appointmentBooked"
	KindAppointmentReminder  Kind = "appointmentReminder"
	KindAppointmentCancelled Kind = "appointmentCancelled"
	KindInspectionsChanged   Kind = "inspectionsChanged"
)

// Subject identifies an appeal, an appointment or a subscription. It appears in e-mail and
// on the lock screen, so it has no field for a text, a topic or a person's name.
type Subject struct {
	AppealID       uuid.UUID `json:"appealId,omitzero"`
	RegistrationNo string    `json:"registrationNo,omitzero"`
	Status         string    `json:"status,omitzero"`

	AppointmentID uuid.UUID `json:"appointmentId,omitzero"`
	// SlotStart must be in the office's time zone: its UTC offset is stored and shown.
	SlotStart time.Time `json:"slotStart,omitzero"`
	// OfficeName and OfficeAddress appear in e-mail only.
	OfficeName    string `json:"officeName,omitzero"`
	OfficeAddress string `json:"officeAddress,omitzero"`

	TaxID string `json:"taxId,omitzero"`
}

// Notification is the input of Create.
type Notification struct {
	UserID  uuid.UUID
	Kind    Kind
	Subject Subject
	// CalendarFile is optional iCalendar content that the e-mail carries.
	CalendarFile []byte
}
