import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Dialog, FieldFrame, IconButton } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { FilePath } from '@/src/services';

import { useFilePreview } from '../hooks/useFilePreview';
import { MAX_ATTACHMENT_BYTES } from '../rules/attachmentLimits';
import type { LocalAttachment } from '../storage/localAttachment';
import { AttachmentPicker } from './AttachmentPicker';
import { AttachmentRow } from './AttachmentRow';
import { FilePreviewSheet } from './FilePreviewSheet';

interface AttachmentsEditorProps {
  attachments: LocalAttachment[];
  maxCount: number;
  /** A removed file stays here until the caller deletes the directory, in case a save fails. */
  directoryPath: FilePath;
  onChange: (attachments: LocalAttachment[]) => void;
}

/** A form field that adds, previews and removes files. */
export function AttachmentsEditor({
  attachments,
  maxCount,
  directoryPath,
  onChange,
}: AttachmentsEditorProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { formatByteSize } = useFormatters();
  const { openPreview, previewProps } = useFilePreview();
  const [attachmentToRemove, setAttachmentToRemove] = useState<LocalAttachment | null>(null);

  function confirmRemoval(): void {
    onChange(attachments.filter(({ id }) => id !== attachmentToRemove?.id));
    setAttachmentToRemove(null);
  }

  return (
    <FieldFrame
      label={t('label')}
      isOptional
      counter={t('counter', { fileCount: attachments.length, maxCount })}
      hint={t('hint', { maxSize: formatByteSize(MAX_ATTACHMENT_BYTES) })}
    >
      <Column>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onOpen={() =>
              openPreview({
                path: attachment.path,
                mimeType: attachment.mime,
                title: attachment.fileName,
              })
            }
            trailing={
              <IconButton
                icon="close"
                label={t('removal.label', { fileName: attachment.fileName })}
                onPress={() => setAttachmentToRemove(attachment)}
              />
            }
          />
        ))}
        <AttachmentPicker
          directoryPath={directoryPath}
          maxCount={maxCount - attachments.length}
          onPick={(pickedAttachments) => onChange([...attachments, ...pickedAttachments])}
        />
      </Column>
      <FilePreviewSheet {...previewProps} />
      <Dialog
        isVisible={attachmentToRemove !== null}
        icon="delete-outline"
        title={t('removal.title')}
        message={attachmentToRemove?.fileName}
        tone="danger"
        action={{ label: t('removal.confirm'), onPress: confirmRemoval }}
        onClose={() => setAttachmentToRemove(null)}
      />
    </FieldFrame>
  );
}
