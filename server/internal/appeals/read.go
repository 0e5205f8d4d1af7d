package appeals

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/problem"
)

const selectAppealsSQL = `
	SELECT a.id, a.registration_no, a.user_id, a.type, a.office_id, a.topic,
	       a.surname, a.given_name, a.patronymic, a.email, a.phone, a.postal_address,
	       a.company_name, a.tax_id, a.inspection_registry_no, a.link_or_location, a.text,
	       a.consent_version, a.escalates_id, a.redirected_from_id,
	       a.status, a.version, a.assignee_id, a.reply_office_id, a.has_unread_additions,
	       a.submitted_on, a.registered_on, a.extended_until, a.registration_days, a.answer_days,
	       a.registration_due_date, a.due_date, a.created_at, a.updated_at,
	       o.name AS office_name, o.time_zone,
	       coalesce((SELECT coalesce(nullif(s.name, ''), s.email) FROM staff s WHERE s.id = a.assignee_id), '')
	           AS assignee_name,
	       (SELECT linked.id FROM appeals linked WHERE linked.redirected_from_id = a.id) AS redirected_to_id
	FROM appeals a JOIN offices o ON o.id = a.office_id `

// GetAppeal returns one of the user's appeals.
func (s *Service) GetAppeal(ctx context.Context, userID, id uuid.UUID) (*Appeal, error) {
	return getOwnAppeal(ctx, s.pool, userID, id, s.clock.Now())
}

// ListAppeals returns a page of the user's appeals, newest first. A nil isOpen selects all.
func (s *Service) ListAppeals(
	ctx context.Context, userID uuid.UUID, isOpen *bool, page paging.Page,
) (appeals []*Appeal, hasMore bool, err error) {
	appeals, err = queryAppeals(ctx, s.pool, s.clock.Now(), `
		WHERE a.user_id = $1 AND ($2::boolean IS NULL OR (a.closed_at IS NULL) = $2)
		ORDER BY a.created_at DESC, a.serial_no DESC LIMIT $3 OFFSET $4`,
		userID, isOpen, page.Limit(), page.Offset())
	if err != nil {
		return nil, false, err
	}
	appeals, hasMore = paging.TrimRows(appeals, page)
	return appeals, hasMore, loadDetails(ctx, s.pool, appeals)
}

func getOwnAppeal(ctx context.Context, db database.Querier, userID, id uuid.UUID, now time.Time) (*Appeal, error) {
	appeal, err := getAppeal(ctx, db, id, now)
	if err == nil && !appeal.isOwnedBy(userID) {
		return nil, problem.ErrNotFound
	}
	return appeal, err
}

// getAppeal returns an appeal with its files and reply. It checks no access.
func getAppeal(ctx context.Context, db database.Querier, id uuid.UUID, now time.Time) (*Appeal, error) {
	appeals, err := queryAppeals(ctx, db, now, `WHERE a.id = $1`, id)
	if err != nil {
		return nil, err
	}
	if len(appeals) == 0 {
		return nil, problem.ErrNotFound
	}
	return appeals[0], loadDetails(ctx, db, appeals)
}

// queryAppeals returns appeals without their files and replies.
func queryAppeals(ctx context.Context, db database.Querier, now time.Time, whereSQL string, args ...any) ([]*Appeal, error) {
	rows, _ := db.Query(ctx, selectAppealsSQL+whereSQL, args...)
	appeals, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByName[Appeal])
	if err != nil {
		return nil, fmt.Errorf("query appeals: %w", err)
	}
	for _, appeal := range appeals {
		if err := appeal.setCurrentTime(now); err != nil {
			return nil, err
		}
	}
	return appeals, nil
}

// loadDetails sets Attachments, Reply and EscalationOfficeID, with a number of queries that does not grow with appeals.
func loadDetails(ctx context.Context, db database.Querier, appeals []*Appeal) error {
	appealsByID := make(map[uuid.UUID]*Appeal, len(appeals))
	var ids, repliedIDs []uuid.UUID
	for _, appeal := range appeals {
		appealsByID[appeal.ID] = appeal
		ids = append(ids, appeal.ID)
		if slices.Contains(replyStatuses, appeal.Status) {
			repliedIDs = append(repliedIDs, appeal.ID)
		}
	}
	attachments, err := queryAttachments(ctx, db, selectAttachmentsSQL+`
		WHERE appeal_id = ANY ($1) AND role = 'applicant' ORDER BY position`, ids)
	if err != nil {
		return err
	}
	for _, attachment := range attachments {
		appeal := appealsByID[attachment.AppealID]
		appeal.Attachments = append(appeal.Attachments, attachment)
	}
	if err := loadEscalationOffices(ctx, db, appeals); err != nil || len(repliedIDs) == 0 {
		return err
	}
	replies, err := queryEvents(ctx, db,
		`e.appeal_id = ANY ($1) AND e.status = ANY ($2) AND NOT e.is_retracted`, repliedIDs, replyStatuses)
	for _, reply := range replies {
		appealsByID[reply.AppealID].Reply = &reply
	}
	return err
}
