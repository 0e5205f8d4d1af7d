package faults

import (
	"context"
	"os"
	"path/filepath"
)

// bucket is the replicas' blob store.
type bucket interface {
	faultTarget
	// listSettings returns the server's settings for the bucket, each as NAME=value.
	listSettings() []string
}

// directoryBucket is a file:// bucket behind a symbolic link, which stands for a network mount.
type directoryBucket struct {
	directory, linkPath string
}

func createDirectoryBucket(ctx context.Context, parentDirectory string) (*directoryBucket, error) {
	b := &directoryBucket{directory: filepath.Join(parentDirectory, "bucket"), linkPath: filepath.Join(parentDirectory, "mount")}
	if err := os.Mkdir(b.directory, 0o700); err != nil {
		return nil, err
	}
	return b, b.endOutage(ctx)
}

func (b *directoryBucket) listSettings() []string {
	return []string{"STORAGE_URL=file://" + b.linkPath}
}

// startOutage points the link at itself, so that every path below it fails with ELOOP.
func (b *directoryBucket) startOutage(context.Context) error {
	return b.replaceLink(b.linkPath)
}

func (b *directoryBucket) endOutage(context.Context) error {
	return b.replaceLink(b.directory)
}

func (b *directoryBucket) replaceLink(target string) error {
	if err := os.Symlink(target, b.linkPath+".new"); err != nil {
		return err
	}
	return os.Rename(b.linkPath+".new", b.linkPath)
}
