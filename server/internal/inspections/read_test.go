package inspections_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
)

func TestGetInspection_ImportedRow_ReturnsItsFields(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"subjectName": "ООО &quot;Заря&quot;", "endDate": "2026-02-10", "planYear": "2026"})
	id := listAllPages(t, server, formatSearchPath(taxID))[0].ID

	response := server.NewGuestClient().Get(t, "/inspections/"+id.String())

	require.Equal(t, openapi.Inspection{
		ID: id, RegistryNo: formatRegistryNo(1), TaxID: taxID, SubjectName: `ООО "Заря"`,
		SubjectType: new(openapi.SubjectTypeLegalEntity), Region: "Москва", Kind: openapi.InspectionKindInspection,
		SupervisingBody: "Пожарный надзор", LegalBasis: "Пожарная безопасность", Status: "Завершено", PlanYear: new(2026),
		StartDate: types.Date{Time: time.Date(2026, time.January, 31, 0, 0, 0, 0, time.UTC)},
		EndDate:   &types.Date{Time: time.Date(2026, time.February, 10, 0, 0, 0, 0, time.UTC)},
	}, apitest.DecodeJSON[openapi.Inspection](t, response, http.StatusOK))
}

func TestGetInspection_UnknownID_Returns404(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).NewGuestClient().Get(t, "/inspections/"+uuid.NewString())

	apitest.RequireProblem(t, response, http.StatusNotFound, "not_found")
}

func TestGetCoverage_BeforeFirstImport_IsEmpty(t *testing.T) {
	t.Parallel()
	coverage := getCoverage(t, apitest.StartServer(t))

	require.Equal(t, openapi.RegisterCoverage{Years: []int{}, PlanYears: []int{}, Regions: []string{}}, coverage)
}

func TestGetCoverage_AfterImport_ListsWhatIsLoaded(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"planYear": "2027"}, cells{"startDate": "2024-05-01", "region": ""})

	require.Equal(t, openapi.RegisterCoverage{
		UpdatedAt: new(apitest.StartTime), Years: []int{2026, 2024}, PlanYears: []int{2027}, Regions: []string{"Москва"},
	}, getCoverage(t, server))
}

func TestGetCoverage_LastRowOfYearCorrected_DropsYear(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"startDate": "2062-01-31"})

	importRows(t, server, cells{"startDate": "2026-01-31"})

	require.Equal(t, []int{2026}, getCoverage(t, server).Years)
}

func TestGetCoverage_RegionWithNoBreakSpace_IsListedOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"region": "Камчатский край"}, cells{"region": "Камчатский\u00A0край"})

	require.Equal(t, []string{"Камчатский край"}, getCoverage(t, server).Regions)
}
