package httpx

import (
	"mime"
	"net/http"
)

// SetDownloadHeaders makes the client save the response as fileName, and never render it.
func SetDownloadHeaders(header http.Header, fileName, contentType string) {
	header.Set("Content-Type", contentType)
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	header.Set("X-Content-Type-Options", "nosniff")
}
