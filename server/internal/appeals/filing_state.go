package appeals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/accounts"
	"otklik/server/internal/openapi"
)

const (
	maxAppealsPerDay  = 50
	appealQuotaWindow = 24 * time.Hour
)

// filingState is the stored data that decides whether a submission is accepted.
type filingState struct {
	IsIDTaken            bool
	IsRepeat             bool
	RecentAppealCount    int
	IsTopicActive        bool
	LatestConsentVersion int
	Holidays             []time.Time
	// OfficeID is not valid when the recipient is unknown or closed.
	OfficeID   uuid.NullUUID
	OfficeName string
	OfficeKind openapi.OfficeKind
	TimeZone   string
}

const filingStateSQL = `
	SELECT stored.id IS NOT NULL AS is_id_taken,
	       stored.content_hash IS NOT DISTINCT FROM $2 AS is_repeat,
	       (SELECT count(*) FROM appeals
	        WHERE user_id = $3 AND created_at > $4 AND redirected_from_id IS NULL) AS recent_appeal_count,
	       EXISTS (SELECT FROM topics WHERE id = $5 AND is_active) AS is_topic_active,
	       (SELECT max(version) FROM consent_texts) AS latest_consent_version,
	       ARRAY (SELECT date FROM holidays WHERE date >= $4::date) AS holidays,
	       o.id AS office_id, coalesce(o.name, '') AS office_name,
	       coalesce(o.kind, '') AS office_kind, coalesce(o.time_zone, '') AS time_zone
	FROM (SELECT coalesce($6, (SELECT id FROM extremism_office)) AS id) recipient
	LEFT JOIN offices o ON o.id = recipient.id AND o.is_active
	LEFT JOIN appeals stored ON stored.id = $1`

// lockFilingState locks the user and reads the state in one round trip. They are two
// statements, so that the read sees what the previous holder of the lock committed.
func lockFilingState(
	ctx context.Context, tx pgx.Tx, submission *Submission, contentHash []byte, now time.Time,
) (state *filingState, err error) {
	officeID := uuid.NullUUID{UUID: submission.OfficeID, Valid: submission.OfficeID != uuid.Nil}
	batch := &pgx.Batch{}
	accounts.QueueUserLock(batch, submission.UserID)
	batch.Queue(filingStateSQL,
		submission.ID, contentHash, submission.UserID, now.Add(-appealQuotaWindow), submission.Topic, officeID,
	).Query(func(rows pgx.Rows) (err error) {
		state, err = pgx.CollectOneRow(rows, pgx.RowToAddrOfStructByName[filingState])
		return err
	})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("read filing state: %w", err)
	}
	return state, nil
}

func (s *filingState) checkSubmission(submission *Submission) error {
	switch {
	case !s.OfficeID.Valid:
		return ErrOfficeUnavailable.WithDetail("the recipient office is unknown or closed")
	case submission.Type == openapi.AppealTypeEntrepreneur && s.OfficeKind != openapi.OfficeKindProsecutor:
		return ErrOfficeUnavailable.WithDetail("the direct line accepts only a prosecutor's office")
	case !s.IsTopicActive:
		return ErrTopicUnavailable
	case submission.ConsentVersion > s.LatestConsentVersion:
		return ErrConsentVersionUnknown
	case s.RecentAppealCount >= maxAppealsPerDay:
		return ErrAppealQuotaExceeded.WithDetail("an account can file %d appeals in 24 hours", maxAppealsPerDay)
	}
	return nil
}
