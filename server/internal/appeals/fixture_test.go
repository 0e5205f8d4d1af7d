package appeals_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/openapi"
)

const day = 24 * time.Hour

// fixture is a server with an office tree, a signed-in user and an officer of the district office.
type fixture struct {
	*apitest.Server
	tree    officestest.Tree
	client  *apitest.Client
	officer appealstest.Officer
	service *appeals.Service
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	return startFixtureWithSettings(t, nil)
}

func startFixtureWithSettings(t *testing.T, settings map[string]string) fixture {
	t.Helper()
	server := apitest.StartServerWithSettings(t, settings)
	tree := officestest.CreateTree(t, server.Pool)
	return fixture{
		Server:  server,
		tree:    tree,
		client:  server.SignInUser(t),
		officer: appealstest.CreateOfficer(t, server, tree.District.ID),
		service: server.Services.Appeals,
	}
}

func (f fixture) newRequest() openapi.AppealRequest {
	return appealstest.NewRequest(f.tree.District.ID)
}

func (f fixture) fileAppeal(t *testing.T, files ...appealstest.File) openapi.Appeal {
	t.Helper()
	return appealstest.FileAppeal(t, f.client, f.newRequest(), files...)
}

func (f fixture) fileAppealTo(t *testing.T, officeID uuid.UUID) openapi.Appeal {
	t.Helper()
	return appealstest.FileAppeal(t, f.client, appealstest.NewRequest(officeID))
}

// createAppealInReview files an appeal, takes it into review and returns its current Ref.
func (f fixture) createAppealInReview(t *testing.T, files ...appealstest.File) appeals.Ref {
	t.Helper()
	id := f.fileAppeal(t, files...).ID
	f.officer.StartReview(t, id)
	return f.officer.GetRef(t, id)
}

func (f fixture) getAppeal(t *testing.T, id uuid.UUID) openapi.Appeal {
	t.Helper()
	return appealstest.GetAppeal(t, f.client, id)
}

func (f fixture) listEvents(t *testing.T, id uuid.UUID) []openapi.AppealEvent {
	t.Helper()
	return apitest.DecodeJSON[openapi.AppealEventList](t, f.client.Get(t, appealstest.GetPath(id)+"/events"), http.StatusOK).Items
}

func (f fixture) uploadFile(t *testing.T, appealID uuid.UUID, file appealstest.File) apitest.Response {
	t.Helper()
	return appealstest.UploadFile(t, f.client, appealID, file)
}

func (f fixture) downloadFile(t *testing.T, appealID, fileID uuid.UUID) apitest.Response {
	t.Helper()
	return f.client.Get(t, appealstest.GetPath(appealID)+"/attachments/"+fileID.String())
}

func (f fixture) addMessage(t *testing.T, appealID uuid.UUID, message openapi.AppealMessageRequest) apitest.Response {
	t.Helper()
	return f.client.Post(t, appealstest.GetPath(appealID)+"/messages", message)
}

func (f fixture) withdrawAppeal(t *testing.T, id uuid.UUID) apitest.Response {
	t.Helper()
	return f.client.Post(t, appealstest.GetPath(id)+"/withdrawal", nil)
}

func (f fixture) countBlobs(t *testing.T) int {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.StorageDirectory, "attachments", "*", "*"))
	require.NoError(t, err)
	return len(paths)
}

func newMessage() openapi.AppealMessageRequest {
	return openapi.AppealMessageRequest{ID: uuid.New(), Text: "Вчера выплатили часть долга."}
}
