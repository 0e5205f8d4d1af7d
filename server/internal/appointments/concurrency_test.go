package appointments_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appointments/appointmentstest"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/database"
)

func TestBookAppointment_50PeopleOnTwoReplicas_OneGetsSlotAndCanRetry(t *testing.T) {
	t.Parallel()
	const peopleCount = 50
	f := createFixture(t)
	replicas := []*apitest.Server{f.Server, f.StartReplica(t)}
	var clients []*apitest.Client
	var requests []openapi.AppointmentRequest
	for index := range peopleCount {
		clients = append(clients, replicas[index%2].SignInUser(t))
		requests = append(requests, f.newRequest(mondaySlot))
	}
	sendRequest := func(index int) apitest.Response { return clients[index].Post(t, "/appointments", requests[index]) }

	responses := apitest.SendInParallel(peopleCount, sendRequest)
	retries := apitest.SendInParallel(peopleCount, sendRequest)

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 49}, apitest.CountStatuses(responses))
	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 49}, apitest.CountStatuses(retries))
	createdIndex := slices.IndexFunc(responses, func(response apitest.Response) bool { return response.StatusCode == http.StatusCreated })
	require.JSONEq(t, string(responses[createdIndex].Body), string(retries[createdIndex].Body))
	apitest.RequireProblem(t, responses[(createdIndex+1)%peopleCount], http.StatusConflict, "slot_taken")
}

func TestInsertAppointment_SameSlotInSQL_ViolatesUniqueIndex(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.bookSlot(t, mondaySlot)

	_, err := f.Pool.Exec(t.Context(), `
		INSERT INTO appointments (id, office_id, slot_start, slot_end, reason, visitor_name, created_at)
		SELECT gen_random_uuid(), office_id, slot_start, slot_end, '', '', created_at FROM appointments`)

	require.True(t, database.IsConstraintViolation(err, "appointments_slot_key"))
}

func TestBookAppointment_ParallelRepeats_StoreOneRowAndOneConfirmation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)

	responses := apitest.SendInParallel(10, func(int) apitest.Response { return f.client.Post(t, "/appointments", request) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, apitest.CountStatuses(responses))
	require.Equal(t, 1, f.CountRows(t, "notifications"))
}

func TestBookAppointment_OnePersonTakesSeveralSlotsInParallel_GetsOne(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	responses := apitest.SendInParallel(6, func(index int) apitest.Response {
		return f.client.Post(t, "/appointments", f.newRequest(mondaySlot.Add(time.Duration(index)*time.Hour)))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, apitest.CountStatuses(responses))
}

func TestBookAppointment_RepeatAfterOfficeClosed_ReturnsStoredBooking(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)
	appointmentstest.BookAppointment(t, f.client, request)
	officestest.CloseOffice(t, f.Pool, f.office)

	apitest.RequireStatus(t, f.client.Post(t, "/appointments", request), http.StatusOK)
}

func TestBookAppointment_SameIDWithOtherContent_Returns409(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)
	appointmentstest.BookAppointment(t, f.client, request)
	request.Reason = "Другой вопрос"

	apitest.RequireProblem(t, f.client.Post(t, "/appointments", request), http.StatusConflict, "idempotency_conflict")
}

func TestBookAppointment_AnotherPersonsRequest_Returns409(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.newRequest(mondaySlot)
	appointmentstest.BookAppointment(t, f.client, request)

	apitest.RequireProblem(t, f.SignInUser(t).Post(t, "/appointments", request), http.StatusConflict, "idempotency_conflict")
}
