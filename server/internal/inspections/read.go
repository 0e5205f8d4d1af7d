package inspections

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/platform/database"
)

// Coverage says what the register holds.
type Coverage struct {
	// UpdatedAt is nil before the first import.
	UpdatedAt *time.Time
	// Years and PlanYears are newest first.
	Years     []int
	PlanYears []int
	Regions   []string
}

// GetInspection returns an inspection, or problem.ErrNotFound.
func (s *Service) GetInspection(ctx context.Context, id uuid.UUID) (Inspection, error) {
	return database.FindRow[Inspection](ctx, s.pool, `SELECT `+inspectionColumns+` FROM inspections WHERE id = $1`, id)
}

// GetCoverage returns the loaded years and regions, and the time of the last change.
func (s *Service) GetCoverage(ctx context.Context) (Coverage, error) {
	var coverage Coverage
	err := s.pool.QueryRow(ctx, `
		WITH loaded AS (SELECT * FROM inspection_counts WHERE row_count > 0)
		SELECT (SELECT max(finished_at) FROM inspection_imports),
		       ARRAY(SELECT DISTINCT year FROM loaded ORDER BY year DESC),
		       ARRAY(SELECT DISTINCT plan_year FROM loaded WHERE plan_year <> 0 ORDER BY plan_year DESC),
		       ARRAY(SELECT DISTINCT region FROM loaded WHERE region <> '' ORDER BY region)`,
	).Scan(&coverage.UpdatedAt, &coverage.Years, &coverage.PlanYears, &coverage.Regions)
	if err != nil {
		return Coverage{}, fmt.Errorf("get register coverage: %w", err)
	}
	return coverage, nil
}
