package privacy

import (
	"context"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/accounts"
	"otklik/server/internal/appeals"
	"otklik/server/internal/openapi"
	"otklik/server/internal/quiz"
)

// accountData is the content of an export's data.json.
type accountData struct {
	ExportedAt    time.Time                `json:"exportedAt"`
	Profile       openapi.User             `json:"profile"`
	Appeals       []appeals.ExportedAppeal `json:"appeals"`
	Appointments  []openapi.Appointment    `json:"appointments"`
	QuizResults   []quiz.BestResult        `json:"quizResults"`
	Subscriptions []openapi.Subscription   `json:"subscriptions"`
}

func (s *Service) readAccountData(ctx context.Context, userID uuid.UUID) (data *accountData, err error) {
	data = &accountData{ExportedAt: s.clock.Now()}
	if data.Appeals, err = s.appeals.ExportUserAppeals(ctx, userID); err != nil {
		return nil, err
	}
	if data.Appointments, err = s.appointments.ExportUserAppointments(ctx, userID); err != nil {
		return nil, err
	}
	if data.QuizResults, err = s.quiz.ListBestResults(ctx, userID); err != nil {
		return nil, err
	}
	if data.Subscriptions, err = s.inspections.ListSubscriptions(ctx, userID); err != nil {
		return nil, err
	}
	// The profile is last, so that a deletion during the other reads is an error, not an empty export.
	if data.Profile, err = accounts.GetUser(ctx, s.pool, userID); err != nil {
		return nil, err
	}
	return data, nil
}
