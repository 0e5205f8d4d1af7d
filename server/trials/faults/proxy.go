package faults

import (
	"context"
	"io"
	"net"
	"sync"

	"otklik/server/bench/harness"
)

// proxy forwards loopback TCP connections to one target, and can interrupt them.
type proxy struct {
	net.Listener
	network, target string

	mutex       sync.Mutex
	isDown      bool
	connections map[net.Conn]bool
}

// startProxy runs a proxy until ctx is done.
func startProxy(ctx context.Context, network, target string) (*proxy, error) {
	listener, err := harness.OpenListener(ctx)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	p := &proxy{Listener: listener, network: network, target: target, connections: map[net.Conn]bool{}}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(ctx, client)
		}
	}()
	return p, nil
}

// startOutage closes the open connections, and each new one until endOutage.
func (p *proxy) startOutage(context.Context) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for client := range p.connections {
		_ = client.Close() // The peer may have closed it first.
	}
	return nil
}

func (p *proxy) endOutage(context.Context) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
	return nil
}

func (p *proxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	if !p.admitConnection(client) {
		return
	}
	defer p.removeConnection(client)
	server, err := new(net.Dialer).DialContext(ctx, p.network, p.target)
	if err != nil {
		return
	}
	// An error in either direction ends the connection, as EOF does.
	go func() {
		defer server.Close()
		_, _ = io.Copy(server, client)
	}()
	_, _ = io.Copy(client, server)
}

func (p *proxy) admitConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDown {
		p.connections[client] = true
	}
	return !p.isDown
}

func (p *proxy) removeConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	delete(p.connections, client)
}
