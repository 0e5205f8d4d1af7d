package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/database/databasetest"
	"otklik/server/internal/platform/database/localdb"
	"otklik/server/internal/platform/mail/mailtest"
)

func runSubcommand(ctx context.Context, output io.Writer, name string) error {
	command := newRootCommand()
	command.Writer, command.ErrWriter = output, output
	return command.Run(ctx, []string{"otklik", name})
}

func setServeEnvironment(t *testing.T, databaseURL string) {
	t.Helper()
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL,
		"STORAGE_URL":  "file://" + t.TempDir(),
		"PUBLIC_URL":   "https://otklik.example",
		"SECRET_KEY":   strings.Repeat("k", 32),
		"SMTP_HOST":    "127.0.0.1",
		"SMTP_PORT":    strconv.Itoa(int(mailtest.StartServer(t).Settings.Port)),
		"MAIL_FROM":    "noreply@otklik.example",
		"HTTP_ADDR":    "127.0.0.1:0",
		"METRICS_ADDR": "",
		"LOG_LEVEL":    "info",
	} {
		t.Setenv(name, value)
	}
}

func createEmptyDatabase(t *testing.T) string {
	t.Helper()
	server, err := localdb.GetDefault()
	require.NoError(t, err)
	target := server.WithRandomName("otklik_test")
	require.NoError(t, target.Create(t.Context(), localdb.EmptyTemplate))
	t.Cleanup(func() { require.NoError(t, target.Drop(t.Context())) })
	return target.URL()
}

func TestMigrate_OnlyDatabaseURL_AppliesSchema(t *testing.T) {
	databaseURL := createEmptyDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)

	require.NoError(t, runSubcommand(t.Context(), io.Discard, "migrate"))

	require.NoError(t, database.CheckSchemaVersion(t.Context(), databasetest.OpenPool(t, databaseURL)))
}

func TestServe_NoSecretKey_NamesSetting(t *testing.T) {
	setServeEnvironment(t, databasetest.CreateDatabase(t))
	t.Setenv("SECRET_KEY", "")

	require.EqualError(t, runSubcommand(t.Context(), io.Discard, "serve"), "setting SECRET_KEY is missing")
}

func TestServe_UnmigratedDatabase_AsksForMigration(t *testing.T) {
	setServeEnvironment(t, createEmptyDatabase(t))

	require.ErrorContains(t, runSubcommand(t.Context(), io.Discard, "serve"), "run `otklik migrate`")
}

func TestServe_ValidSettings_IsReadyUntilCancelled(t *testing.T) {
	setServeEnvironment(t, databasetest.CreateDatabase(t))
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	logs, logWriter := io.Pipe()
	go func() { logWriter.CloseWithError(runSubcommand(ctx, logWriter, "serve")) }()
	var firstLine map[string]string
	require.NoError(t, json.NewDecoder(logs).Decode(&firstLine))
	serveErr := make(chan error, 1)
	go func() {
		_, err := io.Copy(io.Discard, logs)
		serveErr <- err
	}()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+firstLine["address"]+"/readyz", http.NoBody)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	cancel()
	require.NoError(t, <-serveErr)
}
