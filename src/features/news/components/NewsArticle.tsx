import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewsItem } from '@/src/api/generated/sdk';
import { AppText, Column } from '@/src/components/ui';
import { SavedStatusChip } from '@/src/features/favorites';

import { useStyles } from '../styles/NewsArticle.styles';
import { MediaTile } from './MediaTile';
import { NewsHeadline } from './NewsHeadline';

export function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const [cover, ...otherMedia] = item.media;

  return (
    <Column gap="page">
      <Column>
        <NewsHeadline item={item} variant="title" />
        <SavedStatusChip itemId={item.id} />
      </Column>
      {cover && <MediaTile isCover item={item} media={cover} />}
      {item.body.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable variant="article">
          {paragraph}
        </AppText>
      ))}
      {otherMedia.length > 0 && (
        <Column gap="xl">
          <AppText role="heading" variant="subheading">
            {t('gallery.title')}
          </AppText>
          <View style={styles.grid}>
            {otherMedia.map((media) => (
              <MediaTile key={media.id} item={item} media={media} />
            ))}
          </View>
        </Column>
      )}
    </Column>
  );
}
