import type { Appeal } from '@/src/api/generated/sdk';
import type { AppealFilter } from '@/src/types/routes/appeals';

import type { LocalAppeal } from '../storage/localAppeal';
import { getAppealState } from './appealStatus';

export type AppealRow = LocalAppeal | Appeal;

const LOCAL_STATUS_ORDER: LocalAppeal['status'][] = ['refused', 'sending', 'draft'];

/** Lists what needs attention first. After a lost response an id is in both lists, and shows once. */
export function listAppealRows(
  filter: AppealFilter,
  localAppeals: LocalAppeal[],
  filedAppeals: Appeal[],
): AppealRow[] {
  const filedIds = new Set(filedAppeals.map(({ id }) => id));
  const unsentAppeals = LOCAL_STATUS_ORDER.flatMap((status) =>
    localAppeals.filter((appeal) => appeal.status === status && !filedIds.has(appeal.id)),
  );
  switch (filter) {
    case 'all':
      return [...unsentAppeals, ...filedAppeals];
    case 'unsent':
      return unsentAppeals;
    default:
      return filedAppeals.filter(({ status }) => getAppealState(status) === filter);
  }
}
