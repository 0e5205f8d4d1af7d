import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrivateCacheDirectory } from '@/src/api';
import type { Appeal, DownloadReceiptData } from '@/src/api/generated/sdk';
import { AppText, Button, Card, Column, ErrorText, IconCircle, Row } from '@/src/components/ui';
import { FilePreviewSheet, usePrivateFile } from '@/src/features/attachments';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useLanguage } from '@/src/hooks/useLanguage';

import { useStyles } from '../../styles/ReceiptCard.styles';

const ACTIONS = [
  { action: 'open', icon: 'visibility' },
  { action: 'save', icon: 'file-download' },
  { action: 'share', icon: 'share' },
] as const;

export function ReceiptCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const language = useLanguage();
  const { id, userId, registrationNo } = appeal;
  const url = useApiClient().buildUrl<DownloadReceiptData>({
    url: '/appeals/{id}/receipt',
    path: { id },
    query: { language },
  });
  const fileName = t('receipt.fileName', { registrationNo });
  // A downloaded receipt is reused only while its content is current.
  const version = `${Date.parse(appeal.updatedAt)}-${appeal.dueDate}`;
  const { runAction, pendingAction, errorMessage, previewProps } = usePrivateFile(url, {
    path: `${getPrivateCacheDirectory(userId)}/receipts/${version}/${fileName}`,
    mimeType: 'application/pdf',
    title: fileName,
  });

  return (
    <Card>
      <Row gap="xl">
        <IconCircle icon="receipt-long" />
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="subheading">
            {t('receipt.title')}
          </AppText>
          <AppText variant="caption">{t('receipt.description')}</AppText>
        </Column>
      </Row>
      <Row isWrapping>
        {ACTIONS.map(({ action, icon }) => (
          <Button
            key={action}
            isCompact
            variant="secondary"
            icon={icon}
            label={t(`receipt.${action}.title`)}
            accessibilityLabel={t(`receipt.${action}.label`)}
            isLoading={pendingAction === action}
            onPress={() => runAction(action)}
            style={styles.button}
          />
        ))}
      </Row>
      <ErrorText message={errorMessage} />
      <FilePreviewSheet {...previewProps} />
    </Card>
  );
}
