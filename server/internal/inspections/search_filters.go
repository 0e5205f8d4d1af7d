package inspections

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/paging"
)

// searchByFilters returns the newest inspections. It merges one index range for each kind and
// subject type, so it reads no row that fails a filter, however rare the combination is.
func searchByFilters(ctx context.Context, tx pgx.Tx, filters Filters, page paging.Page) ([]Inspection, error) {
	args := newSearchArgs(filters, page)
	args["kinds"] = listAllowedValues(filters.Kind, allKinds)
	args["subjectTypes"] = listAllowedValues(filters.SubjectType, slices.Concat(allSubjectTypes, []openapi.SubjectType{""}))

	rangeSQL := `kind = allowed_kind AND subject_type = allowed_type`
	if filters.Region != "" {
		rangeSQL += ` AND region = @region`
	}
	if filters.PlanYear != 0 {
		rangeSQL += ` AND plan_year = @planYear`
	}
	if filters.Year != 0 {
		rangeSQL += ` AND start_date BETWEEN make_date(@firstYear, 1, 1) AND make_date(@lastYear, 12, 31)`
	}
	return queryInspections(ctx, tx, `
		SELECT `+inspectionColumns+` FROM inspections
		WHERE id = ANY (ARRAY(
			SELECT newest.id
			FROM unnest(@kinds::text[]) allowed_kind, unnest(@subjectTypes::text[]) allowed_type,
			LATERAL (
				SELECT id, start_date FROM inspections WHERE `+rangeSQL+`
				ORDER BY start_date DESC, id DESC LIMIT @rowsThroughPage
			) newest
			ORDER BY newest.start_date DESC, newest.id DESC
			LIMIT @limit OFFSET @offset
		))
		ORDER BY start_date DESC, id DESC`, args)
}

func listAllowedValues[T ~string](selected T, all []T) []T {
	if selected == "" {
		return all
	}
	return []T{selected}
}
