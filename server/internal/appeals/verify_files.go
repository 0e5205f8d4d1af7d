package appeals

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/storage"
)

const verificationWorkerCount = 8

// StoredFile locates a file of an appeal or of a reply.
type StoredFile struct {
	RegistrationNo string
	BlobKey        string
}

// Verification is the result of VerifyFiles.
type Verification struct {
	FileCount int
	// DamagedFiles are missing from the bucket, or differ from their SHA-256.
	DamagedFiles []StoredFile
}

// VerifyFiles reads each file that was uploaded at or after since, and compares it with its SHA-256.
func VerifyFiles(ctx context.Context, db database.Querier, bucket *storage.Bucket, since time.Time) (result Verification, err error) {
	workers, ctx := errgroup.WithContext(ctx)
	workers.SetLimit(verificationWorkerCount)
	rows, _ := db.Query(ctx, `
		SELECT a.registration_no, f.blob_key, f.sha256 FROM attachments f JOIN appeals a ON a.id = f.appeal_id
		WHERE f.role <> 'unbound' AND f.created_at >= $1`, since)
	defer rows.Close()
	var mutex sync.Mutex
	for rows.Next() {
		var file StoredFile
		var expectedHash string
		if rows.Scan(&file.RegistrationNo, &file.BlobKey, &expectedHash) != nil {
			break // rows.Err reports it.
		}
		result.FileCount++
		workers.Go(func() error {
			isIntact, err := matchesHash(ctx, bucket, file.BlobKey, expectedHash)
			if err == nil && !isIntact {
				mutex.Lock()
				defer mutex.Unlock()
				result.DamagedFiles = append(result.DamagedFiles, file)
			}
			return err
		})
	}
	if err := errors.Join(workers.Wait(), rows.Err()); err != nil {
		return result, fmt.Errorf("verify files: %w", err)
	}
	return result, nil
}

func matchesHash(ctx context.Context, bucket *storage.Bucket, blobKey, expectedHash string) (bool, error) {
	content, err := bucket.Open(ctx, blobKey)
	if errors.Is(err, storage.ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	defer content.Close()
	hash := sha256.New()
	if _, err := io.Copy(hash, content); err != nil {
		return false, fmt.Errorf("read blob %s: %w", blobKey, err)
	}
	return hex.EncodeToString(hash.Sum(nil)) == expectedHash, nil
}
