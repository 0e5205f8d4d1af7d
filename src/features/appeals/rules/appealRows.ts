import type { Appeal, Appointment } from '@/src/api/generated/sdk';
import type { AppointmentGroups } from '@/src/features/appointments';
import type { AppealFilter } from '@/src/types/routes/appeals';

import type { LocalAppeal } from '../storage/localAppeal';
import { getAppealState } from './appealStatus';

export type AppealRow = LocalAppeal | Appeal;
export type MyAppealsRow = AppealRow | Appointment;

const LOCAL_STATUS_ORDER: LocalAppeal['status'][] = ['refused', 'sending', 'draft'];

function sortNewestFirst(rows: (Appeal | Appointment)[]): MyAppealsRow[] {
  return rows.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

/** Lists what needs attention first. After a lost response an id is in both lists, and shows once. */
export function listAppealRows(
  filter: AppealFilter,
  localAppeals: LocalAppeal[],
  filedAppeals: Appeal[],
  { upcoming, finished }: AppointmentGroups,
): MyAppealsRow[] {
  const filedIds = new Set(filedAppeals.map(({ id }) => id));
  const unsentAppeals = LOCAL_STATUS_ORDER.flatMap((status) =>
    localAppeals.filter((appeal) => appeal.status === status && !filedIds.has(appeal.id)),
  );
  const matchingAppeals = filedAppeals.filter(({ status }) => getAppealState(status) === filter);
  switch (filter) {
    case 'all':
      return [...unsentAppeals, ...upcoming, ...sortNewestFirst([...filedAppeals, ...finished])];
    case 'unsent':
      return unsentAppeals;
    case 'open':
      return [...upcoming, ...matchingAppeals];
    case 'closed':
      return sortNewestFirst([...matchingAppeals, ...finished]);
  }
}
