package appeals

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// WithdrawAppeal closes one of the user's open appeals. A repeat changes nothing.
func (s *Service) WithdrawAppeal(ctx context.Context, userID, id uuid.UUID) (appeal *Appeal, err error) {
	err = s.runAsApplicant(ctx, userID, id, func(tx pgx.Tx) (err error) {
		now := s.clock.Now()
		if appeal, err = getOwnAppeal(ctx, tx, userID, id, now); err != nil || appeal.Status == StatusWithdrawn {
			return err
		}
		if appeal.Status, err = appeal.getNextStatus(ActionWithdraw); err != nil {
			return ErrAppealClosed
		}
		return saveChange(ctx, tx, appeal, &Event{ID: uuid.New(), Kind: EventStatusChanged, At: now})
	})
	if err != nil {
		return nil, fmt.Errorf("withdraw appeal %s: %w", id, err)
	}
	return appeal, nil
}
