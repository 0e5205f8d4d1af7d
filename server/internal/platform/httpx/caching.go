package httpx

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// SetDefaultHeaders makes every response private and not sniffable, until a handler says otherwise.
func SetDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// bufferedWriter buffers the body. Gin sends the status only with the first byte.
type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(content []byte) (int, error) {
	return w.body.Write(content)
}

func (w *bufferedWriter) WriteString(content string) (int, error) {
	return w.body.WriteString(content)
}

// AddETag tags a 200 response with a hash of its body, and answers a matching If-None-Match with 304.
func AddETag(c *gin.Context) {
	body := captureBody(c)
	if c.Writer.Status() == http.StatusOK {
		hash := sha256.Sum256(body)
		tag := fmt.Sprintf(`"%x"`, hash[:16])
		// Weak, because the compressed and the plain body share it.
		c.Header("ETag", "W/"+tag)
		c.Header("Cache-Control", "public, no-cache")
		if strings.Contains(c.GetHeader("If-None-Match"), tag) {
			c.Status(http.StatusNotModified)
			return
		}
	}
	if _, err := c.Writer.Write(body); err != nil {
		_ = c.Error(err)
	}
}

func captureBody(c *gin.Context) []byte {
	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	return writer.body.Bytes()
}
