package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects a server's log. It is printed when the test fails.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func newLogBuffer(t testing.TB) *LogBuffer {
	t.Helper()
	logs := &LogBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", logs)
		}
	})
	return logs
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}
