package mailtest

import (
	"io"
	"strings"

	"github.com/emersion/go-smtp"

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
