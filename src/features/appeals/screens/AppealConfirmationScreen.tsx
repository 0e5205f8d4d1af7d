import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { Button, Card, SkeletonCards } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { ConfirmationHeader } from '../components/ConfirmationHeader';
import { RefusalDetails } from '../components/RefusalDetails';
import { RegistrationCard } from '../components/RegistrationCard';
import { SendingStatus } from '../components/SendingStatus';
import { WaitingBanner } from '../components/WaitingBanner';
import { useAppeal } from '../hooks/useAppeal';
import { useLocalAppeals } from '../hooks/useLocalAppeals';

/** Follows a submitted appeal through the outbox until it has a number or is refused. */
export function AppealConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'AppealConfirmation'>): ReactElement {
  const { t } = useTranslation('appeals');
  const { appealId } = route.params;
  const { localAppeals, loadStatus } = useLocalAppeals();
  const storedEntry = localAppeals.find(({ id }) => id === appealId);
  const appealQuery = useAppeal(appealId, { isEnabled: loadStatus !== 'loading' && !storedEntry });
  const entry = appealQuery.data ? undefined : storedEntry;

  return (
    <ScrollScreen>
      {entry?.status === 'sending' && (
        <>
          <ConfirmationHeader outcome="sending" />
          <WaitingBanner rows={[entry]} />
          <Card>
            <SendingStatus appeal={entry} />
          </Card>
        </>
      )}
      {entry?.status === 'refused' && (
        <>
          <ConfirmationHeader outcome="refused" />
          <Card>
            <RefusalDetails
              appeal={entry}
              onDraftCreated={(draftId) =>
                navigation.replace('AppealForm', { type: entry.type, draftId })
              }
            />
          </Card>
        </>
      )}
      {!entry && (
        <QueryContent query={appealQuery} skeleton={<SkeletonCards count={2} />}>
          {(appeal) => (
            <>
              <ConfirmationHeader outcome="submitted" />
              <RegistrationCard appeal={appeal} />
            </>
          )}
        </QueryContent>
      )}
      <Button
        label={t('list.open')}
        onPress={() => navigation.popTo('MyAppeals', { filter: 'all' })}
      />
    </ScrollScreen>
  );
}
