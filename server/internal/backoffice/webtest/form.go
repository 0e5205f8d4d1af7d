package webtest

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
)

// Fields maps field names to typed values. An empty value clears a checkbox.
type Fields map[string]string

// File is a file chosen in the file field Field.
type File struct {
	Field   string
	Name    string
	Content []byte
}

// SubmitForm presses the first button whose text or aria-label is buttonLabel. Its form is
// sent with the values that the page shows, replaced by fields.
func (p *Page) SubmitForm(t testing.TB, buttonLabel string, fields Fields, files ...File) *Page {
	t.Helper()
	button := p.requireElement(t, "button", buttonLabel)
	form := button.Closest("form")
	if formID, hasFormID := button.Attr("form"); hasFormID {
		form = p.Find(fmt.Sprintf("form[id=%q]", formID))
	}
	values := readFieldValues(form)
	for name, value := range fields {
		require.NotZero(t, form.Find(fmt.Sprintf("[name=%q]", name)).Length(), "no field %q in the form on %s", name, p.Path)
		values.Set(name, value)
	}
	if name, hasName := button.Attr("name"); hasName {
		values.Set(name, button.AttrOr("value", ""))
	}

	action := button.AttrOr("formaction", form.AttrOr("action", p.Path))
	if form.AttrOr("method", "get") == "get" {
		path, _, _ := strings.Cut(action, "?")
		return p.browser.OpenPage(t, path+"?"+values.Encode())
	}
	if form.AttrOr("enctype", "") == gin.MIMEMultipartPOSTForm {
		contentType, body := encodeMultipart(t, values, files)
		return p.browser.SendRequest(t, http.MethodPost, action, contentType, body)
	}
	require.Empty(t, files, "the form on %s is not multipart", p.Path)
	return p.browser.SendRequest(t, http.MethodPost, action, gin.MIMEPOSTForm, []byte(values.Encode()))
}

func readFieldValues(container *goquery.Selection) url.Values {
	values := url.Values{}
	for _, field := range container.Find("input[name], textarea[name], select[name]").EachIter() {
		name := field.AttrOr("name", "")
		switch {
		case field.Is("[type=file], [disabled], [type=checkbox]:not([checked]), [type=radio]:not([checked])"):
		case field.Is("[type=checkbox]"):
			values.Add(name, field.AttrOr("value", "on"))
		case field.Is("textarea"):
			values.Add(name, field.Text())
		case field.Is("select"):
			values.Add(name, field.Find("option[selected]").AttrOr("value", field.Find("option").AttrOr("value", "")))
		default:
			values.Add(name, field.AttrOr("value", ""))
		}
	}
	return values
}

// encodeMultipart puts the files first, the order in which a refused file could lose the text.
func encodeMultipart(t testing.TB, values url.Values, files []File) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for _, file := range files {
		part, err := writer.CreateFormFile(file.Field, file.Name)
		require.NoError(t, err)
		_, err = part.Write(file.Content)
		require.NoError(t, err)
	}
	for name, texts := range values {
		for _, text := range texts {
			require.NoError(t, writer.WriteField(name, text))
		}
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}
