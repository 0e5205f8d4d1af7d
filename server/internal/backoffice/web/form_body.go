package web

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/problem"
)

const (
	// maxTextBytes limits the text of a form, all fields together.
	maxTextBytes = 2 * bytesPerMegabyte
	maxPartCount = 1000
	// maxDiscardedBytes is how much of the refused files is read and dropped. A browser
	// shows a response, and with it the typed text, only after it has sent its whole body.
	maxDiscardedBytes = 256 * bytesPerMegabyte
)

// FileLimits bounds the files of one request.
type FileLimits struct {
	MaxFileCount int
	MaxFileBytes int64
}

// File is an uploaded file. Its Content is valid until the handler returns.
type File struct {
	Name      string
	SizeBytes int64
	Content   *os.File
}

// GetFiles returns the accepted files of the field name.
func (f *Form) GetFiles(name string) []*File {
	return f.files[name]
}

// GetFile returns the first accepted file of the field name, or nil.
func (f *Form) GetFile(name string) *File {
	if len(f.files[name]) == 0 {
		return nil
	}
	return f.files[name][0]
}

func (f *Form) closeFiles() {
	for _, files := range f.files {
		for _, file := range files {
			_ = file.Content.Close() // the content is no longer needed
		}
	}
}

func (f *Form) readBody(c *gin.Context, limits FileLimits) error {
	if c.ContentType() == gin.MIMEMultipartPOSTForm {
		return convertBodyError(f.readParts(c.Request, limits))
	}
	err := c.Request.ParseForm()
	f.addValues(c.Request.PostForm)
	return convertBodyError(err)
}

// convertBodyError returns a 4xx problem for any error other than the temporary file's.
func convertBodyError(err error) error {
	if _, isFileError := errors.AsType[*fs.PathError](err); err == nil || isFileError {
		return err
	}
	return problem.FromBodyError(err)
}

func (f *Form) readParts(request *http.Request, limits FileLimits) error {
	reader, err := request.MultipartReader()
	if err != nil {
		return err
	}
	fileCount, remainingTextBytes := 0, int64(maxTextBytes)
	for range maxPartCount {
		part, err := reader.NextPart()
		// Not errors.Is: NextPart wraps io.EOF when the body is truncated.
		if err == io.EOF {
			return nil
		}
		if err != nil {
			return err
		}
		if part.FileName() == "" {
			text, err := io.ReadAll(http.MaxBytesReader(nil, part, remainingTextBytes))
			if err != nil {
				return err
			}
			remainingTextBytes -= int64(len(text))
			f.Values.Add(part.FormName(), cleanText(string(text)))
			continue
		}
		f.HasFiles = true
		if fileCount++; fileCount > limits.MaxFileCount {
			f.AddError(part.FormName(), "form.tooManyFiles", "Count", limits.MaxFileCount)
		} else if err := f.spoolFile(part, limits.MaxFileBytes); err != nil {
			return err
		}
	}
	return fmt.Errorf("read form: part count exceeds limit %d", maxPartCount)
}

func (f *Form) spoolFile(part *multipart.Part, maxFileBytes int64) error {
	content, err := os.CreateTemp("", "otklik-form-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	file := &File{Name: cleanText(part.FileName()), Content: content}
	// The file is unlinked while open, so that it does not outlive a killed process.
	removeErr := os.Remove(content.Name())
	storedBytes, copyErr := io.Copy(content, io.LimitReader(part, maxFileBytes))
	excessBytes, discardErr := io.Copy(io.Discard, part)
	_, seekErr := content.Seek(0, io.SeekStart)
	if err := errors.Join(removeErr, copyErr, discardErr, seekErr); err != nil {
		return errors.Join(err, content.Close())
	}
	file.SizeBytes = storedBytes + excessBytes
	if excessBytes > 0 {
		f.AppendError(part.FormName(), "form.fileTooLarge", "Name", file.Name,
			"Size", f.translator.FormatBytes(file.SizeBytes), "Limit", f.translator.FormatBytes(maxFileBytes))
		return content.Close()
	}
	f.files[part.FormName()] = append(f.files[part.FormName()], file)
	return nil
}
