package content

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"otklik/server/internal/audit"
	"otklik/server/internal/platform/database"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

// entryChange is a validated entry with the statement that inserts or updates it.
type entryChange struct {
	kind  Kind
	entry Entry
	// upsertSQL must affect no row when the stored version differs from @version.
	upsertSQL string
	// extraArgs holds the parameters of upsertSQL that are not fields of Entry.
	extraArgs pgx.NamedArgs
}

// saveEntry commits the row, its media and its audit record together.
func (s *Service) saveEntry(ctx context.Context, staffID uuid.UUID, change entryChange) error {
	now, kind, entry := s.clock.Now(), change.kind, change.entry
	entry.Title = text.CollapseSpaces(entry.Title)
	if entry.IsPublished && entry.PublishedAt == nil {
		entry.PublishedAt = &now
	}
	args := pgx.NamedArgs{
		"id": entry.ID, "version": entry.Version, "title": entry.Title, "search_text": text.FoldForSearch(entry.Title),
		"is_published": entry.IsPublished, "published_at": entry.PublishedAt, "now": now,
	}
	maps.Copy(args, change.extraArgs)

	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		stored, err := lockEntry(ctx, tx, kind, entry.ID)
		if err != nil && !errors.Is(err, problem.ErrNotFound) {
			return err
		}
		result, err := tx.Exec(ctx, change.upsertSQL, args)
		if err == nil && result.RowsAffected() == 0 {
			err = problem.ErrEditConflict
		}
		if err != nil {
			return fmt.Errorf("save %s %s at version %d: %w", kind.Name, entry.ID, entry.Version, err)
		}
		if err := replaceMedia(ctx, tx, kind, entry, now); err != nil {
			return err
		}
		return s.recordEntryChange(ctx, tx, staffID, kind, getAuditVerb(stored, entry, now), entry)
	})
}

func getAuditVerb(before, after Entry, now time.Time) string {
	status := after.GetStatus(now)
	switch {
	case before.Version == 0 && status == StatusDraft:
		return "create"
	case status == before.GetStatus(now):
		return "update"
	case status == StatusPublished:
		return "publish"
	case status == StatusScheduled:
		return "schedule"
	default:
		return "unpublish"
	}
}

// DeleteEntry deletes a news item, story or document. DeleteExpiredMedia then deletes its files.
func (s *Service) DeleteEntry(ctx context.Context, staffID uuid.UUID, kind Kind, id uuid.UUID) error {
	return database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) error {
		entry, err := lockEntry(ctx, tx, kind, id)
		if err != nil {
			return err
		}
		if err := replaceMedia(ctx, tx, kind, Entry{ID: id}, s.clock.Now()); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM `+kind.table+` WHERE id = $1`, id); err != nil {
			return fmt.Errorf("delete %s %s: %w", kind.Name, id, err)
		}
		return s.recordEntryChange(ctx, tx, staffID, kind, "delete", entry)
	})
}

// lockEntry returns the stored entry without its media, or problem.ErrNotFound.
func lockEntry(ctx context.Context, tx pgx.Tx, kind Kind, id uuid.UUID) (Entry, error) {
	entry := Entry{ID: id}
	err := tx.QueryRow(ctx,
		`SELECT version, title, is_published, published_at FROM `+kind.table+` WHERE id = $1 FOR UPDATE`, id,
	).Scan(&entry.Version, &entry.Title, &entry.IsPublished, &entry.PublishedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		err = problem.ErrNotFound
	}
	if err != nil {
		return Entry{}, fmt.Errorf("lock %s %s: %w", kind.Name, id, err)
	}
	return entry, nil
}

func (s *Service) recordEntryChange(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, kind Kind, verb string, entry Entry) error {
	return audit.Record(ctx, tx, audit.Entry{
		At: s.clock.Now(), StaffID: staffID, Action: audit.Action(kind.Name + "." + verb),
		TargetID: entry.ID.String(), TargetLabel: entry.Title,
	})
}
