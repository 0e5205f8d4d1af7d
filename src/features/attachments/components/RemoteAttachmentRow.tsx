import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrivateCacheDirectory, resolveUrl } from '@/src/api';
import type { Attachment } from '@/src/api/generated/sdk';
import { Column, ErrorText, IconButton, ProgressBar } from '@/src/components/ui';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { usePrivateFile } from '../hooks/usePrivateFile';
import { getAttachmentPath } from '../storage/attachmentPath';
import { AttachmentRow } from './AttachmentRow';
import { FilePreviewSheet } from './FilePreviewSheet';

/** A file on the server. Once downloaded it opens offline, until the session ends. */
export function RemoteAttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation('attachments');
  const { fileName, fileUrl, mime } = attachment;
  const path = getAttachmentPath(
    `${getPrivateCacheDirectory(useAccountId())}/appeals/${attachment.appealId}`,
    attachment,
  );
  const { runAction, pendingAction, downloadFraction, errorMessage, previewProps } = usePrivateFile(
    resolveUrl(useApiClient(), fileUrl),
    { path, mimeType: mime, title: fileName },
  );

  return (
    <Column gap="xs">
      <AttachmentRow
        attachment={attachment}
        onOpen={() => runAction('open')}
        trailing={
          <IconButton
            icon="share"
            label={t('share', { fileName })}
            onPress={() => runAction('share')}
          />
        }
      />
      {pendingAction && (
        <ProgressBar label={t('downloading', { fileName })} fraction={downloadFraction} />
      )}
      <ErrorText message={errorMessage} />
      <FilePreviewSheet {...previewProps} />
    </Column>
  );
}
