import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentCollection } from '@/src/api/generated/sdk';
import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import {
  ActionCard,
  Column,
  EmptyState,
  SearchField,
  SectionTitle,
  SkeletonRows,
} from '@/src/components/ui';
import { ContentRow } from '@/src/features/favorites';
import type { RootNavigation } from '@/src/types/routes';

import { useDocuments } from '../hooks/useDocuments';
import { type BrowserRow, listCategoryRows, listSearchRows } from '../rules/browserRows';

interface DocumentBrowserProps {
  collection: DocumentCollection;
  /** Undefined at the root of the tree. */
  categoryId?: string;
}

export function DocumentBrowser({ collection, categoryId }: DocumentBrowserProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const query = useDocuments(collection);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const list = query.data ?? { items: [], categories: [] };

  function renderRow(row: BrowserRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionTitle title={t(`headings.${row.id}`)} />;
      case 'document':
        return <ContentRow item={row.document} fetchedAtMs={query.dataUpdatedAt} />;
      case 'category':
        return (
          <ActionCard
            icon="folder"
            title={row.title}
            description={t('documentCount', { count: row.documentCount })}
            onPress={() => navigation.push('DocumentCategory', { collection, categoryId: row.id })}
          />
        );
    }
  }

  return (
    <ListScreen
      data={
        isSearching
          ? listSearchRows(list, searchText, categoryId)
          : listCategoryRows(list, categoryId)
      }
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <Column gap="xl">
          <SearchField
            label={t(categoryId ? 'search.inCategory' : 'search.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <StaleDataBanner query={query} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonRows />}>
          {() =>
            isSearching ? (
              <EmptyState
                icon="search-off"
                title={t('common:nothingFound')}
                hint={t('search.emptyHint')}
              />
            ) : (
              <EmptyState icon="folder-open" title={t('empty.title')} hint={t('empty.hint')} />
            )
          }
        </QueryContent>
      }
    />
  );
}
