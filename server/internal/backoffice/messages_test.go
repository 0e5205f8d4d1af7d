package backoffice_test

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listPaths(t *testing.T, pattern string) []string {
	paths, err := filepath.Glob(pattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	return paths
}

func readMessages(t *testing.T, path string) map[string]any {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var messages map[string]any
	require.NoError(t, json.Unmarshal(content, &messages))
	return messages
}

// assertMessagesExist checks the first group of each match of expression in the files of pathPatterns.
func assertMessagesExist(t *testing.T, idPrefix, expression string, pathPatterns ...string) {
	messages := map[string]any{}
	for _, path := range listPaths(t, "*/messages/en.json") {
		maps.Copy(messages, readMessages(t, path))
	}
	for _, pathPattern := range pathPatterns {
		for _, path := range listPaths(t, pathPattern) {
			content, err := os.ReadFile(path)
			require.NoError(t, err)
			for _, match := range regexp.MustCompile(expression).FindAllSubmatch(content, -1) {
				assert.NotNil(t, messages[idPrefix+string(match[1])], "%s needs the message %s%s", path, idPrefix, match[1])
			}
		}
	}
}

func TestMessages_BothLanguages_HaveTheSameIDs(t *testing.T) {
	t.Parallel()
	for _, directory := range listPaths(t, "*/messages") {
		englishIDs := slices.Sorted(maps.Keys(readMessages(t, directory+"/en.json")))
		russianIDs := slices.Sorted(maps.Keys(readMessages(t, directory+"/ru.json")))
		assert.Equal(t, englishIDs, russianIDs, directory)
	}
}

func TestMessages_AcrossPackages_HaveNoDuplicateID(t *testing.T) {
	t.Parallel()
	pathsByID := map[string]string{}
	for _, path := range listPaths(t, "*/messages/en.json") {
		for id := range readMessages(t, path) {
			assert.Empty(t, pathsByID[id], "%s redefines %s", path, id)
			pathsByID[id] = path
		}
	}
}

func TestMessages_RussianPlural_HasEveryForm(t *testing.T) {
	t.Parallel()
	for _, path := range listPaths(t, "*/messages/ru.json") {
		for id, message := range readMessages(t, path) {
			if forms, isPlural := message.(map[string]any); isPlural {
				assert.ElementsMatch(t, []string{"one", "few", "many", "other"}, slices.Collect(maps.Keys(forms)), id)
			}
		}
	}
}

func TestMessages_NamedInTemplate_Exist(t *testing.T) {
	t.Parallel()
	assertMessagesExist(t, "", `(?:\bt|newField \S+ "\w+") "([\w.]+)"`, "*/templates/*.html")
}

func TestMessages_NamedInHandler_Exist(t *testing.T) {
	t.Parallel()
	assertMessagesExist(t, "", `(?:AddError|RedirectWith\w+|Translate)\(.*?"(\w+\.[\w.]*\w)"[,)]`, "*/*.go")
}

func TestMessages_OfAuditActions_Exist(t *testing.T) {
	t.Parallel()
	assertMessagesExist(t, "audit.action.", `audit\.Action = "([\w.]+)"`, "*/*.go", "../*/*.go")
}
