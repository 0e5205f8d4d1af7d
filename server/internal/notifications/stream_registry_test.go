package notifications

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestInvalidateUser_StalledStream_DoesNotBlockOtherStream(t *testing.T) {
	t.Parallel()
	registry, userID := newStreamRegistry(), uuid.New()
	stalled, reading := registry.addStream(userID, uuid.New(), nil), registry.addStream(userID, uuid.New(), nil)

	for range 100 {
		registry.invalidateUser(userID)
		<-reading.invalidations
	}

	require.Len(t, stalled.invalidations, 1)
}

func TestInvalidateUser_StreamOfAnotherUser_GetsNothing(t *testing.T) {
	t.Parallel()
	registry := newStreamRegistry()
	other := registry.addStream(uuid.New(), uuid.New(), nil)

	registry.invalidateUser(uuid.New())

	require.Empty(t, other.invalidations)
}

func TestRemoveStream_LastStreamOfUser_ReleasesEntry(t *testing.T) {
	t.Parallel()
	registry := newStreamRegistry()

	registry.removeStream(registry.addStream(uuid.New(), uuid.New(), nil))

	require.Empty(t, registry.streamsByUser)
}
