// Package mailtest runs a real SMTP server on loopback for tests.
package mailtest

import (
	"context"
	"io"
	"log"
	"net"
	"net/netip"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/config"
	"otklik/server/internal/platform/mail"
)

// RejectedDomain is the domain whose recipients the server refuses permanently.
const RejectedDomain = "rejected.example"

// Server records the messages that it receives.
type Server struct {
	// Settings connect a mail.SMTPMailer to this server.
	Settings config.SMTP

	listener  net.Listener
	isStopped atomic.Bool
	mutex     sync.Mutex
	mailboxes map[string][]mail.Message
}

// StartServer runs a server until the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	server, err := OpenServer(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server
}

// OpenServer runs a server until Close.
func OpenServer(ctx context.Context) (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{listener: listener, mailboxes: map[string][]mail.Message{}, Settings: config.SMTP{
		Host: "127.0.0.1",
		Port: netip.MustParseAddrPort(listener.Addr().String()).Port(),
		TLS:  config.TLSModeNone,
		From: "Отклик <noreply@otklik.example>",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(server.openSession))
	smtpServer.EnableSMTPUTF8 = true
	// The default logger reports each client that disconnects.
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	// Serve returns when the listener closes.
	go func() { _ = smtpServer.Serve(listener) }()
	return server, nil
}

// Close releases the port.
func (s *Server) Close() error {
	return s.listener.Close()
}

// Stop makes the server refuse every session. It keeps the port, so that no other test takes it.
func (s *Server) Stop() {
	s.isStopped.Store(true)
}

// Start reverses Stop.
func (s *Server) Start() {
	s.isStopped.Store(false)
}

// ListMessages returns the messages to the normalised address recipient, oldest first.
func (s *Server) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.mailboxes[recipient])
}

// WaitForMessages returns recipient's messages once there are at least count.
func (s *Server) WaitForMessages(t testing.TB, recipient string, count int) []mail.Message {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.ListMessages(recipient)) >= count },
		time.Minute, 10*time.Millisecond, "expected %d messages to %s", count, recipient)
	return s.ListMessages(recipient)
}

// DeleteMessages removes recipient's messages.
func (s *Server) DeleteMessages(recipient string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.mailboxes, recipient)
}

func (s *Server) addMessage(message mail.Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mailboxes[message.To] = append(s.mailboxes[message.To], message)
}
