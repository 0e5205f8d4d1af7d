package csvfile

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	maxTitleLines = 100
	// A title can be one column's name, but hardly two between delimiters.
	minHeaderMatches = 2
)

var (
	delimiters           = []string{",", ";", "\t"}
	nameSeparatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")
)

// Columns names the columns of a format. A file's other columns are ignored.
type Columns struct {
	Required []string
	Optional []string
}

// header is the layout of one file.
type header struct {
	delimiter string
	// names has every column in file order: a known one under its name in Columns, another as written.
	names       []string
	indexByName map[string]int
}

// readHeader skips any title, and takes the delimiter from the first line that names known columns.
func readHeader(lines *lineScanner, columns Columns) (header, error) {
	for range maxTitleLines {
		line, err := lines.readLine()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return header{}, err
		}
		for _, delimiter := range delimiters {
			if candidate := parseHeader(line, delimiter, columns); len(candidate.indexByName) >= minHeaderMatches {
				return candidate, checkHeader(candidate, columns, lines.lineNumber)
			}
		}
	}
	return header{}, fmt.Errorf("no header found: expected a line with the columns %s, separated by commas, semicolons or tabs",
		strings.Join(columns.Required, ", "))
}

func parseHeader(line, delimiter string, columns Columns) header {
	names, err := splitRecord(line, delimiter, func() (string, error) { return "", io.EOF })
	if err != nil {
		return header{}
	}
	indexByName := map[string]int{}
	for _, knownName := range slices.Concat(columns.Required, columns.Optional) {
		for index, name := range names {
			if strings.EqualFold(nameSeparatorRemover.Replace(name), knownName) {
				names[index], indexByName[knownName] = knownName, index
			}
		}
	}
	return header{delimiter: delimiter, names: names, indexByName: indexByName}
}

func checkHeader(header header, columns Columns, lineNumber int) error {
	for index, name := range header.names {
		if lastIndex, isKnown := header.indexByName[name]; isKnown && lastIndex != index {
			return fmt.Errorf("line %d: the header has column %s twice", lineNumber, name)
		}
	}
	for _, name := range columns.Required {
		if _, exists := header.indexByName[name]; !exists {
			return fmt.Errorf("line %d: the header lacks the required column %s", lineNumber, name)
		}
	}
	return nil
}
