import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { EmptyState, SkeletonCards } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { AppealForm } from '../components/form/AppealForm';
import { useInitialDraft } from '../hooks/useInitialDraft';

export function AppealFormScreen({ route, navigation }: ScreenProps<'AppealForm'>): ReactElement {
  const { t } = useTranslation(['appealForm', 'appeals']);
  const draftQuery = useInitialDraft(route.params);

  if (draftQuery.data) {
    return <AppealForm key={draftQuery.data.id} draft={draftQuery.data} />;
  }

  return (
    <ScrollScreen>
      <QueryContent query={draftQuery} skeleton={<SkeletonCards />}>
        {() => (
          <EmptyState
            icon="search-off"
            title={t('missingDraft.title')}
            hint={t('missingDraft.hint')}
            action={{ label: t('appeals:list.open'), onPress: () => navigation.popTo('MyAppeals') }}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
