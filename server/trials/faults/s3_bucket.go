package faults

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"otklik/server/bench/harness"
)

const (
	bucketName       = "otklik"
	bucketRegion     = "us-east-1"
	s3StartupTimeout = 2 * time.Minute
)

var seaweedPortFlags = []string{
	"s3.port", "s3.port.grpc", "master.port", "master.port.grpc", "volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc",
}

// s3Bucket is a SeaweedFS server behind a proxy.
type s3Bucket struct {
	*proxy
	command                      *exec.Cmd
	accessKeyID, secretAccessKey string
}

// startS3Bucket runs weed from PATH, on loopback and without telemetry. The caller kills its command.
func startS3Bucket(ctx context.Context, directory string) (*s3Bucket, error) {
	ports, err := harness.FindFreePorts(ctx, len(seaweedPortFlags))
	if err != nil {
		return nil, err
	}
	b := &s3Bucket{accessKeyID: rand.Text(), secretAccessKey: rand.Text()}
	b.command = exec.CommandContext(ctx, "weed", "-logdir="+directory, "server", "-dir="+directory,
		"-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-master.peers=none",
		"-master.volumeSizeLimitMB=1024", "-volume.max=100", "-s3", "-s3.port.iceberg=0",
		"-filer.localSocket="+filepath.Join(directory, "filer.sock"), "-s3.localSocket="+filepath.Join(directory, "s3.sock"))
	for index, flag := range seaweedPortFlags {
		b.command.Args = append(b.command.Args, "-"+flag+"="+ports[index])
	}
	b.command.Dir, b.command.Env = directory, b.listCredentials()
	if err := b.command.Start(); err != nil {
		return nil, fmt.Errorf("start SeaweedFS; put weed on PATH, or pass --bucket file: %w", err)
	}
	if b.proxy, err = startProxy(ctx, "tcp", "127.0.0.1:"+ports[0]); err == nil {
		err = b.createBucket(ctx)
	}
	if err != nil {
		harness.KillProcess(b.command)
		return nil, fmt.Errorf("prepare SeaweedFS: %w", err)
	}
	return b, nil
}

func (b *s3Bucket) getEndpoint() string {
	return "http://" + b.Addr().String()
}

func (b *s3Bucket) listCredentials() []string {
	return []string{"AWS_ACCESS_KEY_ID=" + b.accessKeyID, "AWS_SECRET_ACCESS_KEY=" + b.secretAccessKey, "AWS_EC2_METADATA_DISABLED=true"}
}

func (b *s3Bucket) listSettings() []string {
	return append(b.listCredentials(),
		fmt.Sprintf("STORAGE_URL=s3://%s?endpoint=%s&use_path_style=true&region=%s", bucketName, b.getEndpoint(), bucketRegion))
}

// createBucket returns once the server accepts an object.
func (b *s3Bucket) createBucket(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, s3StartupTimeout)
	defer cancel()
	client := s3.New(s3.Options{
		BaseEndpoint: new(b.getEndpoint()), Region: bucketRegion, UsePathStyle: true,
		Credentials: credentials.NewStaticCredentialsProvider(b.accessKeyID, b.secretAccessKey, ""),
		HTTPClient:  http.DefaultClient, Retryer: aws.NopRetryer{},
	})
	err := harness.RetryUntilSuccess(ctx, func() error {
		_, err := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: new(bucketName)})
		return err
	})
	if err != nil {
		return err
	}
	return harness.RetryUntilSuccess(ctx, func() error {
		_, err := client.PutObject(ctx, &s3.PutObjectInput{Bucket: new(bucketName), Key: new("probe"), Body: strings.NewReader("probe")})
		return err
	})
}
