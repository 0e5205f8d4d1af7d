package inspections_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
)

func TestSearchInspections_NameAsPeopleTypeIt_FindsSubject(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"subjectName": `ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ "БЕРЁЗОВСКАЯ ТЕПЛОСЕТЬ-12"`},
		cells{"taxId": otherTaxID})

	for _, query := range []string{
		"березовская", "«Берёзовская»", "БЕРЁЗОВ", "бе", "теплосеть березовская", "теплосеть12",
		"ООО Березовская теплосеть", "OOO Березовская", "Березовская теплосеть, АО", "Березовская общество с огр",
		"&quot;Березовская&quot;", "Бepeзoвcкaя", "Бере\u0308зов\u00ADская",
	} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_PublishedWithLatinLetter_IsFound(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"subjectName": "АО «Hижнелуговой комбинат»"})

	require.Equal(t, []int{1}, listPositions(t, server, formatSearchPath("нижнелуговой")))
}

func TestSearchInspections_OneSpelling_FindsEveryRowOfTaxID(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"subjectName": "ОАО &quot;СУД&quot;"},
		cells{"subjectName": "ОАО «Северные узкоколейные дороги»"},
		cells{"subjectName": ""},
		cells{"taxId": otherTaxID})

	require.ElementsMatch(t, []int{1, 2, 3}, listPositions(t, server, formatSearchPath("СУД")))
}

func TestSearchInspections_SubjectsWithoutTaxID_StaySeparate(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"taxId": "", "subjectName": "Глава Заречья"},
		cells{"taxId": "", "subjectName": "Глава Залесья"})

	require.Equal(t, []int{2}, listPositions(t, server, formatSearchPath("залесья")))
}

func TestSearchInspections_NameThatIsLegalForm_IsFoundByFullName(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"subjectName": "ООО «СПК»"}, cells{"taxId": otherTaxID, "subjectName": "СПК «Заря»"})

	require.Equal(t, []int{1}, listPositions(t, server, formatSearchPath("ООО СПК")))
}

func TestSearchInspections_IdentifierAsPeopleTypeIt_FindsRow(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{}, cells{"taxId": "00" + taxID})

	for _, query := range []string{
		taxID, "ИНН 0000 000 018", "инн:0000000018", "0000-000-018", "ООО «Закат», ИНН/КПП 0000000018/000001001",
		formatRegistryNo(1), "№ 0000 0000 0000 0000 0001",
	} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_LegalFormAlone_AsksForName(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{})

	for _, query := range []string{"ООО", "«ип»", "Общество с ограниченной ответственностью", "общество с огр"} {
		response := server.NewGuestClient().Get(t, formatSearchPath(query))

		apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "query_needs_name")
	}
}

func TestSearchInspections_QuerySyntax_IsPlainText(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{})

	for _, query := range []string{"%", "_", "'", "a & b:*", `\`, "!x | y", "w=1", strings.Repeat("я", 1000)} {
		assert.Empty(t, listPositions(t, server, formatSearchPath(query)), query)
	}
}
