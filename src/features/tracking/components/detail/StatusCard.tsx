import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { AppText, Card, Chip, Column, Divider, IconButton, Row } from '@/src/components/ui';
import { AppealProgress, DueDateText, getAppealState, StatusChip } from '@/src/features/appeals';
import { useCopyText } from '@/src/hooks/useCopyText';

import { useStyles } from '../../styles/StatusCard.styles';

export function StatusCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation(['tracking', 'appeals']);
  const styles = useStyles();
  const copyText = useCopyText();
  const { registrationNo, status } = appeal;

  return (
    <Card>
      <Column gap="xxs">
        <Row isWrapping>
          <StatusChip status={status} />
          {appeal.isExtended && getAppealState(status) === 'open' && (
            <Chip tone="warning" label={t('extended')} />
          )}
        </Row>
        <Row gap="xxs" isSpread style={styles.numberRow}>
          <AppText role="heading" variant="title">
            {t('appeals:number', { registrationNo })}
          </AppText>
          <IconButton
            icon="content-copy"
            color="accent"
            label={t('appeals:confirmation.copyNumber')}
            onPress={() => copyText(registrationNo)}
          />
        </Row>
        <AppText>{appeal.recipientOfficeName}</AppText>
      </Column>
      <AppealProgress status={status} />
      <DueDateText appeal={appeal} />
      <Divider />
      <Column gap="xs">
        <AppText variant="label">{t('nextStep.title')}</AppText>
        <AppText>{t(`nextStep.${appeal.isOverdue ? 'overdue' : status}`)}</AppText>
      </Column>
    </Card>
  );
}
