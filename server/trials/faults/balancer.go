package faults

import (
	"errors"
	"io"
	"log"
	"maps"
	"net/http"
	"net/http/httputil"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
)

// dropInterval makes every tenth successful response fail to reach its client.
const dropInterval = 10

// The outcomes of a request, besides a replica's status code.
const (
	outcomeDropped    = "success, dropped"
	outcomeNoResponse = "no response"
)

var errResponseDropped = errors.New("response dropped")

// balancer sends requests to the replicas in turn, whether or not they are running.
type balancer struct {
	replicas                   []*replica
	transport                  *http.Transport
	requestCount, successCount atomic.Int64

	mutex         sync.Mutex
	outcomeCounts map[string]int
}

func newBalancer(replicas []*replica) *balancer {
	return &balancer{replicas: replicas, transport: &http.Transport{MaxIdleConnsPerHost: 64}, outcomeCounts: map[string]int{}}
}

func (b *balancer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	server := b.replicas[int(b.requestCount.Add(1))%len(b.replicas)].server.Load()
	if server == nil {
		b.abortRequest(writer, request, nil)
		return
	}
	reverseProxy := &httputil.ReverseProxy{
		Rewrite: func(forwarded *httputil.ProxyRequest) {
			forwarded.Out.URL.Scheme, forwarded.Out.URL.Host, _ = strings.Cut(server.URL, "://")
		},
		Transport:      b.transport,
		ModifyResponse: b.filterResponse,
		ErrorHandler:   b.abortRequest,
		ErrorLog:       log.New(io.Discard, "", 0),
	}
	reverseProxy.ServeHTTP(writer, request)
}

func (b *balancer) filterResponse(response *http.Response) error {
	if response.StatusCode < http.StatusMultipleChoices && b.successCount.Add(1)%dropInterval == 0 {
		return errResponseDropped
	}
	b.countOutcome(strconv.Itoa(response.StatusCode))
	return nil
}

// abortRequest closes the client's connection with no response.
func (b *balancer) abortRequest(_ http.ResponseWriter, _ *http.Request, cause error) {
	if errors.Is(cause, errResponseDropped) {
		b.countOutcome(outcomeDropped)
	} else {
		b.countOutcome(outcomeNoResponse)
	}
	panic(http.ErrAbortHandler)
}

func (b *balancer) countOutcome(outcome string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.outcomeCounts[outcome]++
}

func (b *balancer) getOutcomeCounts() map[string]int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return maps.Clone(b.outcomeCounts)
}
