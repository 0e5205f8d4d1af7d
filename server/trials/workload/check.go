package workload

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strconv"
	"sync/atomic"

	"otklik/server/bench/harness"
	"otklik/server/internal/appeals/appealstest"
)

// Defects counts the ways in which the stored data differs from what the server acknowledged.
// Its zero value means that there is no difference.
type Defects struct {
	LostAppealCount       int
	DuplicatedAppealCount int
	// InconsistentAppealCount counts the appeals with another number, or with missing or
	// extra files, events or notifications.
	InconsistentAppealCount int
	DamagedFileCount        int
}

// FormatRows returns the counts as table rows.
func (d Defects) FormatRows() [][]string {
	return [][]string{
		{"Appeals lost", strconv.Itoa(d.LostAppealCount)},
		{"Appeals stored more than once", strconv.Itoa(d.DuplicatedAppealCount)},
		{"Appeals with a wrong number, file list, timeline or notification", strconv.Itoa(d.InconsistentAppealCount)},
		{"Files missing or with another SHA-256", strconv.Itoa(d.DamagedFileCount)},
	}
}

const countDefectsSQL = `
	SELECT count(*) FILTER (WHERE copy_count = 0), count(*) FILTER (WHERE copy_count > 1),
	       count(*) FILTER (WHERE copy_count = 1 AND NOT is_consistent)
	FROM (
		SELECT count(a.id) AS copy_count, bool_and(
		           a.registration_no = sent.registration_no AND notified.count IS NOT DISTINCT FROM 1
		           AND (SELECT count(*) FROM attachments WHERE appeal_id = a.id AND role = 'applicant') = sent.file_count
		           AND (SELECT count(*) FROM appeal_events WHERE appeal_id = a.id) = 1) AS is_consistent
		FROM unnest($1::text[], $2::text[], $3::integer[]) AS sent (text, registration_no, file_count)
		LEFT JOIN appeals a USING (text)
		LEFT JOIN (SELECT subject ->> 'registrationNo' AS registration_no, count(*) FROM notifications GROUP BY 1) notified
			ON notified.registration_no = sent.registration_no
		GROUP BY sent.text
	) checked`

// FindDefects compares acknowledged appeals with database, and downloads each file from origin.
func FindDefects(ctx context.Context, database *harness.Database, origin string, appeals []*Appeal) (defects Defects, err error) {
	var texts, registrationNos []string
	var fileCounts []int
	for _, appeal := range appeals {
		texts, registrationNos = append(texts, appeal.Request.Text), append(registrationNos, appeal.RegistrationNo)
		fileCounts = append(fileCounts, len(*appeal.Request.AttachmentIds))
	}
	err = database.Pool.QueryRow(ctx, countDefectsSQL, texts, registrationNos, fileCounts).
		Scan(&defects.LostAppealCount, &defects.DuplicatedAppealCount, &defects.InconsistentAppealCount)
	if err != nil {
		return defects, fmt.Errorf("compare %d appeals with the database: %w", len(appeals), err)
	}
	defects.DamagedFileCount, err = countDamagedFiles(ctx, origin, appeals)
	return defects, err
}

func countDamagedFiles(ctx context.Context, origin string, appeals []*Appeal) (int, error) {
	var damagedCount atomic.Int64
	err := harness.RunInParallel(ctx, len(appeals), ClientCount, func(ctx context.Context, index int) error {
		appeal := appeals[index]
		client := harness.NewAPIClient(origin, appeal.Session.Token)
		for _, fileID := range *appeal.Request.AttachmentIds {
			response, err := client.SendRequest(ctx, http.MethodGet, appealstest.GetPath(appeal.Request.ID)+"/attachments/"+fileID.String(), nil)
			if err != nil || sha256.Sum256(response.Body) != sha256.Sum256(generateFile(fileID).Content) {
				damagedCount.Add(1)
			}
		}
		return nil
	})
	return int(damagedCount.Load()), err
}
