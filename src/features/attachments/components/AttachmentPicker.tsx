import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppPressable,
  AppText,
  Banner,
  ErrorText,
  Icon,
  type IconName,
  Spinner,
} from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useServices } from '@/src/hooks/useServices';

import {
  type AttachmentPickerOptions,
  type AttachmentSource,
  useAttachmentPicker,
} from '../hooks/useAttachmentPicker';
import { MAX_ATTACHMENT_BYTES } from '../rules/attachmentLimits';
import { useStyles } from '../styles/AttachmentPicker.styles';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'files', icon: 'attach-file' },
  { source: 'photos', icon: 'photo-library' },
  { source: 'camera', icon: 'photo-camera' },
];

/** The Files, Photos and Camera buttons, and the reason for each file that was not added. */
export function AttachmentPicker(options: AttachmentPickerOptions): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const { externalLinks } = useServices();
  const { formatByteSize } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { pickAttachments, activeSource, isCameraDenied, rejections, error } =
    useAttachmentPicker(options);

  const rejectionMessages = rejections.map(({ reason, fileName, sizeBytes }) =>
    t(`rejections.${reason}`, {
      fileName,
      size: formatByteSize(sizeBytes),
      maxSize: formatByteSize(MAX_ATTACHMENT_BYTES),
    }),
  );

  return (
    <>
      {options.maxCount > 0 && (
        <View style={styles.sources}>
          {SOURCES.map(({ source, icon }) => (
            <AppPressable
              key={source}
              aria-label={t(`sources.${source}.label`)}
              disabled={activeSource !== undefined}
              onPress={() => pickAttachments(source)}
              style={styles.source}
            >
              {source === activeSource ? <Spinner /> : <Icon name={icon} color="accent" />}
              <AppText variant="label" color="accent">
                {t(`sources.${source}.title`)}
              </AppText>
            </AppPressable>
          ))}
        </View>
      )}
      <ErrorText message={error ? getErrorMessage(error) : rejectionMessages.join('\n')} />
      {isCameraDenied && (
        <Banner
          tone="warning"
          message={t('cameraDenied')}
          action={{
            label: t('common:openSettings'),
            onPress: () => void externalLinks.openSettings(),
          }}
        />
      )}
    </>
  );
}
