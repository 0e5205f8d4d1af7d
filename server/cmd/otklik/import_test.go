package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"otklik/server/internal/platform/database/databasetest"
)

const officeFile = "code;name;level;region;address;lat;lng;timeZone\n" +
	"F1;Прокуратура;federal;Москва;ул. Тестовая, 1;55,7;37,6;Europe/Moscow\n"

// runImport runs "otklik import <subcommand> FILE <options>" on an empty database and returns its output.
func runImport(t *testing.T, subcommand, content string, options ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	path := filepath.Join(t.TempDir(), "file.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	command := newRootCommand()
	command.Writer, command.ErrWriter = &output, &output
	err := command.Run(t.Context(), append([]string{"otklik", "import", subcommand, path}, options...))
	return output.String(), err
}

func TestImportOffices_EncodingOption_ReadsFile(t *testing.T) {
	content, err := charmap.Windows1251.NewEncoder().String(officeFile)
	require.NoError(t, err)

	output, err := runImport(t, "offices", content, "--encoding", "windows-1251")

	require.NoError(t, err)
	require.Equal(t, "Rows read: 1. Added: 1, changed: 0, unchanged: 0.\n", output)
}

func TestImportOffices_BadRow_SaysNothingWasImported(t *testing.T) {
	_, err := runImport(t, "offices", strings.Replace(officeFile, "55,7", "north", 1))

	require.Regexp(t, `^nothing was imported from .*file.csv:\nline 2, column lat, value "north"`, err)
}

func TestImportInspections_ValidFile_PrintsEachStepAndSummary(t *testing.T) {
	output, err := runImport(t, "inspections",
		"registryNo,taxId,kind,startDate,status\n00000000000000000001,0000000018,inspection,2026-01-31,Завершено\n")

	require.NoError(t, err)
	require.Regexp(t, `^.*1 rows read\n.*1 rows stored\n.*1 subjects indexed\nRows read: 1. Added: 1,.*\n$`, output)
}
