import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBottomInset } from '@/src/components/layout';
import { AppText, Card, Column, IconButton, ProgressBar } from '@/src/components/ui';

import type { Download } from '../hooks/useDownload';
import { useStyles } from '../styles/DownloadProgress.styles';

/** Floats over the bottom of the screen while `download` runs. */
export function DownloadProgress({ download }: { download: Download }): ReactElement | null {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { fraction, cancelDownload } = download;

  if (fraction === null) {
    return null;
  }
  return (
    <Card style={[styles.panel, { bottom: bottomInset }]}>
      <Column isFlexible>
        <AppText variant="label">
          {t('download.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
        <ProgressBar label={t('download.progress')} fraction={fraction} />
      </Column>
      <IconButton icon="close" label={t('download.cancel')} onPress={cancelDownload} />
    </Card>
  );
}
