import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { joinPages } from '@/src/api';
import type { NewsItem } from '@/src/api/generated/sdk';
import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner, usePagingProps } from '@/src/components/query';
import { AppText, Column, EmptyState, Row, SelectPill } from '@/src/components/ui';
import { StoryStrip } from '@/src/features/stories';

import { NewsCard } from '../components/NewsCard';
import { FeedSkeleton } from '../components/NewsSkeletons';
import { useNewsFeed } from '../hooks/useNewsFeed';

const FEATURED_CARD_INTERVAL = 5;

export function NewsFeedScreen(): ReactElement {
  const { t } = useTranslation('news');
  const [region, setRegion] = useState<string>();
  const { feed, regions, refreshFeed } = useNewsFeed(region);
  const listRef = useRef<FlatList<NewsItem>>(null);
  useScrollToTop(listRef);
  const pagingProps = usePagingProps(feed);

  return (
    <ListScreen
      ref={listRef}
      data={joinPages(feed.data?.pages)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <NewsCard
          item={item}
          fetchedAtMs={feed.dataUpdatedAt}
          isFeatured={index % FEATURED_CARD_INTERVAL === 0}
        />
      )}
      onRefresh={refreshFeed}
      ListHeaderComponent={
        <Column gap="md">
          <StoryStrip />
          <Row isSpread isWrapping>
            <AppText role="heading" variant="title">
              {t('feed.title')}
            </AppText>
            <SelectPill
              label={t('feed.region')}
              icon="place"
              options={[
                { value: undefined, label: t('feed.allRegions') },
                ...regions.map((name) => ({ value: name, label: name })),
              ]}
              value={region}
              onChange={setRegion}
            />
          </Row>
          <StaleDataBanner query={feed} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={feed} skeleton={<FeedSkeleton />}>
          {() => (
            <EmptyState
              icon="newspaper"
              title={t('feed.empty')}
              hint={t(region ? 'feed.emptyRegionHint' : 'feed.emptyHint')}
            />
          )}
        </QueryContent>
      }
      {...pagingProps}
    />
  );
}
