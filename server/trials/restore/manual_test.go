package restore

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReadStepScripts_BackupPage_HasEveryStep(t *testing.T) {
	t.Parallel()
	scripts, err := readStepScripts("../../" + manualPath)

	require.NoError(t, err)
	require.Equal(t, "otklik verify files\n", scripts[stepCheckFiles])
}
