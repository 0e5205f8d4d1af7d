package faults

import (
	"context"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5/pgconn"

	"otklik/server/bench/harness"
	"otklik/server/internal/platform/mail/mailtest"
)

const (
	replicaCount = 2
	// replicaConnectionCount leaves most of PostgreSQL's default of 100 connections to other tests.
	replicaConnectionCount = "5"
)

// faultTarget is a part of the deployment that can be taken down.
type faultTarget interface {
	startOutage(ctx context.Context) error
	endOutage(ctx context.Context) error
}

type fault struct {
	name   string
	target faultTarget
}

// deployment is the replicas and what they share. Only the replicas' connections are proxied.
type deployment struct {
	database *harness.Database
	smtp     *mailtest.Server
	replicas []*replica
	faults   []fault
}

// startDeployment runs a deployment until ctx is done.
func startDeployment(ctx context.Context, binary *harness.Binary, database *harness.Database, bucket bucket) (*deployment, error) {
	smtp, err := mailtest.OpenServer(ctx)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = smtp.Close() })
	smtpProxy, err := startProxy(ctx, "tcp", fmt.Sprintf("127.0.0.1:%d", smtp.Settings.Port))
	if err != nil {
		return nil, err
	}
	databaseProxy, databaseURL, err := startDatabaseProxy(ctx, database)
	if err != nil {
		return nil, err
	}
	d := &deployment{database: database, smtp: smtp, faults: []fault{
		{"Database connections cut", databaseProxy}, {"Bucket outages", bucket}, {"SMTP outages", smtpProxy},
	}}
	settings := append(bucket.listSettings(), "DATABASE_URL="+databaseURL, "SMTP_PORT="+harness.GetPort(smtpProxy))
	for index := range replicaCount {
		added := &replica{startServer: func() (*harness.Server, error) { return binary.StartServer(ctx, database, settings...) }}
		server, err := added.startServer()
		if err != nil {
			return nil, err
		}
		added.server.Store(server)
		d.replicas = append(d.replicas, added)
		d.faults = append(d.faults, fault{fmt.Sprintf("SIGKILL of replica %d", index+1), added})
	}
	return d, nil
}

// killReplicas returns once the processes have exited, which cancelling the context does not.
func (d *deployment) killReplicas() {
	for _, replica := range d.replicas {
		replica.killServer()
	}
}

func startDatabaseProxy(ctx context.Context, database *harness.Database) (started *proxy, proxiedURL string, err error) {
	address, err := url.Parse(database.WithParameter("pool_max_conns", replicaConnectionCount).URL())
	if err != nil {
		return nil, "", err
	}
	connConfig := database.Pool.Config().ConnConfig
	network, target := pgconn.NetworkAddress(connConfig.Host, connConfig.Port)
	if started, err = startProxy(ctx, network, target); err != nil {
		return nil, "", err
	}
	query := address.Query()
	query.Del("host")
	query.Del("port")
	address.Host, address.RawQuery = started.Addr().String(), query.Encode()
	return started, address.String(), nil
}
