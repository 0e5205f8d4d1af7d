import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { AppText, Card, Chevron, Chip, Column, Excerpt, Row } from '@/src/components/ui';

import { AppealProgress } from '../AppealProgress';
import { DueDateText } from '../DueDateText';
import { StatusChip } from '../StatusChip';

export function AppealCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('AppealDetail', { appealId: appeal.id })}>
      <Row isSpread isWrapping>
        <Chip tone="accent" label={t('number', { registrationNo: appeal.registrationNo })} />
        <StatusChip status={appeal.status} />
      </Row>
      <Column gap="xs">
        <AppText variant="subheading">{appeal.recipientOfficeName}</AppText>
        <Excerpt text={appeal.text} />
      </Column>
      <AppealProgress status={appeal.status} />
      <Row isSpread>
        <DueDateText appeal={appeal} />
        <Chevron />
      </Row>
    </Card>
  );
}
