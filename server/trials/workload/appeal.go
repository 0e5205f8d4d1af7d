// Package workload generates appeals with files, files them as the app's outbox does,
// and checks what the server kept.
package workload

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"otklik/server/bench/harness"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

const (
	// ClientCount is the number of appeals in flight.
	ClientCount    = 16
	appealsPerUser = 10
	maxFileBytes   = 100_000
)

// Appeal is what a client holds. Its text is unique, so a stored copy is found under any id.
type Appeal struct {
	Request openapi.AppealRequest
	Session openapi.Session
	// RegistrationNo is empty until the server acknowledges the appeal.
	RegistrationNo string
}

// GenerateAppeals stores an office and users, and returns appealCount unfiled appeals of theirs.
func GenerateAppeals(ctx context.Context, database *harness.Database, appealCount, filesPerAppeal int) ([]*Appeal, error) {
	var officeID uuid.UUID
	err := database.Pool.QueryRow(ctx, `
		INSERT INTO offices (code, name, level, region, address, lat, lng, time_zone)
		VALUES ('F00', 'Генеральная прокуратура', 'federal', 'Москва', 'Тестовый проезд, д. 1', 55.75, 37.61, 'Europe/Moscow')
		RETURNING id`).Scan(&officeID)
	if err != nil {
		return nil, fmt.Errorf("create office: %w", err)
	}
	sessions, err := database.CreateSessions(ctx, appealCount/appealsPerUser+1)
	if err != nil {
		return nil, err
	}
	appeals := make([]*Appeal, appealCount)
	for index := range appeals {
		fileIDs := make([]uuid.UUID, filesPerAppeal)
		for fileIndex := range fileIDs {
			fileIDs[fileIndex] = uuid.New()
		}
		request := appealstest.NewRequest(officeID)
		request.Text += fmt.Sprintf(" Договор № %d.", index)
		request.AttachmentIds = &fileIDs
		appeals[index] = &Appeal{Request: request, Session: sessions[index%len(sessions)]}
	}
	return appeals, nil
}

// generateFile returns a PDF whose size and content depend only on id.
func generateFile(id uuid.UUID) appealstest.File {
	source := rand.NewChaCha8(sha256.Sum256(id[:]))
	content := make([]byte, source.Uint64()%maxFileBytes)
	_, _ = source.Read(content) // ChaCha8.Read never fails.
	return appealstest.File{ID: id, Name: "Договор.pdf", Content: append([]byte("%PDF-1.4\n"), content...)}
}
