package webtest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/staff"
)

// CreateMember adds an active member with a unique address.
func CreateMember(t testing.TB, server *apitest.Server, profile staff.Profile) staff.Member {
	t.Helper()
	member, err := server.Services.Staff.CreateMember(t.Context(), uuid.Nil, uuid.NewString()+"@otklik.example", profile)
	require.NoError(t, err)
	return member
}

// SignIn signs in a new admin or editor.
func SignIn(t testing.TB, server *apitest.Server, role staff.Role) *Browser {
	t.Helper()
	return SignInMember(t, server, CreateMember(t, server, staff.Profile{Name: "Тестова Анна Сергеевна", Role: role}))
}

// SignInOfficer signs in a new officer of an office.
func SignInOfficer(t testing.TB, server *apitest.Server, officeID uuid.UUID) *Browser {
	t.Helper()
	profile := staff.Profile{Name: "Тестов Пётр Ильич", Role: staff.RoleOfficer, OfficeID: officeID}
	return SignInMember(t, server, CreateMember(t, server, profile))
}

// SignInMember starts a session in a new browser, through the sign-in pages and SMTP.
// The session expires when the server's clock advances by staff.SessionIdleTimeout.
func SignInMember(t testing.TB, server *apitest.Server, member staff.Member) *Browser {
	t.Helper()
	browser := NewBrowser(t, server.URL)
	browser.Member = member
	page := browser.OpenPage(t, "/admin/sign-in").CompleteSignIn(t, server, member.Email)
	require.NotContains(t, page.Path, "/sign-in", page.GetText())
	return browser
}

// CompleteSignIn fills in the sign-in form that p shows, and then the mailed code.
func (p *Page) CompleteSignIn(t testing.TB, server *apitest.Server, email string) *Page {
	t.Helper()
	codePage := p.SubmitForm(t, "Send code", Fields{"email": email})
	return codePage.SubmitForm(t, "Sign in", Fields{"code": server.TakeSignInCode(t, email)})
}
