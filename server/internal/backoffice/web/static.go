package web

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/http"
	"path"
	"time"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/fonts"
)

const staticPath = HomePath + "/static/"

type staticFile struct {
	content []byte
	version string
}

var staticFiles = mustLoadStaticFiles()

func mustLoadStaticFiles() map[string]staticFile {
	// The stylesheet is the files of styles/, joined in the order of their names.
	filesByName := map[string]staticFile{"backoffice.css": mustJoinFiles(kitFiles, listPaths(kitFiles, "styles/*")...)}
	for pattern, files := range map[string]fs.FS{"static/*": kitFiles, "*.ttf": fonts.Files} {
		for _, filePath := range listPaths(files, pattern) {
			filesByName[path.Base(filePath)] = mustJoinFiles(files, filePath)
		}
	}
	return filesByName
}

func mustJoinFiles(files fs.FS, filePaths ...string) staticFile {
	var joined []byte
	for _, filePath := range filePaths {
		content, err := fs.ReadFile(files, filePath)
		if err != nil {
			panic(fmt.Errorf("read embedded file %q: %w", filePath, err))
		}
		joined = append(joined, content...)
	}
	return staticFile{content: joined, version: fmt.Sprintf("%.8x", sha256.Sum256(joined))}
}

func listPaths(files fs.FS, pattern string) []string {
	paths, _ := fs.Glob(files, pattern) // fails only on a malformed pattern
	return paths
}

// getStaticURL returns a URL that changes with the file's content, so it can be cached indefinitely.
func getStaticURL(name string) string {
	return staticPath + name + "?v=" + staticFiles[name].version
}

func serveStaticFile(c *gin.Context) {
	name := c.Param("name")
	file, exists := staticFiles[name]
	if !exists {
		c.Status(http.StatusNotFound)
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	http.ServeContent(c.Writer, c.Request, name, time.Time{}, bytes.NewReader(file.content))
}
