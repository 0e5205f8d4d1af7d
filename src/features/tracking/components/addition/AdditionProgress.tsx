import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ProgressBar, Row, Spinner } from '@/src/components/ui';

import type { UploadProgress } from '../../api/sendAddition';

export function AdditionProgress({ progress }: { progress: UploadProgress | null }): ReactElement {
  const { t } = useTranslation(['tracking', 'appeals']);

  return (
    <Card>
      <Row gap="xl">
        <Spinner />
        <AppText variant="bodyStrong">{t('addition.sending')}</AppText>
      </Row>
      {progress && (
        <>
          <ProgressBar label={t('appeals:outbox.progressLabel')} fraction={progress.fraction} />
          <AppText variant="caption">{progress.fileName}</AppText>
        </>
      )}
      <AppText>{t('addition.sendingHint')}</AppText>
    </Card>
  );
}
