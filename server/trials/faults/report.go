package faults

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"otklik/server/bench/harness"
	"otklik/server/trials/workload"
)

var errCheckFailed = errors.New("the stored data differs from what the server acknowledged")

type report struct {
	options
	workload.Defects
	undeliveredMailCount int
	// repeatedMailCount is no defect: mail is delivered at least once.
	repeatedMailCount          int
	faultCounts, outcomeCounts map[string]int
}

func (r report) checkResult() error {
	if r.Defects != (workload.Defects{}) || r.undeliveredMailCount > 0 {
		return errCheckFailed
	}
	return nil
}

func (r report) String() string {
	title := fmt.Sprintf("%d appeals with %d files each, seed %d", r.appealCount, r.filesPerAppeal, r.seed)
	rows := append(r.FormatRows(),
		[]string{"E-mails not delivered", strconv.Itoa(r.undeliveredMailCount)},
		[]string{"E-mails delivered more than once (allowed)", strconv.Itoa(r.repeatedMailCount)})
	return strings.Join([]string{
		formatCounts("Fault", r.faultCounts),
		formatCounts("Outcome of a request", r.outcomeCounts),
		harness.FormatTable([]string{title, "Count"}, rows...),
	}, "\n")
}

func formatCounts(title string, counts map[string]int) string {
	var rows [][]string
	for _, name := range slices.Sorted(maps.Keys(counts)) {
		rows = append(rows, []string{name, strconv.Itoa(counts[name])})
	}
	return harness.FormatTable([]string{title, "Count"}, rows...)
}
