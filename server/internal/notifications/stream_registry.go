package notifications

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// maxStreamsPerUser bounds the memory that one account can hold on a replica.
const maxStreamsPerUser = 20

// stream is one open GET /me/events response.
type stream struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	// invalidations has a buffer of one, so the events for a stalled client coalesce.
	invalidations chan struct{}
	cancel        context.CancelFunc
}

// invalidate never blocks.
func (s *stream) invalidate() {
	select {
	case s.invalidations <- struct{}{}:
	default:
	}
}

// streamRegistry holds one replica's open streams.
type streamRegistry struct {
	mutex         sync.Mutex
	streamsByUser map[uuid.UUID][]*stream
	isClosed      bool
}

func newStreamRegistry() *streamRegistry {
	return &streamRegistry{streamsByUser: map[uuid.UUID][]*stream{}}
}

// addStream cancels the user's oldest streams beyond the limit: those are the likeliest to be dead.
func (r *streamRegistry) addStream(userID, sessionID uuid.UUID, cancel context.CancelFunc) *stream {
	added := &stream{userID: userID, sessionID: sessionID, invalidations: make(chan struct{}, 1), cancel: cancel}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.streamsByUser[userID] = append(r.streamsByUser[userID], added)
	userStreams := r.streamsByUser[userID]
	for _, open := range userStreams[:max(0, len(userStreams)-maxStreamsPerUser)] {
		open.cancel()
	}
	if r.isClosed {
		cancel()
	}
	return added
}

// closeStreams cancels the open streams, and each one that is added later.
func (r *streamRegistry) closeStreams() {
	r.mutex.Lock()
	r.isClosed = true
	r.mutex.Unlock()
	for _, open := range r.listStreams() {
		open.cancel()
	}
}

func (r *streamRegistry) removeStream(removed *stream) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(r.streamsByUser[removed.userID], func(open *stream) bool { return open == removed })
	if len(remaining) == 0 {
		delete(r.streamsByUser, removed.userID)
		return
	}
	r.streamsByUser[removed.userID] = remaining
}

func (r *streamRegistry) invalidateUser(userID uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, open := range r.streamsByUser[userID] {
		open.invalidate()
	}
}

func (r *streamRegistry) listStreams() []*stream {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	streams := make([]*stream, 0, len(r.streamsByUser))
	for _, userStreams := range r.streamsByUser {
		streams = append(streams, userStreams...)
	}
	return streams
}
