package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/text"
)

const smtpTimeout = 15 * time.Second

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	settings config.SMTP
}

// NewSMTPMailer returns a mailer for settings. It does not connect.
func NewSMTPMailer(settings config.SMTP) *SMTPMailer {
	return &SMTPMailer{settings: settings}
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	encoded, err := m.encodeMessage(message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(m.settings.Host, m.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialWithContext(ctx); err != nil {
		return fmt.Errorf("connect to SMTP server %s: %w", client.ServerAddr(), err)
	}
	// A failed QUIT does not undo an accepted message.
	defer client.Close()
	if err := client.Send(encoded); err != nil {
		return redactSendError(err)
	}
	return nil
}

func (m *SMTPMailer) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(m.settings.Port)), gomail.WithTimeout(smtpTimeout)}
	authentication := gomail.SMTPAuthAutoDiscover
	switch m.settings.TLS {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authentication = gomail.SMTPAuthPlainNoEnc
	}
	if m.settings.Username == "" {
		return options
	}
	return append(options, gomail.WithSMTPAuth(authentication),
		gomail.WithUsername(m.settings.Username), gomail.WithPassword(m.settings.Password))
}

func (m *SMTPMailer) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := encoded.From(string(m.settings.From)); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	recipient, err := text.EncodeEmailDomain(message.To)
	if err != nil || encoded.To(recipient) != nil {
		return nil, fmt.Errorf("encode address: %w", ErrRecipientRejected)
	}
	encoded.Subject(message.Subject)
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		if err := encoded.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content), contentType); err != nil {
			return nil, fmt.Errorf("attach %s file: %w", attachment.ContentType, err)
		}
	}
	return encoded, nil
}

// redactSendError keeps the failed step and the reply code. The text quotes the recipient.
func redactSendError(err error) error {
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("send message: error of type %T", err)
	}
	const firstPermanentReplyCode = 500
	if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= firstPermanentReplyCode {
		return fmt.Errorf("send message: SMTP reply %d: %w", sendErr.ErrorCode(), ErrRecipientRejected)
	}
	return fmt.Errorf("send message: %s: SMTP reply %d", sendErr.Reason, sendErr.ErrorCode())
}
