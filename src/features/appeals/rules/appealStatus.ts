import type { AppealState, AppealStatus } from '@/src/api/generated/sdk';

const OPEN_STATUSES: AppealStatus[] = ['submitted', 'registered', 'inReview'];

export function getAppealState(status: AppealStatus): AppealState {
  return OPEN_STATUSES.includes(status) ? 'open' : 'closed';
}

/** Returns the index of the step that an appeal has reached: filed, in review or decided. */
export function getProgressStepIndex(status: AppealStatus): number {
  if (getAppealState(status) === 'closed') {
    return 2;
  }
  return status === 'inReview' ? 1 : 0;
}
