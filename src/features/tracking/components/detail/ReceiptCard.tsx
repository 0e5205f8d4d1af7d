import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrivateCacheDirectory } from '@/src/api';
import type { Appeal, DownloadReceiptData } from '@/src/api/generated/sdk';
import { ErrorText, ListRow, RowGroup, Spinner } from '@/src/components/ui';
import { FilePreviewSheet, usePrivateFile } from '@/src/features/attachments';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useLanguage } from '@/src/hooks/useLanguage';

const ACTIONS = [
  { action: 'open', icon: 'receipt-long' },
  { action: 'save', icon: 'file-download' },
  { action: 'share', icon: 'share' },
] as const;

export function ReceiptCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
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
    <>
      <RowGroup title={t('receipt.title')}>
        {ACTIONS.map(({ action, icon }) => (
          <ListRow
            key={action}
            icon={icon}
            title={t(`receipt.${action}`)}
            description={action === 'open' ? t('receipt.description') : undefined}
            aria-busy={pendingAction === action}
            trailing={pendingAction === action ? <Spinner /> : null}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
      <ErrorText message={errorMessage} />
      <FilePreviewSheet {...previewProps} />
    </>
  );
}
