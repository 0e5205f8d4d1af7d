package appeals

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// The contract has the same limits, but it counts the white space around a value.
const (
	minTextLength           = 30
	maxTextLength           = 4000
	maxNameLength           = 100
	maxPostalAddressLength  = 500
	maxCompanyNameLength    = 1000
	maxLinkOrLocationLength = 2000
)

// Content is what the applicant filled in. An absent optional field has its zero value.
// Its JSON is hashed to recognise a repeat, so the names in the tags must stay as they are.
type Content struct {
	Type                 openapi.AppealType `json:"type"`
	OfficeID             uuid.UUID          `json:"officeId,omitzero"`
	Topic                string             `json:"topic"`
	Surname              string             `json:"surname"`
	GivenName            string             `json:"givenName"`
	Patronymic           string             `json:"patronymic,omitzero"`
	Email                string             `json:"email"`
	Phone                string             `json:"phone,omitzero"`
	PostalAddress        string             `json:"postalAddress"`
	CompanyName          string             `json:"companyName,omitzero"`
	TaxID                string             `json:"taxId,omitzero"`
	InspectionRegistryNo string             `json:"inspectionRegistryNo,omitzero"`
	LinkOrLocation       string             `json:"linkOrLocation,omitzero"`
	Text                 string             `json:"text"`
	ConsentVersion       int                `json:"consentVersion,omitzero"`
	EscalatesID          *uuid.UUID         `json:"escalatesId,omitzero"`
}

// GetFullName returns the surname, given name and patronymic.
func (c *Content) GetFullName() string {
	return strings.TrimSpace(c.Surname + " " + c.GivenName + " " + c.Patronymic)
}

// Submission is a request to file an appeal. ID is its idempotency key.
type Submission struct {
	Content
	ID            uuid.UUID   `json:"id"`
	UserID        uuid.UUID   `json:"userId"`
	AttachmentIDs []uuid.UUID `json:"attachmentIds,omitempty"`
	HasConsent    bool        `json:"-"`
}

// normalize trims the one-line fields and checks the rules that need no database.
// Text stays as typed.
func (s *Submission) normalize() error {
	for _, field := range []*string{
		&s.Surname, &s.GivenName, &s.Patronymic, &s.PostalAddress, &s.CompanyName, &s.LinkOrLocation,
	} {
		*field = strings.TrimSpace(*field)
	}
	var validator text.Validator
	validator.CheckText("surname", s.Surname, 1, maxNameLength)
	validator.CheckText("givenName", s.GivenName, 1, maxNameLength)
	validator.CheckText("patronymic", s.Patronymic, 0, maxNameLength)
	validator.CheckText("postalAddress", s.PostalAddress, 1, maxPostalAddressLength)
	validator.CheckText("companyName", s.CompanyName, 0, maxCompanyNameLength)
	validator.CheckText("linkOrLocation", s.LinkOrLocation, 0, maxLinkOrLocationLength)
	validator.CheckText("text", s.Text, minTextLength, maxTextLength)
	if !text.IsStorable(s.Topic) {
		validator.AddError("topic", problem.FieldInvalid)
	}
	var err error
	if s.Email, err = text.NormalizeEmail(s.Email); err != nil {
		validator.AddError("email", problem.FieldInvalid)
	}
	if !s.HasConsent {
		validator.AddError("consent", problem.FieldRequired)
	}
	s.applyTypeRules(&validator)
	return validator.Err()
}

func (s *Submission) applyTypeRules(validator *text.Validator) {
	if s.Type == openapi.AppealTypeExtremism {
		s.OfficeID = uuid.Nil
	} else if s.OfficeID == uuid.Nil {
		validator.AddError("recipientOfficeId", problem.FieldRequired)
	}
	if s.Type != openapi.AppealTypeEntrepreneur {
		return
	}
	if s.CompanyName == "" {
		validator.AddError("companyName", problem.FieldRequired)
	}
	if s.TaxID == "" {
		validator.AddError("taxId", problem.FieldRequired)
	}
}

func (s *Submission) calculateHash() ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(s); err != nil {
		return nil, fmt.Errorf("hash appeal %s: %w", s.ID, err)
	}
	return hash.Sum(nil), nil
}
