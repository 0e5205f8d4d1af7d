package mailtest

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"

	"otklik/server/internal/platform/mail"
)

func parseMessage(reader io.Reader) (mail.Message, error) {
	var message mail.Message
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return message, err
	}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")); err != nil {
		return message, err
	}
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return message, err
	}
	if boundary := parameters["boundary"]; boundary != "" {
		err = addParts(&message, multipart.NewReader(parsed.Body, boundary))
	} else {
		message.Text, err = readText(quotedprintable.NewReader(parsed.Body))
	}
	return message, err
}

func addParts(message *mail.Message, parts *multipart.Reader) error {
	for {
		// NextPart decodes quoted-printable text, but not base64.
		part, err := parts.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return err
		case part.FileName() == "":
			message.Text, err = readText(part)
		default:
			err = addAttachment(message, part)
		}
		if err != nil {
			return err
		}
	}
}

func addAttachment(message *mail.Message, part *multipart.Part) error {
	content, err := io.ReadAll(base64.NewDecoder(base64.StdEncoding, part))
	contentType, _, _ := strings.Cut(part.Header.Get("Content-Type"), "; name=")
	message.Attachments = append(message.Attachments,
		mail.Attachment{FileName: part.FileName(), ContentType: contentType, Content: content})
	return err
}

func readText(reader io.Reader) (string, error) {
	content, err := io.ReadAll(reader)
	return strings.ReplaceAll(string(content), "\r\n", "\n"), err
}
