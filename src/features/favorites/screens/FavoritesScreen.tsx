import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { Banner, Column, EmptyState, Segments, SkeletonRows } from '@/src/components/ui';
import { isDocument } from '@/src/features/content';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useOpenSection } from '@/src/hooks/useOpenSection';

import { FavoriteRow } from '../components/FavoriteRow';
import { useIsSavingFavorites } from '../hooks/useFavoriteActions';
import { useFavorites } from '../hooks/useFavorites';
import { useFavoritesSync } from '../hooks/useFavoritesSync';
import type { Favorite } from '../storage/favoriteFiles';

const FAVORITE_KINDS = ['news', 'library', 'samples'] as const;
const SECTIONS_BY_KIND = { news: 'News', library: 'Library', samples: 'Samples' } as const;

type FavoriteKind = (typeof FAVORITE_KINDS)[number];

function getFavoriteKind({ item }: Favorite): FavoriteKind {
  return isDocument(item) ? item.collection : 'news';
}

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const openSection = useOpenSection();
  const getErrorMessage = useErrorMessage();
  const query = useFavorites();
  const sync = useFavoritesSync();
  const isSaving = useIsSavingFavorites();
  const [kind, setKind] = useState<FavoriteKind>('news');
  const favorites = query.data?.filter((favorite) => getFavoriteKind(favorite) === kind) ?? [];
  const hasUnsaved = !isSaving && favorites.some(({ isSaved }) => !isSaved);

  return (
    <ListScreen
      data={favorites}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: favorite }) => <FavoriteRow favorite={favorite} />}
      onRefresh={sync.refetch}
      ListHeaderComponent={
        <Column gap="xl">
          <Segments
            label={t('kindLabel')}
            options={FAVORITE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          {hasUnsaved && (
            <Banner
              tone="warning"
              title={t('unsaved.title')}
              message={sync.error ? getErrorMessage(sync.error) : t('unsaved.hint')}
              action={{ label: t('common:retry'), onPress: sync.refetch }}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonRows />}>
          {() => (
            <EmptyState
              icon="star-border"
              title={t('empty.title')}
              hint={t(`empty.${kind}.hint`)}
              action={{
                label: t(`empty.${kind}.action`),
                onPress: () => openSection(SECTIONS_BY_KIND[kind]),
              }}
            />
          )}
        </QueryContent>
      }
    />
  );
}
