package notifications_test

import (
	"bufio"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/accounts"
	"otklik/server/internal/apitest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

const listenersSQL = `pg_stat_activity WHERE datname = current_database() AND application_name = 'otklik-listener'
	AND state = 'idle' AND query <> ''`

// openStream waits for each replica's listener first, since a new listener invalidates every stream.
func (f fixture) openStream(t *testing.T, replicaCount int) *bufio.Scanner {
	t.Helper()
	f.waitForRowCount(t, listenersSQL, replicaCount)
	return bufio.NewScanner(f.client.OpenStream(t, "/me/events"))
}

func requireInvalidation(t *testing.T, stream *bufio.Scanner) {
	t.Helper()
	for stream.Scan() {
		if stream.Text() == "event:invalidate" {
			return
		}
	}
	require.FailNow(t, "the stream ended with no invalidate event", "error: %v", stream.Err())
}

func requireStreamEnd(t *testing.T, stream io.Reader) {
	t.Helper()
	_, err := io.Copy(io.Discard, stream)
	require.NoError(t, err)
}

func TestStreamEvents_ChangeOnAnotherReplica_SendsInvalidation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	replica := fixture{Server: f.StartReplica(t)}
	stream := f.openStream(t, 2)

	replica.createNotifications(t, newAnswerNotification(f.client))

	requireInvalidation(t, stream)
}

func TestStreamEvents_ListenerConnectionLost_InvalidatesOnReconnectAndKeepsDelivering(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	replica := fixture{Server: f.StartReplica(t)}
	stream := f.openStream(t, 2)

	_, err := f.Pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid) FROM `+listenersSQL)
	require.NoError(t, err)
	requireInvalidation(t, stream)

	replica.createNotifications(t, newAnswerNotification(f.client))
	requireInvalidation(t, stream)
}

func TestStreamEvents_NotificationMarkedRead_SendsInvalidation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	stream := f.openStream(t, 1)
	f.createNotifications(t, newAnswerNotification(f.client))
	requireInvalidation(t, stream)

	markRead(t, f.client, openapi.NotificationSelection{})

	requireInvalidation(t, stream)
}

func TestStreamEvents_MoreStreamsThanPoolConnections_AllReceiveChange(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	streams := make([]*bufio.Scanner, 3*f.Pool.Config().MaxConns)
	for index := range streams {
		streams[index] = f.openStream(t, 1)
	}

	f.createNotifications(t, newAnswerNotification(f.client))

	for _, stream := range streams {
		requireInvalidation(t, stream)
	}
}

func TestStreamEvents_SignOut_EndsStream(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	stream := f.client.OpenStream(t, "/me/events")

	apitest.RequireStatus(t, f.client.Delete(t, "/auth/session"), http.StatusNoContent)

	requireStreamEnd(t, stream)
}

func TestStreamEvents_AnotherAccountDeleted_EndsOnlyItsStream(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	deleted := f.SignInUser(t)
	remainingStream, deletedStream := f.openStream(t, 1), deleted.OpenStream(t, "/me/events")

	require.NoError(t, database.RunInTransaction(t.Context(), f.Pool, func(tx pgx.Tx) error {
		return accounts.DeleteUser(t.Context(), tx, deleted.User.ID)
	}))

	requireStreamEnd(t, deletedStream)
	f.createNotifications(t, newAnswerNotification(f.client))
	requireInvalidation(t, remainingStream)
}

func TestStreamEvents_21StreamsOfOneUser_EndsOldest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	oldestStream := f.client.OpenStream(t, "/me/events")

	for range 20 {
		f.client.OpenStream(t, "/me/events")
	}

	requireStreamEnd(t, oldestStream)
}

func TestStreamEvents_ClientDisconnects_ReleasesStream(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	stream := f.client.OpenStream(t, "/me/events")
	require.Contains(t, f.ReadMetrics(t), "otklik_event_streams 1")

	require.NoError(t, stream.Close())

	require.Eventually(t, func() bool { return f.Services.Notifications.CountStreams() == 0 }, apitest.Timeout, 20*time.Millisecond)
}
