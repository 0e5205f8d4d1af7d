import type { ReactElement } from 'react';

import { AppPressable, AppText, Card, Column } from '@/src/components/ui';
import {
  ContentImage,
  type ContentItem,
  DocumentIcon,
  isDocument,
  useOpenContent,
} from '@/src/features/content';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { useStyles } from '../styles/ContentRow.styles';
import { FavoriteButton } from './FavoriteButton';
import { SavedStatusChip } from './SavedStatusChip';

interface ContentRowProps {
  item: ContentItem;
  fetchedAtMs: number;
  isDisabled?: boolean;
}

/** A news item or document in a list, with its star. */
export function ContentRow({ item, fetchedAtMs, isDisabled }: ContentRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { formatDate, formatByteSize } = useFormatters();
  const openContent = useOpenContent();

  const thumbnail = isDocument(item) ? (
    <DocumentIcon document={item} />
  ) : (
    <ContentImage url={item.coverUrl} style={styles.cover} />
  );
  return (
    <Card isEdgeToEdge style={styles.card}>
      <AppPressable
        disabled={isDisabled}
        onPress={() => openContent(item, fetchedAtMs)}
        style={styles.summary}
      >
        {!isTextLarge && thumbnail}
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong">{item.title}</AppText>
          <AppText variant="caption">
            {isDocument(item)
              ? `${item.category} · ${formatByteSize(item.sizeBytes)}`
              : formatDate(item.publishedAt)}
          </AppText>
          <SavedStatusChip itemId={item.id} />
        </Column>
      </AppPressable>
      <FavoriteButton item={item} fetchedAtMs={fetchedAtMs} />
    </Card>
  );
}
