package inspections

import (
	"cmp"
	"context"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/optional"
	"otklik/server/internal/platform/paging"
	"otklik/server/internal/platform/slicesx"
)

// InspectionsHandler implements the API operations of this package.
type InspectionsHandler struct {
	service *Service
}

// NewHandler returns the API handler of service.
func NewHandler(service *Service) *InspectionsHandler {
	return &InspectionsHandler{service: service}
}

// SearchInspections implements GET /inspections.
func (h *InspectionsHandler) SearchInspections(
	ctx context.Context, request openapi.SearchInspectionsRequestObject,
) (openapi.SearchInspectionsResponseObject, error) {
	page, err := h.searchPage(ctx, request.Params, Filters{Year: optional.GetOrZero(request.Params.Year)})
	if err != nil {
		return nil, err
	}
	return openapi.SearchInspections200JSONResponse(page), nil
}

// SearchInspectionPlan implements GET /inspections/plan.
func (h *InspectionsHandler) SearchInspectionPlan(
	ctx context.Context, request openapi.SearchInspectionPlanRequestObject,
) (openapi.SearchInspectionPlanResponseObject, error) {
	planYear := cmp.Or(optional.GetOrZero(request.Params.Year), h.service.clock.Now().In(clock.Moscow).Year())
	page, err := h.searchPage(ctx, openapi.SearchInspectionsParams(request.Params), Filters{PlanYear: planYear})
	if err != nil {
		return nil, err
	}
	return openapi.SearchInspectionPlan200JSONResponse(page), nil
}

// GetInspection implements GET /inspections/{id}.
func (h *InspectionsHandler) GetInspection(
	ctx context.Context, request openapi.GetInspectionRequestObject,
) (openapi.GetInspectionResponseObject, error) {
	inspection, err := h.service.GetInspection(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetInspection200JSONResponse(toAPIInspection(inspection)), nil
}

// GetRegisterCoverage implements GET /inspections/coverage.
func (h *InspectionsHandler) GetRegisterCoverage(
	ctx context.Context, _ openapi.GetRegisterCoverageRequestObject,
) (openapi.GetRegisterCoverageResponseObject, error) {
	coverage, err := h.service.GetCoverage(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.GetRegisterCoverage200JSONResponse{
		UpdatedAt: coverage.UpdatedAt, Years: coverage.Years, PlanYears: coverage.PlanYears, Regions: coverage.Regions,
	}, nil
}

// searchPage adds the parameters that both searches share to filters, which holds the year.
func (h *InspectionsHandler) searchPage(
	ctx context.Context, params openapi.SearchInspectionsParams, filters Filters,
) (openapi.InspectionPage, error) {
	filters.Region = optional.GetOrZero(params.Region)
	filters.Kind = optional.GetOrZero(params.Kind)
	filters.SubjectType = optional.GetOrZero(params.SubjectType)
	page := paging.NewPage(params.Page, params.Size)
	found, err := h.service.SearchInspections(ctx, optional.GetOrZero(params.Query), filters, page)
	if err != nil {
		return openapi.InspectionPage{}, err
	}
	found, hasMore := paging.TrimRows(found, page)
	return openapi.InspectionPage{Items: slicesx.MapItems(found, toAPIInspection), Page: page.Number, HasMore: hasMore}, nil
}
