package main

import (
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/backoffice/webtest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/mail/mailtest"
)

// installation is the compiled binary, run outside the source tree.
type installation struct {
	directory string
	url       string
	smtp      *mailtest.Server
}

func createInstallation(t *testing.T) *installation {
	i := &installation{directory: t.TempDir(), smtp: mailtest.StartServer(t)}
	output, err := exec.CommandContext(t.Context(), "go", "build", "-buildvcs=false", "-o", i.directory, ".").CombinedOutput()
	require.NoError(t, err, string(output))
	setServeEnvironment(t, createEmptyDatabase(t))
	t.Setenv("SMTP_PORT", strconv.Itoa(int(i.smtp.Settings.Port)))
	t.Setenv("SMTP_TLS", "none")
	return i
}

func (i *installation) newCommand(t *testing.T, args ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), filepath.Join(i.directory, "otklik"), args...)
	command.Dir = i.directory
	return command
}

func (i *installation) runCommand(t *testing.T, args ...string) {
	output, err := i.newCommand(t, args...).CombinedOutput()
	require.NoError(t, err, string(output))
}

func (i *installation) startServer(t *testing.T) {
	command := i.newCommand(t, "serve")
	logs, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() }) // reports the kill at the end of the test
	var firstLine map[string]string
	require.NoError(t, json.NewDecoder(logs).Decode(&firstLine))
	go func() { _, _ = io.Copy(os.Stderr, logs) }()
	i.url = "http://" + firstLine["address"]
}

func (i *installation) takeSignInCode(t *testing.T, email string) string {
	defer i.smtp.DeleteMessages(email)
	return i.smtp.WaitForMessages(t, email, 1)[0].Subject[:6]
}

func (i *installation) signInStaff(t *testing.T, email string) (*webtest.Browser, *webtest.Page) {
	browser := webtest.NewBrowser(t, i.url)
	page := browser.OpenPage(t, "/admin").SubmitForm(t, "Send code", webtest.Fields{"email": email})
	return browser, page.SubmitForm(t, "Sign in", webtest.Fields{"code": i.takeSignInCode(t, email)})
}

func (i *installation) signInUser(t *testing.T, email string) *webtest.Browser {
	client := webtest.NewBrowser(t, i.url)
	postJSON(t, client, "/api/v1/auth/code", openapi.SignInCodeRequest{Email: email})
	verification := openapi.SignInVerification{Email: email, Code: i.takeSignInCode(t, email)}
	session := decodeJSON[openapi.Session](t, postJSON(t, client, "/api/v1/auth/verify", verification))
	client.Header.Set("Authorization", "Bearer "+session.Token)
	return client
}

func postJSON(t *testing.T, client *webtest.Browser, path string, value any) *webtest.Page {
	body, err := json.Marshal(value)
	require.NoError(t, err)
	response := client.SendRequest(t, http.MethodPost, path, gin.MIMEJSON, body)
	require.Less(t, response.StatusCode, http.StatusMultipleChoices, string(response.Body))
	return response
}

func decodeJSON[T any](t *testing.T, response *webtest.Page) T {
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

func TestProductionBinary_FromEmptyDatabase_AnswersAppeal(t *testing.T) {
	i := createInstallation(t)
	i.runCommand(t, "migrate")
	i.runCommand(t, "staff", "add", "--email", "admin@example.org", "--role", "admin")
	i.startServer(t)

	admin, checklist := i.signInStaff(t, "admin@example.org")
	checklist.FollowLink(t, "Add the office").SubmitForm(t, "Save", webtest.Fields{
		"name": "Прокуратура", "code": "F1", "region": "Москва", "address": "Тестовый проезд, д. 1", "lat": "55.75", "lng": "37.61",
	})
	admin.OpenPage(t, "/admin").FollowLink(t, "Add an officer").
		SubmitForm(t, "Save", webtest.Fields{"email": "officer@example.org", "name": "Орлов Пётр Ильич"})

	applicant := i.signInUser(t, "applicant@example.org")
	directory := decodeJSON[struct{ Items []openapi.Office }](t, applicant.OpenPage(t, "/api/v1/offices"))
	appeal := decodeJSON[openapi.Appeal](t, postJSON(t, applicant, "/api/v1/appeals", appealstest.NewRequest(directory.Items[0].ID)))

	file := webtest.File{Field: "file", Name: "Ответ.pdf", Content: appealstest.NewPDF("").Content}
	_, queue := i.signInStaff(t, "officer@example.org")
	queue.FollowLink(t, appeal.RegistrationNo).SubmitForm(t, "Register", nil).SubmitForm(t, "Take into review", nil).
		FollowLink(t, "Answer").SubmitForm(t, "Preview", webtest.Fields{"text": appealstest.AnswerText}, file).
		SubmitForm(t, "Send answer", nil)

	answered := decodeJSON[openapi.Appeal](t, applicant.OpenPage(t, "/api/v1/appeals/"+appeal.ID.String()))
	require.Equal(t, openapi.AppealStatusAnswered, answered.Status)
	require.Equal(t, appealstest.AnswerText, answered.Reply.Text)
	require.Equal(t, file.Content, applicant.OpenPage(t, answered.Reply.Attachment.FileURL).Body)
	// One e-mail each for the registration, the review and the answer.
	for _, message := range i.smtp.WaitForMessages(t, "applicant@example.org", 3) {
		require.Contains(t, message.Subject, appeal.RegistrationNo)
	}
}
