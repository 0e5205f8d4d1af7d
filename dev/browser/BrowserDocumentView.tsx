import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/src/components/ui';
import { spacing } from '@/src/constants/theme';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentViewProps } from '@/src/services';
import type { DeviceState } from '@/testing/fakes/DeviceState';

import { saveToDownloads } from './browserSharing';
import { readBlob } from './readBlob';
import { useFakeLabels } from './useFakeLabels';

const FILL_STYLE: CSSProperties = { flex: 1, minHeight: 0, border: 0, objectFit: 'contain' };

/** Shows what the browser can display, and offers any other file as a download. */
export function BrowserDocumentView({
  file,
  onError,
  device,
}: DocumentViewProps & { device: DeviceState }): ReactElement | null {
  const { fileStorage } = useServices();
  const labels = useFakeLabels();
  const [url, setUrl] = useState<string | null>(null);
  const handleError = useEffectEvent(onError);
  const showBlob = useEffectEvent((blob: Blob) => {
    setUrl(URL.createObjectURL(blob));
    device.activity.openedDocuments.push(file);
  });

  useEffect(() => {
    readBlob(fileStorage, file.path, file.mimeType).then(showBlob, () => handleError());
  }, [fileStorage, file.path, file.mimeType]);

  if (!url) {
    return null;
  }
  if (file.mimeType.startsWith('image/')) {
    return <img src={url} alt={file.title} style={FILL_STYLE} />;
  }
  if (file.mimeType === 'application/pdf' && navigator.pdfViewerEnabled) {
    return <iframe src={`${url}#toolbar=0&view=FitH`} title={file.title} style={FILL_STYLE} />;
  }
  return (
    <View style={{ flex: 1, padding: spacing.page }}>
      <EmptyState
        icon="description"
        title={file.title}
        hint={labels.noPreview}
        action={{ label: labels.saveFile, onPress: () => saveToDownloads(fileStorage, file) }}
      />
    </View>
  );
}
