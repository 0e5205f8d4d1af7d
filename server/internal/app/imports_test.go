package app_test

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	modulePrefix   = "otklik/server/"
	internalPrefix = modulePrefix + "internal/"
	featureLayer   = 4
)

// layers orders the directories of internal/. Any other one is in featureLayer.
var layers = map[string]int{
	"openapi":       0,
	"platform":      1,
	"accounts":      2,
	"audit":         2,
	"offices":       2,
	"notifications": 3,
	"backoffice":    5,
	"privacy":       5,
	"app":           6,
}

func runGoList(t *testing.T, args ...string) []string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "go", append([]string{"list", "-buildvcs=false"}, args...)...).Output()
	require.NoError(t, err)
	return strings.Split(strings.TrimSpace(string(output)), "\n")
}

func getLayer(importPath string) int {
	directory, _, _ := strings.Cut(strings.TrimPrefix(importPath, internalPrefix), "/")
	if layer, isListed := layers[directory]; isListed {
		return layer
	}
	return featureLayer
}

func TestImports_InternalPackage_NeverImportsHigherLayer(t *testing.T) {
	t.Parallel()
	for _, line := range runGoList(t, "-f", `{{.ImportPath}} {{join .Imports " "}}`, internalPrefix+"...") {
		importer, imports, _ := strings.Cut(line, " ")
		for imported := range strings.FieldsSeq(imports) {
			if strings.HasPrefix(imported, internalPrefix) && !strings.HasSuffix(importer, "test") {
				assert.LessOrEqual(t, getLayer(imported), getLayer(importer), "%s imports %s", importer, imported)
			}
		}
	}
}

func TestImports_ProductionBinary_HasNoDevOrTestPackage(t *testing.T) {
	t.Parallel()
	for _, imported := range runGoList(t, "-deps", modulePrefix+"cmd/otklik") {
		assert.NotRegexp(t, "^"+modulePrefix+"(dev|bench|trials|.*test$|.*/localdb$)", imported)
	}
}
