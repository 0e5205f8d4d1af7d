// Package mail sends e-mail.
package mail

import (
	"context"
	"errors"
)

// ErrRecipientRejected means that the mail server permanently refused the recipient.
var ErrRecipientRejected = errors.New("recipient rejected")

// Mailer delivers messages. Its errors hold no recipient address, so they can be logged.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is a plain-text e-mail to one normalised address.
type Message struct {
	To          string
	Subject     string
	Text        string
	Attachments []Attachment
}

// Attachment is a file in a Message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}
