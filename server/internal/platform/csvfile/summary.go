package csvfile

import "fmt"

// Summary counts what an import did with a file's rows.
type Summary struct {
	RowCount     int64
	AddedCount   int64
	ChangedCount int64
}

func (s Summary) String() string {
	return fmt.Sprintf("%d rows: %d added, %d changed, %d unchanged",
		s.RowCount, s.AddedCount, s.ChangedCount, s.RowCount-s.AddedCount-s.ChangedCount)
}
