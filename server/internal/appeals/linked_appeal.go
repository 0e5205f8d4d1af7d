package appeals

import (
	"context"

	"github.com/google/uuid"

	"otklik/server/internal/platform/database"
	"otklik/server/internal/staff"
)

// LinkedAppeal is what an officer learns of an appeal through a redirection or an escalation,
// whichever office it belongs to.
type LinkedAppeal struct {
	ID             uuid.UUID
	RegistrationNo string
	OfficeName     string
	// RedirectionReason is empty unless the appeal was redirected.
	RedirectionReason string
	// IsReadable reports whether the officer can open the appeal.
	IsReadable bool
}

// Links are the appeals that one is linked to. A field is nil if there is no such link.
type Links struct {
	RedirectedFrom, RedirectedTo, Escalated *LinkedAppeal
}

func (s *Service) loadLinks(ctx context.Context, db database.Querier, member staff.Member, appeal *Appeal) (links Links, err error) {
	if links.RedirectedFrom, err = s.getLinkedAppeal(ctx, db, member, appeal.RedirectedFromID); err != nil {
		return Links{}, err
	}
	if links.RedirectedTo, err = s.getLinkedAppeal(ctx, db, member, appeal.RedirectedToID); err != nil {
		return Links{}, err
	}
	links.Escalated, err = s.getLinkedAppeal(ctx, db, member, appeal.EscalatesID)
	return links, err
}

func (s *Service) getLinkedAppeal(ctx context.Context, db database.Querier, member staff.Member, id *uuid.UUID) (*LinkedAppeal, error) {
	if id == nil {
		return nil, nil
	}
	appeal, err := getAppeal(ctx, db, *id, s.clock.Now())
	if err != nil {
		return nil, err
	}
	linked := &LinkedAppeal{ID: appeal.ID, RegistrationNo: appeal.RegistrationNo, OfficeName: appeal.OfficeName}
	if appeal.Status == StatusRedirected && appeal.Reply != nil {
		linked.RedirectionReason = appeal.Reply.Note
	}
	linked.IsReadable, err = canReadAppeal(ctx, db, member, appeal)
	return linked, err
}
