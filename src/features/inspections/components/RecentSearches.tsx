import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, RowGroup, SectionTitle, useToast } from '@/src/components/ui';

import { useRecentSearches } from '../hooks/useRecentSearches';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation(['inspections', 'common']);
  const showToast = useToast();
  const { searches, saveSearches } = useRecentSearches();
  if (searches.length === 0) {
    return null;
  }

  function clearSearches(): void {
    saveSearches([]);
    showToast(t('recent.cleared'), {
      label: t('common:undo'),
      onPress: () => saveSearches(searches),
    });
  }

  return (
    <Column gap="xxs">
      <SectionTitle
        title={t('recent.title')}
        action={{ label: t('common:clear'), onPress: clearSearches }}
      />
      <RowGroup>
        {searches.map((query) => (
          <ListRow
            key={query}
            icon="history"
            tone="neutral"
            title={query}
            trailing={null}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
