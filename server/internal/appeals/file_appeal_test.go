package appeals_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

func TestCreateAppeal_ValidRequest_ReturnsSubmittedAppealWithNumber(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	appeal := f.fileAppeal(t)

	require.Equal(t, openapi.AppealStatusSubmitted, appeal.Status)
	require.Equal(t, "2027-0000001", appeal.RegistrationNo)
}

func TestCreateAppeal_AllFields_AreReadBackUnchanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	request.Type = openapi.AppealTypeEntrepreneur
	request.Patronymic, request.Phone = new("Игоревна"), new("+79000001234")
	request.CompanyName, request.TaxID = new("ООО «Пример»"), new("0200000001")
	request.InspectionRegistryNo, request.LinkOrLocation = new("02260000000000000001"), new("ул. Тестовая, 1")

	created := appealstest.FileAppeal(t, f.client, request)

	stored := apitest.DecodeJSON[openapi.AppealRequest](t, f.client.Get(t, appealstest.GetPath(created.ID)), http.StatusOK)
	request.ConsentVersion, request.AttachmentIds = new(1), &[]uuid.UUID{}
	require.Equal(t, request, stored)
}

func TestCreateAppeal_WithFiles_BindsThemInRequestOrder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request, first, second := f.newRequest(), appealstest.NewPDF("scan.pdf"), appealstest.NewPDF("scan.pdf")
	f.uploadFile(t, request.ID, second)
	f.uploadFile(t, request.ID, first)
	request.AttachmentIds = &[]uuid.UUID{first.ID, second.ID}

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", request), http.StatusCreated)

	require.Equal(t, *request.AttachmentIds, f.getAppeal(t, request.ID).AttachmentIds)
}

func TestCreateAppeal_FileNotUploaded_StoresNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request, uploaded := f.newRequest(), appealstest.NewPDF("scan.pdf")
	f.uploadFile(t, request.ID, uploaded)
	request.AttachmentIds = &[]uuid.UUID{uploaded.ID, uuid.New()}

	response := f.client.Post(t, "/appeals", request)

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "attachment_missing")
	require.Zero(t, f.CountRows(t, "appeals"))
	require.Equal(t, 1, f.CountRows(t, "attachments WHERE role = 'unbound'"))
}

func TestCreateAppeal_FileOfAnotherUser_IsMissing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request, file := f.newRequest(), appealstest.NewPDF("scan.pdf")
	f.uploadFile(t, request.ID, file)
	request.AttachmentIds = &[]uuid.UUID{file.ID}

	response := f.SignInUser(t).Post(t, "/appeals", request)

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "attachment_missing")
}

func TestCreateAppeal_UnavailableChoice_Returns422WithCode(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	officestest.CloseOffice(t, f.Pool, f.tree.OtherDistrict)
	governmentBody := officestest.CreateOffice(t, f.Pool, offices.Office{Kind: openapi.OfficeKindGovernmentBody})
	cases := map[string]struct {
		edit         func(*openapi.AppealRequest)
		expectedCode string
	}{
		"unknown office": {func(r *openapi.AppealRequest) { r.RecipientOfficeID = new(uuid.New()) }, "office_unavailable"},
		"closed office":  {func(r *openapi.AppealRequest) { r.RecipientOfficeID = &f.tree.OtherDistrict.ID }, "office_unavailable"},
		"unknown topic":  {func(r *openapi.AppealRequest) { r.Topic = "weather" }, "topic_unavailable"},
		"future consent": {func(r *openapi.AppealRequest) { r.ConsentVersion = new(2) }, "consent_version_unknown"},
		"direct line to a government body": {func(r *openapi.AppealRequest) {
			r.Type, r.RecipientOfficeID = openapi.AppealTypeEntrepreneur, &governmentBody.ID
			r.CompanyName, r.TaxID = new("ООО «Пример»"), new("0200000001")
		}, "office_unavailable"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			request := f.newRequest()
			testCase.edit(&request)

			apitest.RequireProblem(t, f.client.Post(t, "/appeals", request), http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestCreateAppeal_60InParallel_Accepts50(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	responses := apitest.SendInParallel(60, func(int) apitest.Response { return f.client.Post(t, "/appeals", f.newRequest()) })

	require.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusTooManyRequests: 10}, apitest.CountStatuses(responses))
}

func TestCreateAppeal_DayAfterQuotaWasUsed_IsAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 50 {
		f.fileAppeal(t)
	}
	f.Clock.AdvanceTime(day)

	apitest.RequireStatus(t, f.client.Post(t, "/appeals", f.newRequest()), http.StatusCreated)
}

func TestCreateAppeal_SequenceSkippedAhead_KeepsEveryDigit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.fileAppeal(t)
	_, err := f.Pool.Exec(t.Context(), `SELECT setval('appeal_serial_no_seq', last_value + 10000000) FROM appeal_serial_no_seq`)
	require.NoError(t, err)

	require.Equal(t, "2027-10000002", f.fileAppeal(t).RegistrationNo)
}

func TestCreateAppeal_InParallelOnNewTimeline_SkipsNumbersOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE appeal_numbering SET timeline = timeline - 1`)
	require.NoError(t, err)

	apitest.SendInParallel(8, func(int) apitest.Response { return f.SignInUser(t).Post(t, "/appeals", f.newRequest()) })

	require.Equal(t, 8, f.CountRows(t, "appeals WHERE serial_no BETWEEN 100002 AND 100009"))
}
