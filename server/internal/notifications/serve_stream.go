package notifications

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/gin-contrib/sse"
	"github.com/google/uuid"
)

const (
	heartbeatInterval = 20 * time.Second
	// streamWriteTimeout disconnects a client that has stopped reading. It exceeds
	// heartbeatInterval, so the deadline never passes between two writes.
	streamWriteTimeout = 2 * heartbeatInterval
)

// serveStream writes events until ctx is done, the session ends or the client disconnects.
func (s *Service) serveStream(ctx context.Context, writer http.ResponseWriter, userID, sessionID uuid.UUID) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	// Registered before the first byte: the client refetches on connecting, and misses nothing after.
	open := s.registry.addStream(userID, sessionID, cancel)
	defer s.registry.removeStream(open)

	writer.Header().Set("Content-Type", "text/event-stream")
	// Turns off nginx's response buffering.
	writer.Header().Set("X-Accel-Buffering", "no")
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()

	err := sendFrame(writer, writeHeartbeat)
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case <-heartbeats.C:
			err = sendFrame(writer, writeHeartbeat)
		case <-open.invalidations:
			err = sendFrame(writer, writeInvalidation)
		}
	}
}

func sendFrame(writer http.ResponseWriter, writeFrame func(io.Writer) error) error {
	controller := http.NewResponseController(writer)
	// A socket deadline is in real time, not the injected clock's.
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if err := writeFrame(writer); err != nil {
		return err
	}
	return controller.Flush()
}

func writeHeartbeat(writer io.Writer) error {
	_, err := io.WriteString(writer, ": heartbeat\n\n")
	return err
}

func writeInvalidation(writer io.Writer) error {
	// A client dispatches no event that has empty data.
	return sse.Encode(writer, sse.Event{Event: "invalidate", Data: "{}"})
}
