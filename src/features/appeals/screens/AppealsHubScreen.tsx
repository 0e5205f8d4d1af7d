import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { zAppealType } from '@/src/api/generated/schemas/zod.gen';
import { ScrollScreen } from '@/src/components/layout';
import { ActionCard, SectionTitle } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import { useSession } from '@/src/hooks/useSession';

import { APPEAL_TYPE_APPEARANCES } from '../components/appealTypeAppearances';
import { AccountSummary } from '../components/hub/AccountSummary';
import { HubHero } from '../components/hub/HubHero';
import { SummaryCard } from '../components/hub/SummaryCard';

export function AppealsHubScreen(): ReactElement {
  const { t } = useTranslation(['appeals', 'appointments']);
  const { user } = useSession();
  const navigate = useGuardedNavigate();

  return (
    <ScrollScreen>
      <HubHero />
      {user ? <AccountSummary key={user.id} /> : <SummaryCard />}
      <SectionTitle title={t('newAppeal')} />
      {zAppealType.options.map((type) => (
        <ActionCard
          key={type}
          title={t(`types.${type}.title`)}
          description={t(`types.${type}.description`)}
          onPress={() => navigate('AppealForm', { type })}
          {...APPEAL_TYPE_APPEARANCES[type]}
        />
      ))}
      <ActionCard
        icon="event"
        title={t('appointments:book.title')}
        description={t('appointments:book.description')}
        onPress={() => navigate('BookAppointment')}
      />
    </ScrollScreen>
  );
}
