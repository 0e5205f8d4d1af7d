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
		ооо одо ао оао зао пао нао ип кфх кх фх пк спк схпк тсж тсн снт ано нко
		гп мп гуп муп фгуп огуп кгуп фкп гкп мкп
		фгу фгбу фгку фгау фку фбу фау гбу гку гау мбу мку мау огбу огку огау кгбу кгку кгау
		фгбук гбук гаук мбук мкук маук гбпоу гапоу чоу чдоу
		фгбоу фгаоу гбоу гкоу гаоу мбоу мкоу маоу моу гбдоу мбдоу мкдоу мадоу мдоу
		фбуз фгбуз гбуз гауз гкуз гуз мбуз огбуз огауз кгбуз кгауз чуз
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

func isLegalFormNoun(word string) bool {
	return slices.Contains(legalFormNouns, word)
}

func isLegalFormWord(word string) bool {
	return isLegalFormNoun(word) || slices.Contains(legalFormModifiers, word)
}

// removeLegalForm drops the words of legal forms. When that leaves nothing, as in ООО «СПК» or
// ООО «Фермерское», the last word is the name, unless it is the only noun or the "с" of "общество с".
func removeLegalForm(words []string) []string {
	nameWords := slices.DeleteFunc(slices.Clone(words), isLegalFormWord)
	if len(nameWords) > 0 || len(words) == 0 {
		return nameWords
	}
	precedingWords, lastWord := words[:len(words)-1], words[len(words)-1]
	isOnlyNoun := isLegalFormNoun(lastWord) && !slices.ContainsFunc(precedingWords, isLegalFormNoun)
	if isOnlyNoun || slices.Equal(words, []string{"общество", "с"}) {
		return nil
	}
	return []string{lastWord}
}

// isLegalFormPrefix reports whether an unfinished word of two letters or more may belong to a legal form.
func isLegalFormPrefix(prefix string) bool {
	hasPrefix := func(word string) bool { return strings.HasPrefix(word, prefix) }
	return utf8.RuneCountInString(prefix) > 1 &&
		(slices.ContainsFunc(legalFormNouns, hasPrefix) || slices.ContainsFunc(legalFormModifiers, hasPrefix))
}
