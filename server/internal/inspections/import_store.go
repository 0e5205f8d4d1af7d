package inspections

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"otklik/server/internal/notifications"
)

// storeBatchBlocks is about 100,000 staged rows.
const storeBatchBlocks = 8192

// storeChanges moves the staged rows into the register. It takes them by ranges of heap blocks,
// which allows progress reports with no index on the staging table.
func (r importRun) storeChanges(ctx context.Context, stagedCount int64) error {
	upsertSQL := `
		WITH stored AS (
			INSERT INTO inspections (subject_key, ` + inspectionColumns + `)
			SELECT subject_key, ` + inspectionColumns + ` FROM staged_inspections WHERE ctid >= $1 AND ctid < $2
			ON CONFLICT (id) DO UPDATE SET (` + r.joinFileColumns("") + `) = (` + r.joinFileColumns("excluded.") + `)
			RETURNING start_date, plan_year, region
		), counted AS (` + formatCountUpdateSQL("stored", +1) + `)
		SELECT count(*) FROM stored`
	progress := Progress{Step: "rows stored", Total: stagedCount}
	for block := uint32(0); progress.Count < stagedCount; block += storeBatchBlocks {
		start, end := pgtype.TID{BlockNumber: block, Valid: true}, pgtype.TID{BlockNumber: block + storeBatchBlocks, Valid: true}
		var batchCount int64
		if err := r.tx.QueryRow(ctx, upsertSQL, start, end).Scan(&batchCount); err != nil {
			return fmt.Errorf("store rows from staging block %d: %w", block, err)
		}
		progress.Count += batchCount
		r.reportProgress(progress)
	}

	_, err := r.tx.Exec(ctx, formatCountUpdateSQL("replaced_inspections", -1)+`;
		CREATE TEMPORARY TABLE changed_subjects ON COMMIT DROP AS
		SELECT subject_key FROM staged_inspections UNION SELECT subject_key FROM replaced_inspections;
		ANALYZE changed_subjects`)
	if err != nil {
		return fmt.Errorf("summarise the stored rows: %w", err)
	}
	return nil
}

// formatCountUpdateSQL adds sign to inspection_counts for each row of table.
func formatCountUpdateSQL(table string, sign int) string {
	return fmt.Sprintf(`
		INSERT INTO inspection_counts (year, plan_year, region, row_count)
		SELECT date_part('year', start_date), coalesce(plan_year, 0), region, %d * count(*) FROM %s GROUP BY 1, 2, 3
		ON CONFLICT (year, plan_year, region) DO UPDATE SET row_count = inspection_counts.row_count + excluded.row_count`,
		sign, table)
}

// recordAndNotify records the import, and sends one notification for each subscription to a changed subject.
func (r importRun) recordAndNotify(ctx context.Context, now time.Time) error {
	if _, err := r.tx.Exec(ctx, `INSERT INTO inspection_imports (finished_at) VALUES ($1)`, now); err != nil {
		return fmt.Errorf("record the import: %w", err)
	}
	scanNotification := func(row pgx.CollectableRow) (notifications.Notification, error) {
		notification := notifications.Notification{Kind: notifications.KindInspectionsChanged}
		err := row.Scan(&notification.UserID, &notification.Subject.TaxID)
		return notification, err
	}
	// Without the lock, an account deleted at this moment would fail the whole import on a foreign key.
	err := forEachBatch(ctx, r.tx, `
		SELECT user_id, tax_id
		FROM subscriptions JOIN changed_subjects USING (subject_key) JOIN users ON users.id = user_id
		FOR KEY SHARE OF users`,
		scanNotification,
		func(batch []notifications.Notification) error { return notifications.Create(ctx, r.tx, now, batch...) })
	if err != nil {
		return fmt.Errorf("notify subscribers: %w", err)
	}
	return nil
}
