package storage

import (
	"errors"
	"fmt"
	"os"
	"path"
	"path/filepath"
)

// syncBlob makes a file durable. fileblob never calls fsync, and it may have created any directory on key's path.
func syncBlob(directory, key string) error {
	for name := key; name != path.Dir(name); name = path.Dir(name) {
		if err := syncPath(filepath.Join(directory, name)); err != nil {
			return err
		}
	}
	return syncPath(directory)
}

func syncPath(name string) error {
	file, err := os.Open(filepath.Clean(name))
	if err != nil {
		return fmt.Errorf("sync blob: %w", err)
	}
	return errors.Join(file.Sync(), file.Close())
}
