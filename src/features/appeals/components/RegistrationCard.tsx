import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { AppText, Button, Card, Column, DetailRow, Divider } from '@/src/components/ui';
import { useCopyText } from '@/src/hooks/useCopyText';

import { DueDateText } from './DueDateText';

export function RegistrationCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation(['appeals', 'appealForm']);
  const copyText = useCopyText();

  return (
    <Card>
      <Column gap="xxs">
        <AppText variant="caption" align="center">
          {t('confirmation.registrationNo')}
        </AppText>
        <AppText selectable variant="display" color="accent" align="center">
          {appeal.registrationNo}
        </AppText>
        <Button
          variant="text"
          icon="content-copy"
          label={t('confirmation.copyNumber')}
          onPress={() => copyText(appeal.registrationNo)}
        />
      </Column>
      <Divider />
      <DetailRow
        label={t('appealForm:fields.recipientOfficeId')}
        value={appeal.recipientOfficeName}
      />
      <DueDateText appeal={appeal} />
    </Card>
  );
}
