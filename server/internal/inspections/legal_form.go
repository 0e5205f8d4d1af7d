package inspections

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// A legal form is dropped word by word, not as a phrase: the result then depends neither on
// word order nor on the other words, so any part of a name finds the whole.
var (
	// Each legal form has exactly one of these.
	legalFormNouns = strings.Fields(`
		ооо одо ао оао зао пао нао ип кфх спк тсж тсн снт ано
		гуп муп фгуп фкп гкп мкп
		фгбу фгку фгау фку фбу фау гбу гку гау мбу мку мау
		фгбоу фгаоу гбоу гкоу гаоу мбоу мкоу маоу моу гбдоу мбдоу мкдоу мадоу мдоу
		фбуз фгбуз гбуз гауз гкуз гуз мбуз
		общество общества предприниматель хозяйство кооператив товарищество
		организация предприятие учреждение`)

	legalFormModifiers = strings.Fields(`
		с ограниченной дополнительной ответственностью
		акционерное акционерного открытое открытого закрытое закрытого публичное публичного непубличное
		индивидуальный крестьянское фермерское сельскохозяйственный производственный
		собственников жилья недвижимости садоводческое некоммерческое некоммерческая автономная
		федеральное государственное муниципальное унитарное бюджетное казенное автономное
		образовательное общеобразовательное дошкольное здравоохранения`)
)

// removeLegalForm drops the words of legal forms. When that leaves nothing of two forms,
// as in ООО «СПК», the second one is the name.
func removeLegalForm(words []string) []string {
	var nameWords, nouns []string
	for _, word := range words {
		if slices.Contains(legalFormNouns, word) {
			nouns = append(nouns, word)
		} else if !slices.Contains(legalFormModifiers, word) {
			nameWords = append(nameWords, word)
		}
	}
	if len(nameWords) == 0 && len(nouns) > 1 {
		return nouns[len(nouns)-1:]
	}
	return nameWords
}

// isLegalFormPrefix reports whether an unfinished word of two letters or more may belong to a legal form.
func isLegalFormPrefix(prefix string) bool {
	hasPrefix := func(word string) bool { return strings.HasPrefix(word, prefix) }
	return utf8.RuneCountInString(prefix) > 1 &&
		(slices.ContainsFunc(legalFormNouns, hasPrefix) || slices.ContainsFunc(legalFormModifiers, hasPrefix))
}
