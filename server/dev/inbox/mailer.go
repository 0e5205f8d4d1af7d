// Package inbox is a fake mailer that prints each message and lists them on a local page.
package inbox

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"
	"time"

	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/mail"
)

// FakeMailer implements mail.Mailer in memory.
type FakeMailer struct {
	output   io.Writer
	clock    clock.Clock
	mutex    sync.Mutex
	messages []storedMessage
}

type storedMessage struct {
	To          string             `json:"to"`
	Subject     string             `json:"subject"`
	Text        string             `json:"text"`
	SentAt      time.Time          `json:"sentAt"`
	Attachments []storedAttachment `json:"attachments"`
}

type storedAttachment struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	Content     []byte `json:"content"`
}

// NewFakeMailer returns a mailer that prints to output.
func NewFakeMailer(output io.Writer, clock clock.Clock) *FakeMailer {
	return &FakeMailer{output: output, clock: clock}
}

// Send implements mail.Mailer.
func (m *FakeMailer) Send(_ context.Context, message mail.Message) error {
	attachments := make([]storedAttachment, len(message.Attachments))
	for index, attachment := range message.Attachments {
		attachments[index] = storedAttachment(attachment)
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, storedMessage{
		To: message.To, Subject: message.Subject, Text: message.Text, SentAt: m.clock.Now(), Attachments: attachments,
	})
	fmt.Fprintf(m.output, "\nMail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return nil
}

// listMessages returns recipient's messages, or all when recipient is empty, newest first.
func (m *FakeMailer) listMessages(recipient string) []storedMessage {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []storedMessage{}
	for _, message := range slices.Backward(m.messages) {
		if recipient == "" || message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
