package csvfile

import "fmt"

// Summary counts what an import did with a file's rows.
type Summary struct {
	RowCount     int64
	AddedCount   int64
	ChangedCount int64
}

func (s Summary) String() string {
	return fmt.Sprintf("Rows read: %d. Added: %d, changed: %d, unchanged: %d.",
		s.RowCount, s.AddedCount, s.ChangedCount, s.RowCount-s.AddedCount-s.ChangedCount)
}
