package appeals_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

func listAppeals(t *testing.T, client *apitest.Client, query string) openapi.AppealPage {
	t.Helper()
	return apitest.DecodeJSON[openapi.AppealPage](t, client.Get(t, "/appeals"+query), http.StatusOK)
}

func TestListAppeals_SeveralPages_ReturnsNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	oldest, middle, newest := f.fileAppeal(t), f.fileAppeal(t, appealstest.NewPDF("scan.pdf")), f.fileAppeal(t)

	first, second := listAppeals(t, f.client, "?size=2"), listAppeals(t, f.client, "?size=2&page=2")

	require.Equal(t, openapi.AppealPage{Items: []openapi.Appeal{newest, middle}, Page: 1, HasMore: true}, first)
	require.Equal(t, openapi.AppealPage{Items: []openapi.Appeal{oldest}, Page: 2}, second)
}

func TestListAppeals_StateFilter_SeparatesOpenFromClosed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	open, answered := f.fileAppeal(t), f.fileAppeal(t)
	f.officer.AnswerAppeal(t, answered.ID)

	require.Equal(t, []openapi.Appeal{open}, listAppeals(t, f.client, "?state=open").Items)
	require.Equal(t, []openapi.Appeal{f.getAppeal(t, answered.ID)}, listAppeals(t, f.client, "?state=closed").Items)
}

func TestListAppeals_AnotherUser_ReturnsNone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.fileAppeal(t)

	require.Empty(t, listAppeals(t, f.SignInUser(t), "").Items)
}

func TestAccessAppeal_AnotherUser_Returns404(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("scan.pdf")
	appeal, otherClient := f.fileAppeal(t, file), f.SignInUser(t)
	path := appealstest.GetPath(appeal.ID)

	for _, response := range []apitest.Response{
		otherClient.Get(t, path),
		otherClient.Get(t, path+"/events"),
		otherClient.Get(t, path+"/receipt"),
		otherClient.Get(t, appeal.Attachments[0].FileURL),
		otherClient.Post(t, path+"/messages", newMessage()),
		otherClient.Post(t, path+"/withdrawal", nil),
		appealstest.UploadFile(t, otherClient, appeal.ID, file),
	} {
		apitest.RequireProblem(t, response, http.StatusNotFound, "not_found")
	}
}
