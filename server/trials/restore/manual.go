package restore

import (
	"fmt"
	"os"
	"strings"
)

// The headings of the backup page whose commands the trial runs.
const (
	stepEnableArchiving = "Turn on WAL archiving"
	stepBaseBackup      = "Take a base backup"
	stepBackUpChanges   = "Back up the changes"
	stepCopyBaseBackup  = "Copy the base backup"
	stepCopyFiles       = "Copy the files"
	stepReplayWAL       = "Replay the WAL"
	stepCheckFiles      = "Check the files"
)

var steps = []string{
	stepEnableArchiving, stepBaseBackup, stepBackUpChanges, stepCopyBaseBackup, stepCopyFiles, stepReplayWAL, stepCheckFiles,
}

// readStepScripts returns the shell block under each step's heading in the Markdown file at path.
func readStepScripts(path string) (map[string]string, error) {
	page, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	scripts := map[string]string{}
	for _, step := range steps {
		_, section, _ := strings.Cut(string(page), "\n### "+step+"\n")
		section, _, _ = strings.Cut(section, "\n##")
		_, block, hasBlock := strings.Cut(section, "```sh\n")
		if !hasBlock {
			return nil, fmt.Errorf("%s has no sh block under the heading %q", path, step)
		}
		scripts[step], _, _ = strings.Cut(block, "```")
	}
	return scripts, nil
}
