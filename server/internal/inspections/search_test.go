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

func TestSearchInspections_NameThatIsLegalFormModifier_IsFound(t *testing.T) {
	t.Parallel()
	const name = `ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ "ФЕРМЕРСКОЕ"`
	server := startServerWithRows(t, cells{"subjectName": name}, cells{"taxId": otherTaxID, "subjectName": "Фермерское хозяйство «Заря»"})

	for _, query := range []string{name, "ООО Фермерское", "фермерское", "фермер"} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_AbbreviatedLegalForm_FindsFormWrittenOut(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"taxId": "", "subjectName": "Производственный кооператив «Нива»"},
		cells{"taxId": "", "subjectName": "Муниципальное бюджетное учреждение культуры «Радуга»"},
		cells{"taxId": "", "subjectName": "Краевое государственное бюджетное учреждение здравоохранения «Поликлиника № 3»"})

	for index, query := range []string{"ПК Нива", "МБУК Радуга", "КГБУЗ поликлиника 3"} {
		assert.Equal(t, []int{index + 1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_FirstLetterThatIsPreposition_IsPrefix(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{"subjectName": "ООО «Север»"}, cells{"taxId": otherTaxID})

	for _, query := range []string{"с", "ООО С"} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_SurnameWithInitials_FindsFullName(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t,
		cells{"subjectName": "Индивидуальный предприниматель Образцова Мария Петровна"},
		cells{"taxId": otherTaxID, "subjectName": "ИП Образцова Анна Петровна"})

	for _, query := range []string{"ИП Образцова М.П.", "М. П. Образцова", "образцова м"} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_IdentifierAsPeopleTypeIt_FindsRow(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{}, cells{"taxId": "00" + taxID})

	for _, query := range []string{
		taxID, "ИНН 0000 000 018", "инн:0000000018", "0000-000-018", "ООО «Закат», ИНН/КПП 0000000018/000001001",
		"ИНН 0000 000 018, ООО «Закат»", "Tax ID 0000 000 018", formatRegistryNo(1), "№ 0000 0000 0000 0000 0001",
	} {
		assert.Equal(t, []int{1}, listPositions(t, server, formatSearchPath(query)), query)
	}
}

func TestSearchInspections_LegalFormAlone_AsksForName(t *testing.T) {
	t.Parallel()
	server := startServerWithRows(t, cells{})

	for _, query := range []string{
		"ООО", "«ип»", "Общество с ограниченной ответственностью", "общество с", "общество с огр", "акционерное",
	} {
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
