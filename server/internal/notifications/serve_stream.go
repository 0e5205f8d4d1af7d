package notifications

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/gin-contrib/sse"
	"github.com/google/uuid"
)

const (
	heartbeatInterval = 20 * time.Second
	// streamWriteTimeout disconnects a client that has stopped reading.
	streamWriteTimeout = 2 * heartbeatInterval
)

// CloseStreams ends every event stream of this replica, for a shutdown.
func (s *Service) CloseStreams() {
	s.registry.closeStreams()
}

// CountStreams returns the number of this replica's open event streams.
func (s *Service) CountStreams() int {
	return len(s.registry.listStreams())
}

// startStream takes the connection over, as a WebSocket server does, and lets the request end.
// An open request would hold about 35 KB in its buffers and its goroutine's stack.
func (s *Service) startStream(writer http.ResponseWriter, userID, sessionID uuid.UUID) error {
	ctx, cancel := context.WithCancel(context.Background())
	// Registered before the first byte: the client refetches on connecting, and misses nothing after.
	open := s.registry.addStream(userID, sessionID, cancel)
	context.AfterFunc(ctx, func() { s.registry.removeStream(open) })

	writer.Header().Set("Content-Type", "text/event-stream")
	// Turns off chunking, so the body ends with the connection.
	writer.Header().Set("Transfer-Encoding", "identity")
	// Turns off nginx's response buffering.
	writer.Header().Set("X-Accel-Buffering", "no")
	controller := http.NewResponseController(writer)
	flushErr := controller.Flush()
	conn, _, err := controller.Hijack()
	if err != nil {
		cancel()
		return fmt.Errorf("start event stream: %w", errors.Join(flushErr, err))
	}
	go serveStream(ctx, conn, open)
	return nil
}

// serveStream writes events until ctx is done or the client disconnects.
func serveStream(ctx context.Context, conn net.Conn, open *stream) {
	defer conn.Close()
	go func() {
		// The client sends nothing more, so the read returns when either side closes the connection.
		_, _ = conn.Read(make([]byte, 1))
		open.cancel()
	}()
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()
	for writeFrame := writeHeartbeat; sendFrame(conn, writeFrame) == nil; {
		select {
		case <-ctx.Done():
			return
		case <-heartbeats.C:
			writeFrame = writeHeartbeat
		case <-open.invalidations:
			writeFrame = writeInvalidation
		}
	}
}

func sendFrame(conn net.Conn, writeFrame func(io.Writer) error) error {
	// A socket deadline is in real time, not the injected clock's.
	if err := conn.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	return writeFrame(conn)
}

func writeHeartbeat(writer io.Writer) error {
	_, err := io.WriteString(writer, ": heartbeat\n\n")
	return err
}

func writeInvalidation(writer io.Writer) error {
	// The encoder writes each field in pieces, which would be a packet each.
	var frame bytes.Buffer
	// A client dispatches no event that has empty data.
	if err := sse.Encode(&frame, sse.Event{Event: "invalidate", Data: "{}"}); err != nil {
		return err
	}
	_, err := frame.WriteTo(writer)
	return err
}
