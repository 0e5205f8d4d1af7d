package operator

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/offices"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	maxNameLength      = 300
	maxLegalTextLength = 20000
)

// Texts are the operator's texts that the app shows.
type Texts struct {
	Name          LocalizedText
	ConsentText   LocalizedText
	PrivacyNotice LocalizedText
}

// Settings is the operator's current set-up.
type Settings struct {
	Texts
	ConsentVersion int
	// ExtremismOfficeID is nil while extremism reports go to the federal office.
	ExtremismOfficeID *uuid.UUID
	// IsConfigured is false until an admin has saved the texts.
	IsConfigured bool
}

// GetSettings returns the settings with the latest consent text.
func (s *Service) GetSettings(ctx context.Context) (Settings, error) {
	var settings Settings
	err := s.pool.QueryRow(ctx, `
		SELECT name_ru, name_en, privacy_notice_ru, privacy_notice_en, extremism_office_id, is_configured,
		       version, text_ru, text_en
		FROM operator, (SELECT * FROM consent_texts ORDER BY version DESC LIMIT 1) consent`,
	).Scan(&settings.Name.Ru, &settings.Name.En, &settings.PrivacyNotice.Ru, &settings.PrivacyNotice.En,
		&settings.ExtremismOfficeID, &settings.IsConfigured,
		&settings.ConsentVersion, &settings.ConsentText.Ru, &settings.ConsentText.En)
	if err != nil {
		return Settings{}, fmt.Errorf("get operator settings: %w", err)
	}
	return settings, nil
}

// UpdateTexts saves texts. A changed consent text becomes a new version.
func (s *Service) UpdateTexts(ctx context.Context, staffID uuid.UUID, texts Texts) error {
	name, consent, notice := texts.Name.normalize(), texts.ConsentText.normalize(), texts.PrivacyNotice.normalize()
	var validator text.Validator
	name.validate(&validator, "name", maxNameLength)
	consent.validate(&validator, "consentText", maxLegalTextLength)
	notice.validate(&validator, "privacyNotice", maxLegalTextLength)
	if err := validator.Err(); err != nil {
		return err
	}
	entry := audit.Entry{StaffID: staffID, Action: "operator.update", TargetID: "operator", TargetLabel: name.Ru}
	return s.commitChange(ctx, entry, func(tx pgx.Tx) error {
		batch := &pgx.Batch{}
		// The row lock of this update serialises the version numbers below.
		batch.Queue(`
			UPDATE operator
			SET name_ru = $1, name_en = $2, privacy_notice_ru = $3, privacy_notice_en = $4, is_configured = true`,
			name.Ru, name.En, notice.Ru, notice.En)
		batch.Queue(`
			INSERT INTO consent_texts (version, text_ru, text_en)
			SELECT version + 1, $1, $2 FROM (SELECT * FROM consent_texts ORDER BY version DESC LIMIT 1) latest
			WHERE text_ru <> $1 OR text_en <> $2`, consent.Ru, consent.En)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("update operator texts: %w", err)
		}
		return nil
	})
}

// SetExtremismOffice routes new extremism reports to an open office, or with nil to the federal one.
func (s *Service) SetExtremismOffice(ctx context.Context, staffID uuid.UUID, officeID *uuid.UUID) error {
	entry := audit.Entry{StaffID: staffID, Action: "routing.update", TargetID: "extremism"}
	if officeID != nil {
		office, err := offices.GetOffice(ctx, s.pool, *officeID)
		if err != nil && !errors.Is(err, problem.ErrNotFound) {
			return err
		}
		if !office.IsActive {
			return problem.NewFieldError("officeId", problem.FieldInvalid)
		}
		entry.TargetLabel = office.Code
	}
	return s.commitChange(ctx, entry, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE operator SET extremism_office_id = $1`, officeID); err != nil {
			return fmt.Errorf("set extremism office to %v: %w", officeID, err)
		}
		return nil
	})
}
