import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui';
import { AppointmentCard, useAppointmentGroups } from '@/src/features/appointments';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { useAppealList } from '../../hooks/useAppealList';
import { useLocalAppeals } from '../../hooks/useLocalAppeals';
import { listAppealRows } from '../../rules/appealRows';
import { WaitingBanner } from '../WaitingBanner';
import { SummaryCard } from './SummaryCard';

/** The signed-in person's counts, what in their outbox needs attention, and their next visit. */
export function AccountSummary(): ReactElement {
  const { t } = useTranslation('appeals');
  const navigate = useGuardedNavigate();
  const { localAppeals, loadStatus } = useLocalAppeals();
  const { appeals, query } = useAppealList();
  const appointments = useAppointmentGroups();
  const [nextAppointment] = appointments.upcoming;
  const unsentRows = listAppealRows('unsent', localAppeals, appeals, appointments);

  function formatCount(filter: AppealFilter): string | undefined {
    const rowCount = listAppealRows(filter, localAppeals, appeals, appointments).length;
    if (filter === 'unsent') {
      return loadStatus === 'loaded' ? `${rowCount}` : undefined;
    }
    // The API gives no total, so with more pages to load the count is a lower bound.
    return query.data && `${rowCount}${query.hasNextPage ? '+' : ''}`;
  }

  return (
    <>
      <SummaryCard formatCount={formatCount} />
      <WaitingBanner rows={unsentRows} />
      {unsentRows.some(({ status }) => status === 'refused') && (
        <Banner
          tone="danger"
          message={t('hub.refused')}
          action={{
            label: t('hub.showRefused'),
            onPress: () => navigate('MyAppeals', { filter: 'unsent' }),
          }}
        />
      )}
      {nextAppointment && <AppointmentCard appointment={nextAppointment} />}
    </>
  );
}
