package appealpages_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
)

func listNumbers(page *webtest.Page) []string {
	return page.ListTexts("tbody th a")
}

func (f fixture) searchQueue(t *testing.T, fields webtest.Fields) *webtest.Page {
	return f.browser.OpenPage(t, "/admin").SubmitForm(t, "Search", fields)
}

func (f fixture) fileAnotherAppeal(t *testing.T) openapi.Appeal {
	request := appealstest.NewRequest(f.offices.District.ID)
	request.Surname = "Королёв"
	return appealstest.FileAppeal(t, f.applicant, request)
}

func TestShowQueue_OverdueCount_LinksToOverdueAppeals(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.Clock.AdvanceTime(40 * 24 * time.Hour)
	f.fileAnotherAppeal(t)

	page := webtest.SignInMember(t, f.server, f.browser.Member).OpenPage(t, "/admin")

	require.Equal(t, []string{"2 New", "0 Due soon", "1 Overdue"}, page.ListTexts(".stat"))
	require.Equal(t, []string{f.appeal.RegistrationNo}, listNumbers(page.FollowLink(t, "1 Overdue")))
}

func TestShowQueue_RegistrationPeriodEnded_MarksAppeal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	// The appeal is filed on a Wednesday, so its registration is due on Monday.
	f.server.Clock.AdvanceTime(5 * 24 * time.Hour)
	require.NotContains(t, webtest.SignInMember(t, f.server, f.browser.Member).OpenPage(t, "/admin").GetText(), "Registration overdue")
	f.server.Clock.AdvanceTime(24 * time.Hour)
	require.Contains(t, webtest.SignInMember(t, f.server, f.browser.Member).OpenPage(t, "/admin").GetText(), "Registration overdue")
}

func TestSearchQueue_Surname_ListsOnlyThatApplicant(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	other := f.fileAnotherAppeal(t)

	require.Equal(t, []string{other.RegistrationNo}, listNumbers(f.searchQueue(t, webtest.Fields{"query": "королев"})))
}

func TestFilterQueue_Assignee_SeparatesMineFromUnassigned(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.startReview(t)
	other := f.fileAnotherAppeal(t)

	assignedPage := f.searchQueue(t, webtest.Fields{"assignee": f.browser.Member.ID.String()})
	require.Equal(t, []string{f.appeal.RegistrationNo}, listNumbers(assignedPage))
	require.Equal(t, []string{other.RegistrationNo}, listNumbers(f.searchQueue(t, webtest.Fields{"assignee": "none"})))
}

func TestFilterQueue_AllOffices_IncludesStaffedOfficeBelow(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.browser = webtest.SignInOfficer(t, f.server, f.offices.Regional.ID)

	require.Empty(t, listNumbers(f.searchQueue(t, nil)))
	require.Equal(t, []string{f.appeal.RegistrationNo}, listNumbers(f.searchQueue(t, webtest.Fields{"scope": "all"})))
}

func TestShowQueue_Addition_IsMarkedUntilRead(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.applicant.Post(t, appealstest.GetPath(f.appeal.ID)+"/messages", openapi.AppealMessageRequest{ID: uuid.New(), Text: "Дополнение."})

	require.Contains(t, f.searchQueue(t, nil).GetText(), "New addition")
	f.openAppeal(t)
	require.NotContains(t, f.searchQueue(t, nil).GetText(), "New addition")
}

func TestShowQueue_NextPage_KeepsFilter(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 26 {
		f.fileAnotherAppeal(t)
	}

	page := f.searchQueue(t, webtest.Fields{"query": "Королёв"}).FollowLink(t, "Next")

	require.Len(t, listNumbers(page), 1)
}
