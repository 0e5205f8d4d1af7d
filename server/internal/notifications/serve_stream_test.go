package notifications

import (
	"context"
	"io"
	"net"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func TestServeStream_IdleFor30Seconds_SendsHeartbeat(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
		server, client := net.Pipe()

		go serveStream(ctx, server, &stream{cancel: cancel})

		body, err := io.ReadAll(client)
		require.NoError(t, err)
		require.Equal(t, ": heartbeat\n\n: heartbeat\n\n", string(body))
	})
}

func TestServeStream_ClientStopsReading_EndsAfterWriteTimeout(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		server, _ := net.Pipe()
		start := time.Now()

		go serveStream(ctx, server, &stream{cancel: cancel})

		<-ctx.Done()
		require.Equal(t, streamWriteTimeout, time.Since(start))
	})
}
