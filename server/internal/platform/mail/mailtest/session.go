package mailtest

import (
	"bytes"
	"io"
	"mime"
	"strings"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"otklik/server/internal/platform/mail"
	"otklik/server/internal/platform/text"
)

// session implements smtp.Session.
type session struct {
	server    *Server
	recipient string
}

func (s *Server) openSession(*smtp.Conn) (smtp.Session, error) {
	if s.isStopped.Load() {
		return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
	}
	return &session{server: s}, nil
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	recipient, err := text.NormalizeEmail(address)
	if err != nil || strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox: " + address}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.To = s.recipient
	s.server.addMessage(message)
	return nil
}

func parseMessage(reader io.Reader) (mail.Message, error) {
	var message mail.Message
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return message, err
	}
	encodedSubject := strings.Join(parsed.GetGenHeader(gomail.HeaderSubject), "")
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(encodedSubject); err != nil {
		return message, err
	}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return message, err
		}
		message.Text += strings.ReplaceAll(string(content), "\r\n", "\n")
	}
	for _, file := range parsed.GetAttachments() {
		var content bytes.Buffer
		if _, err := file.Writer(&content); err != nil {
			return message, err
		}
		message.Attachments = append(message.Attachments,
			mail.Attachment{FileName: file.Name, ContentType: string(file.ContentType), Content: content.Bytes()})
	}
	return message, nil
}
