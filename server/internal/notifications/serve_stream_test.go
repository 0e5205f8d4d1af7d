package notifications

import (
	"context"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

type deadlineRecorder struct {
	*httptest.ResponseRecorder
}

func (deadlineRecorder) SetWriteDeadline(time.Time) error {
	return nil
}

func TestServeStream_IdleFor30Seconds_SendsHeartbeat(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
		defer cancel()
		recorder := deadlineRecorder{httptest.NewRecorder()}

		NewService(nil, nil, nil, nil).serveStream(ctx, recorder, uuid.New(), uuid.New())

		require.Equal(t, ": heartbeat\n\n: heartbeat\n\n", recorder.Body.String())
	})
}
