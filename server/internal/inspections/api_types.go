package inspections

import (
	"github.com/oapi-codegen/runtime/types"

	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/optional"
)

func toAPIInspection(inspection Inspection) openapi.Inspection {
	converted := openapi.Inspection{
		ID: inspection.ID, RegistryNo: inspection.RegistryNo, TaxID: inspection.TaxID,
		SubjectName: inspection.SubjectName, Region: inspection.Region, Kind: inspection.Kind,
		SupervisingBody: inspection.SupervisingBody, StartDate: types.Date{Time: inspection.StartDate},
		LegalBasis: inspection.LegalBasis, Status: inspection.Status, PlanYear: inspection.PlanYear,
		SubjectType: optional.OmitZero(inspection.SubjectType),
	}
	if inspection.EndDate != nil {
		converted.EndDate = &types.Date{Time: *inspection.EndDate}
	}
	return converted
}
