package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/quiz/quiztest"
)

func TestDeleteAccount_SecondPhone_Gets401AccountDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondPhone := f.SignInWithEmail(t, userEmail)

	f.deleteAccount(t)
	f.SignInWithEmail(t, userEmail)

	apitest.RequireProblem(t, secondPhone.Get(t, "/me"), http.StatusUnauthorized, "account_deleted")
}

func TestDeleteAccount_NewAccountOnSameAddress_SeesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.deleteAccount(t)

	client := f.SignInWithEmail(t, userEmail)

	for _, path := range []string{"/appeals", "/appointments", "/me/notifications", "/me/subscriptions", "/quiz/leaderboard"} {
		require.Empty(t, apitest.DecodeJSON[struct{ Items []any }](t, client.Get(t, path), http.StatusOK).Items, path)
	}
	for _, path := range []string{
		appealstest.GetPath(f.openAppeal.ID), f.answeredAppeal.Attachments[0].FileURL, "/appointments/" + f.pastAppointment.ID.String(),
	} {
		apitest.RequireStatus(t, client.Get(t, path), http.StatusNotFound)
	}
}

func TestDeleteAccount_OpenAppeal_StaysInQueueForReplyByPost(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.deleteAccount(t)

	queueRows := webtest.SignInMember(t, f.Server, f.officer.Member).OpenPage(t, "/admin/appeals").ListTexts("tbody tr")
	require.Len(t, queueRows, 1)
	require.Contains(t, queueRows[0], "Reply by post")
}

func TestDeleteAccount_Appointments_OnlyUpcomingOneIsCancelled(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.deleteAccount(t)

	require.Equal(t, 1, f.CountRows(t, "appointments WHERE id = $1 AND status = 'cancelled'", f.upcomingAppointment.ID))
	require.Equal(t, 1, f.CountRows(t, "appointments WHERE id = $1 AND status = 'booked'", f.pastAppointment.ID))
}

func TestDeleteAccount_QueuedMail_IsDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SMTP.Stop()
	f.officer.RegisterAppeal(t, f.openAppeal.ID)
	require.Positive(t, f.CountRows(t, "mail_queue"))

	f.deleteAccount(t)

	require.Zero(t, f.CountRows(t, "mail_queue"))
}

func TestDeleteAccount_LowerPlayer_GetsHigherRank(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.deleteAccount(t)

	require.Equal(t, new(1), quiztest.SubmitAttempt(t, f.SignInUser(t), quiztest.NewAttempt(f.quizSetID, 1, 0)).Rank)
}

func TestDeleteAccount_LastStepFails_ChangesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expected := downloadArchive(t, f.client)["data.json"]
	_, err := f.Pool.Exec(t.Context(), `
		CREATE TABLE user_references (user_id uuid REFERENCES users); INSERT INTO user_references SELECT id FROM users`)
	require.NoError(t, err)

	apitest.RequireStatus(t, f.client.Delete(t, "/me"), http.StatusInternalServerError)

	require.JSONEq(t, string(expected), string(downloadArchive(t, f.client)["data.json"]))
}

func TestDeleteAccount_AnotherAccount_KeepsItsData(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expected := downloadArchive(t, f.client)["data.json"]

	apitest.RequireStatus(t, f.SignInUser(t).Delete(t, "/me"), http.StatusNoContent)

	require.JSONEq(t, string(expected), string(downloadArchive(t, f.client)["data.json"]))
}

func TestDeleteAccount_ParallelWrites_CauseNoServerError(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	slotStart := f.upcomingAppointment.SlotStart.AddDate(0, 0, 7)

	for range 20 {
		client := f.SignInUser(t)
		requests := []*http.Request{
			client.NewRequest(t, http.MethodDelete, "/me", nil),
			client.NewRequest(t, http.MethodDelete, "/me", nil),
			client.NewRequest(t, http.MethodDelete, "/me/sessions", nil),
			client.NewRequest(t, http.MethodPost, "/appeals", appealstest.NewRequest(f.officeID)),
			client.NewRequest(t, http.MethodPost, "/appointments", appointmentstest.NewRequest(f.officeID, slotStart)),
			client.NewRequest(t, http.MethodPost, "/quiz/results", quiztest.NewAttempt(f.quizSetID, 7, 0)),
			client.NewRequest(t, http.MethodPut, "/me/subscriptions/"+taxID, nil),
		}

		responses := apitest.SendInParallel(len(requests), func(index int) apitest.Response { return client.Send(t, requests[index]) })

		for index, response := range responses {
			require.Less(t, response.StatusCode, http.StatusInternalServerError, "%s %s", requests[index].Method, requests[index].URL.Path)
		}
	}
}
