package inspections

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const subjectSummariesSQL = `
	SELECT subject_key, count(*), array_agg(DISTINCT subject_name), array_agg(DISTINCT region),
	       array_agg(DISTINCT date_part('year', start_date)::integer), array_agg(DISTINCT coalesce(plan_year, 0)),
	       array_agg(DISTINCT kind), array_agg(DISTINCT subject_type)
	FROM changed_subjects JOIN inspections USING (subject_key)
	GROUP BY subject_key`

// subjectSummary has the distinct values among one subject's inspections.
type subjectSummary struct {
	Key             int64
	InspectionCount int
	Names           []string
	Regions         []string
	Years           []int
	PlanYears       []int
	Kinds           []string
	SubjectTypes    []string
}

// rebuildNames replaces the rows of inspection_names of each changed subject.
func (r importRun) rebuildNames(ctx context.Context) error {
	progress := Progress{Step: "subjects indexed"}
	err := r.tx.QueryRow(ctx, `
		WITH deleted AS (
			DELETE FROM inspection_names WHERE subject_key IN (SELECT subject_key FROM changed_subjects)
		)
		SELECT count(*) FROM changed_subjects`).Scan(&progress.Total)
	if err != nil {
		return fmt.Errorf("delete the names of changed subjects: %w", err)
	}
	err = forEachBatch(ctx, r.tx, subjectSummariesSQL, pgx.RowToStructByPos[subjectSummary], func(subjects []subjectSummary) error {
		progress.Count += int64(len(subjects))
		r.reportProgress(progress)
		return insertNames(ctx, r.tx, subjects)
	})
	if err != nil {
		return fmt.Errorf("index the names of changed subjects: %w", err)
	}
	// Every search would otherwise scan the entries that GIN has not merged yet.
	if _, err := r.tx.Exec(ctx, `SELECT gin_clean_pending_list('inspection_names_tokens_idx')`); err != nil {
		return fmt.Errorf("merge the pending index entries: %w", err)
	}
	return nil
}

func insertNames(ctx context.Context, tx pgx.Tx, subjects []subjectSummary) error {
	var keys []int64
	var inspectionCounts []int
	var vectors []string
	for _, subject := range subjects {
		for _, words := range groupSpellings(subject.Names) {
			keys = append(keys, subject.Key)
			inspectionCounts = append(inspectionCounts, subject.InspectionCount)
			vectors = append(vectors, formatNameVector(words, subject))
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO inspection_names (subject_key, inspection_count, tokens)
		SELECT * FROM unnest($1::bigint[], $2::integer[], $3::text[]::tsvector[])`,
		keys, inspectionCounts, vectors)
	return err
}

// groupSpellings returns the words of each name, once for all the spellings that search treats alike.
func groupSpellings(names []string) map[string][]string {
	wordsByKey := map[string][]string{}
	for _, name := range names {
		if words := extractNameWords(name); len(words) > 0 {
			wordsByKey[joinSortedWords(words)] = words
		}
	}
	return wordsByKey
}
