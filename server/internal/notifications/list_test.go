package notifications_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/notifications"
	"otklik/server/internal/openapi"
)

func listNotifications(t *testing.T, client *apitest.Client, query string) openapi.NotificationPage {
	t.Helper()
	return apitest.DecodeJSON[openapi.NotificationPage](t, client.Get(t, "/me/notifications"+query), http.StatusOK)
}

func markRead(t *testing.T, client *apitest.Client, selection openapi.NotificationSelection) {
	t.Helper()
	apitest.RequireStatus(t, client.Post(t, "/me/notifications/read", selection), http.StatusNoContent)
}

func TestListNotifications_TwoPages_ReturnsNewestFirstWithTotalUnreadCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	newest := newAnswerNotification(f.client)
	f.createNotifications(t, newAnswerNotification(f.client), newest, newAnswerNotification(f.SignInUser(t)))

	page := listNotifications(t, f.client, "?size=1")

	require.Equal(t, &newest.Subject.AppealID, page.Items[0].AppealID)
	require.True(t, page.HasMore)
	require.Equal(t, 2, page.UnreadCount)
}

func TestListNotifications_Appointment_KeepsOfficeUTCOffset(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createNotifications(t, newBookingNotification(f.client))

	slotStart := listNotifications(t, f.client, "").Items[0].SlotStart

	require.Equal(t, "2027-03-15T09:30:00+12:00", slotStart.Format(time.RFC3339))
}

func TestCreate_MoreThanOneBatch_StoresAll(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.createNotifications(t, slices.Repeat([]notifications.Notification{newAnswerNotification(f.client)}, 1001)...)

	require.Equal(t, 1001, listNotifications(t, f.client, "").UnreadCount)
}

func TestMarkNotificationsRead_EachSelection_MarksSelectedOnly(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	type selection = openapi.NotificationSelection
	cases := map[string]struct {
		buildSelection func(newest openapi.Notification) selection
		expected       []bool
	}{
		"by id":        {func(n openapi.Notification) selection { return selection{Ids: &[]uuid.UUID{n.ID}} }, []bool{true, false}},
		"by appeal":    {func(n openapi.Notification) selection { return selection{AppealID: n.AppealID} }, []bool{true, false}},
		"empty object": {func(openapi.Notification) selection { return selection{} }, []bool{true, true}},
		"empty ids":    {func(openapi.Notification) selection { return selection{Ids: &[]uuid.UUID{}} }, []bool{false, false}},
	}
	for name, testCase := range cases {
		client := f.SignInUser(t)
		f.createNotifications(t, newAnswerNotification(client), newAnswerNotification(client))

		markRead(t, client, testCase.buildSelection(listNotifications(t, client, "").Items[0]))

		items := listNotifications(t, client, "").Items
		require.Equal(t, testCase.expected, []bool{items[0].IsRead, items[1].IsRead}, name)
	}
}

func TestMarkNotificationsRead_AnotherUsersID_ChangesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createNotifications(t, newAnswerNotification(f.client))
	id := listNotifications(t, f.client, "").Items[0].ID

	markRead(t, f.SignInUser(t), openapi.NotificationSelection{Ids: &[]uuid.UUID{id}})

	require.Equal(t, 1, listNotifications(t, f.client, "").UnreadCount)
}
