package appeals

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/offices"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
)

// escalationOfficesSQL selects each appeal's responsible office and the one above it. The responsible
// office is that of the reply's author or, without a reply, the nearest one with an active officer.
// With EXISTS in place of LATERAL, PostgreSQL hashes the whole staff table.
var escalationOfficesSQL = `
	SELECT a.id, responsible.id,
	       coalesce((SELECT id FROM offices WHERE id = responsible.parent_id AND is_active),
	                (SELECT id FROM federal_office), responsible.id)
	FROM appeals a JOIN offices responsible ON responsible.id = coalesce(a.reply_office_id, (
		` + offices.FormatAncestorsSQL(`a.office_id`) + `
		SELECT id FROM ancestors, LATERAL (SELECT FROM staff WHERE office_id = ancestors.id AND is_active LIMIT 1) officer
		ORDER BY depth LIMIT 1), a.office_id)
	WHERE a.id = ANY ($1)`

func (a *Appeal) canEscalate() bool {
	return a.Status == StatusAnswered || a.Status == StatusRejected || a.IsOverdue()
}

// isHandledBy reports whether an escalation of the appeal complains of officeID.
func (a *Appeal) isHandledBy(officeID uuid.UUID) bool {
	return officeID == a.OfficeID || officeID == a.responsibleOfficeID
}

func loadEscalationOffices(ctx context.Context, db database.Querier, appeals []*Appeal) error {
	appealsByID := map[uuid.UUID]*Appeal{}
	for _, appeal := range appeals {
		if appeal.canEscalate() {
			appealsByID[appeal.ID] = appeal
		}
	}
	if len(appealsByID) == 0 {
		return nil
	}
	rows, _ := db.Query(ctx, escalationOfficesSQL, slices.Collect(maps.Keys(appealsByID)))
	var id, responsibleOfficeID, escalationOfficeID uuid.UUID
	_, err := pgx.ForEachRow(rows, []any{&id, &responsibleOfficeID, &escalationOfficeID}, func() error {
		appealsByID[id].responsibleOfficeID, appealsByID[id].EscalationOfficeID = responsibleOfficeID, escalationOfficeID
		return nil
	})
	if err != nil {
		return fmt.Errorf("find the escalation offices of %d appeals: %w", len(appealsByID), err)
	}
	return nil
}

func applyEscalation(ctx context.Context, tx pgx.Tx, appeal *Appeal) error {
	original, err := getOwnAppeal(ctx, tx, *appeal.UserID, *appeal.EscalatesID, appeal.CreatedAt)
	if errors.Is(err, problem.ErrNotFound) {
		return ErrEscalationNotAllowed.WithDetail("escalatesAppealId names none of the user's appeals")
	}
	if err != nil {
		return err
	}
	if !original.canEscalate() {
		return ErrEscalationNotAllowed.WithDetail("the appeal is not answered, rejected or overdue")
	}
	if appeal.Type == openapi.AppealTypeExtremism {
		// The usual routing would return the report to the office that it complains of.
		office, err := offices.GetOffice(ctx, tx, original.EscalationOfficeID)
		if err != nil {
			return err
		}
		appeal.OfficeID, appeal.OfficeName, appeal.TimeZone = office.ID, office.Name, office.TimeZone
	}
	if original.isHandledBy(appeal.OfficeID) && appeal.OfficeID != original.EscalationOfficeID {
		return ErrEscalationNotAllowed.WithDetail("the recipient is the office that the escalation complains of")
	}
	return nil
}
