package appeals

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/jackc/pgx/v5"

	"otklik/server/internal/platform/text"
)

const maxSurnameWordCount = 4

// buildSurnameSQL matches the surnames that start with query and, because a name or
// initials can follow the surname, those that equal its leading words.
func buildSurnameSQL(query string, args pgx.NamedArgs) (conditionSQL, orderSQL string) {
	prefix := cmp.Or(foldSurname(query), query)
	args["firstKey"], args["lastKey"] = prefix, prefix+string(unicode.MaxRune)
	conditionSQL = `surname_key BETWEEN @firstKey AND @lastKey`
	words := strings.SplitN(text.CollapseSpaces(query), " ", maxSurnameWordCount+1)
	if len(words) == 1 {
		return conditionSQL, `surname_key, serial_no DESC`
	}
	for wordCount := 1; wordCount < len(words); wordCount++ {
		name := "surname" + strconv.Itoa(wordCount)
		args[name] = foldSurname(strings.Join(words[:wordCount], " "))
		conditionSQL += ` OR surname_key = @` + name
	}
	// In descending order, a surname that matches more words comes first.
	return "(" + conditionSQL + ")", `surname_key DESC, serial_no DESC`
}

var registrationNoPattern = regexp.MustCompile(`^(?:№|no\.?|n|#)? ?(?:[0-9]{4} ?[\p{Pd}/ ] ?)?([0-9]{1,18})$`)

// parseSerialNo reads a registration number as people type it: with or without a number sign,
// the year and the leading zeros.
func parseSerialNo(query string) (serialNo int64, isNumber bool) {
	match := registrationNoPattern.FindStringSubmatch(text.FoldForSearch(query))
	if match == nil {
		return 0, false
	}
	serialNo, err := strconv.ParseInt(match[1], 10, 64)
	return serialNo, err == nil
}

var surnamePunctuationReplacer = strings.NewReplacer("’", "'", "ʼ", "'", "`", "'", "-", " ", "‑", " ", "–", " ", "—", " ")

// foldSurname gives one search key to the spellings of a surname that keyboards produce.
func foldSurname(surname string) string {
	return text.FoldForSearch(surnamePunctuationReplacer.Replace(surname))
}
