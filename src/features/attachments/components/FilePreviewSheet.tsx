import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Sheet } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentFile } from '@/src/services';

import { isImageType } from '../rules/attachmentType';
import { useStyles } from '../styles/FilePreviewSheet.styles';
import { StoredImage } from './StoredImage';

interface FilePreviewSheetProps {
  file: DocumentFile | null;
  onClose: () => void;
}

function FileContent({ file }: { file: DocumentFile }): ReactElement {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { documentViewer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasFailed && isImageType(file.mimeType)) {
    return (
      <StoredImage
        path={file.path}
        accessibilityLabel={file.title}
        contentFit="contain"
        onError={() => setHasFailed(true)}
        style={styles.content}
      />
    );
  }
  if (!hasFailed && documentViewer.kind === 'inline') {
    return <documentViewer.DocumentView file={file} onError={() => setHasFailed(true)} />;
  }
  return (
    <View style={styles.content}>
      <EmptyState icon="visibility-off" tone="neutral" title={t('previewFailed')} />
    </View>
  );
}

export function FilePreviewSheet({ file, onClose }: FilePreviewSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={file !== null}
      title={file?.title ?? ''}
      hasOwnList
      isFullHeight
      onClose={onClose}
    >
      {file && <FileContent file={file} />}
    </Sheet>
  );
}
