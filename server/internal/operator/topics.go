package operator

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

const (
	maxTopicTitleLength = 200
	maxTopicPosition    = 10000
)

// ErrTopicBuiltIn refuses to deactivate a topic that the app's appeal types depend on.
var ErrTopicBuiltIn = problem.New(http.StatusUnprocessableEntity, "topic_built_in")

var (
	builtInTopicIDs = []string{"serviceFamily", "minors", "other"}
	topicIDPattern  = regexp.MustCompile(`^[A-Za-z0-9_-]{1,50}$`)
)

// Topic is a subject that an applicant can choose. It is deactivated, never deleted.
type Topic struct {
	ID       string
	Title    LocalizedText
	Position int
	IsActive bool
}

// ListTopics returns every topic, active or not, in display order.
func (s *Service) ListTopics(ctx context.Context) ([]Topic, error) {
	rows, _ := s.pool.Query(ctx, `SELECT id, title_ru, title_en, position, is_active FROM topics ORDER BY position, id`)
	topics, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (Topic, error) {
		var topic Topic
		err := row.Scan(&topic.ID, &topic.Title.Ru, &topic.Title.En, &topic.Position, &topic.IsActive)
		return topic, err
	})
	if err != nil {
		return nil, fmt.Errorf("list topics: %w", err)
	}
	return topics, nil
}

// SaveTopic adds a topic, or replaces the one with the same ID.
func (s *Service) SaveTopic(ctx context.Context, staffID uuid.UUID, topic Topic) error {
	topic.Title = topic.Title.normalize()
	if err := validateTopic(topic); err != nil {
		return err
	}
	entry := audit.Entry{StaffID: staffID, Action: "topic.save", TargetID: topic.ID, TargetLabel: topic.Title.Ru}
	return s.commitChange(ctx, entry, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO topics (id, title_ru, title_en, position, is_active) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (id) DO UPDATE SET title_ru = $2, title_en = $3, position = $4, is_active = $5`,
			topic.ID, topic.Title.Ru, topic.Title.En, topic.Position, topic.IsActive)
		if err != nil {
			return fmt.Errorf("save topic %s: %w", topic.ID, err)
		}
		return nil
	})
}

func validateTopic(topic Topic) error {
	if !topic.IsActive && slices.Contains(builtInTopicIDs, topic.ID) {
		return ErrTopicBuiltIn
	}
	var validator text.Validator
	if !topicIDPattern.MatchString(topic.ID) {
		validator.AddError("id", problem.FieldInvalid)
	}
	topic.Title.validate(&validator, "title", maxTopicTitleLength)
	if topic.Position < 0 || topic.Position > maxTopicPosition {
		validator.AddError("position", problem.FieldOutOfRange)
	}
	return validator.Err()
}
