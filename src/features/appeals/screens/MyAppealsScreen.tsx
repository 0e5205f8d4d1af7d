import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillGroup } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { AppealList } from '../components/list/AppealList';

const FILTERS: AppealFilter[] = ['all', 'unsent', 'open', 'closed'];

export function MyAppealsScreen({ route, navigation }: ScreenProps<'MyAppeals'>): ReactElement {
  const { t } = useTranslation('appeals');
  // A deep link can carry any text here.
  const filter = FILTERS.find((value) => value === route.params?.filter) ?? 'all';

  const filterGroup = (
    <PillGroup
      label={t('list.filterLabel')}
      options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
      value={filter}
      onChange={(value) => navigation.setParams({ filter: value })}
    />
  );

  return <AppealList filter={filter} header={filterGroup} />;
}
