import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable, AppText, Column, IconCircle, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { FilePath } from '@/src/services';

import { isImageType } from '../rules/attachmentType';
import { useStyles } from '../styles/AttachmentRow.styles';
import { StoredImage } from './StoredImage';

interface AttachmentRowProps {
  /** A picture with a local `path` gets a thumbnail. */
  attachment: { fileName: string; mime: string; sizeBytes: number; path?: FilePath };
  onOpen: () => void;
  trailing?: ReactNode;
}

export function AttachmentRow({ attachment, onOpen, trailing }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { formatByteSize } = useFormatters();
  const { fileName, mime, sizeBytes, path } = attachment;
  const isImage = isImageType(mime);

  return (
    <Row gap="xxs" style={styles.row}>
      <AppPressable
        aria-label={t('open', { fileName })}
        onPress={() => onOpen()}
        style={styles.file}
      >
        {isImage && path ? (
          <StoredImage path={path} accessibilityLabel="" style={styles.thumbnail} />
        ) : (
          <IconCircle icon={isImage ? 'image' : 'description'} />
        )}
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="caption">{formatByteSize(sizeBytes)}</AppText>
        </Column>
      </AppPressable>
      {trailing}
    </Row>
  );
}
