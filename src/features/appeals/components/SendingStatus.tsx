import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconText, ProgressBar } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useLocalAppealActions } from '../hooks/useLocalAppealActions';
import { useUploadFraction } from '../hooks/useUploadFraction';
import type { SendingAppeal } from '../storage/localAppeal';

/** The progress of the current attempt, or the time of the next one. */
export function SendingStatus({ appeal }: { appeal: SendingAppeal }): ReactElement {
  const { t } = useTranslation('appeals');
  const { formatTime } = useFormatters();
  const { resendAppeal } = useLocalAppealActions();
  const fraction = useUploadFraction(appeal.id);

  if (fraction !== null) {
    const percent = Math.floor(fraction * 100);
    return (
      <Column>
        {appeal.values.attachments.length > 0 && (
          <ProgressBar label={t('outbox.progressLabel')} fraction={fraction} />
        )}
        <IconText
          icon="cloud-upload"
          text={fraction < 1 ? t('outbox.uploading', { percent }) : t('outbox.confirming')}
        />
      </Column>
    );
  }
  if (appeal.failureCount === 0) {
    return <IconText icon="schedule" text={t('outbox.queued')} />;
  }

  return (
    <Column gap="xl">
      <IconText
        icon="schedule"
        text={t('outbox.nextAttempt', { time: formatTime(appeal.nextAttemptAtMs) })}
      />
      <Button
        variant="secondary"
        isCompact
        label={t('outbox.sendNow')}
        onPress={() => resendAppeal(appeal.id)}
      />
    </Column>
  );
}
