package appeals_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

func TestCreateAppeal_TypedSurname_IsStoredAsTyped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, surname := range []string{"Римская-Корсакова", "Д’Анджело", "Ким", "О", "Гусейн оглы"} {
		request := f.newRequest()
		request.Surname = surname

		appealstest.FileAppeal(t, f.client, request)

		require.Equal(t, surname, f.getAppeal(t, request.ID).Surname)
	}
}

func TestCreateAppeal_TypedText_IsStoredAsTyped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, text := range []string{
		strings.Repeat("я", 30),
		strings.Repeat("я", 4000),
		strings.Repeat("я", 3999) + "🙏",
		`<b>срочно</b> & "важно": прошу провести проверку`,
		"=СУММ(A1:A9) — так начинается строка в квитанции",
	} {
		request := f.newRequest()
		request.Text = text

		appealstest.FileAppeal(t, f.client, request)

		require.Equal(t, text, f.getAppeal(t, request.ID).Text)
	}
}

func TestCreateAppeal_TypedEmail_IsNormalised(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	request.Email = " Ivan@xn--e1afmkfd.xn--p1ai "

	require.Equal(t, "ivan@пример.рф", appealstest.FileAppeal(t, f.client, request).Email)
}

func TestCreateAppeal_InvalidField_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	type request = openapi.AppealRequest
	cases := map[string]struct {
		edit                        func(*request)
		expectedField, expectedCode string
	}{
		"30 spaces":                 {func(r *request) { r.Text = strings.Repeat(" ", 30) }, "text", "too_short"},
		"29 letters between spaces": {func(r *request) { r.Text = "  " + strings.Repeat("я", 29) + "  " }, "text", "too_short"},
		"4001 letters":              {func(r *request) { r.Text = strings.Repeat("я", 4001) }, "text", "too_long"},
		"NUL in text":               {func(r *request) { r.Text += "\x00" }, "text", "invalid"},
		"blank surname":             {func(r *request) { r.Surname = " " }, "surname", "required"},
		"blank postal address":      {func(r *request) { r.PostalAddress = "\n" }, "postalAddress", "required"},
		"two addresses":             {func(r *request) { r.Email = "a@example.org, b@example.org" }, "email", "invalid"},
		"phone as typed":            {func(r *request) { r.Phone = new("8 (900) 000-12-34") }, "phone", "invalid"},
		"9-digit tax ID":            {func(r *request) { r.TaxID = new("020000000") }, "taxId", "invalid"},
		"no consent":                {func(r *request) { r.Consent = false }, "consent", "required"},
		"no recipient":              {func(r *request) { r.RecipientOfficeID = nil }, "recipientOfficeId", "required"},
		"direct line, no tax ID":    {func(r *request) { r.Type = openapi.AppealTypeEntrepreneur }, "taxId", "required"},
		"direct line, no company":   {func(r *request) { r.Type = openapi.AppealTypeEntrepreneur }, "companyName", "required"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			invalid := f.newRequest()
			testCase.edit(&invalid)

			apitest.RequireFieldError(t, f.client.Post(t, "/appeals", invalid), testCase.expectedField, testCase.expectedCode)
		})
	}
}
